import { expect, test } from 'vitest';
import { hiringApi, TEST_CARDS } from '#domain/concierge/api';
import { STANDARD_TASKS } from '#domain/concierge/moveIn';
import { conciergeOperatorApi } from '#domain/concierge/operator';
import { screenLinks } from '#domain/links';
import { checkScreen, fill, openTab, see, seeNo, siteForThisFile, tap } from './support';

const site = siteForThisFile();

test('Acceptance check 9: a seeker in Manchester is offered only Request city, and it is saved', async () => {
  const seeker = await site.signUp();
  await site.createSearch(seeker, { city: 'Manchester' });
  const page = await site.open(seeker);
  await openTab(page, 'Concierge');
  await fill(page, 'Note (optional)', 'Moving in May');
  await seeNo(page, /Full service|Search only/);
  await checkScreen(page, 'concierge-request-city');
  await tap(page, 'Request city');
  await see(page, "You've asked for Manchester");
  expect((await site.admin.call(conciergeOperatorApi.demand)).items).toMatchObject([
    { city: 'Manchester', notes: ['Moving in May'] },
  ]);
});

test('Acceptance check 10: a declined card stays awaiting payment with an error, and a test card pays', async () => {
  const seeker = await site.signUp('seeker', 'Dev');
  await site.createSearch(seeker);
  const status = async () => (await seeker.call(hiringApi.list)).items[0].status;
  const page = await site.open(seeker, 'concierge');
  await tap(page, /^Search only, £299/, 'radio');
  await checkScreen(page, 'concierge-packages');
  await tap(page, 'Continue with Search only');
  await fill(page, 'Who is moving', 'Two of us');
  await checkScreen(page, 'concierge-brief');
  await tap(page, 'Continue to payment');

  await fill(page, 'Test card number', TEST_CARDS.declined);
  await tap(page, 'Pay £299');
  await see(page, 'Your card was declined');
  await checkScreen(page, 'concierge-payment');
  expect(await status()).toBe('awaiting_payment');

  await fill(page, 'Test card number', TEST_CARDS.succeeds);
  await tap(page, 'Pay £299');
  await see(page, 'Receipt');
  expect(await status()).toBe('paid');

  await tap(page, 'Cancel request');
  await tap(page, 'Cancel and refund');
  await see(page, 'Earlier requests');
  expect(await status()).toBe('refunded');
});

test('the whole journey, from hiring to the keys, with the client, the concierge and the agent', async () => {
  const [dev, imogen, lettings] = await Promise.all([
    site.signUp('seeker', 'Dev'),
    site.signUp('concierge', 'Imogen'),
    site.signUp('agent', 'Canal Lettings'),
  ]);
  const [search] = await Promise.all([site.createSearch(dev), site.publishHome(lettings)]);
  const [client, desk, agent] = await Promise.all([
    site.open(dev, 'concierge'),
    site.open(imogen, screenLinks.deskQueue()),
    site.open(lettings, screenLinks.agentViewings()),
  ]);

  // Hiring
  await tap(client, 'Continue with Full service');
  await fill(client, 'Pets', 'One cat');
  await tap(client, 'Proof of income', 'checkbox');
  await tap(client, 'Continue to payment');
  await tap(client, 'Succeeds');
  await tap(client, 'Pay £899');
  await see(client, 'Our turn');
  await see(desk, 'Claim Dev');
  await checkScreen(desk, 'concierge-queue');
  await tap(desk, 'Claim Dev');
  await see(desk, 'One cat');
  await see(client, "Imogen's turn");
  await fill(desk, 'New note', 'Will stretch for a garden');
  await tap(desk, 'Add note');
  await see(desk, /^Imogen · /);
  await checkScreen(desk, 'concierge-desk-client');

  // A proposal, and a reply
  await tap(desk, 'Find homes');
  await tap(desk, 'Propose');
  await fill(desk, 'Why it suits them', 'The landlord takes cats');
  await tap(desk, 'Send proposal');
  await see(desk, 'On their shortlist');
  await tap(desk, 'Back');
  await tap(client, 'Messages, 1 new');
  await see(client, 'The landlord takes cats');
  await fill(client, 'Message', 'Please see it for us');
  await tap(client, 'Send');
  await tap(desk, 'Messages, 1 new');
  await see(desk, 'Please see it for us');
  await tap(desk, 'Back');

  // The viewing
  await tap(desk, 'Viewing day');
  await tap(desk, /£1,800$/, 'checkbox');
  await tap(desk, 'Plan the day');
  await tap(desk, 'Request 1 viewing');
  await tap(agent, /^Confirm /);
  await see(client, 'Viewing confirmed');
  await checkScreen(client, 'concierge-thread');
  await tap(desk, 'Back');

  // The offer
  await tap(desk, 'Offers');
  await tap(desk, 'Draft an offer');
  await tap(desk, /2-bed flat/);
  await fill(desk, 'Rent a month', '1750');
  await tap(desk, 'Send to client');
  await tap(client, /^Offer: Offer ready to approve/);
  await tap(client, 'Approve and send');
  await tap(client, 'Send offer');
  await tap(agent, /^Offers/, 'radio');
  await tap(agent, 'Accept');
  await tap(agent, 'Accept offer');
  await see(client, 'Saves £50 a month');
  await tap(desk, 'Back');

  // The lease
  await tap(desk, 'Lease review');
  await tap(desk, 'Start the review');
  await tap(desk, 'Next');
  await fill(desk, 'Deposit asked for', '2,500');
  for (const button of ['Next', 'Next', 'Publish', 'Publish review']) await tap(desk, button);
  await see(desk, 'Review a new version');
  await tap(desk, 'Back');
  await client.goto('concierge');
  await see(client, 'Latest: Lease review');
  await checkScreen(client, 'concierge-request');
  await tap(client, 'Open lease review');
  await see(client, /^1 breach/);
  await tap(client, 'Back');

  // Moving in
  await tap(client, 'Move-in list');
  await see(client, 'Tenancy starts');
  await checkScreen(client, 'concierge-move-in');
  for (const { title } of STANDARD_TASKS) await tap(client, title, 'checkbox');
  await see(desk, '6 of 6 done');
  await tap(desk, 'Mark as complete');
  await tap(desk, 'Complete');
  await see(desk, 'No clients yet');
  await checkScreen(desk, 'concierge-clients');
  expect((await dev.call(hiringApi.list)).items[0].status).toBe('completed');
  expect((await imogen.send('GET', `/searches/${search.id}/shortlist`)).status).toBe(403);
});
