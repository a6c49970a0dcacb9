// Ionicons' pin is a map pin, so the tack is drawn here.
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { TACK_PATH } from '@/theme';

export default function TackIcon({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={TACK_PATH} fill={color} />
    </Svg>
  );
}
