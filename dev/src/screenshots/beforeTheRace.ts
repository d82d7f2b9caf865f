import type { Page } from '@playwright/test';
import { joinLink } from '@rtd/core/wall/wire/team';
import { button, openSettingsPage, tab } from '../../../test/browser/steps.ts';
import { finishWizard } from '../../../test/browser/wizardSteps.ts';
import { JOIN_CODE } from '../../../test/support/testServer.ts';
import { field, shoot } from './shoot.ts';

export async function shootWizard(car: Page) {
  await car.getByText('Which logger is in your car?').waitFor();
  await shoot(car, 'connect-wizard', 'upright');
  await finishWizard(car);
}

/** Gives the crew's link. */
export async function startPitWall(car: Page) {
  await openSettingsPage(car, 'Pit wall');
  await car.getByLabel('Team name').fill('Late Apex Racing');
  await car.getByLabel('Car number').fill('42');
  await car.getByLabel('Join link').fill(joinLink(new URL(car.url()).origin, JOIN_CODE));
  await button(car, 'Start the pit wall').click();
  await button(car, 'Show crew link').click();
  const link = await car.getByText(/\/wall#/).innerText();
  await button(car, 'Close').click();
  return link;
}

export async function startPodium(car: Page) {
  await openSettingsPage(car, 'Podium');
  await car.getByLabel('Device key').fill('K7QX2M9');
  await car.getByRole('switch', { name: 'Stream to Podium' }).click();
  await button(car, 'Start streaming').click();
}

export async function enterRace(car: Page) {
  await openSettingsPage(car, 'Pit timer');
  await field(car, 'Required stop time').fill('120');
  await field(car, 'Pit lane limit').fill('40');

  await openSettingsPage(car, 'Drivers and fuel');
  for (const name of ['Jo', 'Kim', 'Sam']) {
    await field(car, 'New driver').fill(name);
    await field(car, 'New driver').press('Enter');
  }
  await field(car, 'Stint limit').fill('45');
  await field(car, 'Tank size').fill('60');

  await button(car, /^Race Start/).click();
  await button(car, 'Start the race clock').click();
  await field(car, 'Race length').fill('120');
  await button(car, 'Start').click();
  await tab(car, 'Dashboard').click();
}
