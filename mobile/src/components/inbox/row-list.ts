// What the phone's and the browser's lists share.
import type { ReactElement } from 'react';
import type { InboxRow } from '@/services/messaging/types';

export interface RowListProps {
  rows: InboxRow[];
  /** The rows under every filter. A list may prepare those that the next filter would show. */
  unfiltered: InboxRow[];
  renderRow: (row: InboxRow) => ReactElement;
  /** Scrolls with the rows. */
  header: ReactElement;
  empty: ReactElement;
  /** The list returns to its top when this changes. */
  view: string;
}
