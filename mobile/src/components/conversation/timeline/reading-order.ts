import type { List } from './viewport';

/** A phone's screen reader follows the rows' places on screen, so there is nothing to do. */
export const restoreReadingOrder: (list: List | null) => void = () => {};
