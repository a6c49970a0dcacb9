import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import CheckRow from './CheckRow';
import Chip from './Chip';
import Labelled, { type LabelProps } from './Labelled';

interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface Props<Value> extends LabelProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** One option a line, with its description. Without it, options are chips that wrap. */
  list?: boolean;
}

export default function ChoiceField<Value extends string | number | null>({
  options,
  value,
  onChange,
  list,
  ...labels
}: Props<Value>): ReactNode {
  return (
    <Labelled {...labels}>
      <View role="radiogroup" aria-label={labels.label} style={!list && styles.chips}>
        {options.map(option => {
          const chosen = option.value === value;
          const choose = (): void => onChange(option.value);
          return list ? (
            <CheckRow
              key={option.value}
              radio
              title={option.label}
              subtitle={option.description}
              checked={chosen}
              onChange={choose}
            />
          ) : (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              selected={chosen}
              onPress={choose}
            />
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
