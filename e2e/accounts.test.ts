import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { accountsApi } from '#domain/accounts/api';
import { SAMPLE_ACCOUNTS } from '../server/demo/accounts';
import type { TestPerson } from '../server/testing/scenes';
import { checkScreen, fill, openTab, see, seeNo, siteForThisFile, tap } from './support';

const FIRST_DOWNLOAD_LIMIT = 700_000;

const site = siteForThisFile();

async function signUp(page: Page, name: string) {
  await fill(page, 'Your name', name);
  await fill(page, 'Email address', `${name}@test.example`);
  await fill(page, 'Password', 'a long password');
  await tap(page, 'Create account');
}

async function signIn(page: Page, { email, password }: TestPerson) {
  await fill(page, 'Email address', email);
  await fill(page, 'Password', password);
  await tap(page, 'Sign in');
  await openTab(page, 'Profile');
}

const bytesDownloaded = (page: Page) =>
  page.evaluate(() =>
    performance
      .getEntries()
      .reduce((sum, entry) => sum + ((entry as PerformanceResourceTiming).encodedBodySize ?? 0), 0),
  );

test('Acceptance check 1: a new account sees "Create your first search"', async () => {
  const page = await site.open(null);
  await see(page, 'Forgot your password?');
  await checkScreen(page, 'sign-in');
  const firstDownload = await bytesDownloaded(page);
  console.log(`First download: ${Math.round(firstDownload / 1000)} KB`);
  expect(firstDownload).toBeLessThan(FIRST_DOWNLOAD_LIMIT);

  await fill(page, 'Email address', 'ana@test.example');
  await tap(page, 'Forgot your password?');
  await see(page, 'Reset code');
  expect(await page.getByLabel('Email address').filter({ visible: true }).inputValue()).toBe(
    'ana@test.example',
  );
  await checkScreen(page, 'reset-password');
  await tap(page, 'Back');

  await tap(page, 'Create an account');
  await see(page, 'What brings you here?');
  await checkScreen(page, 'sign-up');
  await signUp(page, 'Ana');
  await see(page, 'Create your first search');

  await openTab(page, 'Profile');
  await see(page, 'ana@test.example');
  expect([page.url(), await page.title()]).toEqual([`${site.url}/app/profile`, 'Profile · Rental Search']);
  await checkScreen(page, 'profile');
  await tap(page, 'Change password');
  await checkScreen(page, 'change-password');
  await tap(page, 'Close');
  await tap(page, 'Delete account');
  await checkScreen(page, 'delete-account');
  await tap(page, 'Delete for good');
  await see(page, 'Your account has been deleted.');
});

test('a link survives a reload and sign-up, and its screen has a way back', async () => {
  const page = await site.open(null, 'join/ABCD2345');
  await tap(page, 'Create an account');
  await page.waitForURL('**/sign-up');
  await page.reload();
  await see(page, "You've been invited to a tribe");
  await signUp(page, 'Ben');
  await page.waitForURL('**/join/ABCD2345');
  await tap(page, 'Back');
  await see(page, 'Create your first search');
});

test('a second tab offers sign-in while a sample account is open in the first', async () => {
  const { email, password, displayName } = SAMPLE_ACCOUNTS.ana;
  await fetch(`${site.url}/auth/email`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password, signUp: { displayName, role: 'seeker' } }),
  });
  const first = await site.open(null);
  await fill(first, 'Email address', email);
  await fill(first, 'Password', password);
  await tap(first, 'Sign in');
  await see(first, 'Hello, Ana');

  const second = await first.context().newPage();
  await second.goto('');
  await see(second, 'Forgot your password?');
});

test('two tabs can be two people, and neither signs the other out', async () => {
  const [ana, ben] = [await site.signUp(), await site.signUp()];
  const first = await site.open(null);
  const storedKeys = () => first.evaluate(() => Object.keys(localStorage).join());
  await first.evaluate(() => localStorage.setItem('account/closed-tab/copy', '{}'));
  await signIn(first, ana);
  await expect.poll(storedKeys).not.toContain('closed-tab');

  const second = await first.context().newPage();
  await second.goto('profile');
  await see(second, ana.email);
  await tap(second, 'Sign out');
  await see(second, 'Forgot your password?');
  await second.reload();
  await signIn(second, ben);

  await Promise.all([first.reload(), second.reload()]);
  await Promise.all([see(first, ana.email), see(second, ben.email)]);
  await openTab(first, 'Home');
  await openTab(second, 'Home');
  await expect.poll(storedKeys).toContain(ana.id);
  await expect.poll(storedKeys).toContain(ben.id);
  await openTab(first, 'Profile');
  await tap(first, 'Notifications', 'switch');
  await expect.poll(async () => (await ana.call(accountsApi.me)).notificationsOn).toBe(false);

  const revoked = first.waitForResponse('**/auth/sign-out');
  await tap(first, 'Sign out');
  expect((await revoked).status()).toBe(204);
  expect(await storedKeys()).not.toContain(ana.id);
  expect(await storedKeys()).toContain(ben.id);
  const third = await first.context().newPage();
  await third.goto('profile');
  await see(third, ben.email);
});

test('the app starts with no connection, showing what it last loaded', async () => {
  const ana = await site.signUp();
  await site.createSearch(ana, { city: 'Cardiff' });
  const page = await site.open(ana, '', { serviceWorkers: 'allow' });
  await see(page, 'Cardiff');
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await see(page, /^Offline$/);
  const filesServed = () => site.logs.filter((line) => line.includes('"url":"/app/*"')).length;
  const servedBefore = filesServed();
  await page.reload();
  await see(page, 'Cardiff');
  await see(page, /^Offline$/);
  await openTab(page, 'Profile');
  await tap(page, 'Delete account');
  await see(page, "You're offline. Nothing was sent");
  expect(servedBefore).toBeGreaterThan(0);
  expect(filesServed()).toBe(servedBefore);

  await page.context().setOffline(false);
  await seeNo(page, /^Offline$/);
});
