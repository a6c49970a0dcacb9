// This device's copy of what the server holds for me: snapshots, with later events applied.
import type { Conversation, SyncReply } from '@campus/contract/conversations';
import type { Message } from '@campus/contract/messages';
import type { LiveEvent } from './connection';
import { withMessage, withPosition, withSeen } from './conversation-changes';
import { mergeMessages, messageAt, withReadCount, type SeqRange } from './message-list';
import type { Cancel } from './ports';

/** How many of a conversation's latest messages stay in memory while it is not open. */
const KEPT_MESSAGES = 100;

export type ConversationEvent = Exclude<LiveEvent, { name: 'message:ack' | 'account:changed' }>;

export interface CachedConversation {
  conversation: Conversation;
  messages: readonly Message[];
}

interface ReplicaListener {
  /** It changed, arrived or left. */
  onChange(conversationId: string): void;
  onMessage(message: Message): void;
  onImageDeleted(url: string): void;
}

const messagesIn = ({ highlights, lastMessage }: Conversation): Message[] => [
  ...highlights.map(({ message }) => message),
  ...(lastMessage ? [lastMessage] : []),
];

export class Replica {
  readonly conversations = new Map<string, CachedConversation>();
  mark: string | undefined;
  /** The highest revision heard live since the mark. A restored backup may have lost it. */
  heard = 0;
  /** Rises at each full refresh, after which older replies must be ignored. */
  generation = 0;
  private readonly holds = new Set<{ conversationId: string; range: () => SeqRange }>();

  constructor(
    private readonly viewerId: string,
    private readonly listener: ReplicaListener
  ) {}

  /** Takes a snapshot, from the server or from storage. */
  put(conversation: Conversation, arrived: readonly Message[]): void {
    this.store(conversation, [...messagesIn(conversation), ...arrived]);
  }

  applySync(reply: SyncReply): void {
    const current = new Set(reply.conversationIds);
    for (const id of [...this.conversations.keys()]) {
      if (reply.full || !current.has(id)) this.remove(id);
    }
    if (reply.full) this.generation += 1;

    const arrived = new Map<string, Message[]>();
    for (const message of reply.messages) {
      const list = arrived.get(message.conversationId);
      if (list) list.push(message);
      else arrived.set(message.conversationId, [message]);
    }
    for (const conversation of reply.conversations) {
      this.put(conversation, arrived.get(conversation.id) ?? []);
      arrived.delete(conversation.id);
    }
    for (const [id, messages] of arrived) this.addMessages(id, messages);
    this.mark = reply.mark;
    this.heard = 0;
  }

  addMessages(conversationId: string, messages: readonly Message[]): void {
    const cached = this.conversations.get(conversationId);
    if (cached) this.store(cached.conversation, messages);
  }

  apply({ name, data }: ConversationEvent): void {
    const cached = this.conversations.get(data.conversationId);
    if (!cached) return;
    const { conversation, messages } = cached;
    const isNews = data.revision > conversation.revision;

    if (name === 'message:new' || name === 'message:deleted') {
      const known = messageAt(messages, data.seq);
      const latest = known && known.revision > data.revision ? known : data;
      this.store(isNews ? withMessage(conversation, latest, this.viewerId) : conversation, [data]);
    } else if (name === 'receipt:update') {
      const message = messageAt(messages, data.seq);
      if (message) this.store(conversation, [withReadCount(message, data.read)]);
    } else if (!isNews) {
      return;
    } else if (name === 'message:seen') {
      this.store(withSeen(conversation, data.messageId, data.seq), []);
    } else if (name === 'conversation:position') {
      this.store(withPosition(conversation, data.readSeq), []);
    } else if (name === 'conversation:removed') {
      this.remove(conversation.id);
    }
  }

  /** Keeps a range of messages in memory, for a screen that shows it or a page on its way. */
  hold(conversationId: string, range: () => SeqRange): Cancel {
    const hold = { conversationId, range };
    this.holds.add(hold);
    return () => void this.holds.delete(hold);
  }

  private remove(id: string): void {
    this.conversations.delete(id);
    this.listener.onChange(id);
  }

  private store(conversation: Conversation, arrived: readonly Message[]): void {
    const known = this.conversations.get(conversation.id)?.messages ?? [];
    const messages = arrived.length > 0 ? mergeMessages(known, arrived) : known;
    this.conversations.set(conversation.id, {
      conversation,
      messages: this.trimmed(conversation, messages),
    });
    this.listener.onChange(conversation.id);
    for (const message of arrived) {
      const image = message.deletedAt !== undefined && messageAt(known, message.seq)?.imageUrl;
      if (image) this.listener.onImageDeleted(image);
      this.listener.onMessage(message);
    }
  }

  private trimmed(conversation: Conversation, messages: readonly Message[]): readonly Message[] {
    const excess = messages.length - KEPT_MESSAGES;
    if (excess <= 0) return messages;
    const highlighted = new Set(conversation.highlights.map(({ message }) => message.seq));
    const held = [...this.holds]
      .filter(hold => hold.conversationId === conversation.id)
      .map(hold => hold.range());
    return messages.filter(
      ({ seq }, index) =>
        index >= excess ||
        highlighted.has(seq) ||
        held.some(({ from, to }) => seq >= from && seq <= to)
    );
  }
}
