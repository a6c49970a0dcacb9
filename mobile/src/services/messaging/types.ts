// What the engine gives the screens. Every time here is on the server's clock.
import type {
  Conversation,
  ConversationKind,
  GroupType,
  OrgKind,
} from '@campus/contract/conversations';
import type { Message } from '@campus/contract/messages';
import type { MemberRole } from '@campus/contract/people';

export interface Viewer {
  id: string;
  displayName: string;
  role: MemberRole;
  isAdmin: boolean;
}

export type InboxFilter = 'all' | 'chat' | 'app';

/** Each unread message is in exactly one of these. */
export interface UnreadCounts {
  /** Plain chat. */
  red: number;
  /** Muted chat, which no chip or tab adds up. */
  grey: number;
  /** Notices and tracked messages. */
  amber: number;
}

export interface UnreadTotals {
  /** Red, on the Chat chip and the tab. */
  chat: number;
  /** Amber, on the Chat chip. */
  tracked: number;
  /** Amber, on the App messages chip. */
  notices: number;
  /** Amber, on the tab. */
  important: number;
  /** The app icon and the browser title. */
  badge: number;
  /** Whether "Mark all chats as read" would clear anything, muted chat included. */
  hasUnreadChat: boolean;
}

export interface RowPreview {
  kind: 'empty' | 'message' | 'deleted' | 'draft' | 'queued' | 'failed';
  /** In a group, who wrote it: a name or "You". */
  sender: string | null;
  /** One line: the text, "Photo" or "message deleted". */
  text: string;
}

export interface InboxRow {
  id: string;
  kind: ConversationKind;
  title: string;
  avatarUrl: string | null;
  groupType: GroupType | null;
  /** Null for a chat, and for the Services channel. */
  orgKind: OrgKind | null;
  pinned: boolean;
  muted: boolean;
  counts: UnreadCounts;
  /** Whether "Mark as read" would clear anything. Only seeing clears a tracked message. */
  canMarkRead: boolean;
  preview: RowPreview;
  activeAt: number;
}

export interface ShelfItem {
  message: Message;
  /** One line of the message, or "Photo". */
  text: string;
  conversationTitle: string;
  conversationKind: ConversationKind;
  /** `tracked` waits to be seen, `pinned` is pinned for everyone, `kept` is my own pin. */
  reason: 'tracked' | 'pinned' | 'kept';
  seen: boolean;
  pinnedUntil: number | null;
  remindedAt: number | null;
  /** Whether `removeFromShelf` applies. */
  removable: boolean;
}

export interface Draft {
  text: string;
  tracked: boolean;
  /** An image from `pickImages` that waits in the composer. */
  imageUri?: string;
  /** When the notice being written is to stop being pinned. */
  pinUntil?: number;
}

/** One bubble or card. It keeps its `id` from the outbox to the server. */
export interface TimelineEntry {
  id: string;
  /** Until it is sent, `seq` is 0 and `imageUrl` is absent. */
  message: Message;
  mine: boolean;
  delivery: 'queued' | 'failed' | 'sent';
  /** Why it failed. */
  failure: string | null;
  /** The image of an unsent message, on this device. */
  localImageUri: string | null;
  /** Pinned for everyone, and not yet ended. */
  pinned: boolean;
  kept: boolean;
  /** A notice, tracked message or pin that I have not seen. */
  unseen: boolean;
}

/** A conversation with my unconfirmed changes laid over it. */
export interface Thread {
  conversation: Conversation;
  row: InboxRow;
  shelf: ShelfItem[];
  newestPin: Message | null;
  /** False for a channel's readers. In a channel, what I send is a notice. */
  canSend: boolean;
  canTrack: boolean;
  canPin: boolean;
  /** Cached messages in order. There may be gaps. */
  messages: readonly Message[];
  unsent: TimelineEntry[];
  /** The next moment at which a pin or the mute ends. */
  changesAt: number | null;
}

export interface MessageRights {
  delete: boolean;
  pin: boolean;
  unpin: boolean;
  keep: boolean;
  unkeep: boolean;
  dismiss: boolean;
  readDetail: boolean;
  remind: boolean;
}

export type ConnectionState = 'connecting' | 'online' | 'reconnecting' | 'offline';

export interface MessagingState {
  /** `loading` and `failed` only apply while there is neither a cache nor a first sync. */
  load: 'loading' | 'ready' | 'failed';
  connection: ConnectionState;
  threads: ReadonlyMap<string, Thread>;
  /** Queued and failed messages, which signing out would lose. */
  unsentCount: number;
}

export interface Composition {
  text: string;
  /** An image from `pickImages`. Once it is queued, the outbox removes the file when done. */
  imageUri?: string;
  tracked?: boolean;
  /** Pins it for everyone: for seven days, or until the time given. */
  pin?: { until?: number };
}

/** Where the list should stand. A new object means that it has to move there. */
export type TimelineAnchor = { kind: 'latest' } | { kind: 'unread' | 'message'; seq: number };

export type PageState = 'idle' | 'loading' | 'failed';

export interface TimelineState {
  /** `failed`: nothing to show is cached, and it could not be fetched. */
  status: 'loading' | 'ready' | 'failed';
  /** Oldest first, with no gaps. Unsent messages follow the latest one. */
  entries: readonly TimelineEntry[];
  anchor: TimelineAnchor;
  /** The "N new messages" divider goes above this message, and stays while the screen is open. */
  divider: { seq: number; count: number } | null;
  hasOlder: boolean;
  hasNewer: boolean;
  older: PageState;
  newer: PageState;
  /** Others' messages that arrived since opening and lie below the view: the "N new" button. */
  newBelow: number;
}

export interface TimelineControls {
  loadOlder(): Promise<void>;
  loadNewer(): Promise<void>;
  jumpTo(seq: number): Promise<void>;
  /** Also moves my read position to the end. */
  jumpToLatest(): Promise<void>;
  /** Tries again after `status` became `failed`. */
  reload(): Promise<void>;
  /** The `seq` of each message on screen. Receipts and the read position follow from it. */
  reportVisible(seqs: readonly number[]): void;
}

export interface Timeline extends TimelineControls {
  getState(): TimelineState;
  subscribe(listener: () => void): () => void;
  /** False while another screen covers this one. */
  setFocused(focused: boolean): void;
  close(): void;
}

/** Those that return nothing apply at once, work offline, and report a later refusal by toast. */
export interface MessagingActions {
  /** Resolves once stored, and clears the draft. Rejects with a message to show, keeping it. */
  send(conversationId: string, composition: Composition): Promise<void>;
  retry(messageId: string): void;
  discard(messageId: string): void;
  deleteMessage(message: Message): void;
  draftOf(conversationId: string): Draft;
  saveDraft(conversationId: string, draft: Draft): void;
  markRead(conversationId: string): void;
  markAllChatsRead(): void;
  markAllNoticesRead(): void;
  mute(conversationId: string, duration: number | 'forever'): void;
  unmute(conversationId: string): void;
  pinConversation(conversationId: string, pinned: boolean): void;
  pinMessage(message: Message, until?: number): void;
  unpinMessage(message: Message): void;
  keepMessage(message: Message, kept: boolean): void;
  /** Ends my own pin and dismisses a pin for everyone, whichever apply. */
  removeFromShelf(message: Message): void;
  /** Needs a connection. Rejects with a message to show. */
  remind(messageId: string): Promise<void>;
  rightsFor(message: Message): MessageRights;
  /** Resolves once everything that the server held when it was called is here. Can reject. */
  syncNow(): Promise<void>;
  serverNow(): number;
}

export interface MessagingSession {
  actions: MessagingActions;
  /** Opens at `seq` if given, else at the first unread message, else at the latest. */
  openTimeline(conversationId: string, seq?: number): Timeline;
}
