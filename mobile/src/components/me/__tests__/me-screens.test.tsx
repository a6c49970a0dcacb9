import { accountRoutes } from '@campus/contract/accounts';
import { messageRoutes } from '@campus/contract/messages';
import { DAY, HOUR } from '@campus/contract/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { member, refusal, renderScreen, serve } from '@testing/render';
import { router } from 'expo-router';
import { useSession } from '@/store/session.store';
import { write } from '@/store/writes.store';
import MeScreen from '../MeScreen';
import MyMessagesScreen from '../MyMessagesScreen';
import NotificationsScreen from '../NotificationsScreen';
import PasswordScreen from '../PasswordScreen';
import UnsentScreen from '../UnsentScreen';

const press = name => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
const writeOffline = () =>
  act(() =>
    write(
      accountRoutes.updateMe,
      { body: { chatAlerts: false } },
      { label: 'A setting', text: 'Typed words' }
    )
  );

describe('Me', () => {
  it('shows the profile and its tags, and no administration to a student', async () => {
    await renderScreen(<MeScreen />);
    for (const text of ['Mei Lin', 'Grade 3', 'CS', 'Undergraduate'])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByText('School administration')).toBeNull();
  });

  it('leads an admin to the administration menu', async () => {
    await renderScreen(<MeScreen />, {
      account: { ...member, profile: { ...member.profile, isAdmin: true } },
    });
    press('School administration');
    expect(router.push).toHaveBeenCalledWith('/admin');
  });

  it('removes the photo from its menu', async () => {
    const updateMe = serve(accountRoutes.updateMe, { user: member });
    await renderScreen(<MeScreen />, {
      account: { ...member, profile: { ...member.profile, avatarUrl: '/api/uploads/1' } },
    });
    press('Change profile photo');
    press('Remove photo');
    await waitFor(() => expect(useSession.getState().account.profile.avatarUrl).toBeNull());
    expect(updateMe.mock.calls[0][0].body).toEqual({ avatarUrl: null });
  });

  it('warns about unsent changes, and then signing out leaves nothing stored', async () => {
    await renderScreen(<MeScreen />);
    await writeOffline();
    press('Sign out');
    await screen.findByText(/1 unsent item will be lost/);
    press('Sign out');
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });
});

describe('Notifications', () => {
  it('turns a switch back when the server refuses', async () => {
    serve(accountRoutes.updateMe, refusal(422, 'Not now.'));
    await renderScreen(<NotificationsScreen />);
    fireEvent.press(screen.getByRole('switch', { name: 'Chat' }));
    await screen.findByText('Not now.');
    expect(screen.getByRole('switch', { name: 'Chat' })).toBeChecked();
  });

  it('keeps a switch that was turned offline', async () => {
    await renderScreen(<NotificationsScreen />);
    fireEvent.press(screen.getByRole('switch', { name: 'Notices' }));
    await screen.findByText('1 change waiting to be sent.');
    expect(screen.getByRole('switch', { name: 'Notices' })).not.toBeChecked();
  });
});

describe('Change password', () => {
  it('carries on with the new token', async () => {
    serve(accountRoutes.changePassword, { token: 'renewed', user: member });
    await renderScreen(<PasswordScreen />);
    fireEvent.changeText(screen.getByLabelText('Current password'), 'the old one');
    fireEvent.changeText(screen.getByLabelText('New password'), 'the new one');
    press('Change password');
    await screen.findByText('Password changed');
    expect(useSession.getState().token).toBe('renewed');
  });
});

describe('My messages', () => {
  const sent = (id, age) => ({
    id,
    conversationId: 'algorithms',
    conversationTitle: 'Algorithms',
    seq: 1,
    revision: 1,
    kind: 'chat',
    senderId: member.id,
    senderName: 'Mei Lin',
    senderRole: 'student',
    body: `The ${id} message`,
    tracked: false,
    sentAt: Date.now() - age,
  });

  it('deletes only what is under a day old', async () => {
    serve(messageRoutes.mine, {
      items: [sent('recent', 2 * HOUR), sent('old', 2 * DAY)],
      nextCursor: null,
    });
    const remove = serve(messageRoutes.remove, { message: sent('recent', 2 * HOUR) });
    await renderScreen(<MyMessagesScreen />);
    await screen.findByText('The old message');
    serve(messageRoutes.mine, { items: [sent('old', 2 * DAY)], nextCursor: null });
    fireEvent.press(screen.getByRole('button', { name: 'Delete message' }));
    press('Delete');
    await waitFor(() => expect(screen.queryByText('The recent message')).not.toBeOnTheScreen());
    expect(remove.mock.calls[0][0].url).toBe('/messages/recent');
  });

  it('does not look empty when the load fails', async () => {
    await renderScreen(<MyMessagesScreen />);
    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    serve(messageRoutes.mine, { items: [], nextCursor: null });
    press('Try again');
    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('Unsent changes', () => {
  it('shows a late refusal with what was typed, until it is discarded', async () => {
    await renderScreen(<UnsentScreen />);
    await writeOffline();
    serve(accountRoutes.updateMe, refusal(403, 'No longer allowed.'));
    press('Try again');
    await screen.findByText('No longer allowed.');
    expect(screen.getByText('Typed words')).toBeOnTheScreen();

    press('Discard');
    press('Discard');
    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });
});
