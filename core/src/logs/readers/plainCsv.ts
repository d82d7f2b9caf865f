import type { LogFormat } from '../format.ts';
import { findSheet, sheetReader } from '../reading/sheet.ts';

export const plainCsv: LogFormat = {
  id: 'csv',
  name: 'CSV',
  open(head) {
    const sheet = findSheet(head);
    return sheet && sheetReader(sheet);
  },
};
