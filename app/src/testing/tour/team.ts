import { joinLink } from '@rtd/core/wall/wire/team';
import { act, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Linking } from 'react-native';
import { App } from '../../shell/App';
import { launch } from '../../shell/launch';
import { appLinkTo } from '../../team/links/openedLink';
import { network, untilShown, whileStalled } from './server';
import { pause, peek, startApp, tap, type } from './steps';

/** As the phone's browser does when Open in the app is tapped. */
async function handOverLink(link) {
  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(() => listeners.forEach((listener) => listener({ url: appLinkTo(link) })));
  await pause(300);
}

export async function tourTeam(look) {
  const { testServer, JOIN_CODE } = globalThis.outside.loadServer();
  const server = await testServer();
  const link = joinLink(server.url, JOIN_CODE);
  try {
    const car = await startApp({ services: network });
    car.driveOff();
    await pause(15_000);
    await act(() => car.cockpit.recorder.end());
    car.emulator.override('Speed', 0);
    await handOverLink(link);
    await type('Team name', 'Late Apex Endurance Racing Collective');
    await look('Joining by a link');
    await type('Car number', '142');
    await untilShown('Show crew link');
    await tap('Send to the pit wall', 'switch');
    await tourLibrary(look, car);
    await screen.unmount();
    await tourJoinPage(look, car, link);
    await screen.unmount();
  } finally {
    await server.stop();
  }
}

async function tourLibrary(look, { cockpit, services, open, openTab }) {
  await open('TeamLibrary');
  await tap('Open the team’s library');
  await look('Agreeing to a library');
  await tap('Agree and join');
  await untilShown('1 session in the library');
  await tap('Add a device');
  await untilShown(/\/team#/);
  const link = screen.getByText(/\/team#/).props.children;
  await look('Add a device');
  const [serverUrl, token] = link.split('/team#');
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const body = JSON.stringify({ name: 'The race engineer’s second-best laptop' });
  await services.fetch(`${serverUrl}/api/library/devices`, { method: 'POST', headers, body });
  await tap('Close');
  await untilShown(/second-best/);
  await untilShown('Up to date');
  await look('Team library');
  await peek(look, 'Remove a device', /^Remove The/);
  await handOverLink(link);
  await untilShown(/revoked or used/);
  await look('A used invitation');
  await tap('Close');

  await openTab('Analysis');
  await peek(look, 'A session of the team', /^Edit /);
  const [{ id }] = await cockpit.sessions.list();
  await act(() => cockpit.sessions.remove(id).then(() => cockpit.sessions.purge(id)));
  await untilShown('In the team’s library');
  await look('The team’s sessions');
  await tap(/^More for/);
  await look('A session that is only in the library');
  await whileStalled(async () => {
    await tap('Fetch and open');
    await look('Fetching');
    await tap('Cancel');
  });
  await tap(/^More for/);
  await tap('Delete for the team');
  await tap('Delete everywhere');
  await open('TeamLibrary');
  await look('Deleted for the team');
}

async function tourJoinPage(look, { services }, link) {
  Object.assign(window, { addEventListener() {}, removeEventListener() {} });
  Linking.getInitialURL.mockResolvedValueOnce(link);
  await render(createElement(App, launch(services)));
  await pause();
  await look('Join link');
}
