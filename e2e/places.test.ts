import { test } from 'vitest';
import { checkScreen, fill, see, siteForThisFile, tap } from './support';

const site = siteForThisFile();

test('a city is chosen from suggestions, and an address that cannot be placed gets a pin', async () => {
  const page = await site.open(await site.signUp('seeker', 'Ana'), 'search-setup');
  await fill(page, 'City or town', 'Richmond');
  await see(page, 'North Yorkshire, England');
  await checkScreen(page, 'city-suggestions');
  await fill(page, 'City or town', 'Lodnon');
  await tap(page, 'London, England');
  await tap(page, 'Next');
  await fill(page, 'Lowest rent', '900');
  await fill(page, 'Highest rent', '2000');
  await tap(page, 'Next');
  await tap(page, 'Add a commute');
  await fill(page, 'Destination', 'kings');
  await see(page, "King's College London");
  await checkScreen(page, 'destination-suggestions');

  await fill(page, 'Destination', '10 Downing Street');
  await see(page, "We can't place a street address without its postcode");
  await tap(page, 'Drop a pin instead');
  await page.getByLabel('Map for placing a pin').click({ position: { x: 150, y: 110 } });
  await page.getByLabel('Your pin').waitFor();
  await checkScreen(page, 'destination-pin');
  await tap(page, 'Save commute');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await see(page, '10 Downing Street');
});

test('the credits are open to anyone', async () => {
  const page = await site.open(null, 'credits');
  await see(page, 'Natural Earth');
  await checkScreen(page, 'credits');
});
