import type { RosterEntry } from '@campus/contract/admin';
import { STAGES, tagLabel } from '@campus/contract/people';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import ChoiceField from '@/components/ui/ChoiceField';
import Field from '@/components/ui/Field';
import FormError from '@/components/ui/FormError';
import Sheet from '@/components/ui/Sheet';
import { useEntryForm } from '@/hooks/useEntryForm';
import { confirm } from '@/store/feedback.store';

interface Props {
  /** Without one, the sheet adds a person. */
  entry: RosterEntry | undefined;
  onClose: () => void;
}

const ROLE_OPTIONS = [
  { value: 'student', label: 'Student' },
  { value: 'staff', label: 'Staff' },
] as const;
const STAGE_OPTIONS = [
  { value: null, label: 'None' },
  ...STAGES.map(value => ({ value, label: tagLabel(`stage:${value}`) })),
];
const LIST_HINT = 'Separate several with |';

export default function EntrySheet({ entry, onClose }: Props): ReactNode {
  const form = useEntryForm(entry, onClose);

  async function close(): Promise<void> {
    const question = { title: 'Discard your changes?', action: 'Discard', destructive: true };
    if (!form.dirty || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      visible
      title={entry ? 'Edit details' : 'Add a person'}
      onClose={close}
      footer={
        <>
          <FormError
            message={
              form.formError ??
              (Object.keys(form.errors).length ? 'Correct the fields marked in red.' : undefined)
            }
          />
          <Button label="Save" loading={form.submitting} onPress={form.save} />
        </>
      }
    >
      <Field
        label="Student or staff number"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('memberNo')}
      />
      <Field
        label="Real name"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.field('realName')}
      />
      <Field
        label="School e-mail"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        hint={
          entry?.userId ? 'Reset codes still go to the address that they verified with.' : undefined
        }
        {...form.field('email')}
      />
      <ChoiceField
        label="Role"
        options={ROLE_OPTIONS}
        value={form.values.role}
        onChange={role => form.set('role', role)}
      />
      <Field label="Grade" inputMode="numeric" {...form.field('grade')} />
      <Field label="Major" {...form.field('major')} />
      <ChoiceField
        label="Stage"
        options={STAGE_OPTIONS}
        value={form.values.stage}
        onChange={stage => form.set('stage', stage)}
      />
      <Field label="Classes" hint={LIST_HINT} autoCorrect={false} {...form.field('classes')} />
      <Field label="Organisations" hint={LIST_HINT} autoCorrect={false} {...form.field('orgs')} />
    </Sheet>
  );
}
