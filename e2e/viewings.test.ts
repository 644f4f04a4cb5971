import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { leaseApi } from '#domain/lease/api';
import { screenLinks } from '#domain/links';
import { addDays, formatLongDay, ukDay, ukInstants } from '#domain/time';
import { slotsApi, viewingsApi } from '#domain/viewings/api';
import { samplePdf } from '../server/demo/samplePdf';
import { viewings } from '../server/viewings/tables';
import { checkScreen, fill, openTab, see, seeNo, siteForThisFile, tap } from './support';

const site = siteForThisFile();

const inDays = (days: number): string => addDays(ukDay(), days);

async function scene() {
  const [seeker, agent] = await Promise.all([
    site.signUp('seeker', 'Dev'),
    site.signUp('agent', 'Canal Lettings'),
  ]);
  const [home, search] = await Promise.all([site.publishHome(agent), site.createSearch(seeker)]);
  await site.shortlist(seeker, search.id, home.id);
  return { seeker, agent, home, search, booking: `searches/${search.id}/book/${home.id}` };
}

async function hiredScene() {
  const [made, concierge] = await Promise.all([scene(), site.signUp('concierge', 'Imogen')]);
  return { ...made, concierge, request: await site.hireConcierge(made.seeker, concierge, made.search.id) };
}

async function pickTime(page: Page, label: string, day: string, clock: string): Promise<void> {
  await fill(page, `${label}: date`, day);
  await fill(page, `${label}: UK time`, clock);
}

async function download(page: Page, button: string | RegExp): Promise<Buffer> {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, button)]);
  return readFile(await file.path());
}

/** The next day on which a UK clock reads 01:30 this many times: never in spring, and twice in autumn. */
const nextClockChange = (times: 0 | 2): string =>
  Array.from({ length: 380 }, (_, index) => inDays(index + 1)).find(
    (day) => ukInstants(day, '01:30').length === times,
  )!;

test('Acceptance check 8: a past time is refused, and tomorrow is pending until the agent confirms', async () => {
  const { seeker, agent, home, search } = await scene();
  const [page, inbox] = await Promise.all([
    site.open(seeker, screenLinks.home(home.id, search.id)),
    site.open(agent, screenLinks.agentViewings()),
  ]);
  await see(inbox, 'No requests waiting');
  await tap(page, 'Book viewing');
  await pickTime(page, 'Choice 1', inDays(-1), '10:00');
  await tap(page, 'Request viewing');
  await see(page, 'Choose a time in the future');
  await checkScreen(page, 'book-viewing');

  await pickTime(page, 'Choice 1', inDays(1), '10:00');
  await tap(page, 'Add another time');
  await pickTime(page, 'Choice 2', inDays(1), '17:30');
  await fill(page, 'Note to the agent (optional)', 'We have a pram');
  await tap(page, 'Request viewing');
  await see(page, /^Pending$/);

  await see(inbox, 'We have a pram');
  await checkScreen(inbox, 'agent-viewings');
  const labelSize = () =>
    inbox
      .getByRole('radio', { name: 'Requests' })
      .getByText('Requests')
      .evaluate((text) => [text.clientWidth, text.clientHeight]);
  const whole = await labelSize();
  await inbox.setViewportSize({ width: 240, height: 844 });
  expect(await labelSize()).toEqual(whole);
  await inbox.setViewportSize({ width: 390, height: 844 });
  await tap(inbox, /^Confirm .*17:30$/);
  await see(page, /^Confirmed$/);
  await see(page, '12 Test Street, NW1 8QP');
});

test('a viewing on the night that the clocks go back, booked from New York and read in Singapore', async () => {
  const { seeker, agent, search, booking } = await scene();
  const day = nextClockChange(2);
  const [, second] = ukInstants(day, '01:30');
  const page = await site.open(seeker, booking, { timezoneId: 'America/New_York' });
  await pickTime(page, 'Choice 1', nextClockChange(0), '01:30');
  await tap(page, 'Request viewing');
  await see(page, "this time doesn't exist");
  await pickTime(page, 'Choice 1', day, '01:30');
  await see(page, 'That is Sat 20:30 your time');
  await tap(page, '01:30 GMT', 'radio');
  await see(page, 'That is Sat 21:30 your time');

  // For a few days each autumn, that night is further ahead than a viewing can be booked. So it is stored directly.
  const { id } = await seeker.call(viewingsApi.request, {
    body: { searchId: search.id, propertyId: booking.split('/')[3], slots: ukInstants(inDays(1), '12:00') },
  });
  await site.context.db
    .update(viewings)
    .set({ slot: second, slots: [second] })
    .where(eq(viewings.id, id));
  const inbox = await site.open(agent, screenLinks.agentViewings(), { timezoneId: 'Asia/Singapore' });
  await tap(inbox, /^Confirm Sun \d+ Oct, 01:30 GMT UK \(09:30 your time\)$/);
  await tap(page, 'See all viewings');
  await see(page, /^Confirmed$/);
  await see(page, /^01:30 GMT UK \(Sat 21:30 your time\)$/);
  expect(String(await download(page, `Add ${formatLongDay(day)} to calendar`))).toContain(
    `DTSTART:${day.replaceAll('-', '')}T013000Z`,
  );
});

test("a concierge plans a day around the agent's slots, and reports on a viewing", async () => {
  const { seeker, agent, concierge, home, search, request } = await hiredScene();
  const other = await site.publishHome(agent, { lat: 51.5465, lon: -0.1035, bedrooms: 1, rentPcm: 1650 });
  await site.shortlist(seeker, search.id, other.id);
  const editor = await site.open(agent, `homes/${home.id}/slots`);
  await pickTime(editor, 'First slot', inDays(1), '14:00');
  await tap(editor, 'Offer 4 slots');
  await tap(editor, /^Remove .*14:00$/);
  await seeNo(editor, /^14:00$/);
  await checkScreen(editor, 'slot-editor');
  expect((await seeker.call(slotsApi.list, { params: { id: home.id } })).items).toHaveLength(3);

  const page = await site.open(concierge, `desk/clients/${request.id}/viewing-day`);
  await tap(page, /£1,800$/, 'checkbox');
  await tap(page, /£1,650$/, 'checkbox');
  await checkScreen(page, 'viewing-day-choices');
  await tap(page, 'Plan the day');
  await see(page, '19 min by transit (estimate)');
  await checkScreen(page, 'viewing-day-plan');
  await tap(page, 'Request 2 viewings');
  await see(page, /^Pending$/);
  await checkScreen(page, 'itinerary');
  const { items } = await agent.call(viewingsApi.inbox, { query: { tray: 'pending' } });
  expect(items.map(({ slot }) => slot)).toEqual(
    ['13:40', '14:30'].flatMap((clock) => ukInstants(inDays(1), clock)),
  );

  const [{ id, slot }] = items;
  await agent.call(viewingsApi.confirm, { params: { id }, body: { slot } });
  await site.context.db.update(viewings).set({ slot: new Date().toISOString() }).where(eq(viewings.id, id));
  await page.goto('');
  await openTab(page, 'Diary');
  await see(page, "You're going");
  await checkScreen(page, 'diary');
  await tap(page, /1-bed flat/);
  await tap(page, 'Write report');
  await fill(page, 'What you found', 'Bright and quiet.');
  await tap(page, 'Post report');
  await see(page, 'Report from Imogen');

  const client = await site.open(seeker, screenLinks.viewings(search.id));
  await see(client, 'Bright and quiet.');
  await see(client, 'How was the viewing?');
  await checkScreen(client, 'viewings');
});

test('an offer is approved, countered and accepted, and its lease is reviewed twice', async () => {
  const { seeker, agent, concierge, home, request } = await hiredScene();
  const [desk, client, inbox] = await Promise.all([
    site.open(concierge, screenLinks.offers(request.id)),
    site.open(seeker, screenLinks.offers(request.id)),
    site.open(agent, screenLinks.agentOffers()),
  ]);
  await tap(desk, 'Draft an offer');
  await tap(desk, /2-bed flat/);
  await fill(desk, 'Rent a month', '1,850');
  await tap(desk, 'Send to client');
  await see(desk, "In England a landlord can't invite or accept more than the advertised rent of £1,800");
  await fill(desk, 'Rent a month', '1700');
  await tap(desk, 'Send to client');
  await see(client, 'Your answer is needed');
  await see(inbox, 'No offers yet');
  await tap(client, 'Approve and send');
  await tap(client, 'Send offer');
  await tap(inbox, 'Counter');
  await fill(inbox, 'Rent a month', '1750');
  await tap(inbox, 'Send counter');
  await tap(client, 'Accept');
  await tap(client, 'Accept offer');
  await see(client, 'Saves £50 a month, £600 a year');
  await tap(client, 'Show the history (4)');
  await checkScreen(client, 'offers');

  const pdf = samplePdf(['A lease']);
  await Promise.all([desk, client].map((page) => page.goto(screenLinks.leaseReview(request.id))));
  await tap(desk, 'Start the review');
  const [chooser] = await Promise.all([desk.waitForEvent('filechooser'), tap(desk, 'Attach the lease')]);
  await chooser.setFiles({ name: 'Camden lease.pdf', mimeType: 'application/pdf', buffer: pdf });
  await see(desk, 'Camden lease.pdf');
  await tap(desk, 'Next');
  await fill(desk, 'Deposit asked for', '2,500');
  await see(desk, 'The deposit is £2,500, which is £480.77 too much');
  await checkScreen(desk, 'lease-editor');
  await tap(desk, 'Next');
  await fill(desk, 'Months of fixed term', '12');
  await tap(desk, 'Next');
  await tap(desk, 'Add a note');
  await fill(desk, 'Note 1', 'The garden is not mentioned.');
  await tap(desk, 'Publish');
  await tap(desk, 'Publish review');
  await see(desk, 'Review a new version');
  await see(client, /^2 breaches/);
  await see(client, 'With the breaches put right, it would be £3,769.23');
  expect(await download(client, 'Open the lease (PDF)')).toEqual(pdf);

  const params = { id: request.id };
  const [{ terms }] = (await concierge.call(leaseApi.reviews, { params })).items;
  await concierge.call(leaseApi.publish, {
    params,
    body: { propertyId: home.id, terms: { ...terms, depositPence: 200_000 } },
  });
  await see(client, 'What changed');
  await checkScreen(client, 'lease-review');
});
