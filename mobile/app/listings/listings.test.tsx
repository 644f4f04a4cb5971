import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { screenLinks } from '#domain/links';
import { listingsApi } from '#domain/listings/api';
import { importApi } from '#domain/listings/importing';
import { reportsApi } from '#domain/listings/reports';
import { fill, goOffline, goOnline, openApp, openTab, serverForThisFile, tap } from '@/testing';
import { TINY_PNG } from '../../../server/testing/scenes';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing');
jest.mock('@/services/photos/prepareUpload', () => ({
  prepareUpload: async ({ uri }: { uri: string }) => uri,
}));
jest.mock('@/services/listings/readPicked', () => ({
  readPicked: async (text: string) => Buffer.from(text),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: Object.assign(jest.fn(), { downloadFileAsync: async (uri: string) => ({ uri: `copy of ${uri}` }) }),
}));

const server = serverForThisFile();

test('Acceptance check 2: an agent with no listings publishes one in Camden, and a London seeker finds it', async () => {
  const [agent, seeker] = await Promise.all([server.signUp('agent'), server.signUp()]);
  const search = await server.createSearch(seeker, { rentMax: 2000 });
  const asset = { uri: `data:image/png;base64,${TINY_PNG.toString('base64')}`, width: 4, height: 3 };
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: true } as any);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  await openApp(agent);
  await screen.findByText('Add your first listing');
  await tap('Add listing');
  await fill('Address', '12 Canal Walk');
  await fill('Postcode', 'nw18qp');
  await tap('Next');
  await screen.findByText('Put the pin on the home');
  await tap('Pin the centre');
  await tap('Next');
  await screen.findByText('What kind of home is it?');
  await tap('Next');
  await tap('Week', 'radio');
  await fill('Rent', '450');
  await screen.findByText('Listed as £1,950 a month');
  await tap('Month', 'radio');
  await fill('Rent', '1,800');
  await fill('Deposit', '2000');
  await tap('Next');
  await fill('Description', 'By the canal.');
  await tap('Next');
  await tap('Publish');
  await screen.findByText('Add at least one photo before publishing');
  await tap('Add photos');
  await screen.findByLabelText('Remove photo 1');
  await tap('Review');
  await tap('Publish');
  await screen.findByLabelText('Manage 12 Canal Walk');

  const [listing] = (await agent.call(listingsApi.mine)).items;
  expect(listing).toMatchObject({
    status: 'live',
    rentPcm: 1800,
    postcode: 'NW1 8QP',
    description: 'By the canal.',
  });
  await openApp(seeker, screenLinks.results(search.id));
  await screen.findByText(`${listing.area}, NW1`);
  expect(screen.getByText(/£1,800/)).toBeTruthy();
});

test('Acceptance check 7: a seeker asks, the agent answers from the inbox, and the seeker sees it', async () => {
  const [agent, seeker] = await Promise.all([server.signUp('agent'), server.signUp()]);
  const home = await server.publishHome(agent);
  await openApp(seeker, screenLinks.home(home.id));
  await tap('Ask question');
  await fill('Your question', 'Are cats allowed?');
  goOffline();
  await tap('Send question');
  await screen.findByRole('alert', { name: /You're offline/ });
  goOnline();
  await tap('Send question');
  await screen.findByText('Waiting for an answer');

  await openApp(agent);
  await screen.findAllByLabelText('Questions, 1 waiting');
  await openTab('Questions');
  await screen.findByText('Are cats allowed?');
  await tap('Answer');
  await fill('Your answer', 'Yes, one.');
  await tap('Send answer');
  await screen.findByText('No questions to answer');

  await openApp(seeker, screenLinks.home(home.id));
  await screen.findByText('Yes, one.');
});

test('a home is shared as a link or a photo, and reported', async () => {
  const home = await server.publishHome(await server.signUp('agent'));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp(await server.signUp(), screenLinks.home(home.id));
  await tap('Share');
  await tap('Share link');
  expect(share.mock.calls[0][0].message).toContain(`${server.url}/homes/${home.id}`);
  await tap('Share this photo');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(`copy of ${server.url}${home.photos[0].url}`));
  await tap('Close');

  await tap('Report listing');
  await tap('Looks like a scam', 'radio');
  await tap('Send report');
  await screen.findByText('Thank you. Your report was sent');
  expect((await server.admin.call(reportsApi.open)).items).toMatchObject([
    { reason: 'scam', property: { id: home.id } },
  ]);
});

test('an import shows its bad rows and offers to unpublish what is missing; a listing is then marked let', async () => {
  const agent = await server.signUp('agent');
  const template: string = (await agent.send('GET', importApi.template.path)).body.replace('draft', 'live');
  await agent.call(importApi.importFile, {
    body: template.replace('CAM-101', 'OLD-1').replace('Flat 2', 'Flat 9'),
  });
  const file = template + template.split('\r\n')[1].replace('CAM-101', 'BAD-1').replace('1800', 'lots');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: 'homes.csv', uri: file, lastModified: 0 }] });

  await openApp(agent);
  await tap('Import listings');
  await tap('Choose a CSV file');
  await screen.findByText('Row 3, rentPcm');
  await tap('Unpublish 1 home');
  await screen.findByText('1 home unpublished.');
  await tap('Back');
  await tap('Manage Flat 2, 12 Example Street');
  await tap('Mark as let');
  await screen.findByText('Mark this home as let?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Mark as let' }).at(-1)!);
  await screen.findByText('Marked as let');
  expect((await agent.call(listingsApi.mine)).items).toMatchObject([{ status: 'let' }, { status: 'draft' }]);
});
