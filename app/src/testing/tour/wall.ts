import { joinLink } from '@rtd/core/wall/wire/team';
import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Linking } from 'react-native';
import { App } from '../../shell/App';
import { launch } from '../../shell/launch';
import { startTheRelay, tourOfficialTiming, withTimingFeed } from './official';
import { raceToTheStop } from './race';
import { network, untilShown } from './server';
import { LONG_MESSAGE, peek, tap, type } from './steps';

const { outside } = globalThis;

export async function tourWall(look) {
  const { testServer, JOIN_CODE } = outside.loadServer();
  const server = await testServer();
  try {
    const car = await raceToTheStop(({ transports }) => ({ ...network(), transports: withTimingFeed(transports) }));
    await car.driveOn(120_000);
    await car.open('PitWallSettings');
    await type('Join link', joinLink(server.url, JOIN_CODE));
    await type('Team name', 'Late Apex Endurance Racing Collective');
    await type('Car number', '142');
    await untilShown('Show crew link');
    await tap('Show crew link');
    await untilShown(/\/wall#/);
    const link = screen.getByText(/\/wall#/).props.children;
    await look('Crew link');
    await tap('Close');
    await look('Team');
    await peek(look, 'New link', 'New link');
    await peek(look, 'Delete the team', 'Delete the team’s data');
    await car.open('YourData');
    await peek(look, 'Delete all with a team', 'Delete all');
    await startTheRelay(look, car, link);

    await screen.unmount();
    await watch(look, car, link);
  } finally {
    await screen.unmount();
    await server.stop();
  }
}

/** The car's cockpit goes on sending with no screen. */
async function watch(look, { services, emulator }, link) {
  const history = { pushState() {}, replaceState() {}, back() {} };
  Object.assign(window, { addEventListener() {}, removeEventListener() {}, history });
  Linking.getInitialURL.mockResolvedValueOnce(link);
  await render(createElement(App, launch(services)));
  await untilShown('Late Apex Endurance Racing Collective');
  // Panels are drawn once their room is known.
  await look('Wall as it opens');
  await untilShown('Ideal');
  await type('Message', LONG_MESSAGE);
  await untilShown('Displayed');
  await peek(look, 'Wall: ready-made messages', 'Edit the ready-made messages');
  await look('Wall');
  await tourOfficialTiming(look);
  await runTheRace(look);
  await peek(look, 'Wall: settings', 'Settings');
  await tap('Arrange panels');
  await tap('Remove Track');
  await tap('Add a panel');
  await tap(/^One channel/, 'radio');
  await look('Wall: a new panel');
  await peek(look, 'Wall: one channel', 'Options for One channel');
  await look('Wall: arranging');
  for (const step of ['Reset', 'Reset the board', 'Done']) await tap(step);
  await tap(/Coolant/);
  await look('Wall: trends');
  await tap('Analysis');
  await untilShown('All corners');
  await look('Wall: analysis');
  await tap('Back');
  emulator.override('Coolant', 125);
  await untilShown(/began/);
  await look('Wall with an alarm');
}

async function runTheRace(look) {
  await tap('Race');
  await untilShown(/^Race report/);
  await look('Wall: race');
  for (const [row, shown] of [
    [/^Plan/, 'Drivers at the flag'],
    [/^Race report/, /^Average and consistency/],
    ['Changes', /Stint limit: 45 min/],
  ]) {
    await tap(row);
    await untilShown(shown);
    await look(`Wall: ${row.source?.slice(1) ?? row}`);
    await tap('Back');
  }
  await tap('Back');
  await look('Wall, back from the race');
}
