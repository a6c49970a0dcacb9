import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  /** Wraps onto more lines, so that every chip stays in view. Without it, the row scrolls. */
  wrap?: boolean;
  /** Leaves out the side padding, for a row inside padded content. */
  flush?: boolean;
}

export default function ChipRow({ wrap, flush, style, ...rest }: Props): ReactNode {
  const row = (
    <View style={[styles.row, wrap && styles.wrap, !flush && styles.gutter, style]} {...rest} />
  );
  if (wrap) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  gutter: { paddingHorizontal: space.lg },
});
