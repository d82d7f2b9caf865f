import { SERIAL_SERVICES } from '../links/gatt.ts';
import type { Wanted } from '../links/wanted.ts';
import { LOGGER_ON_WIFI } from './address.ts';
import { createLineReader, encodeMessage } from './lines.ts';

export const hasLoggerName = (name: string) => /race\s?capture|podium\s?connect|^RC[PT](\b|_)/i.test(name);

function createRecogniser() {
  let hasAnswered = false;
  const lines = createLineReader(({ name }) => (hasAnswered ||= name === 'ver'));
  return (bytes: Uint8Array) => {
    lines.take(bytes);
    return hasAnswered;
  };
}

/** How a RaceCapture shows itself on each link. The maker does not publish its BLE service. */
export const WANTED_LOGGER: Wanted = {
  isItsName: hasLoggerName,
  ble: { services: SERIAL_SERVICES, greeting: encodeMessage('getVer', null), createRecogniser },
  wifi: LOGGER_ON_WIFI,
  serial: { baudRate: 115_200, usb: { name: 'RaceCapture', usbVendorId: 0x16d0, usbProductId: 0x07f1 } },
};
