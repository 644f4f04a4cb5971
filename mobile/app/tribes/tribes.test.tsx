import { screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { screenLinks } from '#domain/links';
import { commentsApi, invitesApi, tribesApi } from '#domain/tribes/api';
import {
  device,
  fill,
  followLink,
  goOffline,
  goOnline,
  openApp,
  restartApp,
  serverForThisFile,
  tap,
} from '@/testing';
import { TINY_PNG } from '../../../server/testing/scenes';
import { rate, readItem, tribeOfTwo } from '../../../server/testing/tribeScenes';

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string) => ({ renderAsync: async () => ({ saveAsync: async () => ({ uri }) }) }),
  },
}));

const server = serverForThisFile();
const stored = () => [...device.storage.values()].join();

test('Acceptance check 5: a member joins by code and rates, and the owner sees the new average arrive', async () => {
  const { ana, searchId, itemId } = await tribeOfTwo(server);
  const cy = await server.signUp('seeker', 'Cy');
  await rate(ana, itemId, 5);
  await openApp(ana, screenLinks.tribe(searchId));
  await tap('Invite someone');
  const code = (await screen.findByTestId('invite-code')).props.children;

  await openApp(cy, 'join');
  await fill('Invite code', 'ZZZZZZZZ');
  await screen.findByText(/We don't recognise that code/);
  await fill('Invite code', code);
  await screen.findByText('Ana invited you to a London search');
  await tap('Join tribe');
  await tap('Skip for now');
  await tap(/^Rate: /);
  await tap('Save rating');
  await screen.findByText('Choose 1 to 5 stars');
  await tap('4 stars', 'radio');
  await tap('Save rating');
  await screen.findByLabelText('You: 4 stars');

  await openApp(ana, 'shortlist');
  await screen.findByLabelText('4.5 out of 5 stars');
  await screen.findByText('Yet to rate: Ben');
  await waitFor(() => expect([...device.sockets]).toMatchObject([{ readyState: WebSocket.OPEN }]));
  await rate(cy, itemId, 1, { stage: 'after', comment: 'Damp' });
  await screen.findByLabelText('3 out of 5 stars');
  await screen.findByText('Split opinion');
  await screen.findByText('Cy added a comment');
});

test('Acceptance check 6: someone outside the tribe opens the same home and sees no rating, and nor does a removed member', async () => {
  const { ana, ben, home, searchId, itemId } = await tribeOfTwo(server);
  await rate(ana, itemId, 2, { comment: 'MARKER' });
  const cy = await server.signUp('seeker', 'Cy');
  const other = await server.createSearch(cy);
  await server.shortlist(cy, other.id, home.id);

  await openApp(cy, screenLinks.home(home.id, other.id));
  await screen.findByText('No ratings yet');
  expect(screen.queryByLabelText(/\d stars/)).toBeNull();
  followLink(screenLinks.shortlistItem(searchId, itemId));
  await screen.findByText(/aren't in this search's tribe|no longer have access/);
  expect(screen.queryByText('MARKER')).toBeNull();

  await openApp(ben, 'shortlist');
  await tap(/^1 comment: /);
  await screen.findByText('MARKER');
  expect(stored()).toContain('MARKER');
  await ana.call(tribesApi.removeMember, { params: { id: searchId, userId: ben.id } });
  await screen.findByText(/aren't in this search's tribe|no longer have access/);
  expect(screen.queryByText('MARKER')).toBeNull();
  expect(stored()).not.toContain('MARKER');
});

test('Acceptance check 11: started offline, the shortlist is shown from the device and a comment is blocked, not queued', async () => {
  const { ana, ben, searchId, itemId } = await tribeOfTwo(server);
  await rate(ben, itemId, 4, { comment: 'Near the canal' });
  await openApp(ana, 'shortlist');
  await screen.findByLabelText('Ben: 4 stars');

  goOffline();
  await restartApp(screenLinks.shortlistItem(searchId, itemId));
  await screen.findByText('Near the canal');
  await restartApp('shortlist');
  await screen.findAllByText(/^Offline/);
  await screen.findByLabelText('Ben: 4 stars');
  await tap(/^1 comment: /);
  await screen.findByText('Near the canal');
  await fill('Add a comment', 'Written on the Tube');
  await tap('Send comment');
  await screen.findByText(/You're offline. Nothing was sent/);

  await rate(ben, itemId, 4, { comment: 'Changed meanwhile' });
  goOnline();
  await screen.findByText('Changed meanwhile');
  expect((await ana.call(commentsApi.list, { params: { id: searchId, itemId } })).items).toEqual([]);
  await tap('Send comment');
  await screen.findByText('Written on the Tube');
});

test('the rate sheet asks for the photo library, and a failed save keeps everything', async () => {
  const { ana, searchId, itemId } = await tribeOfTwo(server);
  const asset = { uri: `data:image/png;base64,${TINY_PNG.toString('base64')}`, width: 4, height: 3 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  jest
    .mocked(requestMediaLibraryPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as any)
    .mockResolvedValue({ granted: true } as any);
  await openApp(ana, 'shortlist');
  await tap(/^Rate: /);
  await tap('3 stars', 'radio');
  await fill('Comment (optional)', 'Small kitchen');
  await tap('After viewing', 'radio');
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  await tap('Add photos');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await tap('Add photos');
  await screen.findByText('1 of 6');

  goOffline();
  await tap('Save rating');
  await screen.findByText(/You're offline. Nothing was sent/);
  goOnline();
  await tap('Save rating');
  await screen.findByText('You: not rated before viewing, 3 stars after');
  expect((await readItem(ana, searchId, itemId)).ratings).toMatchObject([
    { stage: 'after', comment: 'Small kitchen', photos: [{}] },
  ]);

  await tap(/^Edit rating: /);
  await tap('Delete rating');
  await tap('Delete');
  await screen.findByText('No ratings yet');
});

test('a home is ruled out, brought back and let, and an archived search only reads', async () => {
  const { agent, ana, ben, home, searchId, itemId } = await tribeOfTwo(server);
  await rate(ana, itemId, 5);
  await openApp(ana, 'shortlist');
  await tap(/^Rule out: /);
  await tap('Ruled out (1)', 'radio');
  await tap(/^Bring back: /);
  await tap('Shortlisted (1)', 'radio');
  await agent.send('PATCH', `/properties/${home.id}`, { status: 'let' });
  await screen.findByText('No longer available');
  await screen.findByLabelText('You: 5 stars');

  await tap('Tribe');
  await tap('Manage Ben');
  await tap('Make owner');
  await tap('Hand over');
  await waitFor(() => expect(screen.queryByText('Archive search')).toBeNull());
  await ben.call(invitesApi.create, { body: { searchId } });
  await screen.findByText('Unused invites');
  await ben.call(tribesApi.archive, { params: { id: searchId } });
  await screen.findByText(/This search is archived/);
  expect(screen.queryByText('Invite someone')).toBeNull();

  followLink(screenLinks.shortlistItem(searchId, itemId));
  await tap('Delete your rating before viewing');
  await tap('Delete');
  await screen.findByText('No ratings yet');
  expect(screen.queryByLabelText('Add a comment')).toBeNull();
  await tap('Back');
  await tap('Leave tribe');
  await tap('Leave');
  await screen.findByText('Create your first search');
});
