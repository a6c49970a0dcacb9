import { useMemo, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { moved, UNZOOMED, zoomed, type Point, type Size, type Zoom } from '@/lib/zoom';

const DOUBLE_TAP_SCALE = 2.5;

function gesturesFor(size: Size, show: (zoom: Zoom) => void): ComposedGesture {
  let zoom = UNZOOMED;
  const change = (next: Zoom): void => show((zoom = next));
  const zoomBy = (factor: number, at: Point): void => change(zoomed(zoom, factor, at, size));
  return Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY })),
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => change(moved(zoom, { x: changeX, y: changeY }, size))),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onStart(at => (zoom.scale > 1 ? change(UNZOOMED) : zoomBy(DOUBLE_TAP_SCALE, at)))
  );
}

/** Fills the screen with its children, which can be pinched, dragged and double-tapped. */
export default function Zoomable({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const [scale] = useState(() => new Animated.Value(1));
  const [shift] = useState(() => new Animated.ValueXY());
  const gestures = useMemo(
    () =>
      gesturesFor({ width, height }, zoom => {
        scale.setValue(zoom.scale);
        shift.setValue(zoom);
      }),
    [width, height, scale, shift]
  );
  return (
    // On Android a modal is a window of its own, outside the app's gesture root.
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View
            style={[styles.fill, { transform: [...shift.getTranslateTransform(), { scale }] }]}
          >
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
