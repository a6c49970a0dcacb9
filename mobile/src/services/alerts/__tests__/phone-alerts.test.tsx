import { conversationRoutes } from '@campus/contract/conversations';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { member, renderScreen, serve } from '@testing/render';
import MessagingHost from '@/components/inbox/MessagingHost';
import { useAlertPermission } from '@/hooks/useAlertPermission';
import { pushGateway } from '@/store/messaging-session.store';
import { signOut } from '@/store/session.store';
import { emptyGroup, GROUP_ID } from '../../messaging/__tests__/support/memory-server';

jest.mock('socket.io-client', () => ({ io: () => ({ on() {}, emit() {}, disconnect() {} }) }));

const native = jest.mocked(Notifications);
const target = { conversationId: GROUP_ID, seq: 7, important: true };
const item = { userId: member.id, title: 'Algorithms', body: 'Room change', target };
const responseTo = (data: object) =>
  ({ notification: { request: { content: { data } } } }) as never;

async function renderHost() {
  serve(conversationRoutes.sync, {
    mark: 'start',
    revision: 0,
    full: true,
    serverTime: Date.now(),
    conversationIds: [GROUP_ID],
    conversations: [{ ...emptyGroup, lastSeq: 3 }],
    messages: [],
  });
  await renderScreen(<MessagingHost />);
  await waitFor(() => expect(native.setBadgeCountAsync).toHaveBeenLastCalledWith(3));
}

test('an injected item is raised at once, on the notices channel, under its conversation', async () => {
  await renderHost();
  await act(async () => pushGateway.inject(item));
  expect(native.setNotificationChannelAsync).toHaveBeenCalledWith('notices', expect.anything());
  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: GROUP_ID,
    content: { title: 'Algorithms', body: 'Room change', data: item, sound: true },
    trigger: { channelId: 'notices' },
  });
  expect(router.navigate).not.toHaveBeenCalled();
});

test('the tap that started the app opens its message, once', async () => {
  native.getLastNotificationResponse.mockReturnValueOnce(responseTo(item));
  await renderHost();
  expect(jest.mocked(router.navigate).mock.calls).toEqual([[`/conversation/${GROUP_ID}?seq=7`]]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});

test("a tap on another account's alert opens nothing", async () => {
  await renderHost();
  const [[onTap]] = native.addNotificationResponseReceivedListener.mock.calls;
  onTap(responseTo({ ...item, userId: 'someone else' }));
  expect(router.navigate).not.toHaveBeenCalled();
});

test('signing out clears the tray and the badge', async () => {
  await renderHost();
  native.dismissAllNotificationsAsync.mockClear();
  await act(signOut);
  expect(native.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(native.setBadgeCountAsync).toHaveBeenLastCalledWith(0);
});

test.each([
  { granted: false, canAskAgain: true, first: 'undetermined', asked: 1, opened: 0 },
  { granted: false, canAskAgain: false, first: 'denied', asked: 0, opened: 1 },
  { granted: true, canAskAgain: true, first: 'undetermined', asked: 0, opened: 1 },
])(
  'notifications that are off, with granted $granted and canAskAgain $canAskAgain, can be fixed',
  async ({ first, asked, opened, ...permission }) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    native.getPermissionsAsync.mockResolvedValue({ status: 'denied', ...permission } as never);
    const { result } = renderHook(useAlertPermission);
    await waitFor(() => expect(result.current.status).toBe(first));
    await act(result.current.fix);
    expect(native.requestPermissionsAsync).toHaveBeenCalledTimes(asked);
    expect(openSettings).toHaveBeenCalledTimes(opened);
    expect(result.current.status).toBe('denied');
  }
);
