import type { LogFormat } from '../format.ts';
import { beaconSheetReader, statedMs } from '../reading/beaconSheet.ts';
import { findSheet } from '../reading/sheet.ts';

export const motec: LogFormat = {
  id: 'motec',
  name: 'MoTeC CSV',
  open(head) {
    const sheet = /MoTeC CSV File/i.test(head.text) ? findSheet(head) : undefined;
    if (!sheet) return undefined;
    // In an export of part of an outing, rows count from the origin, and beacons may still count from the outing's start.
    const [originMs = 0] = statedMs(sheet, 'Origin Time');
    const [durationMs = Infinity] = statedMs(sheet, 'Duration');
    const statedBeaconsMs = statedMs(sheet, 'Beacon Markers');
    const shiftMs = statedBeaconsMs.some((beaconMs) => beaconMs > durationMs + 1000) ? originMs : 0;
    const beaconsMs = statedBeaconsMs.map((beaconMs) => beaconMs - shiftMs);
    return beaconSheetReader(sheet, { date: 'Log Date', time: 'Log Time' }, beaconsMs);
  },
};
