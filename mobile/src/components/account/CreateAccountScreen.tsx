import { accountRoutes } from '@campus/contract/accounts';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import FormError from '@/components/ui/FormError';
import { useForm } from '@/hooks/useForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useNextField } from '@/hooks/useNextField';
import { call } from '@/services/api';
import { beginSession } from '@/store/session.store';
import AuthCard from './AuthCard';
import { emailField, newPasswordField } from './field-kinds';

export default function CreateAccountScreen(): ReactNode {
  const goBack = useGoBack('/sign-in');
  const form = useForm(accountRoutes.signUp.body, { email: '', password: '' });
  const [toPassword, passwordRef] = useNextField();
  const create = form.submit(body => beginSession(() => call(accountRoutes.signUp, { body })));

  return (
    <AuthCard
      title="Create your account"
      intro="Next, you'll verify that you belong to your school."
    >
      <Field {...emailField} {...form.field('email')} {...toPassword} />
      <Field
        {...newPasswordField}
        label="Password"
        {...form.field('password')}
        ref={passwordRef}
        enterKeyHint="go"
        onSubmitEditing={create}
      />
      <FormError message={form.formError} />
      <Button label="Create account" loading={form.submitting} onPress={create} />
      <Button small variant="plain" label="Back to sign in" onPress={goBack} />
    </AuthCard>
  );
}
