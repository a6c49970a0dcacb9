import type { Message } from '@campus/contract/messages';
import { confirm } from '@/store/feedback.store';
import { messaging } from '@/store/messaging.store';

export async function askToDiscard(messageId: string): Promise<void> {
  const agreed = await confirm({
    title: 'Discard this message?',
    message: 'It will not be sent, and its text will be lost.',
    action: 'Discard',
    destructive: true,
  });
  if (agreed) messaging().discard(messageId);
}

export async function askToDelete(message: Message): Promise<void> {
  const agreed = await confirm({
    title: message.kind === 'app' ? 'Delete this notice?' : 'Delete this message?',
    message: 'Everyone will see “message deleted” in its place.',
    action: 'Delete',
    destructive: true,
  });
  if (agreed) messaging().deleteMessage(message);
}
