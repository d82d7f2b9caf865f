import type { Page } from '@playwright/test';
import { button, pickLogs, type PickedFiles } from './steps.ts';

export const traces = (page: Page) => page.getByRole('application', { name: /^Traces/ });

export async function importAndOpen(page: Page, file: PickedFiles) {
  await pickLogs(page, file);
  await button(page, 'Open session').click();
}

export async function toggleChannels(page: Page, ...names: string[]) {
  await button(page, 'Channels').click();
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
  await button(page, 'Done').click();
}
