import { expect, test } from 'vitest';
import { hiringApi, TEST_CARDS } from '#domain/concierge/api';
import { conciergeOperatorApi } from '#domain/concierge/operator';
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
