// Makes the manual's pictures again, from one race of the simulated car. The pit wall needs DATABASE_URL.
import { chromium } from '@playwright/test';
import { launchOptions } from '../../test/browser/chromium.ts';
import { testServer } from '../../test/support/testServer.ts';
import { simulatedCar } from './car/car.ts';
import { exportDevApp } from './front/expo.ts';
import { startRig } from './front/rig.ts';
import { startPodiumStandIn } from './podium/standIn.ts';
import { shootAnalysis, shootLogs, shootSessions } from './screenshots/afterTheRace.ts';
import { shootConnection, shootDashEditor, shootSetup, shootSettings, shootTrack } from './screenshots/appPages.ts';
import { enterRace, shootWizard, startPitWall, startPodium } from './screenshots/beforeTheRace.ts';
import { driveUntil, shootAlarm, shootDash, shootPitStop, shootPitWall } from './screenshots/inTheRace.ts';

const STANDING_MS = 25_000;
const DRIVE_MS = 1_290_000;

await exportDevApp();
const [server, podium] = await Promise.all([testServer(), startPodiumStandIn()]);
const source = simulatedCar({ pitStops: [{ afterLap: 4, stopS: 75 }] });
const { url, emulator, stop } = await startRig({ source, speed: 0, serverUrl: server.url, podiumUrl: podium.url });
const browser = await chromium.launch(launchOptions);
try {
  const car = await browser.newPage({ deviceScaleFactor: 2, locale: 'en' });
  await car.goto(url);
  await shootWizard(car);
  const crewLink = await startPitWall(car);
  await enterRace(car);

  await driveUntil(emulator, () => emulator.driveMs > (source.truth.pitStops[0]?.haltMs ?? Infinity) + STANDING_MS);
  await shootPitStop(car);
  await driveUntil(emulator, () => emulator.driveMs > DRIVE_MS);
  await shootDash(car);
  const wall = await browser.newPage({ locale: 'en' });
  await wall.goto(crewLink);
  await shootPitWall(wall, car);
  await wall.close();
  await shootAlarm(car, emulator);

  await shootDashEditor(car);
  await shootTrack(car);
  await shootConnection(car);
  await startPodium(car);
  await shootSettings(car);
  await shootSetup(car);

  await shootAnalysis(car);
  await shootLogs(car);
  await shootSessions(car);
} finally {
  await browser.close();
  await Promise.all([stop(), server.stop(), podium.stop()]);
}
