import { expect, test } from 'vitest';
import { BLANK_PID } from '../can/pids.ts';
import { plainStatus } from './plainStatus.ts';
import { preRaceChecks } from './preRace.ts';
import { sensorsAtZeroVolts } from './unplugged.ts';

const streams = (podium, wall, obstacle = null) => ({ podium: { phase: podium, obstacle }, wall: { phase: wall } });

const READY = {
  feed: { isFresh: true, isMoving: false, gps: '3d', satellites: 11 },
  track: { name: 'Sample Raceway' },
  status: { logging: { status: 1 } },
  modelCode: 'RCP_MK3',
  held: { obd2Cfg: { en: 1, pids: [{ ...BLANK_PID, nm: 'OilTemp' }] } },
  zeroNames: ['Speed', 'LapCount'],
  ...streams('off', 'live'),
};

test('a parked car with a fix, a track, a card and a stream is ready', () => {
  expect(preRaceChecks(READY).map(({ verdict }) => verdict)).toEqual(Array(5).fill('ready'));
});

test.each([
  [{ track: null }, 'Track', /No track/],
  [{ feed: { ...READY.feed, gps: '2d' } }, 'GPS', /Only a 2D fix/],
  [{ status: { logging: { status: 3 } } }, 'Card', /No card/],
  [{ zeroNames: ['OilTemp', 'Speed'] }, 'Channels', /^Nothing but 0 from OilTemp\.$/],
  [{ unpluggedNames: ['OilPress'], zeroNames: null }, 'Channels', /unplugged, at 0 V: OilPress/],
  [{ feed: { ...READY.feed, gps: 'none' } }, 'GPS', /no GPS of its own/],
  [streams('buffering', 'live'), 'Streaming', /cannot reach Podium/],
  [streams('off', 'off', 'noKey'), 'Streaming', /no device key/],
  [{ status: { telemetry: { status: 3 } } }, 'Streaming', /Key refused/],
])('%j is the one thing named', (change, subject, finding) => {
  const open = preRaceChecks({ ...READY, ...change }).filter(({ verdict }) => verdict === 'attention');
  expect(open).toMatchObject([{ subject, finding: expect.stringMatching(finding) }]);
});

test('a sensor is called unplugged only at the reading that 0 V would give', () => {
  const map = { raw: [0.5, 1, 2, 3, 4.5], scal: [150, 120, 90, 60, 20] };
  const input = (nm, scalMod, sr = 10) => ({ nm, sr, prec: 1, scalMod, scaling: 25, offset: -12.5, map });
  const analogCfg = {
    ...[input('Volts', 0), input('Psi', 1), input('Temp', 2), input('Off', 0, 0), input('Battery', 0)],
  };
  const named = (values) => sensorsAtZeroVolts({ analogCfg }, (name) => values[name] ?? NaN);
  expect(named({ Volts: 0, Psi: -12.1, Temp: 150, Off: 0, Battery: 0 })).toEqual(['Volts', 'Psi', 'Temp']);
  expect(named({ Volts: 0.5, Psi: 0, Temp: 149 })).toEqual([]);
  expect(named({})).toEqual([]);
});

test('a pedal that rests at the foot of its table is proved by pressing it', () => {
  const map = { raw: [0.6, 4.5, 4.5, 4.5, 4.5], scal: [0, 250, 250, 250, 250] };
  const input = (nm, scalMod) => ({ nm, sr: 25, prec: 0, scalMod, scaling: 25, offset: -12.5, map });
  const analogCfg = { ...[input('Brake', 2), input('OilPress', 2), input('TPS', 1), input('Battery', 0)] };
  const named = (silent) => sensorsAtZeroVolts({ analogCfg }, (name) => (name === 'TPS' ? -12.5 : 0), silent);
  expect(named(null)).toEqual(['Brake', 'OilPress', 'TPS']);
  expect(named(['Brake'])).toEqual(['Brake', 'OilPress', 'TPS']);
  expect(named([])).toEqual(['OilPress', 'TPS']);
});

test('a Track model is not faulted for having no card', () => {
  const checks = preRaceChecks({ ...READY, modelCode: 'RCT', status: { logging: { status: 3 } } });
  expect(checks.find(({ subject }) => subject === 'Card').verdict).toBe('aside');
});

test('status is told in words, and what is not known as it came', () => {
  expect(plainStatus({ logging: { status: 2, dur: 65_000 }, GPS: { qual: 9 }, ble: { clients: 1 } })).toEqual([
    {
      title: 'Logging',
      rows: [
        { label: 'State', value: 'Cannot write to the card' },
        { label: 'Logging for', value: '1:05' },
      ],
    },
    { title: 'GPS', rows: [{ label: 'Fix', value: '9' }] },
    { title: 'ble', rows: [{ label: 'ble.clients', value: '1' }] },
  ]);
});
