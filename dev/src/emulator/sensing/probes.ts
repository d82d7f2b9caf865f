import { converter } from '@rtd/core/channels/units';
import type { Logger } from '../logger.ts';
import { channel, CORNERS, type ChannelSettings } from '../settings/factory.ts';
import { channelFields, show } from '../settings/fields.ts';
import type { Probe } from '../sources/ticker.ts';
import { analogValue, imuValue, pulseValue, pwmValue } from './inputs.ts';

type Wire = [settings: ChannelSettings, read: () => number, traits?: Pick<Probe, 'inEveryFrame' | 'exact'>];

const MINUTE_MS = 60_000;
const GSUM_STRETCH_M = 10;
const CLOCK = { inEveryFrame: true, exact: true };

const wires = <T extends ChannelSettings>(entries: T[], read: (entry: T, index: number) => number | undefined) =>
  entries.map((entry, index): Wire => [entry, () => read(entry, index) ?? 0]);

const factor = (fromUnits: string, toUnits: string) => converter(fromUnits, toUnits)?.(1) ?? 1;

function gsumWires(logger: Logger): Wire[] {
  const axes = logger.settings.imu.slice(0, 3);
  const rateHz = Math.max(...axes.map(({ sr }) => sr));
  const gsum = () => Math.hypot(...axes.map((axis) => imuValue(axis, logger.senses)));
  const peaks: number[] = [];
  function peak() {
    const stretch = logger.laps.inLap ? Math.floor(logger.laps.distanceM / GSUM_STRETCH_M) : 0;
    return (peaks[stretch] = Math.max(peaks[stretch] ?? 0, gsum()));
  }
  const peakHz = logger.device.model.hasGsumMax ? rateHz : 0;
  return [
    [channel('Gsum', 'G', 0, 3, 2, rateHz), gsum],
    [channel('GsumMax', 'G', 0, 3, 2, peakHz), peak],
    [channel('GsumPct', '%', 0, 100, 0, peakHz), () => (100 * gsum()) / peak() || 0],
  ];
}

function inputWires(logger: Logger): Wire[] {
  const { analog, imu, timer, gpio, pwm } = logger.settings;
  const volts = (index: number) =>
    index === analog.length - 1 ? logger.senses.batteryVolts : (logger.senses.analogVolts?.[index] ?? 0);
  return [
    ...wires(analog, (input, index) => analogValue(input, volts(index))),
    ...wires(imu, (axis) => imuValue(axis, logger.senses)),
    ...gsumWires(logger),
    ...wires(timer, (input, index) => pulseValue(input, logger.senses.pulseHz?.[index] ?? 0)),
    ...wires(gpio, (pin, index) => (pin.mode === 0 ? logger.senses.digital?.[index] : 0)),
    ...wires(pwm, pwmValue),
  ];
}

/** Only a model with a receiver of its own hears the wheels. */
function tpmsWires(logger: Logger): Wire[] {
  const { pressEn, tempEn } = logger.settings.tpms;
  if (!logger.device.model.flags.includes('tpms')) return [];
  return CORNERS.flatMap((corner, wheel): Wire[] => [
    [channel(`TirePress${corner}`, 'psi', 0, 50, 1, pressEn), () => logger.senses.tyres?.[wheel].psi ?? 0],
    [channel(`TireITmp${corner}`, 'C', 0, 120, 0, tempEn), () => logger.senses.tyres?.[wheel].airC ?? 0],
  ]);
}

function gpsWires(logger: Logger): Wire[] {
  const { sr, pos, speed, alt, sats, qual, dop, units } = logger.settings.gps;
  const [perMps, perM] = [factor('m/s', units.speed), factor('m', units.alt)];
  return [
    [channel('Latitude', 'Degrees', -180, 180, 6, sr * pos), () => logger.fix.lat],
    [channel('Longitude', 'Degrees', -180, 180, 6, sr * pos), () => logger.fix.lon],
    [channel('Speed', units.speed, 0, 150, 2, sr * speed), () => logger.fix.speedMps * perMps],
    [channel('Altitude', units.alt, 0, 4000, 1, sr * alt), () => logger.fix.altitudeM * perM],
    [channel('GPSSats', '', 0, 20, 0, sr * sats), () => logger.fix.satellites],
    [channel('GPSQual', '', 0, 5, 0, sr * qual), () => logger.fix.quality],
    [channel('GPSDOP', '', 0, 20, 1, sr * dop), () => logger.fix.dop],
  ];
}

function lapWires(logger: Logger): Wire[] {
  const { laps } = logger;
  const { lap } = logger.settings;
  const perM = factor('m', lap.dist.ut === 'km' ? 'km' : 'mi');
  return [
    [lap.lapCount, () => laps.lapCount],
    [lap.lapTime, () => laps.lastLapMs / MINUTE_MS],
    [lap.sector, () => laps.sector],
    [lap.sectorTime, () => laps.lastSectorMs / MINUTE_MS],
    [lap.predTime, () => laps.predictedMs / MINUTE_MS],
    [lap.currentLap, () => laps.currentLap],
    [lap.dist, () => laps.distanceM * perM],
    [lap.sessionTime, () => (logger.uptimeMs - laps.sessionStartMs) / MINUTE_MS],
    [lap.bestLap, () => laps.bestLapMs / MINUTE_MS],
    [lap.lapDelta, () => (laps.predictedMs && laps.predictedMs - laps.bestLapMs) / 1000],
  ];
}

/** The channels that the settings turn on, in the firmware's order. `scripted` stand for those a Lua script adds. */
export function probesOf(logger: Logger, scripted: Probe[]): Probe[] {
  const { bus, laps, settings, device } = logger;
  const probes = (list: Wire[]) =>
    list
      .filter(([{ sr }]) => sr > 0)
      .map(([entry, read, { inEveryFrame = false, exact = false } = {}]): Probe => {
        const { ut: units, min, max, prec: precision, sr: rateHz } = entry;
        const name = String(show(channelFields(device.model), entry).nm);
        return { name, units, min, max, precision, rateHz, read, inEveryFrame, exact };
      });
  return [
    ...probes([
      [channel('Interval', 'ms', 0, 0, 0, 1), () => logger.uptimeMs, CLOCK],
      [channel('Utc', 'ms', 0, 0, 0, 1), () => (logger.fix.quality ? logger.utcMs : 0), CLOCK],
      [
        settings.lap.elapsedTime,
        () => (laps.inLap ? laps.elapsedMs : logger.uptimeMs) / MINUTE_MS,
        { inEveryFrame: true },
      ],
      ...inputWires(logger),
      ...[...bus.polled, ...bus.mapped].map((each): Wire => [each.entry, () => each.value]),
      ...tpmsWires(logger),
      ...wires(logger.virtualChannels, ({ value }) => value),
    ]),
    ...scripted,
    ...probes([...gpsWires(logger), ...lapWires(logger)]),
  ];
}
