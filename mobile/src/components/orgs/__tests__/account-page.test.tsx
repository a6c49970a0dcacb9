import { orgRoutes } from '@campus/contract/orgs';
import { squareRoutes } from '@campus/contract/square';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refusal, renderScreen, serve } from '@testing/render';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import AccountScreen from '../AccountScreen';

const club = {
  id: '00000000-0000-4000-8000-0000000000c1',
  name: 'Chess Club',
  kind: 'club',
  intro: 'Thursdays in Hall B',
  color: '#0D7377',
  bannerUrl: null,
  menuLinks: [{ label: 'Rules', url: 'https://chess.example/rules' }],
  followers: 12,
  following: false,
  forced: false,
  myRole: null,
  scope: 'none',
  unitName: null,
  forcing: true,
};

const button = name => screen.findByRole('button', { name });

async function open(changes = {}) {
  serve(orgRoutes.get, { org: { ...club, ...changes } });
  serve(squareRoutes.orgPosts, { items: [], nextCursor: null });
  await renderScreen(<AccountScreen />, { params: { id: club.id } });
}

describe('the Account page', () => {
  it('shows the branding and opens a menu link', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await open();
    expect(await screen.findByText('Thursdays in Hall B')).toBeOnTheScreen();
    expect(screen.queryByText('Manage')).toBeNull();
    fireEvent.press(screen.getByRole('link', { name: 'Rules' }));
    expect(openURL).toHaveBeenCalledWith('https://chess.example/rules');
  });

  it('shows a follow at once, while the network is down', async () => {
    await open();
    fireEvent.press(await button('Follow'));
    expect(await button('Unfollow')).toBeOnTheScreen();
    expect(screen.getByText('Club · 13 followers')).toBeOnTheScreen();
    await screen.findByText(/Saved on this device/);
  });

  it('takes a refused unfollow back, with the reason', async () => {
    serve(orgRoutes.follow, refusal(403, 'You belong to Computing.'));
    await open({ following: true });
    fireEvent.press(await button('Unfollow'));
    expect(await screen.findByText('You belong to Computing.')).toBeOnTheScreen();
    expect(await button('Unfollow')).toBeOnTheScreen();
  });

  it('locks the button for a forced member', async () => {
    await open({ following: true, forced: true, unitName: 'Computing' });
    expect(await button('Following')).toBeDisabled();
    expect(screen.getByText('Everyone in Computing follows this account.')).toBeOnTheScreen();
  });

  it('leads an editor to Account manage', async () => {
    await open({ following: true, myRole: 'editor' });
    fireEvent.press(await button('Manage'));
    await waitFor(() => expect(router.push).toHaveBeenCalledWith(`/org/${club.id}/manage`));
  });
});
