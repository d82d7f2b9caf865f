import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { linkFrom, startTeam, test } from './pitWallSteps.ts';
import { expect } from './rig.ts';
import { button, group, openSettingsPage } from './steps.ts';

test('at home position is held back, one link is revoked by itself, and Delete all takes the team with it', async ({
  page: car,
  openApp,
  server,
  otherBrowser,
}) => {
  const source = scripted([
    { name: 'Latitude', value: 45.1 },
    { name: 'Longitude', value: -122.3 },
    { name: 'Coolant', units: '°C', value: 88 },
  ]);
  await openApp({ source, serverUrl: server.url });
  await startTeam(car, 'Late Apex', '42');
  const wall = await otherBrowser(await linkFrom(car, 'crew'));
  await expect(group(wall, 'Coolant')).toContainText('88.0');
  await expect(wall.getByText('Position is held back')).toBeVisible();
  await expect(car.getByRole('img', { name: 'Position is held back' })).toBeVisible();

  await button(car, 'New link').click();
  await car.getByLabel('Who it is for').fill('Sponsor');
  await button(car, 'Make the link').click();
  await expect(car.getByRole('dialog')).toContainText(/\/wall#.*Ends \d+ \w+ 20\d\d/);
  await button(car, 'Close').click();
  await button(car, 'Revoke Sponsor').click();
  await button(car, 'Revoke this link').click();
  await expect(car.getByRole('region', { name: 'All links' })).not.toContainText('Sponsor');
  expect(await server.query('SELECT role FROM tokens ORDER BY role')).toEqual([{ role: 'car' }, { role: 'crew' }]);

  await openSettingsPage(car, 'Your data');
  await button(car, 'Delete all').click();
  await car.getByRole('switch', { name: 'Delete the team’s data too' }).click();
  await car.route('**/api/team', (route) => route.abort(), { times: 1 });
  await button(car, 'Delete everything').click();
  await expect(car.getByRole('dialog')).toContainText('The team’s data could not be deleted');
  await button(car, 'Delete everything').press('Enter');
  await expect(wall.locator('body')).toContainText('This link no longer works');
  await expect(car.getByText('Which logger is in your car?')).toBeVisible();
  expect(await server.query('SELECT FROM teams')).toEqual([]);
});
