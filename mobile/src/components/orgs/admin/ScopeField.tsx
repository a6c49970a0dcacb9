import { NO_SCOPE, WHOLE_SCHOOL } from '@campus/contract/orgs';
import type { ReactNode } from 'react';
import PickerField from '@/components/ui/PickerField';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import UnitList from './UnitList';

interface Props {
  scope: string;
  unitName: string | null;
  error?: string;
  /** The owner has switched forced following off. */
  switchedOff: boolean;
  onChange: (scope: string, unitName: string | null) => void;
}

const FIXED_SCOPES: Record<string, string> = {
  [NO_SCOPE]: 'Nobody',
  [WHOLE_SCHOOL]: 'The whole school',
};

export default function ScopeField({
  scope,
  unitName,
  error,
  switchedOff,
  onChange,
}: Props): ReactNode {
  return (
    <PickerField
      label="Who is made to follow"
      value={FIXED_SCOPES[scope] ?? unitName ?? ''}
      error={error}
      hint={
        switchedOff
          ? "The account's owner has switched forced following off."
          : 'They get its notices and cannot unfollow. Anyone else can choose to follow.'
      }
    >
      {close => {
        function pick(picked: string, name: string | null): void {
          onChange(picked, name);
          close();
        }
        const fixed = Object.entries(FIXED_SCOPES).map(([value, title]) => (
          <Row key={value} title={title} trailing={null} onPress={() => pick(value, null)} />
        ));
        return <UnitList header={<Section>{fixed}</Section>} onPick={pick} />;
      }}
    </PickerField>
  );
}
