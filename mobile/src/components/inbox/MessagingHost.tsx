import { router } from 'expo-router';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useUnreadTotals } from '@/hooks/useInbox';
import type { PushHandler } from '@/services/alerts/push-gateway';
import { showBadge } from '@/services/alerts/tray.service';
import { followSessions, pushGateway } from '@/store/messaging-session.store';

const openTapped: PushHandler = ({ target }, how) => {
  if (how === 'tapped' && target) {
    router.navigate(`/conversation/${target.conversationId}?seq=${target.seq}`);
  }
};

/** Mounted once for as long as a verified member is signed in. */
export default function MessagingHost(): ReactNode {
  const { badge } = useUnreadTotals();
  // Before any screen's own effects, which may already act on Messages.
  useLayoutEffect(followSessions, []);
  useEffect(() => pushGateway.onReceive(openTapped), []);
  useEffect(() => showBadge(badge), [badge]);
  useEffect(() => () => showBadge(0), []);
  return null;
}
