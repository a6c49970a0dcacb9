import type { ReactNode } from 'react';
import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import { plural } from '@/lib/plural';
import { toggled, type Selection } from './selection';

interface Props {
  selection: Selection;
  withClasses: boolean;
  onChange: (selection: Selection) => void;
}

/** Everyone who has been chosen. A tap takes one out again. */
export default function ChosenChips({ selection, withClasses, onChange }: Props): ReactNode {
  const { people, classes, memberNos } = selection;
  const chip = (key: string, label: string, without: () => Partial<Selection>): ReactNode => (
    <Chip
      key={key}
      icon="close"
      label={label}
      aria-label={`Remove ${label}`}
      onPress={() => onChange({ ...selection, ...without() })}
    />
  );
  const chips = [
    ...(withClasses ? classes : []).map(listed =>
      chip(listed.id, `${listed.name} (${listed.studentCount})`, () => ({
        classes: toggled(classes, listed),
      }))
    ),
    memberNos.length > 0 &&
      chip('numbers', plural(memberNos.length, 'member number'), () => ({ memberNos: [] })),
    ...people.map(person =>
      chip(person.id, person.displayName, () => ({ people: toggled(people, person) }))
    ),
  ].filter(Boolean);

  return chips.length ? (
    <ChipRow wrap flush>
      {chips}
    </ChipRow>
  ) : null;
}
