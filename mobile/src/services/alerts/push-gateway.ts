// Alerts leave through this interface. No vendor stands behind it: the shipped gateway raises them
// on this device, so an app that is closed gets none.
import * as z from 'zod';

const alertTarget = z.object({
  conversationId: z.string(),
  seq: z.number(),
  /** Notices, tracked messages and reminders, which have a switch and a channel of their own. */
  important: z.boolean(),
});
type AlertTarget = z.infer<typeof alertTarget>;

export const pushItem = z.object({
  userId: z.string(),
  title: z.string(),
  body: z.string(),
  target: alertTarget.optional(),
});
export type PushItem = z.infer<typeof pushItem>;

export type PushHandler = (item: PushItem, how: 'arrived' | 'tapped') => void;

export interface PushGateway {
  /** Makes this device the member's. Items for anyone else are dropped from here on. */
  register(userId: string): string;
  /** It replaces an earlier alert for the same conversation. */
  send(userId: string, title: string, body: string, target?: AlertTarget): void;
  /** Returns how to stop listening. */
  onReceive(handler: PushHandler): () => void;
  /** Without a conversation, it withdraws every alert. */
  withdraw(conversationId?: string): void;
}

export interface AlertPermission {
  status: 'granted' | 'undetermined' | 'denied' | 'unsupported';
  /** False where only the browser's own site settings can change it. */
  canFix: boolean;
}

/** The device's notification centre. */
export interface Tray {
  show(item: PushItem): Promise<unknown>;
  dismiss(conversationId?: string): Promise<unknown>;
  /** Includes the tap that started the app. */
  onTap(handler: (item: PushItem) => void): () => void;
}

interface LocalPushGateway extends PushGateway {
  /** Takes an item as if it had been pushed to this device. */
  inject(item: PushItem): void;
}

export function createLocalPushGateway(tray: Tray): LocalPushGateway {
  const handlers = new Set<PushHandler>();
  let registered: string | undefined;
  let lastCall: Promise<unknown> = Promise.resolve();

  // In order, or a withdrawal could overtake its alert. A refusal is the member's own choice.
  function inTurn(call: () => Promise<unknown>): void {
    lastCall = lastCall.then(call).catch(() => {});
  }

  function inject(item: PushItem): void {
    if (item.userId !== registered) return;
    inTurn(() => tray.show(item));
    for (const handler of handlers) handler(item, 'arrived');
  }

  return {
    inject,
    register(userId) {
      registered = userId;
      return `local:${userId}`;
    },
    send: (userId, title, body, target) => inject({ userId, title, body, target }),
    withdraw: conversationId => inTurn(() => tray.dismiss(conversationId)),
    onReceive(handler) {
      handlers.add(handler);
      const stopTaps = tray.onTap(item => item.userId === registered && handler(item, 'tapped'));
      return () => {
        handlers.delete(handler);
        stopTaps();
      };
    },
  };
}
