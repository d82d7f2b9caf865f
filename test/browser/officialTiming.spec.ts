import { simulatedCar } from '@rtd/dev/car/car';
import { simulatedField } from '@rtd/dev/field/field';
import { serveFeed } from '@rtd/dev/field/rmonitor';
import { linkFrom, startTeam, test } from './pitWallSteps.ts';
import { expect, expectAccessible } from './rig.ts';
import { button, field as textField, group, openSettingsPage, tab } from './steps.ts';

const region = (page, name) => page.getByRole('region', { name, exact: true });

test('a phone relays the field and a yellow to wall and dash, and the crew takes over the flag', async ({
  page: car,
  openApp,
  server,
  otherBrowser,
}) => {
  const source = simulatedCar({ pitStops: [], fill: { channels: 0, rateHz: 10 } });
  const field = simulatedField(source);
  const track = await serveFeed(field);
  const { emulator } = await openApp({ source, serverUrl: server.url, timing: { port: track.port } });
  await startTeam(car, 'Late Apex Racing', '42');
  const link = await linkFrom(car, 'crew');
  const wall = await otherBrowser(link);
  await expect(region(wall, 'Standings')).toContainText('No official timing');

  await openSettingsPage(car, 'Timing relay');
  await textField(car, 'Timing feed').fill('timing.test:50000');
  await textField(car, 'Crew link').fill(link);
  await button(car, 'Start the relay').click();
  await expect(car.getByText('Hearing the timing feed.')).toBeVisible();
  await tab(car, 'Dashboard').click();
  await button(car, 'Position and flag').click();

  emulator.setSpeed(40);
  await expect.poll(field.raceMs, { timeout: 120_000 }).toBeGreaterThan(480_000);
  emulator.setSpeed(1);
  await region(wall, 'Standings')
    .getByRole('button', { name: /#8 Blue Heron/ })
    .click();
  await button(wall, 'Pin as a rival').click();
  await expect(region(wall, 'Rivals')).toContainText(/in Touring.*#8 Blue Heron Motorsport.*(ahead|behind)Pace/);
  await expect(region(wall, 'Standings').getByRole('button', { name: /#8 Blue Heron.*pinned/ })).toBeVisible();
  await button(wall, 'Use the official clock').click();
  await expect(region(wall, 'Flag')).toContainText('clock agrees');

  field.throwYellow();
  await expect(wall.getByRole('banner')).toContainText('Yellow');
  await expect(group(car, 'Race flag')).toContainText('Yellow');
  await expectAccessible(wall);

  await track.close();
  await expect(group(car, 'Race flag')).toContainText('—');
  await expect(region(wall, 'Flag')).toContainText(/\d+ s old.*No flag/);
  await region(wall, 'Flag').getByRole('radio', { name: 'Green' }).click();
  await expect(group(car, 'Race flag')).toContainText('Green');

  for (const step of ['Race', /^Race report/]) await button(wall, step).click();
  await expect(group(wall, 'Flags')).toContainText('Yellow flag');
  await expect(group(wall, 'Position')).toContainText(/P\d in class/);
});
