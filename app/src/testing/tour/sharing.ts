import { IMPERFECT_LAPS, ovalLog } from '@rtd/core/analysis/testing/ovalLog';
import { importLogs } from '@rtd/core/logs/importLogs';
import { act, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Linking } from 'react-native';
import { App } from '../../shell/App';
import { launch } from '../../shell/launch';
import { network, untilShown } from './server';
import { fileOf, pause, peek, startApp, tap, type } from './steps';

const { outside } = globalThis;

export async function tourSharing(look) {
  const { testServer, JOIN_CODE } = outside.loadServer();
  const server = await testServer();
  try {
    const app = await startApp({ services: network });
    const team = { joinCode: JOIN_CODE, carNumber: '142', team: { name: 'Late Apex Endurance Racing Collective' } };
    const link = await share(look, app, () => app.cockpit.wall.join(server.url, team));

    await app.open('LapLinks');
    await untilShown('Revoke');
    await look('Links to laps');
    await peek(look, 'Revoking a link to laps', /^Revoke/);
    await type('Paste the link', link);
    await tap('Open the laps');
    await untilShown('All corners');
    await look('Shared laps');

    await screen.unmount();
    Object.assign(window, { addEventListener() {}, removeEventListener() {} });
    Linking.getInitialURL.mockResolvedValueOnce(link);
    await render(createElement(App, launch(app.services)));
    await untilShown('All corners');
    await look('A link’s page');
    await peek(look, 'Keeping a link’s laps', 'Keep or compare');
  } finally {
    await screen.unmount();
    await server.stop();
  }
}

async function share(look, { cockpit, services, open, openTab, offer }, joinTeam) {
  const saved = [];
  services.files.save = async ({ name, content }) => {
    const pieces = [];
    for await (const piece of content) pieces.push(piece);
    saved.push({ name, bytes: Buffer.concat(pieces) });
  };
  const importing = importLogs(cockpit, [fileOf('Saturday.log', ovalLog(IMPERFECT_LAPS))]);
  await pause(2000);
  const sessionId = (await importing).session.id;
  const details = { name: 'Saturday qualifying on the new front tyres', notes: 'Two clicks softer at the rear.' };
  await act(() => cockpit.sessions.update(sessionId, details));
  await open('Session', { sessionId });

  await tap('Share');
  await look('Share');
  await tap(/^Picture/);
  await pause(500);
  await look('Picture');
  await tap('Close');

  await tap('Share');
  await tap(/^Session file/);
  await look('Session file');
  await tap('Chosen laps', 'radio');
  await look('Session file of laps');
  await tap('Share the file');
  await pause(500);

  await tap('Share');
  await tap(/^Link/);
  await look('Link with no team');
  const joining = joinTeam();
  await untilShown('Make the link');
  await joining;
  await tap(/^Lap 1/, 'checkbox');
  await look('New link to laps');
  await tap('Make the link');
  await untilShown(/\/laps#/);
  const link = screen.getByText(/\/laps#/).props.children;
  await look('Link to laps');
  await tap('Close');

  await openTab('Analysis');
  const { name, bytes } = saved.at(-1);
  offer(fileOf(name, bytes), fileOf(name, bytes.subarray(0, -1)));
  await tap('Import');
  await pause(1000);
  await look('Session files opened');
  await tap('Done');
  return link;
}
