import type { Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const dashScreen = (page: Page, title?: string) =>
  page.getByRole('region', { name: title ? `${title} screen` : / screen$/ });

export const gauge = (page: Page, name: string) => dashScreen(page).getByRole('group', { name, exact: true });

export async function openSettingsPage(page: Page, title: string) {
  await button(page, 'Settings')
    .or(page.getByRole('tab', { name: 'Settings' }))
    .click();
  await page.getByRole('button', { name: new RegExp(`^${title} `) }).click();
}

/** From the Dash page of Settings, or the list of screens. */
export async function importScreens(page: Page, text: string) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Import screens').click();
  await (await choosing).setFiles({ name: 'screens.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}
