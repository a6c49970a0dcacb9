// The browser's own SVG keeps react-native-svg out of the first download.
import type { ReactNode } from 'react';
import { TACK_PATH } from '@/theme';

export default function TackIcon({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      <path d={TACK_PATH} fill={color} />
    </svg>
  );
}
