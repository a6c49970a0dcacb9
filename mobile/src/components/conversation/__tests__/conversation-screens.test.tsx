import type { Conversation } from '@campus/contract/conversations';
import { messageRoutes, type Message } from '@campus/contract/messages';
import { MINUTE } from '@campus/contract/time';
import {
  CONVERSATION_ID as ID,
  conversationWith,
  message,
  serveConversations,
} from '@testing/conversations';
import { member, refusal, renderScreen, serve } from '@testing/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import ReadDetailScreen from '@/components/receipts/ReadDetailScreen';
import { followSessions } from '@/store/messaging-session.store';
import ConversationScreen from '../ConversationScreen';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const mockEmitted = jest.fn();
const mockListeners = new Map<string, (payload?: unknown) => void>();
jest.mock('@/services/messaging/socket-io', () => ({
  openChatSocket: () => {
    setTimeout(() => mockListeners.get('connect')?.());
    return {
      on: (event: string, listener: () => void) => mockListeners.set(event, listener),
      emit: mockEmitted,
      disconnect: () => mockListeners.clear(),
    };
  },
}));

const SLOW = { timeout: 20_000 };

const serveConversation = (only: Message, more?: Partial<Conversation>) =>
  serveConversations(conversationWith(only, more));

const open = () => renderScreen(<ConversationScreen />, { params: { id: ID } });
const emitted = (event: string) => mockEmitted.mock.calls.find(([name]) => name === event);

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name }, SLOW);
  await act(async () => void fireEvent.press(button));
}

beforeAll(followSessions);

test('a tracked message goes out, and a refusal keeps it with the reason', async () => {
  serveConversation(message({}), { role: 'owner' });
  await open();
  expect(await screen.findByText('Course group · 31 members', {}, SLOW)).toBeOnTheScreen();
  await press('Track reading');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Bring your card');
  await press('Send');

  await waitFor(() => expect(emitted('message:send')).toBeDefined(), SLOW);
  const [, sent] = emitted('message:send')!;
  expect(sent).toMatchObject({ conversationId: ID, body: 'Bring your card', tracked: true });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  const ack = { id: sent.id, state: 'failed', reason: 'Only admins can track reading.' };
  await act(async () => mockListeners.get('message:ack')?.(ack));
  expect(await screen.findByText(ack.reason, {}, SLOW)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^You: Bring your card.*Not sent$/)).toBeOnTheScreen();
});

test("a screen reader reaches a message's menu, and its links through that", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  serveConversation(message({ body: 'See https://example.edu/notes' }));
  await open();
  fireEvent(await screen.findByLabelText(/^Omar Aziz: See/, {}, SLOW), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  expect(screen.queryByText('Delete')).toBeNull();
  await press('Open https://example.edu/notes');
  expect(openURL).toHaveBeenCalledWith('https://example.edu/notes');
});

test('a long press deletes my own message, after a question', async () => {
  const mine = message({ senderId: member.id });
  serveConversation(mine);
  const removed = serve(messageRoutes.remove, {
    message: { ...mine, body: '', revision: 2, deletedAt: Date.now() },
  });
  await open();
  fireEvent(await screen.findByLabelText(/^You: Hello/, {}, SLOW), 'longPress');
  await press('Delete');
  await screen.findByText('Delete this message?');
  await press('Delete');
  expect(await screen.findByText('message deleted')).toBeOnTheScreen();
  await waitFor(() => expect(removed).toHaveBeenCalled(), SLOW);
});

test('a reader of a channel has no composer, and follows a notice to its service', async () => {
  serveConversation(message({ kind: 'app', link: { kind: 'service', id: 's1' } }), {
    kind: 'channel',
    groupType: null,
  });
  await open();
  await press('View the service');
  expect(router.push).toHaveBeenCalledWith('/service/s1');
  expect(screen.queryByLabelText('Notice')).toBeNull();
});

describe('Read detail', () => {
  const person = (displayName: string, readAt: number | null) => ({
    id: displayName,
    displayName,
    avatarUrl: null,
    role: 'student',
    readAt,
    remindedAt: null,
  });

  function openDetail(remindedAt?: number) {
    const tracked = message({ tracked: true, receipts: { read: 1, total: 2, remindedAt } });
    serveConversation(tracked, { role: 'owner' });
    serve(messageRoutes.readDetail, {
      message: tracked,
      read: [person('Ana Silva', Date.now())],
      unread: [person('Bo Zhang', null)],
      unverified: 3,
      serverTime: Date.now(),
    });
    return renderScreen(<ReadDetailScreen />, { params: { id: tracked.id } });
  }

  test('lists both sides and sends a reminder', async () => {
    await openDetail();
    expect(await screen.findByText('Bo Zhang', {}, SLOW)).toBeOnTheScreen();
    expect(screen.getByText(/^3 more people have a place/)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('tab', { name: 'Read (1)' }));
    expect(screen.getByText('Ana Silva')).toBeOnTheScreen();

    await screen.findByText('Algorithms', {}, SLOW);
    await press('Remind 1 person');
    await waitFor(() => expect(emitted('reminder:send')).toBeDefined(), SLOW);
    await act(async () => emitted('reminder:send')![2]({ ok: true, revision: 2 }));
    expect(await screen.findByText('Reminded 1 person', {}, SLOW)).toBeOnTheScreen();
  });

  test('counts down to the next reminder', async () => {
    await openDetail(Date.now() - 10 * MINUTE);
    const name = /^Remind again in (20:00|19:\d\d)$/;
    expect(await screen.findByRole('button', { name }, SLOW)).toBeDisabled();
  });

  test("shows the server's refusal", async () => {
    serve(messageRoutes.readDetail, refusal(403, 'Only its sender can see who has read it.'));
    await renderScreen(<ReadDetailScreen />, { params: { id: ID } });
    expect(await screen.findByText(/^Only its sender/, {}, SLOW)).toBeOnTheScreen();
  });
});
