import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { traces } from '../../../test/browser/analysisSteps.ts';
import { VIEWPORTS } from '../../../test/browser/chromium.ts';
import { button, openSettingsPage, pickLogs, tab, typedFile } from '../../../test/browser/steps.ts';
import { field, shoot } from './shoot.ts';

export async function shootAnalysis(car: Page) {
  await tab(car, 'Track').click();
  for (const step of ['End session', 'End it']) await button(car, step).click();
  await tab(car, 'Analysis').click();
  await button(car, /^Recorded session/).click();
  await car
    .getByText(/You did on laps|no habit that|from chance/)
    .first()
    .waitFor();
  await shoot(car, 'analysis-session', 'laptop');

  await button(car, /^Lap 3,/).click();
  await traces(car).hover();
  await shoot(car, 'analysis', 'laptop');

  for (const step of ['Channels', 'New math channel']) await button(car, step).click();
  await field(car, 'Name').fill('Combined g');
  await field(car, 'Formula').fill('smooth(hypot(AccelX, AccelY), 0.3)');
  await field(car, 'Units').fill('g');
  await shoot(car, 'math-channel', 'laptop');
  await button(car, 'Save').click();
}

/** Imports the log that it has just exported. */
export async function shootLogs(car: Page) {
  await car.setViewportSize(VIEWPORTS.upright);
  for (const step of ['Back', 'Export']) await button(car, step).click();
  await shoot(car, 'logs-export', 'upright');
  const saving = car.waitForEvent('download');
  await car.getByRole('dialog').getByRole('button', { name: 'Export' }).click();
  const log = await readFile(await (await saving).path(), 'utf8');

  await pickLogs(car, typedFile('rc_38.log', log));
  await button(car, 'Keep separate').click();
  await button(car, 'Open session').waitFor();
  await shoot(car, 'logs-import', 'upright');
  await button(car, 'Done').click();
}

export async function shootSessions(car: Page) {
  await button(car, /^Edit /)
    .first()
    .click();
  await field(car, 'Name').fill('Saturday race');
  await field(car, 'Notes').fill('Dry, 22 °C. New front tyres, 26 psi cold.');
  await shoot(car, 'sessions-notes', 'upright');
  await button(car, 'Done').click();

  await openSettingsPage(car, 'Your data');
  await shoot(car, 'sessions-backup', 'upright');
}
