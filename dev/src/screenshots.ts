// Makes the pictures in docs/pictures again, from the simulated car. The pit wall needs DATABASE_URL.
import { chromium, type Page } from '@playwright/test';
import { traces } from '../../test/browser/analysisSteps.ts';
import { launchOptions, VIEWPORTS } from '../../test/browser/chromium.ts';
import { button } from '../../test/browser/steps.ts';
import { finishWizard } from '../../test/browser/wizardSteps.ts';
import { JOIN_CODE, testServer } from '../../test/support/testServer.ts';
import { simulatedCar } from './car/car.ts';
import { exportDevApp } from './front/expo.ts';
import { startRig } from './front/rig.ts';

const SETTLE_MS = 2000;
const DRIVE_MS = 1_250_000;

async function shoot(page: Page, name: string, viewport: keyof typeof VIEWPORTS) {
  await page.setViewportSize(VIEWPORTS[viewport]);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `docs/pictures/${name}.png`, scale: viewport === 'laptop' ? 'css' : 'device' });
  console.log(`docs/pictures/${name}.png`);
}

async function shareWithCrew(car: Page) {
  await car.getByRole('tab', { name: 'Settings' }).click();
  await button(car, /^Pit wall /).click();
  await car.getByLabel('Team name').fill('Late Apex Racing');
  await car.getByLabel('Car number').fill('42');
  await car.getByLabel('Join code').fill(JOIN_CODE);
  await button(car, 'Start the pit wall').click();
  await button(car, 'Show crew link').click();
  const link = await car.getByText(/\/wall#/).innerText();
  await button(car, 'Close').click();
  return link;
}

await exportDevApp();
const server = await testServer();
const source = simulatedCar({ pitStops: [{ afterLap: 4, stopS: 45 }] });
const { url, emulator, stop } = await startRig({ source, serverUrl: server.url });
const browser = await chromium.launch(launchOptions);
try {
  const car = await browser.newPage({ viewport: VIEWPORTS.laptop, deviceScaleFactor: 2 });
  const tab = (name: string) => car.getByRole('tab', { name }).click();
  await car.goto(url);
  await finishWizard(car);
  const crewLink = await shareWithCrew(car);
  emulator.setSpeed(30);
  while (emulator.driveMs < DRIVE_MS) await car.waitForTimeout(50);
  emulator.setSpeed(1);

  await tab('Dashboard');
  await button(car, /Race dash/).click();
  await button(car, 'Dismiss').waitFor({ state: 'hidden' });
  await shoot(car, 'dash', 'onItsSide');
  const wall = await browser.newPage();
  await wall.goto(crewLink);
  await button(wall, /^Lap 2,/).waitFor();
  await shoot(wall, 'pit-wall', 'laptop');

  await button(car, 'Unlock the dash').click();
  await car.setViewportSize(VIEWPORTS.laptop);
  await tab('Analysis');
  await button(car, /^Recorded session/).click();
  await button(car, /^Lap 3,/).click();
  await traces(car).hover();
  await shoot(car, 'analysis', 'laptop');
} finally {
  await browser.close();
  await Promise.all([stop(), server.stop()]);
}
