import { accountRoutes } from '@campus/contract/accounts';
import type { ReactNode } from 'react';
import { currentPasswordField, newPasswordField } from '@/components/account/field-kinds';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import FormError from '@/components/ui/FormError';
import Header from '@/components/ui/Header';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useNextField } from '@/hooks/useNextField';
import { call } from '@/services/api';
import { toast } from '@/store/feedback.store';
import { beginSession } from '@/store/session.store';

export default function PasswordScreen(): ReactNode {
  const goBack = useGoBack('/me');
  const form = useForm(accountRoutes.changePassword.body, { currentPassword: '', password: '' });
  const [toNew, newRef] = useNextField();
  const change = form.submit(async body => {
    await beginSession(() => call(accountRoutes.changePassword, { body }));
    toast('Password changed');
    goBack();
  });

  return (
    <Screen scroll header={<Header title="Change password" parent="/me" />}>
      <Text>You stay signed in here. Your other devices are signed out.</Text>
      <Field
        {...currentPasswordField}
        label="Current password"
        {...form.field('currentPassword')}
        {...toNew}
      />
      <Field
        {...newPasswordField}
        {...form.field('password')}
        ref={newRef}
        enterKeyHint="go"
        onSubmitEditing={change}
      />
      <FormError message={form.formError} />
      <Button label="Change password" loading={form.submitting} onPress={change} />
    </Screen>
  );
}
