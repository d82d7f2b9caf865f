import { joinLink } from '@rtd/core/wall/wire/team';
import { simulatedCar } from '@rtd/dev/car/car';
import { JOIN_CODE } from '../support/testServer.ts';
import { traces } from './analysisSteps.ts';
import { test } from './pitWallSteps.ts';
import { expect, expectAccessible } from './rig.ts';
import { button, field, group, openSettingsPage, tab } from './steps.ts';
import { finishWizard } from './wizardSteps.ts';

const edit = (page) => page.getByRole('button', { name: /^Edit (Sonoma|Sunday)/ }).click();

test('a race recorded in one browser opens in another with its drivers, stops and notes, and an edit comes back', async ({
  page: car,
  startRig,
  server,
  otherBrowser,
}) => {
  test.slow();
  const source = simulatedCar({ pitStops: [{ afterLap: 1, stopS: 40 }] });
  const { url, emulator } = await startRig({ source, serverUrl: server.url });

  await test.step('the keeper’s link gets the car a wall, with no address or code typed', async () => {
    await car.goto(joinLink(url, JOIN_CODE));
    await button(car, 'Use this browser').click();
    await finishWizard(car);
    await field(car, 'Team name').fill('Late Apex');
    await field(car, 'Car number').fill('42');
    await button(car, 'Start the pit wall').click();
    await car.getByRole('switch', { name: 'Send to the pit wall' }).click();
    expect(car.url()).not.toContain(JOIN_CODE);
  });

  await test.step('the car races with no library', async () => {
    await openSettingsPage(car, 'Drivers and fuel');
    for (const [index, name] of ['Ana', 'Ben'].entries()) {
      await field(car, 'New driver').fill(name);
      await field(car, 'New driver').press('Enter');
      await expect(car.getByText(`${index + 1}. ${name}`)).toBeVisible();
    }
    emulator.setSpeed(40);
    const hasLappedAgain = () => emulator.driveMs > source.truth.pitStops[0]?.haltMs + 190_000;
    await expect.poll(hasLappedAgain, { intervals: [100], timeout: 120_000 }).toBe(true);
    emulator.setSpeed(1);
    await tab(car, 'Analysis').click();
    await button(car, 'End session').click();
    await button(car, 'End it').click();
    emulator.stop();
    await edit(car);
    await field(car, 'Notes').fill('Understeer in the carousel');
    await button(car, 'Done').click();
  });

  await openSettingsPage(car, 'Team library');
  await button(car, 'Open the team’s library').click();
  expect(await server.query('SELECT FROM sessions WHERE in_library')).toEqual([]);
  await button(car, 'Agree and join').click();
  await button(car, 'Add a device').click();
  const laptop = await otherBrowser(await car.getByText(/\/team#/).innerText());
  await button(car, 'Close').click();
  await expect(car.getByText('1 session in the library')).toBeVisible();
  await expectAccessible(car);

  await test.step('the laptop joins, stays in through a reload, and fetches the race', async () => {
    await button(laptop, 'Use this browser').click();
    await button(laptop, 'Agree and join').click();
    await expect(laptop.getByText('In the team’s library')).toBeVisible();
    await laptop.reload();
    await laptop.getByText('In the team’s library').click();
    await expect(laptop.getByText('Understeer in the carousel', { exact: true })).toBeVisible();
  });

  await test.step('it is whole without the server, and an edit made then reaches the car', async () => {
    await server.restart(async () => {
      await button(laptop, /^Race report/).click();
      await expect(group(laptop, 'Drivers')).toContainText(/Ana.*Ben/);
      await expect(group(laptop, 'Pit stops')).toContainText(/Lap [12]/);
      await laptop.goBack();
      await button(laptop, /^Whole session/).click();
      await expect(traces(laptop)).toBeVisible();
      await laptop.goBack();
      await edit(laptop);
      await field(laptop, 'Name').fill('Sunday race');
      await button(laptop, 'Done').click();
      await tab(car, 'Analysis').click();
      await edit(car);
    });
    await expect(field(car, 'Name')).toHaveValue('Sunday race');
  });

  await test.step('deleting it for the team can be undone', async () => {
    await tab(laptop, 'Analysis').click();
    await button(car, 'Delete for the team').click();
    await button(car, 'Delete everywhere').click();
    await expect(laptop.getByText('No sessions yet')).toBeVisible();
    await openSettingsPage(laptop, 'Team library');
    await button(laptop, 'Restore Sunday race').click();
    await expect(button(car, 'Edit Sunday race')).toBeVisible();
  });
});
