import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Icon, { type IconName } from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { clockTime } from '@/lib/time';
import type { TimelineEntry } from '@/services/messaging/types';
import { sizes, space } from '@/theme';

export const DELIVERY = {
  queued: { label: 'Sending', icon: 'time-outline' },
  failed: { label: 'Not sent', icon: 'alert-circle' },
  sent: { label: 'Sent', icon: 'checkmark' },
} satisfies Record<TimelineEntry['delivery'], { label: string; icon: IconName }>;

const textOf = ({ delivery, message }: TimelineEntry): string =>
  delivery === 'sent' ? clockTime(message.sentAt) : DELIVERY[delivery].label;

const hasTack = ({ pinned, kept }: TimelineEntry): boolean => pinned || kept;

const DIGITS_PER_ICON = 3;

/** How many digits of the stamp's type are as wide as the stamp. */
export const stampWidth = (entry: TimelineEntry): number =>
  textOf(entry).length + DIGITS_PER_ICON * (Number(entry.mine) + Number(hasTack(entry)));

interface Props {
  entry: TimelineEntry;
  color: string;
  style?: StyleProp<ViewStyle>;
}

/** A message's time, whether it is pinned and, on my own, how far it has got. */
export default function Stamp({ entry, color, style }: Props): ReactNode {
  return (
    <View style={[styles.stamp, style]}>
      {hasTack(entry) && <Icon name="tack" size={sizes.icon.tiny} color={color} />}
      <Text variant="tab" weight="regular" color={color}>
        {textOf(entry)}
      </Text>
      {entry.mine && (
        <Icon name={DELIVERY[entry.delivery].icon} size={sizes.icon.tiny} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
