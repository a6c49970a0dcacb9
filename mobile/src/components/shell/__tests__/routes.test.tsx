// The whole app under its real router, so that what only works in a browser fails here.
import { accountRoutes, type Account } from '@campus/contract/accounts';
import { conversationRoutes } from '@campus/contract/conversations';
import { message } from '@testing/conversations';
import { member, serve } from '@testing/render';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { emptyGroup, GROUP_ID } from '@/services/messaging/__tests__/support/memory-server';
import { beginSession, useSession } from '@/store/session.store';

jest.unmock('expo-router');
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `campus://${path}`,
  addEventListener: () => ({ remove() {} }),
  useLinkingURL: jest.fn(() => null),
}));
jest.mock('@/services/messaging/socket-io', () => ({
  openChatSocket: () => ({
    on: (event: string, listener: () => void) => event === 'connect' && setTimeout(listener),
    emit() {},
    disconnect() {},
  }),
}));

const APP = './src/app';
const admin = { ...member, profile: { ...member.profile, role: 'staff', isAdmin: true } } as const;
const hello = message({ conversationId: GROUP_ID });

async function launch(initialUrl: string, account?: Account) {
  serve(accountRoutes.signIn, { token: 'test-token', user: member });
  serve(conversationRoutes.sync, () => ({
    mark: '1',
    revision: 1,
    full: true,
    serverTime: Date.now(),
    conversationIds: [GROUP_ID],
    conversations: [{ ...emptyGroup, lastSeq: 1, readSeq: 1, lastMessage: hello }],
    messages: [hello],
  }));
  if (account) await beginSession(async () => ({ token: 'test-token', user: account }));
  useSession.setState({ ready: false });
  const app = renderRouter(APP, { initialUrl });
  await settle();
  return app;
}

// A browser draws text wherever it stands, and a phone only inside a <Text>.
const strayText = (node: any): string[] =>
  (node.type === 'Text' ? [] : (node.children ?? [])).flatMap((child: any) =>
    typeof child === 'string' ? child : strayText(child)
  );

async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);
}

async function press(role: 'button' | 'tab', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

async function signIn() {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), member.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'campus-demo');
  await press('button', 'Sign in');
}

const heading = (name: string) => screen.getByRole('heading', { name });

// React and the router report a bad prop or route through these.
const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
afterEach(() => {
  jest.useRealTimers();
  jest.mocked(useLinkingURL).mockReturnValue(null);
});

test('a member signs in, visits each tab and a conversation, and signs out', async () => {
  const app = await launch('/');
  expect(app.getPathname()).toBe('/sign-in');
  await signIn();
  expect(router.canGoBack()).toBe(false);

  for (const tab of ['Square', 'Services', 'Me', 'Messages']) {
    await press('tab', new RegExp(`^${tab}\\b`));
    expect(heading(tab)).toBeOnTheScreen();
  }
  await press('button', /^Algorithms/);
  expect(screen.getByLabelText(/^Omar Aziz: Hello/)).toBeOnTheScreen();
  await press('button', 'Back');
  expect(app.getPathname()).toBe('/');

  await press('tab', 'Me');
  await press('button', 'Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await settle();
  expect(app.getPathname()).toBe('/sign-in');
  expect(router.canGoBack()).toBe(false);
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
}, 240_000);

test('every screen of a member and an admin opens', async () => {
  const paths = getMockContext(APP)
    .keys()
    .filter(file => /\((member|admin)\)/.test(file) && !file.includes('_layout'))
    .map(file => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '').replace(/\[\w+\]/g, GROUP_ID))
    .filter(path => path !== '');
  expect(paths).toEqual(expect.arrayContaining(['/scan', '/admin/roster']));

  const app = await launch('/', admin);
  for (const path of paths) {
    act(() => router.push(path));
    await settle();
    expect(app.getPathname()).toBe(path);
    expect([path, screen.queryAllByRole('heading').length > 0]).toEqual([path, true]);
    expect(screen.queryByText('Your drafts and unsent messages are safe.')).toBeNull();
    act(() => router.back());
    await settle();
  }
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
}, 240_000);

test('a link that starts the app opens above Messages', async () => {
  const app = await launch('/join/ABCD', member);
  expect(app.getPathname()).toBe('/join/ABCD');
  act(() => router.back());
  expect(app.getPathname()).toBe('/');
});

test('a link that is opened while signed out is followed after signing in', async () => {
  jest.mocked(useLinkingURL).mockReturnValue('campus://join/ABCD');
  const app = await launch('/join/ABCD');
  expect(app.getPathname()).toBe('/sign-in');
  await signIn();
  expect(app.getPathname()).toBe('/join/ABCD');
  act(() => router.back());
  expect(app.getPathname()).toBe('/');
});

test('the tap on an alert that starts the app opens its message', async () => {
  const target = { conversationId: GROUP_ID, seq: 1, important: false };
  const data = { userId: member.id, title: 'Algorithms', body: 'Hello', target };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce({ notification: { request: { content: { data } } } } as never);
  const app = await launch('/', member);
  expect(app.getPathnameWithParams()).toBe(`/conversation/${GROUP_ID}?seq=1`);
  act(() => router.back());
  expect(app.getPathname()).toBe('/');
});
