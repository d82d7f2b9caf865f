import { createEmulator } from '@rtd/dev/emulator/emulator';
import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { cloneDeep } from 'es-toolkit';
import { testClock } from '../../../../test/support/testClock.ts';
import { paddockOf, phoneIn } from '../../../../test/support/testPaddock.ts';
import { openClient } from '../../logger/client.ts';
import { identify } from '../../logger/identity.ts';
import { line } from '../../logger/testing/wire.ts';
import { fileOf } from '../../logs/testing/logs.ts';
import { adopt } from '../files/adopt.ts';
import { readRcp, unitIdOf } from '../files/rcp.ts';
import { openConfigLink } from '../reader.ts';
import { carryOut, planWrite } from '../writer.ts';

export const MODELS = ['pro-mk2', 'pro-mk3', 'track', 'track-mk2', 'ble', 'pro-mk2-2.23', 'podium-connect'];

export const parkedLogger = (clock, options = {}) =>
  createEmulator({ clock, batchMs: 1000, factorySettings: true, source: scripted([{ name: 'Interval' }]), ...options });

/** The requests that could have changed something. */
export const writesTo = (emulator) =>
  emulator.requests.filter(({ name }) => /^(set.*Cfg|addTrackDb|flashCfg)$/.test(name));

const rcpFile = (rcpCfg) => fileOf(JSON.stringify({ rcpCfg }), 'car.rcp');

export function edited(config, edit) {
  const copy = cloneDeep(config);
  edit(copy);
  return copy;
}

/** A plain cable to an emulator, as the command line has. */
async function plugInto(emulator, kind = 'usb') {
  const open = async (_, listener) => {
    const pipe = emulator.connect(kind, listener);
    return { write: async (bytes) => pipe.write(bytes), close: async () => pipe.close() };
  };
  const client = await openClient({ transport: { open }, address: '', clock: testClock() });
  const identity = await identify(client);
  const logger = { ...identity, unitId: unitIdOf(identity) };
  const link = openConfigLink(client, logger);
  const held = await link.read();

  async function write(rcpCfg) {
    const { config, held: now, notes, onceHeld } = adopt(await readRcp(rcpFile(rcpCfg)), await link.read(), logger);
    await carryOut(planWrite(logger, now, config, { onceHeld, factors: [] }), link);
    return notes;
  }
  return { emulator, client, logger, link, held, write };
}

/** Another client, which waits for no reply. */
export function fromLaptop(emulator, ...messages) {
  const pipe = emulator.connect('ble', { onBytes() {} });
  for (const message of messages) pipe.write(message instanceof Uint8Array ? message : line(message));
  pipe.close();
}

export const mappingsWrite = (...entries) =>
  entries.map((entry, index) => ({
    setCanChanCfg: { en: 1, index, chans: [entry], last: index === entries.length - 1 },
  }));

export const onTheBench = (options = {}) => plugInto(parkedLogger(testClock(), options));

export async function settingsOf(emulator) {
  const { held, client } = await plugInto(emulator, 'ble');
  await client.close();
  return held;
}

export function afterPowerCycle(emulator) {
  emulator.powerCycle();
  return settingsOf(emulator);
}

/** The app's Setup, open on a connected logger. */
export async function inTheGarage(options = {}) {
  const clock = testClock();
  const loggers = { ours: parkedLogger(clock, options) };

  async function launch(sql?, secrets?) {
    const phone = await phoneIn(paddockOf(loggers, 'wifi'), { clock, link: 'wifi', sql, secrets });
    const { setup } = phone;
    secrets = phone.secrets;
    async function reconnect() {
      await clock.advance(6000);
      await setup.open();
    }
    async function restartApp({ keepsKeychain = false } = {}) {
      await phone.stop();
      return launch(phone.sql, keepsKeychain ? secrets : undefined);
    }
    await reconnect();
    return {
      ...phone,
      secrets,
      setup,
      loggers,
      emulator: loggers.ours,
      opened: () => setup.state.get().opened,
      reconnect,
      restartApp,
    };
  }
  return launch();
}
