import type { Page } from '@playwright/test';
import { VIEWPORTS } from '../../../test/browser/chromium.ts';
import { button } from '../../../test/browser/steps.ts';

const SETTLE_MS = 2000;

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Leaves the page at that size. A phone on its side fills the manual's width, so it keeps the device's pixels. */
export async function shoot(page: Page, name: string, viewport: keyof typeof VIEWPORTS) {
  const path = `docs/pictures/${name}.webp`;
  await page.setViewportSize(VIEWPORTS[viewport]);
  await button(page, 'Dismiss').first().waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path, quality: 86, scale: viewport === 'onItsSide' ? 'device' : 'css' });
  console.log(path);
}
