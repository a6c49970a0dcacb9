import { accountRoutes } from '@campus/contract/accounts';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import FormError from '@/components/ui/FormError';
import { useForm } from '@/hooks/useForm';
import { ApiError } from '@/lib/api-error';
import { call } from '@/services/api';
import { updateAccount } from '@/store/session.store';
import AuthCard from './AuthCard';
import { codeField } from './field-kinds';

interface Props {
  sentTo: string;
  onRestart: (lockedBecause?: string) => void;
}

const LOCKED = 423;

export default function VerifyCodeStep({ sentTo, onRestart }: Props): ReactNode {
  const form = useForm(accountRoutes.confirmVerify.body, { code: '' });
  const verify = form.submit(async body => {
    try {
      await updateAccount((await call(accountRoutes.confirmVerify, { body })).user);
    } catch (error) {
      if (error instanceof ApiError && error.status === LOCKED) return onRestart(error.message);
      throw error;
    }
  });

  return (
    <AuthCard title="Check your e-mail" intro={`We sent a code to ${sentTo}. It lasts 10 minutes.`}>
      <Field {...codeField} {...form.field('code')} enterKeyHint="go" onSubmitEditing={verify} />
      <FormError message={form.formError} />
      <Button label="Verify" loading={form.submitting} onPress={verify} />
      <Button small variant="plain" label="Start again" onPress={() => onRestart()} />
    </AuthCard>
  );
}
