import { DAY } from '@campus/contract/time';
import {
  CONVERSATION_ID,
  conversationWith,
  message,
  serveConversations,
} from '@testing/conversations';
import { renderScreen } from '@testing/render';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getPermissionsAsync } from 'expo-notifications';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { followSessions } from '@/store/messaging-session.store';
import InboxScreen from '../InboxScreen';

jest.mock('@/services/messaging/socket-io', () => ({
  openChatSocket: () => ({ on() {}, emit() {}, disconnect() {} }),
}));

const notice = message({
  id: '00000000-0000-4000-8000-0000000000a2',
  conversationId: '00000000-0000-4000-8000-0000000000c2',
  kind: 'app',
  body: 'Open late',
  sentAt: Date.now() - DAY,
  pin: { at: Date.now(), until: Date.now() + DAY },
});
const conversations = [
  conversationWith(message({}), { readSeq: 0, unread: 1 }),
  conversationWith(notice, {
    kind: 'channel',
    title: 'Library',
    groupType: null,
    readSeq: 0,
    unread: 1,
    highlights: [
      {
        message: notice,
        seen: false,
        awaited: false,
        kept: false,
        dismissed: false,
        remindedAt: null,
      },
    ],
  }),
];

const titles = () =>
  screen.getAllByTestId('conversation-row').map(row => row.props.accessibilityLabel.split(',')[0]);

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function open() {
  serveConversations(...conversations);
  await renderScreen(<InboxScreen />);
  return screen.findByLabelText(/^Algorithms, Course, 1 unread message/);
}

beforeAll(followSessions);

test('a notice stands above newer chat, the filter parts them, and a tap opens each', async () => {
  await open();
  expect(titles()).toEqual(['Library', 'Algorithms']);
  await press('App messages, 1 unread notice');
  expect(titles()).toEqual(['Library']);
  await press(/^Open late, Library, until/);
  expect(router.navigate).toHaveBeenLastCalledWith(`/conversation/${notice.conversationId}?seq=1`);

  await press('Chat, 1 unread message');
  expect(titles()).toEqual(['Algorithms']);
  expect(screen.queryByText('Pinned notices')).toBeNull();
  await press(/^Algorithms/);
  expect(router.navigate).toHaveBeenLastCalledWith(`/conversation/${CONVERSATION_ID}`);
});

test('a long press mutes, and a screen reader pins and marks as read', async () => {
  fireEvent(await open(), 'longPress');
  await press('Mute');
  await press('For 1 hour');
  for (const actionName of ['pin', 'read']) {
    const row = await screen.findByLabelText(/^Algorithms.*muted/);
    await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
  }
  expect(screen.getByLabelText(/^Algorithms, Course, pinned, muted/)).toBeOnTheScreen();
});

test('a failed first load says so, and trying again fills the list', async () => {
  await renderScreen(<InboxScreen />);
  await screen.findByText("Your messages didn't load");
  serveConversations(...conversations);
  await press('Try again');
  expect(await screen.findByLabelText(/^Library, Notice/)).toBeOnTheScreen();
});

test("a denied permission shows a banner that leads to the phone's settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const denied = { granted: false, status: 'denied', canAskAgain: false };
  jest.mocked(getPermissionsAsync).mockResolvedValue(denied as never);
  await open();
  await screen.findByText(/^Notifications are off/);
  await press('Turn on');
  expect(openSettings).toHaveBeenCalled();
});
