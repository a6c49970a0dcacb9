import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, tones, type Tone } from '@/theme';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** A rounded square in place of the circle. */
  square?: boolean;
  /** In place of the tone's fill, for a disc that sits on that same colour. */
  fill?: string;
}

export default function IconDisc({
  icon,
  tone = 'brand',
  size = sizes.disc.row,
  square,
  fill,
}: Props): ReactNode {
  const shape = { width: size, height: size, borderRadius: square ? radius.control : radius.pill };
  return (
    <View style={[styles.disc, shape, { backgroundColor: fill ?? tones[tone].fill }]}>
      <Icon name={icon} size={size / 2} color={tones[tone].icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
