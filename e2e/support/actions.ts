import type { Locator, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

/** Screens that are covered stay in the page, so only what is visible counts. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

/** Waits until some text is on the screen. */
export const see = (page: Page, text: string | RegExp): Promise<void> => shown(page, text).first().waitFor();

/** Waits until some text has left the screen. */
export const seeNo = (page: Page, text: string | RegExp): Promise<void> =>
  shown(page, text).first().waitFor({ state: 'detached' });

export const tap = (page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> =>
  page.getByRole(role, { name, exact: true }).click();

export const fill = (page: Page, label: string | RegExp, text: string): Promise<void> =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

export const openTab = (page: Page, title: string): Promise<void> =>
  page.getByRole('tab', { name: new RegExp(`^${title}(, \\d+ waiting)?$`) }).click();
