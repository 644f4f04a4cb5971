import { screen, waitFor } from '@testing-library/react-native';
import { hiringApi, TEST_CARDS } from '#domain/concierge/api';
import { conciergeOperatorApi } from '#domain/concierge/operator';
import { threadApi } from '#domain/concierge/thread';
import { fill, goOffline, goOnline, openApp, openTab, restartApp, serverForThisFile, tap } from '@/testing';

const server = serverForThisFile();

test('Acceptance check 9: a seeker in Manchester is offered only Request city, and it is saved', async () => {
  const seeker = await server.signUp();
  await server.createSearch(seeker, { city: 'Manchester' });
  await openApp(seeker);
  await openTab('Concierge');
  await fill('Note (optional)', 'Moving in May');
  expect(screen.queryByText(/Full service|Search only/)).toBeNull();
  await tap('Request city');
  await screen.findByText("You've asked for Manchester");
  expect((await server.admin.call(conciergeOperatorApi.demand)).items).toMatchObject([
    { city: 'Manchester', people: 1, notes: ['Moving in May'] },
  ]);
});

test('Acceptance check 10: a declined card stays awaiting payment with an error, and a test card pays', async () => {
  const seeker = await server.signUp();
  const status = async () => (await seeker.call(hiringApi.list)).items[0].status;
  await openApp(seeker, 'concierge');
  await tap('London');
  await tap('Continue with Full service');
  await fill('Who is moving', 'Two of us');
  await fill('Highest rent a month', '2,200');
  await tap('Continue to payment');

  await fill('Test card number', TEST_CARDS.declined);
  await tap('Pay £899');
  await screen.findByText(/Your card was declined/);
  expect(await status()).toBe('awaiting_payment');

  await fill('Test card number', TEST_CARDS.succeeds);
  await tap('Pay £899');
  await screen.findByText('Receipt');
  screen.getByText('Paid');
  screen.getByText('Your London search');
  expect(await status()).toBe('paid');
});

test('a message is kept while offline, sent afterwards, and answered live', async () => {
  const [client, concierge] = await Promise.all([server.signUp(), server.signUp('concierge', 'Imogen')]);
  const params = {
    id: (await server.hireConcierge(client, concierge, (await server.createSearch(client)).id)).id,
  };
  await openApp(client, `concierge/${params.id}/messages`);
  await fill('Message', 'Any news?');
  goOffline();
  await tap('Send');
  await screen.findByRole('alert', { name: /offline/i });
  goOnline();
  await tap('Send');
  await screen.findByText('Any news?');
  await waitFor(() => expect(screen.getByLabelText('Message').props.value).toBe(''));
  await fill('Message', 'Thank you');
  await tap('Send');
  await screen.findByText('Thank you');

  await concierge.call(threadApi.send, { params, body: { text: 'Three homes tomorrow' } });
  await screen.findByText('Three homes tomorrow');
  await waitFor(async () => expect((await client.call(hiringApi.read, { params })).unread).toBe(0));
});

test("a search's owner is asked before a member's concierge reads it, and can stop it again", async () => {
  const [owner, member, concierge] = await Promise.all([
    server.signUp(),
    server.signUp('seeker', 'Ben'),
    server.signUp('concierge', 'Imogen'),
  ]);
  const { id } = await server.createSearch(owner);
  await server.joinTribe(owner, member, id);
  await server.hireConcierge(member, concierge, id);
  const reading = async () => (await concierge.send('GET', `/searches/${id}`)).status;
  await openApp(owner, `searches/${id}/tribe`);
  await screen.findByText('Ben asks to share this search with their concierge');
  expect(await reading()).toBe(403);
  await tap('Share search');
  await screen.findByText("Imogen, Ben's concierge, can read this search");
  expect(await reading()).toBe(200);

  goOffline();
  await restartApp(`searches/${id}/tribe`);
  await screen.findByText("Imogen, Ben's concierge, can read this search");
  await screen.findByText(/^Only your tribe and any concierge it lets in/);
  goOnline();
  await tap('Stop sharing');
  await tap('Yes, stop');
  await waitFor(async () => expect(await reading()).toBe(403));
});
