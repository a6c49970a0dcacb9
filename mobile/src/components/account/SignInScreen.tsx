import { accountRoutes } from '@campus/contract/accounts';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import FormError from '@/components/ui/FormError';
import { useForm } from '@/hooks/useForm';
import { useNextField } from '@/hooks/useNextField';
import { call } from '@/services/api';
import { beginSession, useSession } from '@/store/session.store';
import AuthCard from './AuthCard';
import { currentPasswordField, emailField } from './field-kinds';

export default function SignInScreen(): ReactNode {
  const router = useRouter();
  const expired = useSession(state => state.ended === 'expired');
  const form = useForm(accountRoutes.signIn.body, { email: '', password: '' });
  const [toPassword, passwordRef] = useNextField();
  const signIn = form.submit(body => beginSession(() => call(accountRoutes.signIn, { body })));

  return (
    <AuthCard title="Welcome back" intro="Sign in for your messages, notices and services.">
      {expired && (
        <Banner
          rounded
          tone="blue"
          icon="information-circle"
          text="Your session has ended. Sign in again to carry on."
        />
      )}
      <Field {...emailField} {...form.field('email')} {...toPassword} />
      <Field
        {...currentPasswordField}
        {...form.field('password')}
        ref={passwordRef}
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
      <FormError message={form.formError} />
      <Button label="Sign in" loading={form.submitting} onPress={signIn} />
      <Button
        variant="outline"
        label="Create account"
        onPress={() => router.push('/create-account')}
      />
      <Button
        small
        variant="plain"
        label="Forgot password"
        onPress={() => router.push('/reset-password')}
      />
    </AuthCard>
  );
}
