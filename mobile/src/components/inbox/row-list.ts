// What the phone's and the browser's lists share.
import type { ReactElement } from 'react';
import type { InboxRow } from '@/services/messaging/types';

export interface RowListProps {
  rows: InboxRow[];
  renderRow: (row: InboxRow) => ReactElement;
  /** Scrolls with the rows. */
  header: ReactElement;
  empty: ReactElement;
  /** The list returns to its top when this changes. */
  view: string;
}
