import { mapRows, type LogFormat } from '../format.ts';
import { beaconSheetReader, statedMs } from '../reading/beaconSheet.ts';
import { findSheet } from '../reading/sheet.ts';

const NEAR_MS = 1000;

/** Race Studio may start `Time` again at each beacon. */
function acrossLaps(beaconsMs: number[]) {
  let [lapStartMs, lastMs] = [0, 0];
  return (lapMs: number) => {
    if (lapMs < NEAR_MS && lastMs - lapMs > NEAR_MS) {
      const endMs = lapStartMs + lastMs;
      lapStartMs = beaconsMs.find((beaconMs) => Math.abs(beaconMs - endMs) <= NEAR_MS) ?? endMs;
    }
    lastMs = lapMs;
    return lapStartMs + lapMs;
  };
}

export const aim: LogFormat = {
  id: 'aim',
  name: 'AiM CSV',
  open(head) {
    const sheet = /AiM CSV File/i.test(head.text) ? findSheet(head) : undefined;
    if (!sheet) return undefined;
    // The last marker is the end of the recording.
    const beaconsMs = statedMs(sheet, 'Beacon Markers').slice(0, -1);
    const read = beaconSheetReader(sheet, { date: 'Date', time: 'Time' }, beaconsMs);
    return (pieces, notes) => {
      const sinceStart = acrossLaps(beaconsMs);
      return mapRows(read(pieces, notes), (rows) => ({ ...rows, tMs: rows.tMs.map(sinceStart) }));
    };
  },
};
