import type { Page } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';
import { button, group } from '../../../test/browser/steps.ts';
import type { Emulator } from '../emulator/emulator.ts';
import { shoot } from './shoot.ts';

export async function driveUntil(emulator: Emulator, hasArrived: () => boolean) {
  emulator.setSpeed(20);
  while (!hasArrived()) await setTimeout(20);
  emulator.setSpeed(1);
}

export async function shootPitStop(car: Page) {
  await car.getByRole('radio', { name: 'Kim', checked: true }).waitFor();
  await shoot(car, 'race-stop', 'onItsSide');
}

export async function shootDash(car: Page) {
  await button(car, /Race dash/).click();
  await shoot(car, 'dash', 'onItsSide');
}

export async function shootPitWall(wall: Page, car: Page) {
  await button(wall, /^Lap 2,/).waitFor();
  await button(wall, /Fuel OK\?/).click();
  await button(car, 'YES').waitFor();
  await shoot(car, 'pit-wall-message', 'onItsSide');
  await button(car, 'YES').click();
  await shoot(wall, 'pit-wall', 'laptop');
}

export async function shootAlarm(car: Page, emulator: Emulator) {
  const coolDown = emulator.override('Coolant', 116);
  await group(car, 'Alarm banner').waitFor();
  await shoot(car, 'alarm', 'onItsSide');
  coolDown();
  await group(car, 'Alarm banner').waitFor({ state: 'hidden' });
}
