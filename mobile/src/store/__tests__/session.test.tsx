import { accountRoutes } from '@campus/contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { member, refusal, serve } from '@testing/render';
import { call } from '@/services/api';
import { readToken } from '@/services/token.service';
import { useConnection } from '../connection.store';
import { setNotification } from '../profile.store';
import { beginSession, restoreSession, signOut, updateAccount, useSession } from '../session.store';
import { useWrites, write } from '../writes.store';

const signIn = (token, user = member) => beginSession(async () => ({ token, user }));
const signedOut = () => waitFor(async () => expect(await readToken()).toBeNull());

it('opens from storage and stays signed in while the server is unreachable', async () => {
  await signIn('first');
  useSession.setState(useSession.getInitialState());
  await restoreSession();
  expect(useSession.getState()).toMatchObject({ ready: true, token: 'first', account: member });
});

it('ignores a 401 to a token that has been replaced since', async () => {
  await signIn('first');
  serve(accountRoutes.me, async () => {
    await signIn('second');
    return refusal(401, 'Sign in again.');
  });
  await expect(call(accountRoutes.me)).rejects.toMatchObject({ status: 401 });
  await updateAccount(member);
  expect(useSession.getState().token).toBe('second');
});

it('keeps queued writes through a 401 for their own account alone, and wipes the cache', async () => {
  await signIn('first');
  await AsyncStorage.setItem(`campus:${member.id}:cache:anything`, '1');
  await write(accountRoutes.updateMe, { body: { chatAlerts: false } }, { label: 'Setting' });
  serve(accountRoutes.me, refusal(401, 'Sign in again.'));
  await call(accountRoutes.me).catch(() => {});
  await signedOut();

  const updateMe = serve(accountRoutes.updateMe, { user: member });
  await signIn('other', { ...member, id: 'someone-else' });
  expect(await AsyncStorage.getItem(`campus:${member.id}:cache:anything`)).toBeNull();
  expect(useWrites.getState().writes).toEqual([]);
  await call(accountRoutes.me).catch(() => {});
  await signedOut();
  expect(updateMe).not.toHaveBeenCalled();

  await signIn('again');
  await waitFor(() => expect(updateMe).toHaveBeenCalledTimes(1));
});

function reconnect() {
  useConnection.setState({ online: false });
  useConnection.setState({ online: true });
}

it('ends a token that was signed out offline once the server is back, and no other', async () => {
  await signIn('left');
  await signOut();
  await signIn('present');
  const ended = serve(accountRoutes.signOut, {});
  reconnect();
  const tokens = () => ended.mock.calls.map(([request]) => request.authorization);
  await waitFor(() => expect(tokens()).toContain('Bearer left'));
  expect(tokens()).not.toContain('Bearer present');
});

it('holds a switch that was changed offline steady through the reconnection', async () => {
  await signIn('first');
  await setNotification('chatAlerts', false);
  let user = member;
  const me = serve(accountRoutes.me, () => ({ user }));
  serve(accountRoutes.updateMe, async ({ body }) => {
    await new Promise(resolve => setTimeout(resolve, 20));
    const notifications = { ...member.profile.notifications, ...body };
    user = { ...member, profile: { ...member.profile, notifications } };
    return { user };
  });
  const shown = new Set();
  const stop = useSession.subscribe(({ account }) =>
    shown.add(account?.profile?.notifications.chatAlerts)
  );
  reconnect();
  await waitFor(() => expect(me).toHaveBeenCalledTimes(2));
  await updateAccount(user);
  stop();
  expect([...shown]).toEqual([false]);
});
