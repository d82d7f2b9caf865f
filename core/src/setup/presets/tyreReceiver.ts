import { pick } from 'es-toolkit';
import type { UnitChoice } from '../../channels/display.ts';
import { cornerNamedBy, CORNERS, type Corner } from '../../channels/wheels.ts';
import { BLANK_MAPPING, signalOf } from '../can/mapping.ts';
import type { JsonObject } from '../json.ts';
import { mappingSection } from '../sections/can.ts';
import { nameOf } from '../sections/channel.ts';
import { withEntries } from './presets.ts';

export const RECEIVER_ID = 0x18fef433;

/** Byte 0 of a frame says which sensor it is from. */
export const SENSORS = [1, 2, 3, 4];

const PRESSURE_IN = {
  kPa: { max: 400, prec: 0, div: 1 },
  bar: { max: 4, prec: 2, div: 100 },
  psi: { max: 60, prec: 1, div: 6.89476 },
};

const READINGS = {
  pressure: { nm: 'TPress', bigEndian: true, offset: 1, len: 2 },
  temperature: { nm: 'TireITmp', ut: 'C', max: 120, offset: 3 },
  battery: { nm: 'TPMSVolt', ut: 'V', max: 4, prec: 1, offset: 4, div: 10 },
};

export type TyreReading = keyof typeof READINGS;
export const TYRE_READINGS = Object.keys(READINGS) as TyreReading[];

/** A CAN tyre sensor receiver, as a logger's mappings read it. */
export interface Receiver {
  bus: number;
  /** Of each sensor in turn. */
  corners: Corner[];
  readings: TyreReading[];
}

export const USUAL_RECEIVER: Receiver = { bus: 0, corners: [...CORNERS], readings: TYRE_READINGS };

const mappingOf = (reading: TyreReading) => ({ ...BLANK_MAPPING, sr: 1, id: RECEIVER_ID, ...READINGS[reading] });

/** They are known by what they read, so an owner's own names stand. A name that tells no corner has the usual one. */
const receiverEntriesIn = (entries: JsonObject[]) =>
  entries.flatMap((entry) => {
    const sensor = SENSORS.indexOf(Number(entry.subId));
    const isRead = (each: TyreReading) =>
      signalOf({ ...mappingOf(each), ...pick(entry, ['bus', 'subId']) }) === signalOf(entry);
    const reading = sensor >= 0 && TYRE_READINGS.find(isRead);
    return reading ? { entry, reading, sensor, named: cornerNamedBy(nameOf(entry)) } : [];
  });

export function receiverIn(entries: JsonObject[]): Receiver | undefined {
  const found = receiverEntriesIn(entries);
  if (found.length === 0) return undefined;
  const readings = TYRE_READINGS.filter((each) => found.some(({ reading }) => reading === each));
  const unnamed = { ...USUAL_RECEIVER, bus: Number(found[0].entry.bus), readings };
  return found.reduceRight(
    (receiver, { sensor, named }) => (named ? withCorner(receiver, sensor, named) : receiver),
    unnamed,
  );
}

/** The sensor that had that corner takes this one's. */
export function withCorner(receiver: Receiver, sensor: number, corner: Corner): Receiver {
  const { corners } = receiver;
  return {
    ...receiver,
    corners: corners.map((own, at) => (at === sensor ? corner : own === corner ? corners[sensor] : own)),
  };
}

/** A channel that is there already stays with its corner, so its gauges and alarms do too. */
export function withReceiver(entries: JsonObject[], { bus, corners, readings }: Receiver, { pressure }: UnitChoice) {
  const before = receiverIn(entries);
  const found = receiverEntriesIn(entries).map((each) => ({ ...each, corner: before!.corners[each.sensor] }));
  const sourceAt = (corner: Corner) => ({ bus, subId: SENSORS[corners.indexOf(corner)] });
  const kept = entries.flatMap((entry) => {
    const own = found.find((each) => each.entry === entry);
    if (!own) return [entry];
    return readings.includes(own.reading) ? [{ ...entry, ...sourceAt(own.corner) }] : [];
  });
  const added = TYRE_READINGS.filter((reading) => readings.includes(reading)).flatMap((reading) =>
    CORNERS.filter((corner) => !found.some((each) => each.reading === reading && each.corner === corner)).map(
      (corner) => ({
        ...mappingOf(reading),
        ...(reading === 'pressure' && { ut: pressure, ...PRESSURE_IN[pressure] }),
        ...sourceAt(corner),
        nm: `${READINGS[reading].nm}${corner[1]}${corner[0]}`,
      }),
    ),
  );
  return withEntries(mappingSection, kept, added);
}
