import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colors, sizes } from '@/theme';
import TackIcon from './TackIcon';

export type IconName = keyof typeof Ionicons.glyphMap | 'tack';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the control or the text beside it carries the meaning. */
export default function Icon({
  name,
  size = sizes.icon.medium,
  color = colors.ink,
}: Props): ReactNode {
  if (name === 'tack') return <TackIcon size={size} color={color} />;
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
