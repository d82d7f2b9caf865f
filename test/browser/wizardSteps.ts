import type { Page } from '@playwright/test';

/** From the first screen of a fresh install to the Dashboard. The logger then connects by itself. */
export async function finishWizard(page: Page) {
  await page.getByRole('button', { name: /Newer model/ }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Later' }).click();
  await page.getByRole('button', { name: 'Open the dashboard' }).click();
  await page.getByRole('banner').waitFor();
}
