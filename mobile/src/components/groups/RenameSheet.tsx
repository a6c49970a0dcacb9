import { groupRoutes, type Group } from '@campus/contract/groups';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import FormError from '@/components/ui/FormError';
import Sheet from '@/components/ui/Sheet';
import { useForm } from '@/hooks/useForm';
import { changeGroup } from '@/store/groups.store';

interface Props {
  group: Group;
  visible: boolean;
  onClose: () => void;
}

const CLASS_HINT = 'This renames the class on the roster. Use the new name in your next import.';

export default function RenameSheet({ group, visible, onClose }: Props): ReactNode {
  const { id, name, type } = group;
  const form = useForm(groupRoutes.rename.body, { name });
  const save = form.submit(async body => {
    await changeGroup(groupRoutes.rename, { params: { id }, body }, `Renaming "${name}"`);
    onClose();
    form.reset();
  });
  return (
    <Sheet
      visible={visible}
      title="Rename"
      onClose={onClose}
      footer={<Button label="Save" loading={form.submitting} onPress={save} />}
    >
      <Field
        autoFocus
        label="Group name"
        hint={type === 'class' ? CLASS_HINT : undefined}
        enterKeyHint="done"
        onSubmitEditing={save}
        {...form.field('name')}
      />
      <FormError message={form.formError} />
    </Sheet>
  );
}
