import { newFeed, newResource, type NewResource } from '@campus/contract/resources';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import FormError from '@/components/ui/FormError';
import Sheet from '@/components/ui/Sheet';
import { webAddressField } from '@/components/ui/web-links';
import { useForm } from '@/hooks/useForm';
import { newId } from '@/lib/ids';
import { addFeed, addResource } from '@/store/resources.store';

interface Props {
  kind: 'link' | 'feed';
  onClose: () => void;
}

export default function AddSheet({ kind, onClose }: Props): ReactNode {
  const form = useForm(
    kind === 'link' ? newResource : newFeed,
    { source: '', title: '', url: '' },
    { draft: `resource:${kind}`, toInput: values => ({ ...values, id: newId() }) }
  );
  const submit = form.submit(async input => {
    await (kind === 'link' ? addResource(input as NewResource) : addFeed(input));
    onClose();
  });
  return (
    <Sheet
      visible
      title={`Add a ${kind}`}
      onClose={onClose}
      footer={<Button label="Add" loading={form.submitting} onPress={submit} />}
    >
      <FormError message={form.formError} />
      <Field label="Source" hint="The body that publishes it" {...form.field('source')} />
      {kind === 'link' && <Field label="Title" {...form.field('title')} />}
      <Field
        label="Address"
        hint={kind === 'feed' ? 'An RSS or Atom feed. It is read every hour.' : undefined}
        {...webAddressField}
        {...form.field('url')}
      />
    </Sheet>
  );
}
