import type { Locator } from 'playwright-core';
import { afterAll, expect, test } from 'vitest';
import { hiringApi } from '#domain/concierge/api';
import { installGateway } from '../server/concierge/testing/gatewayFolder';
import { publishHomes, toBank } from '../server/testing/seekerScenes';
import { openTab, see, seeNo, siteForThisFile, tap } from './support';

const gateway = installGateway();
const site = siteForThisFile({ env: { PAYMENTS: gateway.path } });
afterAll(() => gateway.remove());

/** A double tap whose first half has had its effect before the second lands, however slow the machine is. */
async function doubleTap(control: Locator, firstTookEffect: () => Promise<unknown>) {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const browser = await control.page().context().newCDPSession(control.page());
  const where = { x: x + width / 2, y: y + height / 2, button: 'left' } as const;
  const start = Date.now() / 1000;
  for (const clickCount of [1, 2]) {
    const timestamp = start + clickCount / 10;
    for (const type of ['mousePressed', 'mouseReleased'] as const)
      await browser.send('Input.dispatchMouseEvent', { ...where, type, clickCount, timestamp });
    await firstTookEffect();
  }
}

test("Pay opens the gateway's page once, and a later tap opens it again", async () => {
  const client = await site.signUp();
  const { id } = await client.call(hiringApi.create, { body: { city: 'London', package: 'full' } });
  const page = await site.open(client, `concierge/${id}/payment`);
  await page.evaluate('window.opened = 0; window.open = () => void window.opened++; null');

  await doubleTap(page.getByRole('button', { name: 'Pay £899' }), () => see(page, /^Open the payment page/));
  expect(await page.evaluate('opened')).toBe(1);
  expect(gateway.calls(id, 'charge')).toHaveLength(1);

  await tap(page, /^Open the payment page/);
  expect(await page.evaluate('opened')).toBe(2);
});

test('the second tap spares the home that moves up, and the sheet that has opened', async () => {
  await publishHomes(site, [{ rentPcm: 1501 }, { rentPcm: 1502 }, { rentPcm: 1503 }]);
  const seeker = await site.signUp();
  const search = await site.createSearch(seeker, { rentMin: 1500, rentMax: 1599 });
  const page = await site.open(seeker, 'results');

  await doubleTap(page.getByRole('button', { name: /^Hide/ }).first(), () => see(page, 'Undo'));
  await doubleTap(page.getByRole('button', { name: 'Dismiss message' }), () => seeNo(page, 'Undo'));
  expect(await page.getByRole('dialog').count()).toBe(0);
  await doubleTap(page.getByRole('button', { name: /^Sort/ }), () => page.getByRole('dialog').waitFor());
  await tap(page, 'Close');
  expect((await seeker.send('GET', `/searches/${search.id}/hidden`)).body.items).toHaveLength(1);
});

test('the second tap spares a switch, and the tab bar that a closing sheet uncovers', async () => {
  await publishHomes(site, [{ rentPcm: 1701 }, { rentPcm: 1702 }]);
  const seeker = await site.signUp();
  await site.createSearch(seeker, { rentMin: 1700, rentMax: 1799, commuters: [toBank('Ana', 90)] });
  const page = await site.open(seeker, 'results');
  const openedTab = () => page.getByRole('tab', { selected: true }).getAttribute('aria-label');

  await tap(page, 'Filters');
  const toggle = page.getByRole('switch', { name: 'Everyone within their limit' });
  await toggle.dblclick();
  expect(await toggle.isChecked()).toBe(true);
  await toggle.press('Space');
  expect(await toggle.isChecked()).toBe(false);
  await doubleTap(page.getByRole('button', { name: 'Show 2 homes' }), () =>
    page.getByRole('dialog').waitFor({ state: 'detached' }),
  );
  expect(await openedTab()).toBe('Results');
  await openTab(page, 'Home');
  expect(await openedTab()).toBe('Home');
});
