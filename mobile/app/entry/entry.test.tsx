import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { Linking, Platform } from 'react-native';
import { accountsAdminApi, accountsApi } from '#domain/accounts/api';
import { navigationRef } from '@/app/navigation/actions';
import { pathOfLink } from '@/app/navigation/incomingLinks';
import { http } from '@/services/api/http';
import { currentToken } from '@/stores/session';
import {
  device,
  fill,
  followLink,
  goOffline,
  goOnline,
  openApp,
  openTab,
  restartApp,
  serverForThisFile,
  tap,
} from '@/testing';
import type { TestPerson } from '../../../server/testing/scenes';

jest.mock('expo-apple-authentication', () => {
  const { Pressable } = require('react-native');
  return {
    AppleAuthenticationButton: (props: object) => <Pressable {...props} role="button" aria-label="Apple" />,
    AppleAuthenticationButtonStyle: {},
    AppleAuthenticationButtonType: {},
    AppleAuthenticationScope: {},
    signInAsync: jest.fn(),
  };
});
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: () => 'raw nonce',
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm} of ${text}`,
}));

const server = serverForThisFile();

const screenName = () => navigationRef.getCurrentRoute()?.name;
const reach = (name: string) => waitFor(() => expect(screenName()).toBe(name));

async function signIn({ email, password }: Pick<TestPerson, 'email' | 'password'>) {
  await fill('Email address', email);
  await fill('Password', password);
  await tap('Sign in');
}

async function signUp(name: string) {
  await fill('Your name', name);
  await fill('Email address', `${name}@test.example`);
  await fill('Password', 'a long password');
  await tap('Create account');
}

test('Acceptance check 1: a new account sees "Create your first search"', async () => {
  await openApp(null);
  await tap('Create an account');
  await tap('Create account');
  await screen.findByText('Enter your name');
  await signUp('Ana');
  await screen.findByText('Create your first search');

  await restartApp();
  await screen.findByText('Create your first search');
});

test('the role question leads an agent to their own tabs', async () => {
  await openApp(null, 'sign-up');
  await tap("I'm a letting agent", 'radio');
  await signUp('Lettings');
  await reach('Listings');
});

test('signing in is refused offline and with a wrong password, and keeps what was typed', async () => {
  const ana = await server.signUp();
  await openApp(null);
  await signIn({ ...ana, password: 'not her password' });
  await screen.findByText("That email address and password don't match");

  goOffline();
  await signIn(ana);
  await screen.findByText("You're offline. Connect to the internet to sign in.");
  goOnline();
  await tap('Sign in');
  await reach('Home');
});

test("one tap signs in as one of the demo's sample accounts", async () => {
  const { email, password } = await server.signUp('concierge');
  const sampleAccounts = [
    { displayName: 'Imogen', role: 'concierge', about: 'Has clients', email, password },
  ];
  const rewrite = http.interceptors.response.use((response) =>
    response.config.url === '/about' ? { ...response, data: { ...response.data, sampleAccounts } } : response,
  );
  await openApp(null);
  await tap('Sign in as Imogen');
  await reach('Clients');
  http.interceptors.response.eject(rewrite);
});

test('a link waits through sign-up, and opens with a way back', async () => {
  await openApp(null, 'join/ABCD2345');
  await screen.findByText(/You've been invited to a tribe/);
  await tap('Create an account');
  await signUp('Ben');
  await reach('Join');
  expect(navigationRef.getCurrentRoute()?.params).toEqual({ code: 'ABCD2345' });
  act(() => navigationRef.goBack());
  await reach('Home');

  followLink('profile');
  await reach('Profile');
  followLink('agent/questions');
  await screen.findByText("That link doesn't open anything for this account.");
});

test.each([
  ['rentalsearch://homes/1?searchId=2', 'homes/1?searchId=2'],
  ['rentalsearch:///join/AB', 'join/AB'],
  ['https://homes.example/app/join/AB', 'join/AB'],
  ['exp://127.0.0.1:8081/--/join/AB', 'join/AB'],
  ['exp://127.0.0.1:8081', ''],
  ['nonsense', ''],
])('the link %s opens "%s"', (url, path) => expect(pathOfLink(url)).toBe(path));

test('a reset code from the operator sets a new password and signs in', async () => {
  const { email } = await server.signUp();
  const { code } = await server.admin.call(accountsAdminApi.issueResetCode, { body: { email } });
  await openApp(null);
  await tap('Forgot your password?');
  await fill('Reset code', code === '00000000' ? '00000001' : '00000000');
  await fill('Email address', email);
  await fill('New password', 'a new password');
  await tap('Save and sign in');
  await screen.findByText('That code is wrong or has expired');
  await fill('Reset code', code);
  await tap('Save and sign in');
  await reach('Home');
});

test('Profile changes the name, notifications and password', async () => {
  const ana = await server.signUp('seeker', 'Ana');
  await openApp(ana, 'profile');
  await tap('Change name');
  await fill('Your name', 'Ana Silva');
  await tap('Save name');
  await screen.findByText('Ana Silva');

  await tap('Notifications', 'switch');
  await waitFor(async () => expect((await ana.call(accountsApi.me)).notificationsOn).toBe(false));

  await tap('Change password');
  await fill('Current password', 'not her password');
  await fill('New password', 'a new password');
  await tap('Save password');
  await screen.findByText("That isn't your current password");
  await fill('Current password', ana.password);
  await tap('Save password');
  await screen.findByText('Password changed');
});

test.each([
  ['signing out', () => tap('Sign out'), 'Forgot your password?'],
  [
    'deleting the account',
    () => tap('Delete account').then(() => tap('Delete for good')),
    /has been deleted/,
  ],
  ['a session ended elsewhere', (ana: TestPerson) => ana.call(accountsApi.signOut), /Your session has ended/],
])('%s returns to Sign-in and leaves nothing on the device', async (_, end, message) => {
  const ana = await server.signUp();
  await server.createSearch(ana);
  await openApp(ana);
  await waitFor(() => expect([...device.storage.values()].join()).toContain('London'));
  await openTab('Profile');
  await end(ana);
  await screen.findByText(message);
  expect([device.storage.size, device.keychain.size]).toEqual([0, 0]);
  await waitFor(async () => expect((await ana.attempt(accountsApi.me)).status).toBe(401));
});

test("Profile opens the operator's privacy policy", async () => {
  device.build = { privacyUrl: 'https://homes.example/privacy' };
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);
  await openApp(await server.signUp(), 'profile');
  await tap('Privacy policy');
  expect(open).toHaveBeenCalledWith('https://homes.example/privacy');
});

test('Sign in with Apple is offered on iOS alone, and asks a newcomer their role', async () => {
  const ana = await server.signUp('agent');
  const sent: any[] = [];
  // The server's side is tested against a stand-in for Apple. Here only its answers are needed.
  const rewrite = http.interceptors.response.use((response) => {
    const { url, data } = response.config;
    if (url === '/auth/methods') return { ...response, data: { apple: true, resetByEmail: false } };
    if (url !== '/auth/apple') return response;
    sent.push(JSON.parse(data));
    return sent.at(-1).signUp
      ? { ...response, status: 200, data: { token: ana.token, user: ana.user } }
      : { ...response, data: { error: { code: 'role_needed', message: 'Choose' } } };
  });
  const credential = { identityToken: 'token', authorizationCode: 'code' };
  jest
    .mocked(signInAsync)
    .mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' })
    .mockResolvedValueOnce({ ...credential, fullName: { givenName: 'Ana', familyName: 'Silva' } } as any);

  await openApp(null);
  await screen.findByText('Forgot your password?');
  if (Platform.OS === 'ios') {
    const button = await screen.findByLabelText('Apple');
    await act(async () => [button, button].forEach((each) => fireEvent.press(each)));
    expect(signInAsync).toHaveBeenCalledTimes(1);
    await tap('Apple');
    await tap("I'm a letting agent", 'radio');
    await tap('Create account');
    await waitFor(() => expect(currentToken()).toBe(ana.token));
    expect(signInAsync).toHaveBeenLastCalledWith(expect.objectContaining({ nonce: 'sha256 of raw nonce' }));
    expect(sent).toEqual([
      { ...credential, nonce: 'raw nonce' },
      { ...credential, nonce: 'raw nonce', signUp: { role: 'agent', displayName: 'Ana Silva' } },
    ]);
  } else {
    expect(screen.queryByLabelText('Apple')).toBeNull();
  }
  http.interceptors.response.eject(rewrite);
});
