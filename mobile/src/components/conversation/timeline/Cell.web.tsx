import {
  useEffect,
  useEffectEvent,
  type CSSProperties,
  type ReactNode,
  type RefObject,
} from 'react';

interface Props {
  ref: RefObject<HTMLDivElement | null>;
  style: CSSProperties;
  onLayout: (event: { nativeEvent: { layout: { width: number; height: number } } }) => void;
  children: ReactNode;
}

/**
 * What holds each row. A View answers `onLayout` by measuring every ancestor in a task of its own,
 * where the list needs only the size, which the observer has at hand.
 */
export default function Cell({ ref, style, onLayout, children }: Props): ReactNode {
  const report = useEffectEvent((layout: DOMRectReadOnly) => onLayout({ nativeEvent: { layout } }));
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => entry && report(entry.contentRect));
    if (ref.current) observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref]);
  return (
    <div ref={ref} style={{ ...style, display: 'flex' }}>
      {children}
    </div>
  );
}
