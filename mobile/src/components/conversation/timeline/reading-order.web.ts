import type { List } from './viewport';

/**
 * The list reuses its elements in any order and places them by style, but Tab and screen readers
 * follow the document. This sorts the elements, around the focused one, which a move would blur.
 */
export function restoreReadingOrder(list: List | null): void {
  const scroller = list?.getScrollableNode() as HTMLElement | undefined;
  const holder = scroller?.querySelector('article')?.closest('[style*="absolute"]')?.parentElement;
  if (!holder || getSelection()?.isCollapsed === false) return;

  const cells = [...holder.children] as HTMLElement[];
  const sorted = [...cells].sort((a, b) => parseFloat(a.style.top) - parseFloat(b.style.top));
  if (sorted.every((cell, index) => cell === cells[index])) return;
  const focused = sorted.findIndex(cell => cell.contains(document.activeElement));
  holder.prepend(...sorted.slice(0, Math.max(0, focused)));
  holder.append(...sorted.slice(focused + 1));
}
