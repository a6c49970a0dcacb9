import { SECOND } from '@campus/contract/time';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { colors, opacity, radius, sizes, space } from '@/theme';
import Card from './Card';

/** Grey cards that stand for a list while it first loads. */
export default function Skeleton({ rows = 5 }: { rows?: number }): ReactNode {
  const [pulse] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(pulse, { toValue, duration: SECOND, useNativeDriver: Platform.OS !== 'web' });
    const loop = Animated.loop(Animated.sequence([fade(opacity.disabled), fade(1)]));
    loop.start();
    return loop.stop;
  }, [pulse]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, { opacity: pulse }]}
    >
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.disc} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.title]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: {
    width: sizes.disc.row,
    height: sizes.disc.row,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  lines: { flex: 1, gap: space.sm },
  line: {
    width: '50%',
    height: space.md,
    borderRadius: radius.small,
    backgroundColor: colors.sunken,
  },
  title: { width: '70%', height: space.lg },
});
