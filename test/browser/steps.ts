import type { FileChooser, Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

export const typedFile = (name: string, text: string) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });

export type PickedFiles = Parameters<FileChooser['setFiles']>[0];

export async function pickFile(page: Page, buttonName: string, files: PickedFiles) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(files);
}

export async function openSettingsPage(page: Page, title: string) {
  await button(page, 'Settings').or(tab(page, 'Settings')).click();
  await button(page, new RegExp(`^${title} `)).click();
}

/** Starts an import from the list of sessions. */
export async function pickLogs(page: Page, files: PickedFiles) {
  await tab(page, 'Analysis').click();
  await pickFile(page, 'Import', files);
}
