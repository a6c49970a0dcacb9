import { accountRoutes } from '@campus/contract/accounts';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import FormError from '@/components/ui/FormError';
import { useForm } from '@/hooks/useForm';
import { call } from '@/services/api';
import { beginSession } from '@/store/session.store';
import AuthCard from './AuthCard';
import { codeField, newPasswordField } from './field-kinds';

interface Props {
  email: string;
  onRestart: () => void;
}

export default function NewPasswordStep({ email, onRestart }: Props): ReactNode {
  const form = useForm(
    accountRoutes.confirmReset.body,
    { code: '', password: '' },
    { toInput: values => ({ ...values, email }) }
  );
  const save = form.submit(body => beginSession(() => call(accountRoutes.confirmReset, { body })));

  return (
    <AuthCard
      title="Check your e-mail"
      intro={`If ${email} has an account, a code is on its way. If you are a verified member, look in your school mailbox.`}
    >
      <Field {...codeField} {...form.field('code')} />
      <Field
        {...newPasswordField}
        {...form.field('password')}
        enterKeyHint="go"
        onSubmitEditing={save}
      />
      <FormError message={form.formError} />
      <Button label="Set password" loading={form.submitting} onPress={save} />
      <Button small variant="plain" label="Ask for a new code" onPress={onRestart} />
    </AuthCard>
  );
}
