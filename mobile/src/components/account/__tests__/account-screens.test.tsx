import { accountRoutes } from '@campus/contract/accounts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { member, refusal, renderScreen, serve } from '@testing/render';
import { readToken } from '@/services/token.service';
import { useSession } from '@/store/session.store';
import CreateAccountScreen from '../CreateAccountScreen';
import ResetPasswordScreen from '../ResetPasswordScreen';
import SignInScreen from '../SignInScreen';
import VerifyScreen from '../VerifyScreen';

const newcomer = { ...member, status: 'pending', profile: null };
const signedOut = { account: null };

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = name => fireEvent.press(screen.getByRole('button', { name }));

describe('Sign-in', () => {
  it('keeps the token in the secure store', async () => {
    const signIn = serve(accountRoutes.signIn, { token: 'fresh', user: member });
    await renderScreen(<SignInScreen />, signedOut);
    type('E-mail', ' Mei@Campus.example ');
    type('Password', 'correct horse');
    press('Sign in');

    await waitFor(() => expect(useSession.getState().account).toEqual(member));
    expect(signIn.mock.calls[0][0].body).toEqual({
      email: 'mei@campus.example',
      password: 'correct horse',
    });
    expect(await readToken()).toBe('fresh');
  });

  it('says that the server is unreachable and keeps what was typed', async () => {
    await renderScreen(<SignInScreen />, signedOut);
    type('E-mail', 'mei@campus.example');
    type('Password', 'correct horse');
    press('Sign in');

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  });

  it('reveals the password on request', async () => {
    await renderScreen(<SignInScreen />, signedOut);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    press('Show');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('Create account', () => {
  it("shows the contract's errors without asking the server, and then the server's", async () => {
    const taken = 'That address already has an account.';
    const signUp = serve(accountRoutes.signUp, refusal(409, taken, { email: taken }));
    await renderScreen(<CreateAccountScreen />, signedOut);
    type('E-mail', 'mei@campus.example');
    type('Password', 'short');
    press('Create account');
    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(signUp).not.toHaveBeenCalled();

    type('Password', 'long enough now');
    press('Create account');
    expect(await screen.findAllByText(taken)).toHaveLength(1);
  });
});

describe('Forgot password', () => {
  it('signs in with the code and a new password', async () => {
    serve(accountRoutes.startReset, {});
    const confirmReset = serve(accountRoutes.confirmReset, { token: 'fresh', user: member });
    await renderScreen(<ResetPasswordScreen />, signedOut);
    type('E-mail', 'mei@campus.example');
    press('Send code');
    await screen.findByText('Check your e-mail');
    type('6-digit code', '123456');
    type('New password', 'a new password');
    press('Set password');

    await waitFor(() => expect(useSession.getState().token).toBe('fresh'));
    expect(confirmReset.mock.calls[0][0].body).toEqual({
      email: 'mei@campus.example',
      code: '123456',
      password: 'a new password',
    });
  });
});

describe('Verify', () => {
  async function enterCode() {
    serve(accountRoutes.schools, { schools: [member.profile.school] });
    serve(accountRoutes.startVerify, { maskedEmail: 'm•••@campus.example', expiresAt: 0 });
    await renderScreen(<VerifyScreen />, { account: newcomer });
    type('Student or staff number', 'S1001');
    type('Real name', 'Mei Lin');
    press('Send code');
    await screen.findByText(/m•••@campus.example/);
    type('6-digit code', '123456');
    press('Verify');
  }

  it('makes the account a member', async () => {
    serve(accountRoutes.confirmVerify, { user: member });
    await enterCode();
    await waitFor(() => expect(useSession.getState().account.status).toBe('verified'));
  });

  it('returns to the filled form once it is locked', async () => {
    serve(accountRoutes.confirmVerify, refusal(423, 'Too many wrong codes.'));
    await enterCode();
    expect(await screen.findByText('Too many wrong codes.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Real name')).toHaveDisplayValue('Mei Lin');
  });

  it('can sign out while the server is unreachable', async () => {
    await renderScreen(<VerifyScreen />, { account: newcomer });
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    press('Sign out');
    await waitFor(async () => expect(await readToken()).toBeNull());
  });
});
