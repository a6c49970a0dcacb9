import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// The Animated version: its successor needs Reanimated, which the app does without.
import { Swipeable } from 'react-native-gesture-handler';
import { beginSwipe, sidesOf, type SwipeRowProps } from './swipe';
import SwipeActions from './SwipeActions';

export default function SwipeRow({ id, actions, children }: SwipeRowProps): ReactNode {
  const swipeable = useRef<Swipeable>(null);
  // The list reuses this view for other conversations.
  useEffect(() => swipeable.current?.reset(), [id]);

  const sides = sidesOf(actions);
  // A screen reader gets the same actions from the row itself.
  const reveal = (side: 'left' | 'right'): ReactNode =>
    sides[side].length > 0 && <SwipeActions aria-hidden side={side} actions={sides[side]} />;

  return (
    <Swipeable
      ref={swipeable}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => reveal('left')}
      renderRightActions={() => reveal('right')}
      onSwipeableOpenStartDrag={() => beginSwipe(id, () => swipeable.current?.close())}
      containerStyle={styles.unclipped}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  unclipped: { overflow: 'visible' },
});
