// Pointer events keep react-native-gesture-handler out of the first download.
import {
  useCallback,
  useRef,
  useState,
  type CSSProperties,
  type MouseEvent,
  type PointerEvent,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import RowMenuButton from './RowMenuButton';
import { ACTION_WIDTH, beginSwipe, sidesOf, type SwipeRowProps } from './swipe';
import SwipeActions from './SwipeActions';

const DRAG_AFTER = 10;
const OPEN_AFTER = ACTION_WIDTH / 2;

export default function SwipeRow({
  id,
  title,
  actions,
  onMenu,
  children,
}: SwipeRowProps): ReactNode {
  const [offset, setOffset] = useState(0);
  const [dragging, setDragging] = useState(false);
  const start = useRef<{ x: number; y: number; offset: number; dragged: boolean }>(null);
  const sides = sidesOf(actions);
  const widest = {
    left: sides.left.length * ACTION_WIDTH,
    right: sides.right.length * ACTION_WIDTH,
  };
  const side = offset > 0 ? 'left' : 'right';

  function drag({ clientX, clientY, buttons, pointerId, currentTarget }: PointerEvent): void {
    const from = start.current;
    if (!from || buttons !== 1) return;
    const distance = clientX - from.x;
    if (!from.dragged) {
      if (Math.abs(distance) < Math.max(DRAG_AFTER, Math.abs(clientY - from.y))) return;
      from.dragged = true;
      currentTarget.setPointerCapture(pointerId);
      beginSwipe(id, () => setOffset(0));
      setDragging(true);
    }
    setOffset(Math.max(-widest.right, Math.min(widest.left, from.offset + distance)));
  }

  function settle(): void {
    const from = start.current;
    if (!from?.dragged) return;
    setDragging(false);
    setOffset(now => {
      if (from.offset !== 0 || Math.abs(now) < OPEN_AFTER) return 0;
      return now > 0 ? widest.left : -widest.right;
    });
  }

  // A mouse ends its drag with a click, and a tap on an open row only closes it.
  function swallowClick(event: MouseEvent): void {
    const dragged = start.current?.dragged && event.detail > 0;
    start.current = null;
    if (dragged || offset !== 0) event.stopPropagation();
    if (!dragged) setOffset(0);
  }

  // Chrome takes an unclaimed swipe for a fling, and spends the next tap on stopping it.
  const claimSwipes = useCallback((slider: HTMLDivElement) => {
    const claim = (event: TouchEvent): void => {
      if (start.current?.dragged && event.cancelable) event.preventDefault();
    };
    slider.addEventListener('touchmove', claim, { passive: false });
    return () => slider.removeEventListener('touchmove', claim);
  }, []);

  return (
    <div
      style={FRAME}
      onContextMenu={event => {
        event.preventDefault();
        onMenu();
      }}
    >
      {offset !== 0 && (
        <SwipeActions side={side} actions={sides[side]} style={[styles.behind, styles[side]]} />
      )}
      <div
        ref={claimSwipes}
        style={{
          ...SLIDER,
          transform: offset === 0 ? undefined : `translateX(${offset}px)`,
          transition: dragging ? undefined : SETTLE,
        }}
        onPointerDown={({ clientX: x, clientY: y }) => {
          start.current = { x, y, offset, dragged: false };
        }}
        onPointerMove={drag}
        onPointerUp={settle}
        onPointerCancel={settle}
        onClickCapture={swallowClick}
      >
        {children}
      </div>
      <RowMenuButton title={title} onPress={onMenu} />
    </div>
  );
}

const SETTLE = 'transform 160ms ease-out';
const FRAME: CSSProperties = { position: 'relative' };
const SLIDER: CSSProperties = {
  position: 'relative',
  touchAction: 'pan-y pinch-zoom',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};

const styles = StyleSheet.create({
  behind: { position: 'absolute', top: 0, bottom: 0 },
  left: { left: 0 },
  right: { right: 0 },
});
