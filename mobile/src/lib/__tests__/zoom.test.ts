import { expect, test } from 'vitest';
import { moved, UNZOOMED, zoomed } from '../zoom';

const frame = { width: 400, height: 800 };

test('the spot under the fingers stays there, through one pinch after another', () => {
  const at = { x: 100, y: 600 };
  const { scale, x, y } = zoomed(zoomed(UNZOOMED, 2, at, frame), 1.5, at, frame);
  expect(scale).toBe(3);
  expect({ x: 200 + (at.x - 200) * scale + x, y: 400 + (at.y - 400) * scale + y }).toEqual(at);
});

test('a drag stops at the edge, and pinching out again recentres', () => {
  const centre = { x: 200, y: 400 };
  const dragged = moved(zoomed(UNZOOMED, 2, centre, frame), { x: 900, y: -900 }, frame);
  expect(dragged).toEqual({ scale: 2, x: 200, y: -400 });
  const { scale, x, y } = zoomed(dragged, 0.1, centre, frame);
  expect([scale, Math.hypot(x, y)]).toEqual([1, 0]);
});
