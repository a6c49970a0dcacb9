import { accountRoutes } from '@campus/contract/accounts';
import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import FormError from '@/components/ui/FormError';
import { useForm } from '@/hooks/useForm';
import { useGoBack } from '@/hooks/useGoBack';
import { call } from '@/services/api';
import AuthCard from './AuthCard';
import { emailField } from './field-kinds';
import NewPasswordStep from './NewPasswordStep';

export default function ResetPasswordScreen(): ReactNode {
  const goBack = useGoBack('/sign-in');
  const form = useForm(accountRoutes.startReset.body, { email: '' });
  const [sentFor, setSentFor] = useState<string>();
  const sendCode = form.submit(async body => {
    await call(accountRoutes.startReset, { body });
    setSentFor(body.email);
  });

  if (sentFor) return <NewPasswordStep email={sentFor} onRestart={() => setSentFor(undefined)} />;
  return (
    <AuthCard title="Reset your password" intro="Enter the address that you sign in with.">
      <Field
        {...emailField}
        {...form.field('email')}
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <FormError message={form.formError} />
      <Button label="Send code" loading={form.submitting} onPress={sendCode} />
      <Button small variant="plain" label="Back to sign in" onPress={goBack} />
    </AuthCard>
  );
}
