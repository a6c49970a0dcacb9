import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, space, tones, type Tone } from '@/theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** A tag beside a row's title. */
  small?: boolean;
}

export default function StatusPill({ label, tone = 'brand', icon, small }: Props): ReactNode {
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.pill, small && styles.small, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={sizes.icon.tiny} color={text} />}
      <Text variant={small ? 'badge' : 'tag'} weight="semibold" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  small: { paddingHorizontal: space.sm, paddingVertical: space.xxs },
  label: { flexShrink: 1 },
});
