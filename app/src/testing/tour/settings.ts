import { heardChannelsPreference } from '@rtd/core/channels/liveCorrections';
import { act } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { FEATURES } from '../../shell/features';
import { fileOf, pause, peek, startApp, tap, type } from './steps';

const BACKUP = `${__dirname}/../../../../test/fixtures/backup-v1.rtdbackup`;

/** What a page leads to. */
const FURTHER = {
  Alarms: (look) => peek(look, 'Alarm rule', /^Oil pressure/),
  async ChannelMeanings(look, { cockpit: { preferences } }) {
    await tap(/^AccelX/);
    await look('Correct a channel');
    const others = preferences.get(heardChannelsPreference).filter(({ name }) => name !== 'AccelX');
    await act(() => preferences.set(heardChannelsPreference, others));
    await look('Correct a channel that has gone');
    await tap('Close');
  },
  async YourData(look, { offer }) {
    await peek(look, 'Delete all', 'Delete all');
    offer(fileOf('race-telemetry-2026-10-03.rtdbackup', readFileSync(BACKUP)));
    await tap('Restore');
    await pause(1000);
    await look('Restore a backup');
    await tap('Close');
  },
  async PodiumSettings(look) {
    await type('Device key', 'K7QX2M9');
    await peek(look, 'Before you stream', 'Stream to Podium', 'switch');
  },
};

export async function tourSettings(look) {
  const app = await startApp();
  const { open, back } = app;
  await tap('Race dash');
  await peek(look, 'Connection', /Connected/);
  await open('Settings');
  await look('Settings');
  for (const { name, title, inSettings } of FEATURES.flatMap(({ screens = [] }) => screens)) {
    if (!inSettings) continue;
    await back();
    await open(name);
    await look(`Settings: ${title}`);
    await FURTHER[name]?.(look, app);
  }
}
