import { DEFAULT_PIN_MS } from '@campus/contract/messages';
import { DAY, HOUR } from '@campus/contract/time';
import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import ChoiceField from '@/components/ui/ChoiceField';
import DateTimeField from '@/components/ui/DateTimeField';
import Sheet from '@/components/ui/Sheet';
import { plural } from '@/lib/plural';
import { serverNow } from '@/store/messaging.store';

interface Props {
  /** The end that was chosen before, if any. */
  until?: number;
  action: string;
  onChoose: (until: number) => void;
  onClose: () => void;
}

const LENGTHS = [DAY, DEFAULT_PIN_MS, 30 * DAY].map(value => ({
  value,
  label: plural(value / DAY, 'day'),
}));

/** Asks when a pin for everyone should end. */
export default function PinSheet({ until: given, action, onChoose, onClose }: Props): ReactNode {
  const [openedAt] = useState(serverNow);
  const [until, setUntil] = useState<number | null>(given ?? openedAt + DEFAULT_PIN_MS);
  const [error, setError] = useState<string>();

  function change(next: number | null): void {
    setUntil(next);
    setError(undefined);
  }

  function choose(): void {
    if (until === null || until <= serverNow()) return setError('Choose a time in the future.');
    onClose();
    onChoose(until);
  }

  return (
    <Sheet
      visible
      title="Pin for everyone"
      onClose={onClose}
      footer={<Button label={action} onPress={choose} />}
    >
      <ChoiceField
        label="Keep it at the top of Messages for"
        options={LENGTHS}
        value={until && Math.round((until - openedAt) / HOUR) * HOUR}
        onChange={length => change(openedAt + (length ?? DEFAULT_PIN_MS))}
      />
      <DateTimeField label="Ends" value={until} error={error} onChange={change} />
    </Sheet>
  );
}
