import { useEffect, useRef, useState } from 'react';
import { useDraft } from '@/hooks/useDraft';
import { messageOf } from '@/lib/api-error';
import { discardImage, pickImages } from '@/services/image.service';
import type { Draft } from '@/services/messaging/types';
import { messaging, serverNow } from '@/store/messaging.store';

interface Composing {
  draft: Draft;
  change: (change: Partial<Draft>) => void;
  /** Why the last pick or send did not work. */
  error: string | undefined;
  picking: boolean;
  pickImage: () => Promise<void>;
  removeImage: () => void;
  /** Resolves with whether the message is now in the outbox. If not, the draft is as it was. */
  send: (tracked: boolean) => Promise<boolean>;
}

export function useComposition(conversationId: string): Composing {
  const [draft, save] = useDraft(conversationId);
  const [error, setError] = useState<string>();
  const [picking, setPicking] = useState(false);
  const sending = useRef(false);
  // Typing goes on while an image is compressed or a message is stored.
  const latest = useRef(draft);
  useEffect(() => {
    latest.current = draft;
  }, [draft]);

  function change(made: Partial<Draft>): void {
    latest.current = { ...latest.current, ...made };
    save(latest.current);
    setError(undefined);
  }

  function setImage(imageUri: string | undefined): void {
    const replaced = latest.current.imageUri;
    change({ imageUri });
    if (replaced) void discardImage({ uri: replaced });
  }

  async function pickImage(): Promise<void> {
    setPicking(true);
    try {
      const [image] = await pickImages(1);
      if (image) setImage(image.uri);
    } catch (failure) {
      setError(messageOf(failure));
    }
    setPicking(false);
  }

  const send: Composing['send'] = async tracked => {
    if (sending.current) return false;
    const { text, imageUri, pinUntil } = latest.current;
    const pin = pinUntil === undefined ? undefined : { until: pinUntil };
    if (pin && pin.until <= serverNow()) {
      setError('The pin would already have ended. Choose a later date, or turn Pin off.');
      return false;
    }
    sending.current = true;
    try {
      await messaging().send(conversationId, { text, imageUri, tracked, pin });
      const typed = latest.current.text;
      const rest = typed.startsWith(text) ? typed.slice(text.length) : typed;
      change({ text: rest, tracked: false, imageUri: undefined, pinUntil: undefined });
      return true;
    } catch (failure) {
      setError(messageOf(failure));
      return false;
    } finally {
      sending.current = false;
    }
  };

  return { draft, change, error, picking, pickImage, removeImage: () => setImage(undefined), send };
}
