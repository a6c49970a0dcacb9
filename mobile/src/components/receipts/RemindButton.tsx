import { messageRoutes, type ReadDetail } from '@campus/contract/messages';
import { MINUTE, SECOND } from '@campus/contract/time';
import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import { useServerNow } from '@/hooks/useServerNow';
import { plural } from '@/lib/plural';
import { reminderWait } from '@/services/messaging/views/rights';
import { toast, toastError } from '@/store/feedback.store';
import { messaging } from '@/store/messaging.store';
import { load } from '@/store/query.store';

function countdown(wait: number): string {
  const rounded = Math.ceil(wait / SECOND) * SECOND;
  return `${Math.floor(rounded / MINUTE)}:${String((rounded % MINUTE) / SECOND).padStart(2, '0')}`;
}

export default function RemindButton({ detail }: { detail: ReadDetail }): ReactNode {
  const { message, unread } = detail;
  const wait = reminderWait(message, useServerNow(SECOND));
  const [sending, setSending] = useState(false);
  const people = plural(unread.length, 'person', 'people');

  async function remind(): Promise<void> {
    setSending(true);
    await messaging()
      .remind(message.id)
      .then(() => toast(`Reminded ${people}`), toastError);
    // After a refusal too: another admin may have just sent one, and its countdown should show.
    await load(messageRoutes.readDetail, { params: { id: message.id } });
    setSending(false);
  }

  if (unread.length === 0) return <Button disabled label="Nobody left to remind" />;
  if (wait > 0) return <Button disabled label={`Remind again in ${countdown(wait)}`} />;
  return (
    <Button icon="notifications" label={`Remind ${people}`} loading={sending} onPress={remind} />
  );
}
