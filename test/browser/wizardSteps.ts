import type { Page } from '@playwright/test';

/** From the first screen of a fresh install to the Dashboard. The logger then connects by itself. */
export async function finishWizard(page: Page) {
  const dashboard = page.getByRole('tab', { name: 'Dashboard' });
  const model = page.getByRole('radio', { name: /Newer model/ });
  await model.or(dashboard).waitFor();
  if (await dashboard.isVisible()) return;
  await model.click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Later' }).click();
  await page.getByRole('button', { name: 'Open the dashboard' }).click();
  await page.getByRole('banner').waitFor();
}
