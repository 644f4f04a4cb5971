import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { screenLinks } from '#domain/links';
import { listingsApi, publicPagePath } from '#domain/listings/api';
import { importApi } from '#domain/listings/importing';
import { renderScene } from '../server/demo/illustrations/module';
import { succeeded } from '../server/platform/apiClient';
import { checkScreen, fill, openTab, see, seeNo, siteForThisFile, tap } from './support';

const site = siteForThisFile();
const picture = renderScene({ view: 'living', building: 'victorian', city: 'london', seed: 1 });

async function chooseFile(page: Page, button: string, name: string, mimeType: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles({ name, mimeType, buffer });
}

test('Acceptance check 2: an agent with no listings publishes one in Camden, and a London seeker finds it', async () => {
  const [agent, seeker] = await Promise.all([site.signUp('agent', 'Regent Lettings'), site.signUp()]);
  const search = await site.createSearch(seeker, { rentMax: 2000 });
  const page = await site.open(agent);
  await see(page, 'Add your first listing');
  await checkScreen(page, 'listings-empty');
  await tap(page, 'Add listing');
  await fill(page, 'Address', '12 Canal Walk');
  await fill(page, 'Postcode', 'nw18qp');
  await see(page, /put the pin on the home/);
  await tap(page, 'Pin the centre');
  await checkScreen(page, 'listing-where');
  await tap(page, 'Next');
  await tap(page, 'Furnished', 'switch');
  await checkScreen(page, 'listing-kind');
  await tap(page, 'Next');
  await fill(page, 'Rent', '1,800');
  await tap(page, 'Next');
  await see(page, /The deposit must be/);
  await checkScreen(page, 'listing-terms');
  await fill(page, 'Deposit', '2000');
  await tap(page, 'Next');
  await chooseFile(page, 'Add photos', 'room.jpg', 'image/jpeg', await picture);
  await page.getByLabel('Remove photo 1').waitFor();
  await tap(page, 'Balcony', 'checkbox');
  await fill(page, 'Another feature', 'Canal views');
  await checkScreen(page, 'listing-photos');
  await tap(page, 'Next');
  await see(page, 'Balcony, Canal views');
  await checkScreen(page, 'listing-review');
  await tap(page, 'Publish');
  await page.getByLabel('Manage 12 Canal Walk').waitFor();
  await checkScreen(page, 'listings');

  const results = await site.open(seeker, screenLinks.results(search.id));
  await see(results, '£1,800');
  await see(results, /, NW1$/);
  await tap(results, /^Hide/);
  await seeNo(results, '£1,800');
  await results.goto('');
  await see(results, 'London');
  await checkScreen(results, 'home');
  await results.goto(`searches/${search.id}/hidden`);
  await see(results, '£1,800');
  await checkScreen(results, 'hidden-homes');

  await tap(page, 'Manage 12 Canal Walk');
  await checkScreen(page, 'listing-sheet');
  await tap(page, 'Edit');
  await tap(page, /^Address/);
  await fill(page, 'Postcode', 'M1 1AE');
  await see(page, /put the pin on the home/);
  await fill(page, 'Postcode', 'NW1 8QP');
  await tap(page, 'Review');
  await tap(page, /^Rent and dates/);
  await tap(page, 'Week', 'radio');
  await fill(page, 'Rent', '450');
  await tap(page, 'Review');
  await tap(page, 'Save changes');
  await page
    .getByRole('button', { name: /£1,950/ })
    .first()
    .waitFor();
  await expect
    .poll(async () => (await agent.call(listingsApi.mine)).items)
    .toMatchObject([{ rentPcm: 1950, status: 'live' }]);

  await tap(page, 'Manage 12 Canal Walk');
  await tap(page, 'Delete');
  await see(page, 'Delete this listing?');
  await page.getByRole('button', { name: 'Delete', exact: true }).last().click();
  await page.getByText('Show deleted listings').click();
  await page.getByLabel('Manage 12 Canal Walk').waitFor();
});

test('Acceptance check 7: a seeker asks, the agent answers from the inbox, and the seeker sees it', async () => {
  const [agent, seeker] = await Promise.all([site.signUp('agent'), site.signUp()]);
  const photo = succeeded(await agent.upload('/photos', await picture));
  const home = await site.publishHome(agent, { photoIds: [photo.id] });
  const [page, desk] = await Promise.all([site.open(seeker, screenLinks.home(home.id)), site.open(agent)]);
  await tap(page, 'Ask question');
  await fill(page, 'Your question', 'Are cats allowed?');
  await checkScreen(page, 'question-ask');
  await tap(page, 'Send question');
  await see(page, 'Waiting for an answer');

  await openTab(desk, 'Questions');
  await see(desk, 'Are cats allowed?');
  await checkScreen(desk, 'questions');
  await tap(desk, 'Answer');
  await fill(desk, 'Your answer', 'Yes, one.');
  await tap(desk, 'Send answer');
  await see(page, 'Yes, one.');
  await openTab(desk, 'Listings');
  await tap(desk, /^Activity/);
  await see(desk, /^(\d+ unread|All read)$/);
  await checkScreen(desk, 'activity');

  await tap(page, 'Report listing');
  await checkScreen(page, 'listing-report');
  await tap(page, 'Close');
  await tap(page, 'Share');
  await checkScreen(page, 'listing-share');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share this photo')]);
  expect(download.suggestedFilename()).toBe('home.jpg');
});

test('a description holding HTML shows as text on the public page', async () => {
  const agent = await site.signUp('agent');
  const photo = succeeded(await agent.upload('/photos', await picture));
  const description = 'Bright <b>and</b> airy. <img src=x onerror="document.title=1">';
  const home = await site.publishHome(agent, { description, features: ['Balcony'], photoIds: [photo.id] });
  const page = await site.open(null, publicPagePath(home.id));
  await see(page, description);
  expect(await page.locator('b, img[src=x]').count()).toBe(0);
  expect(await page.locator('meta[property="og:description"]').getAttribute('content')).toBe(description);
  await checkScreen(page, 'public-page');
});

test('an agent imports the template as a spreadsheet would save it', async () => {
  const agent = await site.signUp('agent');
  const template: string = (await agent.send('GET', importApi.template.path)).body
    .slice(1)
    .replace('draft', 'live');
  await agent.call(importApi.importFile, { body: template.replace('CAM-101', 'OLD-1') });
  const file =
    template.replace('1800', '£1,800') +
    template.split('\r\n')[1].replace('CAM-101', 'B2').replace('"flat"', 'yurt');
  const page = await site.open(agent, 'agent/import');
  await Promise.all([page.waitForEvent('download'), tap(page, 'Download the template')]);
  await checkScreen(page, 'import');
  await chooseFile(page, 'Choose a CSV file', 'homes.csv', 'text/csv', Buffer.from(file, 'latin1'));
  await see(page, 'Row 3, type');
  await checkScreen(page, 'import-outcome');
  await tap(page, 'Unpublish 1 home');
  await see(page, '1 home unpublished.');
  expect((await agent.call(listingsApi.mine)).items).toMatchObject([{ rentPcm: 1800 }, { status: 'draft' }]);
});
