import type { LogFormat } from '../format.ts';
import { beaconSheetReader, statedMs } from '../reading/beaconSheet.ts';
import { findSheet } from '../reading/sheet.ts';

export const aim: LogFormat = {
  id: 'aim',
  name: 'AiM CSV',
  open(head) {
    const sheet = /AiM CSV File/i.test(head.text) ? findSheet(head) : undefined;
    if (!sheet) return undefined;
    // The last marker is the end of the recording.
    const beaconsMs = statedMs(sheet, 'Beacon Markers').slice(0, -1);
    // Race Studio may start `Time` again at each beacon.
    return beaconSheetReader(sheet, { date: 'Date', time: 'Time' }, beaconsMs, true);
  },
};
