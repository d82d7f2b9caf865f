import { MOST_ENTRIES } from '@rtd/core/wall/wire/record';

/** Each is well above real use. Rates and sockets are counted by each server process for itself. */
export const LIMITS = {
  requestBytes: 4096,
  requestsPerMinute: 3000,
  dialsPerMinute: 10_000,
  joinsPerMinute: 20,
  eventsPerMinute: 60,
  ordersPerMinute: 60,
  raceEditsPerMinute: 240,
  raceEditBytes: 32_768,
  entrantChoicesPerMinute: 120,
  /** Making a link to laps, and opening one. */
  sharesPerMinute: 30,
  visitsPerMinute: 120,

  sockets: 5000,
  socketsPerAddress: 500,
  socketsPerTeam: 250,
  helloWithinMs: 10_000,
  healthWithinMs: 2000,

  carsPerTeam: 20,
  linksPerTeam: 500,
  sharesPerTeam: 500,
  devicesPerTeam: 100,
  /** One for each car of the pit wall or the library, and two more. */
  shelvesPerTeam: 200,
  sessionsPerTeam: 10_000,
  bytesPerTeam: 5e9,
  /** Older ones are deleted. */
  ordersPerCar: 1000,
  raceEditsPerCar: 1000,
  entriesPerSession: MOST_ENTRIES,
  entryBytesPerSession: 4_000_000,

  messageBytes: 1_000_000,
  /** Of a car's channel list, and of its status. */
  descriptionBytes: 250_000,
  /** A car over either rate is slowed, and one that then keeps on sending is dropped. */
  carMessagesPerSecond: 200,
  carBytesPerSecond: 4_000_000,
  carMessagesWaiting: 32,

  /** Likewise a relay of official timing. Eight hours of a race take about 4 MB. */
  relayOffersPerSecond: 20,
  relayBytesPerSecond: 200_000,

  /** Likewise a viewer that is catching up. */
  viewerAsksPerSecond: 50,
  viewerBytesPerSecond: 2_000_000,
  viewerAsksWaiting: 64,
  /** A viewer this far behind is dropped. */
  viewerBytesWaiting: 2_000_000,
};

export type Limits = typeof LIMITS;

/** Route options. The count is by client address. */
export const perMinute = (max: number) => ({ config: { rateLimit: { max, timeWindow: 60_000 } } });
