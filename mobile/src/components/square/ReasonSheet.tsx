import { reasonGiven } from '@campus/contract/square';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import FormError from '@/components/ui/FormError';
import Sheet from '@/components/ui/Sheet';
import { useForm } from '@/hooks/useForm';

interface Props {
  /** Names both the sheet and its button. */
  action: 'Report' | 'Reject' | 'Take down';
  /** The post or comment, under which a half-typed reason is kept. */
  targetId: string;
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export default function ReasonSheet({ action, targetId, onSubmit, onClose }: Props): ReactNode {
  const form = useForm(reasonGiven, { reason: '' }, { draft: `reason:${targetId}` });
  const submit = form.submit(({ reason }) => onSubmit(reason).then(onClose));
  const hint =
    action === 'Report'
      ? 'Only school admins see it, without your name.'
      : 'The author will see it.';
  return (
    <Sheet
      visible
      title={action}
      onClose={onClose}
      footer={<Button variant="danger" label={action} loading={form.submitting} onPress={submit} />}
    >
      <FormError message={form.formError} />
      <Field label="Reason" hint={hint} multiline autoFocus {...form.field('reason')} />
    </Sheet>
  );
}
