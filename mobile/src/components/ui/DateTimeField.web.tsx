import { lightFormat } from 'date-fns/lightFormat';
import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fieldBox, sizes, typography } from '@/theme';
import type { DateTimeFieldProps } from './DateTimeField';
import Labelled from './Labelled';

export default function DateTimeField({
  value,
  onChange,
  ...labels
}: DateTimeFieldProps): ReactNode {
  return (
    <Labelled {...labels}>
      <View style={[fieldBox, !!labels.error && styles.invalid]}>
        <input
          type="datetime-local"
          aria-label={labels.label}
          aria-invalid={!!labels.error}
          max="9999-12-31T23:59"
          value={value === null ? '' : lightFormat(value, "yyyy-MM-dd'T'HH:mm")}
          onChange={({ target }) =>
            onChange(target.value ? new Date(target.value).getTime() : null)
          }
          style={inputStyle}
        />
      </View>
    </Labelled>
  );
}

const inputStyle: CSSProperties = {
  ...typography.input,
  flex: 1,
  minWidth: 0,
  minHeight: sizes.touch,
  border: 'none',
  background: 'none',
  fontFamily: 'system-ui, sans-serif',
};

const styles = StyleSheet.create({
  invalid: { borderColor: colors.red },
});
