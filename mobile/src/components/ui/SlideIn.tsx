import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';

const DURATION_MS = 200;

/** Slides its children into place from `from` dp below, or above if that is negative. */
export default function SlideIn({ from, style, ...rest }: ViewProps & { from: number }): ReactNode {
  const [translateY] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return slide.stop;
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...rest} />;
}
