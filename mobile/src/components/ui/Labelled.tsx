import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme';
import Text from './Text';

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A form control between its label and its error or hint. */
export default function Labelled({
  label,
  hint,
  error,
  children,
}: LabelProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="preview" color={colors.red}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="meta">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
});
