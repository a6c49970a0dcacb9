import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, space } from '@/theme';
import Text from './Text';
import Touchable from './Touchable';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function Segments<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text
                variant="preview"
                weight={selected ? 'semibold' : 'medium'}
                color={selected ? colors.onBrand : colors.body}
                centered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  target: { flex: 1, minHeight: sizes.touch, padding: space.xs, borderRadius: radius.control },
  segment: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.small },
  selected: { backgroundColor: colors.brand },
});
