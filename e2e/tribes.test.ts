import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { accountsApi } from '#domain/accounts/api';
import { screenLinks } from '#domain/links';
import { commentsApi, invitesApi, ratingsApi, tribesApi } from '#domain/tribes/api';
import { TINY_PNG } from '../server/testing/scenes';
import { rate, tribeOfTwo } from '../server/testing/tribeScenes';
import { checkScreen, fill, openTab, see, seeNo, shown, siteForThisFile, tap } from './support';

const site = siteForThisFile();

const image = (page: Page, name: string | RegExp) => page.getByRole('img', { name, exact: true }).first();

async function rateWith(page: Page, stars: number): Promise<void> {
  await tap(page, /^Rate: /);
  await tap(page, `${stars} stars`, 'radio');
}

test('Acceptance check 5: a member joins by code and rates, and the owner sees the new average arrive', async () => {
  const [agent, ana, ben] = await Promise.all([
    site.signUp('agent'),
    site.signUp('seeker', 'Ana'),
    site.signUp('seeker', 'Ben'),
  ]);
  const commuters = [{ label: 'Benjamin', destAddress: 'Bank', mode: 'cycle', maxMinutes: 30 }];
  const [home, search] = await Promise.all([site.publishHome(agent), site.createSearch(ana, { commuters })]);
  const [owner, member] = await Promise.all([site.open(ana, 'shortlist'), site.open(ben)]);

  await see(owner, 'Shortlist properties from results');
  await checkScreen(owner, 'shortlist-empty');
  await owner.getByRole('button', { name: 'Invite someone' }).dblclick();
  const code = await owner.getByTestId('invite-code').innerText();
  await checkScreen(owner, 'invite');
  expect((await ana.call(invitesApi.list, { params: { id: search.id } })).items).toHaveLength(1);
  await tap(owner, 'Close');
  await rate(ana, (await site.shortlist(ana, search.id, home.id)).id, 5);
  await image(owner, '5 out of 5 stars').waitFor();

  await tap(member, /^Join/);
  await fill(member, 'Invite code', code.toLowerCase());
  await see(member, 'Ana invited you to a London search');
  await checkScreen(member, 'join');
  await tap(member, 'Join tribe');
  await see(member, 'Is one of these yours?');
  await checkScreen(member, 'join-commute');
  await tap(member, "That's me: Benjamin");
  await tap(member, 'Open shortlist');
  await see(owner, 'Yet to rate: Ben');

  await rateWith(member, 4);
  await fill(member, 'Comment (optional)', 'Good light');
  const [chooser] = await Promise.all([member.waitForEvent('filechooser'), tap(member, 'Add photos')]);
  await chooser.setFiles(
    [...'1234567'].map((name) => ({ name: `${name}.png`, mimeType: 'image/png', buffer: TINY_PNG })),
  );
  await see(member, '6 of 6');
  await see(member, 'so the rest were left out');
  await checkScreen(member, 'rate');
  await tap(member, 'Save rating');
  await see(owner, 'Ben added a comment');
  await image(owner, '4.5 out of 5 stars').waitFor();

  await tap(owner, /^1 comment: /);
  await tap(owner, "Ben's photos: open photo 6");
  await expect
    .poll(() => image(owner, 'Photo 6 of 6').evaluate((photo: HTMLImageElement) => photo.naturalWidth), {
      timeout: 30_000,
    })
    .toBeGreaterThan(0);
});

test('Acceptance check 6: someone outside the tribe opens the same home and sees no rating, and nor does a removed member', async () => {
  const { ana, ben, home, searchId, itemId } = await tribeOfTwo(site);
  await rate(ana, itemId, 2, { comment: 'MARKER' });
  const cy = await site.signUp('seeker', 'Cy');
  const other = await site.createSearch(cy);
  await site.shortlist(cy, other.id, home.id);
  const [member, outsider] = await Promise.all([
    site.open(ben, screenLinks.home(home.id, searchId)),
    site.open(cy, screenLinks.home(home.id, other.id)),
  ]);

  await image(member, 'Ana: 2 stars').waitFor();
  await see(outsider, 'No ratings yet');
  expect(await outsider.content()).not.toMatch(/MARKER|\d stars/);
  await outsider.goto(screenLinks.shortlistItem(searchId, itemId));
  await see(outsider, /aren't in this search's tribe|no longer have access/);
  await seeNo(outsider, 'Try again');
  await see(outsider, 'Go back');
  expect(await outsider.content()).not.toMatch(/MARKER|\d stars/);

  await tap(member, 'Ratings and comments');
  await see(member, 'MARKER');
  await ana.call(tribesApi.removeMember, { params: { id: searchId, userId: ben.id } });
  await see(member, /aren't in this search's tribe|no longer have access/);
  await see(member, "You're no longer in that tribe");
  expect(await member.content()).not.toContain('MARKER');
  expect(await member.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/MARKER|averageStars/);
});

test('Acceptance check 11: offline, the shortlist is shown from the device and a comment is blocked, not queued', async () => {
  const { ana, ben, searchId, itemId } = await tribeOfTwo(site);
  await rate(ben, itemId, 4, { comment: 'Near the canal' });
  const [page, other] = await Promise.all([
    site.open(ana, 'shortlist'),
    site.open(ben, screenLinks.shortlistItem(searchId, itemId)),
  ]);
  // A browser test has no service worker, so the screen's code is fetched before the connection goes.
  await tap(page, /^1 comment: /);
  await see(page, 'Near the canal');
  await tap(page, 'Back');

  await page.context().setOffline(true);
  await see(page, /^Offline/);
  await image(page, 'Ben: 4 stars').waitFor();
  await tap(page, /^1 comment: /);
  await fill(page, 'Add a comment', 'Written on the Tube');
  await tap(page, 'Send comment');
  await see(page, "You're offline. Nothing was sent");
  await checkScreen(page, 'item-offline');

  await fill(other, 'Add a comment', 'Sent meanwhile');
  await tap(other, 'Send comment');
  await page.context().setOffline(false);
  await see(page, 'Sent meanwhile');
  await seeNo(page, /^Offline/);
  expect((await ana.call(commentsApi.list, { params: { id: searchId, itemId } })).items).toMatchObject([
    { text: 'Sent meanwhile' },
  ]);
  await tap(page, 'Send comment');
  await see(other, 'Ana added a comment');
  await see(other, 'Written on the Tube');
});

test('an invite link survives sign-up, and the new member sorts, compares and adds a commute', async () => {
  const { agent, ana, ben, searchId, itemId } = await tribeOfTwo(site);
  const second = await site.shortlist(ben, searchId, (await site.publishHome(agent, { rentPcm: 1500 })).id);
  for (const [member, stars] of [
    [ana, 5],
    [ben, 2],
  ] as const)
    await rate(member, itemId, stars);
  await ben.call(ratingsApi.save, { body: { shortlistItemId: second.id, stage: 'after', stars: 3 } });
  const { link } = await ana.call(invitesApi.create, { body: { searchId } });

  const page = await site.open(null, link);
  await tap(page, 'Create an account');
  await fill(page, 'Your name', 'Chloe');
  await fill(page, 'Email address', 'chloe@test.example');
  await fill(page, 'Password', 'a long password');
  await tap(page, 'Create account');
  await see(page, 'Ana invited you to a London search');
  await tap(page, 'Join tribe');
  await tap(page, 'Add my commute');
  await fill(page, 'Destination', 'Bank');
  await tap(page, 'Save commute');
  await tap(page, 'Open shortlist');

  await tap(page, 'Tribe rating', 'radio');
  await see(page, 'Split opinion');
  await checkScreen(page, 'shortlist');
  await tap(page, 'Compare');
  await tap(page, /£1,800/, 'checkbox');
  await tap(page, /£1,500/, 'checkbox');
  await tap(page, 'Compare 2 homes');
  await image(page, /: £500, best$/).waitFor();
  expect(await shown(page, 'Chloe, up to 40 min').count()).toBe(1);
  await checkScreen(page, 'compare');
  await tap(page, 'Back');
  await openTab(page, 'Shortlist');
  await tap(page, 'Tribe');
  await see(page, '3 of 10');
  await checkScreen(page, 'tribe');
});

test("a long name leaves that member's stars on a small screen", async () => {
  const { ana, ben, searchId, itemId } = await tribeOfTwo(site);
  const displayName = 'Wolfeschlegelsteinhausenbergerdorff';
  await ben.call(accountsApi.updateMe, { body: { displayName } });
  await rate(ben, itemId, 2);
  const page = await site.open(ana, screenLinks.shortlistItem(searchId, itemId), {
    viewport: { width: 320, height: 568 },
  });
  const row = shown(page, displayName).first().locator('..');
  expect(await row.evaluate((part) => part.scrollWidth - part.clientWidth)).toBe(0);
});

test("the browser's Back takes a sheet away with its tab, and asks first if something is typed", async () => {
  const page = await site.open((await tribeOfTwo(site)).ana, 'profile');
  const noSheet = () => seeNo(page, 'Save rating');
  await openTab(page, 'Shortlist');
  await tap(page, /^Rate: /);
  await fill(page, 'Comment (optional)', 'Good light');
  await page.goBack();
  await tap(page, 'Keep editing');
  await page.waitForURL(/shortlist$/);
  expect(await page.getByLabel('Comment (optional)').inputValue()).toBe('Good light');

  await page.goBack();
  await tap(page, 'Discard');
  await noSheet();
  await page.waitForURL(/profile$/);

  await openTab(page, 'Shortlist');
  await tap(page, /^Rate: /);
  await see(page, 'Save rating');
  await page.goBack();
  await noSheet();
});
