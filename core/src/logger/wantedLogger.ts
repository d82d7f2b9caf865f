import { NORDIC_UART, wholeUuid } from '../links/gatt.ts';
import type { Wanted } from '../links/wanted.ts';
import { LOGGER_ON_WIFI } from './address.ts';
import { createLineReader, encodeMessage } from './lines.ts';

/** The maker does not publish its BLE service. These are the serial ones of common modules. */
const SERIAL_SERVICES = [
  NORDIC_UART,
  ...['ffe0', 'fff0', 'abf0'].map(wholeUuid),
  '49535343-fe7d-4ae5-8fa9-9fafd205e455',
  '2456e1b9-26e2-8f83-e744-f34f01e9d701',
];

export const hasLoggerName = (name: string) => /race\s?capture|podium\s?connect|^RC[PT](\b|_)/i.test(name);

function createRecogniser() {
  let hasAnswered = false;
  const lines = createLineReader(({ name }) => (hasAnswered ||= name === 'ver'));
  return (bytes: Uint8Array) => {
    lines.take(bytes);
    return hasAnswered;
  };
}

/** How a RaceCapture shows itself on each link. */
export const WANTED_LOGGER: Wanted = {
  isItsName: hasLoggerName,
  ble: { services: SERIAL_SERVICES, greeting: encodeMessage('getVer', null), createRecogniser },
  wifi: LOGGER_ON_WIFI,
  serial: { baudRate: 115_200, usb: { name: 'RaceCapture', usbVendorId: 0x16d0, usbProductId: 0x07f1 } },
};
