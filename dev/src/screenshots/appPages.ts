import type { Page } from '@playwright/test';
import { VIEWPORTS } from '../../../test/browser/chromium.ts';
import { button, openSettingsPage, tab } from '../../../test/browser/steps.ts';
import { field, shoot } from './shoot.ts';

export async function shootDashEditor(car: Page) {
  for (const step of ['Unlock the dash', 'Edit the dash', 'Edit Coolant']) await button(car, step).click();
  await shoot(car, 'dash-gauge', 'laptop');
  for (const step of ['Close', 'Done']) await button(car, step).click();
}

export async function shootTrack(car: Page) {
  await tab(car, 'Track').click();
  await shoot(car, 'timing', 'laptop');
  await button(car, /^Lap 7,/).click();
  await shoot(car, 'timing-lap', 'upright');
  await button(car, 'Close').click();

  await button(car, 'Edit lines').click();
  await shoot(car, 'tracks-editor', 'laptop');
  await button(car, 'Back').click();
}

export async function shootConnection(car: Page) {
  await car.getByRole('banner').getByText('Connected').click();
  await shoot(car, 'connect-sheet', 'upright');
  await button(car, 'Close').click();
}

export async function shootSettings(car: Page) {
  const pictures = { Podium: 'podium', 'Pit wall': 'privacy', Diagnostics: 'diagnostics' };
  for (const [title, name] of Object.entries(pictures)) {
    await openSettingsPage(car, title);
    await shoot(car, name, 'upright');
  }

  await openSettingsPage(car, 'Alarms');
  await button(car, /^Oil pressure/).click();
  await shoot(car, 'alarm-rule', 'upright');
  await button(car, 'Close').click();

  await openSettingsPage(car, 'Drivers and fuel');
  await button(car, /^Race Start/).click();
  await shoot(car, 'race', 'laptop');
}

export async function shootSetup(car: Page) {
  await car.setViewportSize(VIEWPORTS.laptop);
  await tab(car, 'Setup').click();
  await car.getByRole('navigation', { name: 'Setup sections' }).getByRole('button', { name: 'CAN mappings' }).click();
  await button(car, 'Capture from the bus').click();
  await shoot(car, 'setup-can', 'laptop');
  await button(car, 'Stop capturing').click();

  await car.getByRole('navigation', { name: 'Setup sections' }).getByRole('button', { name: 'Presets' }).click();
  await button(car, /^Pressure sensor/).click();
  await field(car, 'Channel name').fill('WaterPress');
  await field(car, 'Full scale').fill('4');
  await button(car, 'Put on Analog 2').click();
  await shoot(car, 'setup-review', 'laptop');
  await button(car, 'Revert all').click();
}
