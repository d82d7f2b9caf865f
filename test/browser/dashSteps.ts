import type { Page } from '@playwright/test';
import { pickFile, typedFile } from './steps.ts';

export const dashScreen = (page: Page, title?: string) =>
  page.getByRole('region', { name: title ? `${title} screen` : / screen$/ });

export const gauge = (page: Page, name: string) => dashScreen(page).getByRole('group', { name, exact: true });

/** From the Dash page of Settings, or the list of screens. */
export async function importScreens(page: Page, text: string) {
  await pickFile(page, 'Import screens', typedFile('screens.json', text));
}
