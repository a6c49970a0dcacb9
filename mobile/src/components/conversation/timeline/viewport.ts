// What a list has on screen, worked out from its own measurements.
import type { FlashListRef } from '@shopify/flash-list';
import type { TimelineRow } from './rows';

export type List = FlashListRef<TimelineRow>;

export interface Viewport {
  height: number;
  /** How much lies above and below the screen. */
  above: number;
  below: number;
  rows: TimelineRow[];
}

export function viewportOf(list: List): Viewport {
  const { height } = list.getWindowSize();
  const headerHeight = list.getFirstItemOffset();
  const end = Math.max(0, headerHeight + list.getChildContainerDimensions().height - height);
  const above = Math.min(Math.max(0, list.getAbsoluteLastScrollOffset()), end);
  const top = above - headerHeight;

  // Half of the row is showing or, if it is taller than the screen, it fills half of that.
  const rows = (list.props.data ?? []).filter((_, index) => {
    const row = list.getLayout(index);
    if (!row?.isHeightMeasured) return false;
    const showing = Math.min(row.y + row.height, top + height) - Math.max(row.y, top);
    return showing > 0 && showing >= Math.min(row.height, height) / 2;
  });
  return { height, above, below: end - above, rows };
}
