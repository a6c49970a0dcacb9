import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { dateAndTime } from '@/lib/time';
import { colors, fieldBox, sizes } from '@/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Labelled, { type LabelProps } from './Labelled';
import Text from './Text';
import Touchable from './Touchable';

export interface DateTimeFieldProps extends LabelProps {
  /** Epoch milliseconds, or null while none is chosen. */
  value: number | null;
  onChange: (value: number | null) => void;
}

// Android has no picker for both, so it asks for the date and then the time.
function askOnAndroid(value: Date, onChange: (value: number) => void): void {
  DateTimePickerAndroid.open({
    value,
    mode: 'date',
    onValueChange: (_, day) =>
      DateTimePickerAndroid.open({
        value: day,
        mode: 'time',
        onValueChange: (_, moment) => onChange(moment.getTime()),
      }),
  });
}

export default function DateTimeField({
  value,
  onChange,
  ...labels
}: DateTimeFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const shown = value === null ? 'Choose a date and time' : dateAndTime(value);

  function choose(): void {
    const start = value ?? Date.now();
    Keyboard.dismiss();
    if (Platform.OS === 'android') return askOnAndroid(new Date(start), onChange);
    onChange(start);
    setOpen(value === null || !open);
  }

  return (
    <Labelled {...labels}>
      <View style={[fieldBox, !!labels.error && styles.invalid]}>
        <Icon name="calendar" color={colors.brand} />
        <Touchable aria-label={`${labels.label}: ${shown}`} onPress={choose} style={styles.value}>
          <Text variant="input" color={value === null ? colors.muted : colors.ink}>
            {shown}
          </Text>
        </Touchable>
        {value !== null && (
          <IconButton
            icon="close"
            label={`Clear ${labels.label}`}
            variant="plain"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {open && value !== null && (
        <DateTimePicker
          value={new Date(value)}
          mode="datetime"
          display="spinner"
          themeVariant="light"
          onValueChange={(_, moment) => onChange(moment.getTime())}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  invalid: { borderColor: colors.red },
  value: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' },
});
