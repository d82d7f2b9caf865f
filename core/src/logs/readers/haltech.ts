import { round } from 'es-toolkit';
import { perChannelList } from '../../channels/channel.ts';
import { mapRows, type LogFormat } from '../format.ts';
import { refuseTooManyChannels } from '../limits.ts';
import { isBlankOrComment } from '../reading/delimited.ts';
import { syntaxBelow, tableReader } from '../reading/tableReader.ts';
import { findTimeColumn } from '../reading/timeColumn.ts';

/** Every value is a whole number of some small step. */
interface Scale {
  units: string;
  /** How many places the point moves. */
  places: number;
  offset?: number;
  precision?: number;
}

/** By a channel's `Type`. Any other keeps the ECU's own numbers, with no unit. */
const SCALES = new Map<string, Scale>(
  Object.entries({
    enginespeed: { units: 'rpm', places: 0 },
    percentage: { units: '%', places: 1 },
    angle: { units: 'deg', places: 1 },
    speed: { units: 'km/h', places: 1 },
    abspressure: { units: 'kPa', places: 1 },
    pressure: { units: 'kPa', places: 1, offset: -101.3 },
    temperature: { units: '°C', places: 1, offset: -273.15, precision: 2 },
    batteryvoltage: { units: 'V', places: 3 },
    afr: { units: 'lambda', places: 3 },
    decibel: { units: 'dB', places: 2 },
    acceleration: { units: 'm/s²', places: 1 },
    time_us: { units: 'ms', places: 3 },
    time_ms: { units: 'ms', places: 0 },
    time_s: { units: 's', places: 0 },
  }),
);
/** Numbers at the ends of 32 bits stand for a sensor's fault. */
const FAULT_FROM = 2 ** 31 - 256;

const scaled = (values: Float64Array, { places, offset = 0, precision = places }: Scale) =>
  values.map((raw) => (Math.abs(raw) >= FAULT_FROM ? NaN : round(raw / 10 ** places + offset, precision)));

/** `Channel : RPM`, perhaps in a spreadsheet's quotes and with its spare separators. */
function fieldIn(line: string) {
  const [, key = '', value = ''] = /^"?\s*(Channel|Type)\s*:(.*)/i.exec(line.slice(0, 300)) ?? [];
  return { key: key.toLowerCase(), value: value.replace(/["\s,;]+$/, '').trim() };
}

export const haltech: LogFormat = {
  id: 'haltech',
  name: 'Haltech',
  open(head) {
    if (!/%DataLog%/i.test(head.text)) return undefined;
    const headerLines = head.lines.findIndex((line) => /^["\s]*\d+:\d\d/.test(line));
    const listed: { name: string; scale?: Scale }[] = [{ name: 'Time' }];
    for (const { key, value } of head.lines.slice(0, headerLines).map(fieldIn)) {
      if (key === 'channel') listed.push({ name: value });
      if (key === 'type' && listed.length > 1) listed[listed.length - 1].scale = SCALES.get(value.toLowerCase());
    }
    if (headerLines < 0 || listed.length === 1) return undefined;
    refuseTooManyChannels(listed.length);

    const columns = listed.map(({ name, scale }) => ({ name, units: scale?.units }));
    const syntax = syntaxBelow(head, headerLines, columns, head.sheet(headerLines));
    const time = findTimeColumn(columns, syntax);
    const read = tableReader({ ...syntax, columns, time, isAside: isBlankOrComment, keepsColumns: true });
    const finer = perChannelList((channels) =>
      channels.map((channel, index) => {
        const { scale } = listed[index];
        return scale ? { ...channel, precision: scale.precision ?? scale.places } : channel;
      }),
    );
    return (pieces, notes) =>
      mapRows(read(pieces, notes), (rows) => ({
        ...rows,
        channels: finer(rows.channels),
        columns: rows.columns.map((values, index) =>
          listed[index].scale ? scaled(values, listed[index].scale) : values,
        ),
      }));
  },
};
