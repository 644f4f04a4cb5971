import { test } from 'vitest';
import { checkScreen, openTab, see, siteForThisFile } from './support';

const site = siteForThisFile();

test('opens', async () => {
  const page = await site.open(await site.signUp('seeker', 'Ana'), 'profile');
  await openTab(page, 'Profile');
  await see(page, 'Ana');
  console.log(page.url(), await page.title());
  await checkScreen(page, 'profile');
});
