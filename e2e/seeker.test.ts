import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { RENTS_OUT_OF_ORDER } from '#domain/searches/search';
import { flatsThenHouses, minutesFromBank, publishHomes, toBank } from '../server/testing/seekerScenes';
import { checkScreen, fill, openTab, see, seeNo, siteForThisFile, tap } from './support';

const site = siteForThisFile();

const cards = (page: Page) => page.getByTestId('home-card').filter({ visible: true });
const cardAt = (page: Page, rent: number) =>
  cards(page).filter({ hasText: `£${rent.toLocaleString('en-GB')}` });

/** From top to bottom, which in a recycling list is not the order of the page's source. */
const rents = (page: Page) =>
  cards(page).evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((card) => Number(/£([\d,]+)/.exec(card.textContent!)![1].replace(',', ''))),
  );
const expectRents = (page: Page, expected: number[]) =>
  expect.poll(() => rents(page), { timeout: 30_000 }).toEqual(expected);

async function addCommute(page: Page, name: string, destination: string, minutes: number) {
  await tap(page, 'Add a commute');
  await fill(page, 'Name', name);
  await fill(page, 'Destination', destination);
  await fill(page, 'Longest journey', `${minutes}`);
  await tap(page, 'Save commute');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function swipe(page: Page, rent: number, pixels: number) {
  const { x, y, width } = (await cardAt(page, rent).boundingBox())!;
  await page.mouse.move(x + width / 2, y + 120);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + pixels, y + 124, { steps: 4 });
  await page.mouse.up();
}

test('Acceptance check 4 and Acceptance check 3: rents out of order are blocked, and a home far over a limit is absent', async () => {
  await publishHomes(site, [
    { rentPcm: 1601, ...minutesFromBank(15) },
    { rentPcm: 1602, ...minutesFromBank(25) },
    { rentPcm: 1603, ...minutesFromBank(40) },
  ]);
  const page = await site.open(await site.signUp('seeker', 'Ana'));
  await tap(page, 'New search');
  await tap(page, 'London');
  await tap(page, 'Next');
  await fill(page, 'Lowest rent', '2000');
  await fill(page, 'Highest rent', '1500');
  await tap(page, 'Next');
  await see(page, RENTS_OUT_OF_ORDER);
  await checkScreen(page, 'setup-budget');

  await fill(page, 'Lowest rent', '1600');
  await fill(page, 'Highest rent', '1699');
  await see(page, '3 homes match');
  await tap(page, 'Next');
  await addCommute(page, 'Ana', 'Bank', 20);
  await addCommute(page, 'Ben', 'Canary Wharf', 60);
  await see(page, '2 homes match');
  await tap(page, 'Next');
  await tap(page, 'Station', 'checkbox');
  await checkScreen(page, 'setup-nearby');
  await tap(page, 'Next');
  await tap(page, 'Show homes');

  await expectRents(page, [1601, 1602]);
  await checkScreen(page, 'results');
  await tap(page, /£1,602 a month$/);
  await see(page, '5 min over the 20 min limit');
  await checkScreen(page, 'home-detail');
});

test('Acceptance check 12: after hiding three flats and shortlisting five houses, houses rank first', async () => {
  await publishHomes(site, flatsThenHouses(2000));
  const seeker = await site.signUp();
  const search = await site.createSearch(seeker, { rentMin: 2000, rentMax: 2099 });
  const page = await site.open(seeker, 'results', { viewport: { width: 390, height: 5200 } });

  await swipe(page, 2000, -150);
  await see(page, '11 homes');
  for (const rent of [2001, 2002]) await cardAt(page, rent).getByRole('button', { name: /^Hide/ }).click();
  await see(page, '9 homes');
  await swipe(page, 2005, 150);
  for (const rent of [2006, 2007, 2008, 2009])
    await cardAt(page, rent)
      .getByRole('button', { name: /^Shortlist/ })
      .click();
  await expectRents(page, [2003, 2004, 2005, 2006, 2007, 2008, 2009, 2010, 2011]);

  const shortlisted = async () =>
    (await seeker.send('GET', `/searches/${search.id}/shortlist`)).body.items.length;
  await expect.poll(shortlisted, { timeout: 30_000 }).toBe(5);
  await tap(page, 'Show updated ranking');
  await expect.poll(async () => (await rents(page)).slice(-2), { timeout: 30_000 }).toEqual([2003, 2004]);
  await see(page, /Like homes you shortlisted: .*house/);
  expect(await page.getByRole('button', { name: /off the shortlist$/ }).count()).toBe(5);

  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('taste');
  await see(page, 'You go for');
  await checkScreen(page, 'taste');
});

test('the map reaches every home at one point, and an area leads to its homes', async () => {
  const block = minutesFromBank(16);
  await publishHomes(site, [
    { rentPcm: 3001, ...block },
    { rentPcm: 3002, ...block },
    { rentPcm: 3003, ...minutesFromBank(30) },
  ]);
  const seeker = await site.signUp();
  await site.createSearch(seeker, { rentMin: 3000, rentMax: 3099, commuters: [toBank('Ana', 25)] });
  const page = await site.open(seeker, 'results');

  await tap(page, 'Map', 'radio');
  await see(page, '3 homes in view');
  await checkScreen(page, 'results-map');
  await tap(page, '2 homes here');
  await see(page, '£3,001');
  await see(page, '£3,002');
  await tap(page, 'Close');

  await tap(page, 'Filters');
  await page.getByRole('switch', { name: 'Everyone within their limit' }).click();
  await see(page, 'Show 2 homes');
  await checkScreen(page, 'results-filters');
  await tap(page, 'Show 2 homes');
  await seeNo(page, '£3,003');

  await tap(page, 'Areas');
  await see(page, 'Everyone is within their limit');
  await checkScreen(page, 'areas');
  await tap(page, /^See 2 homes in/);
  await expectRents(page, [3001, 3002]);
});

test('a toast leaves the toolbar free, and a keyboard reaches nothing that is out of view', async () => {
  await publishHomes(
    site,
    [4001, 4002, 4003, 4004].map((rentPcm) => ({ rentPcm })),
  );
  const seeker = await site.signUp();
  await site.createSearch(seeker, { rentMin: 4000, rentMax: 4099 });
  const page = await site.open(seeker, 'results');
  const filters = page.locator('button[aria-label="Filters"]');
  const takesFocus = () =>
    filters.evaluate((button) => {
      button.focus();
      return document.activeElement === button;
    });

  await cards(page).first().getByRole('button', { name: /^Hide/ }).click();
  await page.getByRole('button', { name: 'Undo' }).hover();
  const [bar, toast] = await Promise.all([
    filters.boundingBox(),
    page.locator('[data-sonner-toaster]').boundingBox(),
  ]);
  expect(toast!.y).toBeGreaterThan(bar!.y + bar!.height);
  await tap(page, 'Dismiss message');
  await seeNo(page, 'Undo');

  await cardAt(page, 4003).getByRole('button', { name: /^Hide/ }).scrollIntoViewIfNeeded();
  const scrolledTo = await cardAt(page, 4003).boundingBox();
  await openTab(page, 'Concierge');
  expect(await takesFocus()).toBe(false);
  await openTab(page, 'Results');
  expect(await takesFocus()).toBe(true);
  expect(await cardAt(page, 4003).boundingBox()).toEqual(scrolledTo);

  await tap(page, 'Filters');
  await page.getByRole('dialog').waitFor();
  expect(await takesFocus()).toBe(false);
  await tap(page, 'Close');
  await tap(page, /£4,003 a month$/);
  await filters.waitFor({ state: 'hidden' });
  expect(await takesFocus()).toBe(false);
});
