import type { ConversationKind } from '@campus/contract/conversations';
import type { TimelineEntry } from '@/services/messaging/types';

/** What every message needs from the screen around it. */
export interface MessageHost {
  kind: ConversationKind;
  /** I own or administer the group, and so see read/total on others' messages too. */
  seesReceipts: boolean;
  openMenu: (entryId: string) => void;
  viewImage: (entryId: string) => void;
}

export const imageOf = (entry: TimelineEntry): string | undefined =>
  entry.localImageUri ?? entry.message.imageUrl;

export const isDeleted = ({ message }: TimelineEntry): boolean => message.deletedAt !== undefined;
