import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

const SHOTS = fileURLToPath(new URL('../shots/', import.meta.url));
const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_TEXT = 1.5;

/** Saves a screenshot, then checks the screen with axe, at 320 px wide, and at that width with large text. */
export async function checkScreen(page: Page, name: string): Promise<void> {
  const shoot = (suffix = '') =>
    page.screenshot({ path: `${SHOTS}${name}${suffix}.png`, animations: 'disabled' });
  await settle(page);
  await shoot();
  expect.soft(await seriousFindings(page), `${name}: axe`).toEqual([]);

  const viewport = page.viewportSize()!;
  await page.setViewportSize(SMALL_PHONE);
  await expectToFit(page, `${name} at 320 px`);
  await scaleText(page, LARGE_TEXT);
  await expectToFit(page, `${name} at 320 px with large text`);
  if (process.env.LARGE_SHOTS) await shoot('-large');
  await scaleText(page, 1);
  await page.setViewportSize(viewport);
  await settle(page);
}

/** Waits for fonts, fades and the next paint, since axe would measure contrast half-way through a fade. */
const settle = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    const ending = document
      .getAnimations()
      .filter((each) => each.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map((each) => each.finished));
    await new Promise((painted) => requestAnimationFrame(() => requestAnimationFrame(painted)));
  });

async function seriousFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}

async function expectToFit(page: Page, label: string): Promise<void> {
  // Parts that measure themselves take a few frames to follow a resize.
  let spilling: string[] = [];
  for (let tries = 0; tries < 20; tries++) {
    await settle(page);
    spilling = await page.evaluate(findSpilling);
    if (spilling.length === 0) return;
  }
  expect.soft(spilling, label).toEqual([]);
}

/** Text and controls that pass the side of the screen. Maps, and strips that scroll sideways, may. */
function findSpilling(): string[] {
  const spilling: string[] = [];
  const parts = '[dir], input, textarea, select, button, a, [role="button"]';
  for (const part of document.querySelectorAll(`body :is(${parts})`)) {
    if (part.closest('[aria-hidden="true"], [inert], .leaflet-container, [data-sonner-toaster]')) continue;
    const { left, right, width } = part.getBoundingClientRect();
    const isCut = (left < -1 && right > 0) || (right > innerWidth + 1 && left < innerWidth);
    const isBeyond = (right <= 0 || left >= innerWidth) && Boolean(part.textContent);
    if (width === 0 || !(isCut || isBeyond)) continue;

    let holder = part.parentElement;
    while (holder && !/auto|scroll/.test(getComputedStyle(holder).overflowX)) holder = holder.parentElement;
    if (!holder)
      spilling.push(part.getAttribute('aria-label') ?? part.textContent?.slice(0, 60) ?? part.tagName);
  }
  return spilling;
}

/** Enlarges text as a phone's setting does, which leaves icons and the tab bar alone. 1 undoes it. */
const scaleText = (page: Page, factor: number) =>
  page.evaluate((by) => {
    document.getElementById('large-text')?.remove();
    if (by === 1) return;
    const rules = [...document.querySelectorAll('body :is([dir], input, textarea)')].flatMap(
      (part, index) => {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(part);
        if (/feather/i.test(fontFamily) || part.closest('[role="tablist"] a')) return [];
        part.setAttribute('data-text', `${index}`);
        const height = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${by})`;
        return `[data-text="${index}"] { font-size: calc(${fontSize} * ${by}) !important; line-height: ${height} !important }`;
      },
    );
    const sheet = Object.assign(document.createElement('style'), {
      id: 'large-text',
      textContent: rules.join('\n'),
    });
    document.head.append(sheet);
  }, factor);
