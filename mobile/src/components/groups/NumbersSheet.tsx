import { nameSome, peopleRoutes, splitMemberNumbers } from '@campus/contract/groups';
import { useState, type ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import Sheet from '@/components/ui/Sheet';
import { messageOf } from '@/lib/api-error';
import { plural } from '@/lib/plural';
import { call } from '@/services/api';
import type { Selection } from './selection';

interface Props {
  selection: Selection;
  onChange: (selection: Selection) => void;
  onClose: () => void;
}

/** Numbers that the roster knows move to the selection. The rest stay in the field to be corrected. */
export default function NumbersSheet({ selection, onChange, onClose }: Props): ReactNode {
  const [checking, setChecking] = useState(false);
  const [error, setError] = useState<string>();
  const memberNos = splitMemberNumbers(selection.pasted);

  async function check(): Promise<void> {
    const { data: body, error: fault } = peopleRoutes.checkNumbers.body.safeParse({ memberNos });
    if (fault) return setError(fault.issues[0]?.message);
    setChecking(true);
    try {
      const { found, unknown } = await call(peopleRoutes.checkNumbers, { body });
      const known = [...new Set([...selection.memberNos, ...found])];
      onChange({ ...selection, memberNos: known, pasted: unknown.join('\n') });
      if (!unknown.length) return onClose();
      setError(`Not on the roster, or suspended: ${nameSome(unknown)}. Leading zeros count.`);
    } catch (failure) {
      setError(messageOf(failure));
    } finally {
      setChecking(false);
    }
  }

  return (
    <Sheet
      visible
      title="Paste member numbers"
      onClose={onClose}
      footer={
        <Button
          label={memberNos.length ? `Check ${plural(memberNos.length, 'number')}` : 'Done'}
          loading={checking}
          onPress={memberNos.length ? check : onClose}
        />
      }
    >
      {selection.memberNos.length > 0 && (
        <Banner
          rounded
          tone="green"
          icon="checkmark-circle"
          text={`${plural(selection.memberNos.length, 'person', 'people')} found and chosen.`}
        />
      )}
      <Field
        multiline
        label="Student or staff numbers"
        hint="One a line, or with commas or spaces between them. People who have not verified yet hold a place, and join when they do."
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={checking}
        value={selection.pasted}
        error={error}
        onChangeText={pasted => {
          setError(undefined);
          onChange({ ...selection, pasted });
        }}
      />
    </Sheet>
  );
}
