import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import Text from '@/components/ui/Text';
import { plural } from '@/lib/plural';
import { dayLabel } from '@/lib/time';
import { serverNow } from '@/store/messaging.store';
import { colors, radius, sizes, space } from '@/theme';
import type { MessageRow, TimelineRow } from './rows';

interface Props {
  row: Exclude<TimelineRow, MessageRow>;
  notices: boolean;
}

/** A row that introduces the messages under it: their day, their sender, or that they are new. */
function Heading({ row, notices }: Props): ReactNode {
  if (row.type === 'sender') {
    // Each message names its sender to a screen reader.
    return (
      <Text aria-hidden variant="meta" numberOfLines={1} style={styles.sender}>
        {row.staff ? `${row.name} · Staff` : row.name}
      </Text>
    );
  }
  if (row.type === 'day') {
    return (
      <View style={styles.day}>
        <Text variant="meta" color={colors.body}>
          {dayLabel(row.at, serverNow())}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text variant="tag" color={colors.brand}>
        {plural(row.count, notices ? 'new notice' : 'new message')}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

export default memo(Heading, (a, b) => a.notices === b.notices && shallow(a.row, b.row));

const styles = StyleSheet.create({
  sender: {
    paddingLeft: space.lg + sizes.avatar.small + space.sm + space.xxs,
    paddingRight: space.lg,
  },
  day: {
    alignSelf: 'center',
    marginBottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  line: { flex: 1, height: sizes.line, backgroundColor: colors.teal[200] },
});
