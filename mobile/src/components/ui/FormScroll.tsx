import { useRef, type ReactNode, type RefObject } from 'react';
import {
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { space } from '@/theme';

/** Leaves a field's error or hint in view under it. */
const ROOM_BELOW = 2 * space.xl;

/** Keeps the field that is being typed in on screen when the keyboard takes some of the room. */
export default function FormScroll(props: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ offset: 0, height: 0 });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const shrank = layout.height < view.current.height;
    view.current.height = layout.height;
    if (!shrank || !content.current) return;
    // Measuring fails for a field that is somewhere else, such as in the footer.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
        if (y > view.current.offset) scroller.current?.scrollTo({ y });
      },
      () => {}
    );
  }

  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
      onScroll={({ nativeEvent }) => void (view.current.offset = nativeEvent.contentOffset.y)}
      {...props}
    />
  );
}
