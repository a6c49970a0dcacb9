import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useThread } from '@/hooks/useThread';
import MissingConversation from './MissingConversation';
import OpenConversation from './OpenConversation';

export default function ConversationScreen(): ReactNode {
  const { id, seq } = useLocalSearchParams<{ id: string; seq?: string }>();
  const thread = useThread(id);
  if (!thread) return <MissingConversation key={id} />;
  const openAt = /^[1-9]\d{0,8}$/.test(seq ?? '') ? Number(seq) : undefined;
  return <OpenConversation key={id} thread={thread} openAt={openAt} />;
}
