import { mapValues, omit, uniq } from 'es-toolkit';
import { unitOf } from '../../channels/units.ts';
import { isFirmwareBefore, MINIMUM_FIRMWARE } from '../../logger/identity.ts';
import { BLANK_MAPPING, changedWithFirmware } from '../can/mapping.ts';
import { STANDARD_PIDS } from '../can/pids.ts';
import { listed } from '../fields.ts';
import { isObject, objectIn, objectsIn, overlay, type JsonObject } from '../json.ts';
import type { LoggerConfig } from '../section.ts';
import { nameOf } from '../sections/channel.ts';
import { entriesOf } from '../sections/inputs.ts';
import { highestLapRate, sharesLapRate, withLapRate } from '../sections/laps.ts';
import type { SavedSetup } from './rcp.ts';

/** Says which CAN mappings give another number on firmware before and after the fix to bit order and signs. */
export function bitOrderWarning(config: LoggerConfig, firmware: string) {
  const isSound = (entry: JsonObject) => [entry.offset, entry.len].every(Number.isInteger);
  const names = objectsIn(config.canChanCfg?.chans)
    .filter((entry) => isSound(entry) && changedWithFirmware({ ...BLANK_MAPPING, ...entry }))
    .map(nameOf);
  if (!isFirmwareBefore(firmware) || names.length === 0) return undefined;
  return `Firmware ${firmware} reads little-endian bit fields and signs differently from ${MINIMUM_FIRMWARE}. Check ${listed(names)}.`;
}

/** Before 2.11.0 the firmware knew each PID's formula, so files hold none. */
function withFormula(entry: JsonObject, note: (text: string) => void): JsonObject {
  if ('mult' in entry) return entry;
  const standard = STANDARD_PIDS.find(({ pid }) => pid === entry.pid);
  if (!standard) {
    note(`${nameOf(entry)} is turned off, since the file gives no formula for its PID.`);
    return { ...entry, sr: 0 };
  }
  const isImperial = typeof entry.ut === 'string' && unitOf(entry.ut) === unitOf(standard.imperial.ut);
  return { ...(isImperial ? standard.imperial : standard.metric), ...entry };
}

/** Lap channels that a file lacks follow the rate of those that it has, as they would on the logger. */
function withAllLapRates(laps: JsonObject, held: JsonObject, isTyped: boolean, note: (text: string) => void) {
  const rates = uniq(
    entriesOf(laps).flatMap(([key, { sr }]) => (sharesLapRate(key) && typeof sr === 'number' ? sr : [])),
  );
  if (rates.length === 0) return laps;
  const sr = highestLapRate(laps);
  const shared = withLapRate(
    mapValues(held, () => ({})),
    sr,
  );
  if (isTyped || rates.length === 1) return overlay(shared, laps);
  note(`The lap channels now share one rate, ${sr} Hz.`);
  return overlay(laps, shared);
}

interface Circumstances {
  firmware: string;
  held: LoggerConfig;
  /** What no logger would hold was typed by somebody, and stays for the checks to name. */
  isTyped: boolean;
  note(text: string): void;
}

/** At first it could watch only the speed, and named its thresholds so. */
const asTrigger = (old: JsonObject) =>
  mapValues(old, (value) =>
    isObject(value) && 'speed' in value ? { thresh: value.speed, ...omit(value, ['speed']) } : value,
  );

/** Brings what older firmware saved to today's fields. */
export function modernised(saved: SavedSetup, { firmware, held, isTyped, note }: Circumstances) {
  const { autoLoggerCfg, ...setup } = saved;
  const isOld = firmware !== '0.0.0' && isFirmwareBefore(firmware);
  const { connCfg, gpsCfg, obd2Cfg, lapCfg } = saved;
  if (autoLoggerCfg && !saved.sdLogCtrlCfg) {
    setup.sdLogCtrlCfg = asTrigger(autoLoggerCfg);
    note("Logging: taken from the file's autoLoggerCfg, as older firmware called it.");
  }
  // Distance is now a lap channel, and is on whenever they are.
  if (gpsCfg) setup.gpsCfg = omit(gpsCfg, ['dist']);
  const { passKey, ...bluetooth } = objectIn(connCfg?.btCfg);
  if (passKey !== undefined) setup.connCfg = { ...connCfg, btCfg: { pass: passKey, ...bluetooth } };
  if (Array.isArray(obd2Cfg?.pids)) {
    setup.obd2Cfg = {
      ...obd2Cfg,
      pids: obd2Cfg.pids.map((entry) => (isObject(entry) ? withFormula(entry, note) : entry)),
    };
  }
  if (lapCfg && held.lapCfg) setup.lapCfg = withAllLapRates(lapCfg, held.lapCfg, isTyped && !isOld, note);
  const warning = isOld && bitOrderWarning(saved, firmware);
  if (warning) note(warning);
  return setup;
}
