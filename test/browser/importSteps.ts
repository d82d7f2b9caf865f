import type { FileChooser, Page } from '@playwright/test';

export const logFile = (name: string, text: string) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });

/** Starts an import from the list of sessions. */
export async function pickLogs(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  await page.getByRole('tab', { name: 'Analysis' }).click();
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await (await choosing).setFiles(files);
}
