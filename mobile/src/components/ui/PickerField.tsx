import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, fieldBox } from '@/theme';
import Icon from './Icon';
import Labelled, { type LabelProps } from './Labelled';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';

interface Props extends LabelProps {
  /** What is chosen, in words. */
  value: string;
  /** A list that fills the sheet. */
  children: (close: () => void) => ReactNode;
}

/** A form field whose value is picked from a long list in a sheet. */
export default function PickerField({ value, children, ...labels }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <Labelled {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${value}`}
        onPress={() => setOpen(true)}
        style={[fieldBox, !!labels.error && styles.invalid]}
      >
        <Text variant="input" style={styles.value}>
          {value}
        </Text>
        <Icon name="chevron-down" color={colors.muted} />
      </Touchable>
      <Sheet scroll={false} visible={open} title={labels.label} onClose={close}>
        {open && children(close)}
      </Sheet>
    </Labelled>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 }, invalid: { borderColor: colors.red } });
