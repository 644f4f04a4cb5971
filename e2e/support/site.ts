import { existsSync } from 'node:fs';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import type { SignedIn } from '#domain/accounts/api';
import { packagePath } from '../../server/platform/paths';
import { startTestServer, type TestServer, type TestServerOptions } from '../../server/testing/server';
import { launchChromium } from './chromium';

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  reducedMotion: 'reduce',
  // It would download every screen for every test.
  serviceWorkers: 'block',
};

/** Chromium logs each refused or failed request, and tests cause those on purpose. */
const NETWORK_NOISE = /Failed to load resource|WebSocket connection|AsyncRequireError/;

export interface Site extends TestServer {
  /** A browser of its own, signed in as `person` or signed out, at a path under `/app/`. */
  open(person: SignedIn | null, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

/** Runs the server and Chromium for this test file. An error in any page fails the test. Call it outside any test. */
export function siteForThisFile(serverOptions?: TestServerOptions): Site {
  let browser: Browser;
  const errors: string[] = [];

  const site = {
    async open(person, path = '', options) {
      const context = await browser.newContext({ ...PHONE, baseURL: `${site.url}/app/`, ...options });
      context.setDefaultTimeout(45_000);
      context.on('weberror', (thrown) => errors.push(thrown.error().stack ?? thrown.error().message));
      context.on('console', (line) => {
        if (line.type() === 'error' && !NETWORK_NOISE.test(line.text())) errors.push(line.text());
      });
      const page = await context.newPage();
      if (person)
        await page.addInitScript(signIn, JSON.stringify({ token: person.token, user: person.user }));
      await page.goto(path);
      return page;
    },
  } as Site;

  beforeAll(async () => {
    if (!existsSync(packagePath('dist', 'web'))) throw new Error('Run `node scripts/build-web.js` first.');
    const [server, launched] = await Promise.all([startTestServer(serverOptions), launchChromium()]);
    Object.assign(site, server);
    browser = launched;
  });

  afterEach(async ({ task }) => {
    const contexts = browser.contexts();
    if (task.result?.state === 'fail')
      await photograph(
        contexts.flatMap((context) => context.pages()),
        task.name,
      );
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors.splice(0), 'errors in the page').toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await site.close?.();
  });

  return site;
}

function signIn(session: string): void {
  if (location.pathname.startsWith('/app/') && sessionStorage.getItem('session') === null) {
    sessionStorage.setItem('session', session);
  }
}

async function photograph(pages: Page[], test: string): Promise<void> {
  const name = test.slice(0, 40).replace(/\W+/g, '-');
  await Promise.allSettled(
    pages.map((page, index) =>
      page.screenshot({ path: packagePath('e2e', 'shots', `failed-${name}-${index}.png`) }),
    ),
  );
}
