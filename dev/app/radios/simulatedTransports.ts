import { bleTransport } from '@rtd/app/src/links/adapters/ble';
import { classicTransport } from '@rtd/app/src/links/adapters/classic';
import { wifiTransport } from '@rtd/app/src/links/adapters/wifi';
import type { Clock } from '@rtd/core/base/clock';
import { simulatedBleRadio } from './bleRadio';
import { simulatedClassicRadio } from './classicRadio';
import type { Paddock } from './paddock';
import { simulatedDatagrams, simulatedJoinedWifi, simulatedTcpSockets } from './wifiRadio';

/** The phone's real adapters, each on a simulated radio. */
export const simulatedTransports = (paddock: Paddock, clock: Clock) => ({
  ble: bleTransport(() => simulatedBleRadio(paddock), clock),
  classic: classicTransport(simulatedClassicRadio(paddock)),
  wifi: wifiTransport(simulatedTcpSockets(paddock), simulatedDatagrams(paddock), simulatedJoinedWifi(paddock), clock),
});
