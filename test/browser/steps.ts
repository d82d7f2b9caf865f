import type { FileChooser, Locator, Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Two taps on one spot, each stamped with its time, so that a slow machine does not part them. */
export async function doubleTap(target: Locator, apartMs = 150) {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const devTools = await target.page().context().newCDPSession(target.page());
  const spot = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 } as const;
  const firstMs = Date.now() - apartMs;
  for (const atMs of [firstMs, firstMs + apartMs]) {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      await devTools.send('Input.dispatchMouseEvent', { ...spot, type, timestamp: atMs / 1000 });
    }
  }
}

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
