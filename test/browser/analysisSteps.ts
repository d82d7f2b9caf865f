import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const traces = (page: Page) => page.getByRole('application', { name: /^Traces/ });

export const openAnalysis = (page: Page) => page.getByRole('tab', { name: /Analysis/ }).click();

type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

export async function pickFile(page: Page, label: string, file: PickedFile) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(file);
}

export async function importAndOpen(page: Page, file: PickedFile) {
  await openAnalysis(page);
  await pickFile(page, 'Import', file);
  await button(page, 'Open session').click();
}

export async function toggleChannels(page: Page, ...names: string[]) {
  await button(page, 'Channels').click();
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
  await button(page, 'Done').click();
}
