// The geometry of zooming something that fills its frame.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Scaled about the frame's centre, then shifted by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 4;

const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

/** Stops where an edge would come into the frame. */
export function moved({ scale, x, y }: Zoom, by: Point, { width, height }: Size): Zoom {
  const spare = (scale - 1) / 2;
  return {
    scale,
    x: clamp(x + by.x, -width * spare, width * spare),
    y: clamp(y + by.y, -height * spare, height * spare),
  };
}

/** What lies under `at`, a point in the frame, stays there. */
export function zoomed(zoom: Zoom, factor: number, at: Point, size: Size): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const by = {
    x: (zoom.x + size.width / 2 - at.x) * growth,
    y: (zoom.y + size.height / 2 - at.y) * growth,
  };
  return moved({ ...zoom, scale }, by, size);
}
