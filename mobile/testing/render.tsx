// Renders one screen with the app's real stores and HTTP client, against replies that a test sets.
import type { Account } from '@campus/contract/accounts';
import type { ErrorReply, Route } from '@campus/contract/http';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import FeedbackHost from '@/components/ui/FeedbackHost';
import { http } from '@/services/api';
import { useFeedback } from '@/store/feedback.store';
import { beginSession, signOut } from '@/store/session.store';

export const member = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'mei@campus.example',
  status: 'verified',
  profile: {
    displayName: 'Mei Lin',
    avatarUrl: null,
    role: 'student',
    school: { id: '00000000-0000-4000-8000-000000000002', name: 'Riverside University' },
    memberNo: 'S1001',
    isAdmin: false,
    tags: ['grade:3', 'major:CS', 'stage:undergrad'],
    notifications: { chatAlerts: true, noticeAlerts: true, reminderEmails: true },
  },
} satisfies Account;

class Refusal {
  constructor(
    readonly status: number,
    readonly body: ErrorReply
  ) {}
}

export const refusal = (status: number, message: string, fields?: ErrorReply['fields']) =>
  new Refusal(status, { message, fields });

const served = new Map<Route, jest.Mock>();

/**
 * Answers a route with a reply, a `refusal`, or a function of the request that gives
 * either. Returns a mock that records the requests. A route that is not served is unreachable.
 */
export function serve(route: Route, reply: unknown): jest.Mock {
  const handler = jest.fn(typeof reply === 'function' ? (reply as () => unknown) : () => reply);
  served.set(route, handler);
  return handler;
}

http.defaults.adapter = async config => {
  const { url = '', method = '', params, data } = config;
  const [, handler] =
    [...served].find(
      ([route]) =>
        route.method === method.toUpperCase() &&
        new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(url)
    ) ?? [];
  if (!handler) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const reply = await handler({
    url,
    query: params,
    authorization: config.headers.Authorization,
    body: typeof data === 'string' ? JSON.parse(data) : data,
  });
  const response = { status: 200, statusText: '', headers: {}, config, data: reply };
  if (!(reply instanceof Refusal)) return response;
  throw new AxiosError('Refused', '', config, null, {
    ...response,
    status: reply.status,
    data: reply.body,
  });
};

/** Signs `account` in first, unless it is null. `params` are the route's. */
export async function renderScreen(
  element: ReactElement,
  {
    account = member,
    params = {},
  }: { account?: Account | null; params?: Record<string, string> } = {}
) {
  jest.mocked(useLocalSearchParams).mockReturnValue(params);
  if (account) await beginSession(async () => ({ token: 'test-token', user: account }));
  const rendered = render(
    <>
      {element}
      <FeedbackHost />
    </>
  );
  await act(async () => {});
  return rendered;
}

afterEach(async () => {
  cleanup();
  await signOut();
  await AsyncStorage.clear();
  useFeedback.setState(useFeedback.getInitialState());
  served.clear();
  jest.clearAllMocks();
});
