import { DAY_MS, unwrapping } from '../../base/dates.ts';
import { memoizeLast } from '../../base/memoizeLast.ts';
import { SERIAL_SERVICES, wholeUuid } from '../../links/gatt.ts';
import type { Battery, Frame } from '../../sources/source.ts';
import { createRatedChannels, FIX_CHANNELS, NO_FIX_ADVICE, QUALITY, valuesOf } from '../linked/frames.ts';
import { listen } from '../linked/listen.ts';
import { recogniserOf, type Capture, type Outlet, type Protocol } from '../linked/protocol.ts';
import { createEpochs, type Epoch } from './epochs.ts';
import { midnightOf, type FixSentence } from './sentences.ts';
import { createSentenceStream } from './stream.ts';

const KPH_PER_KNOT = 1.852;
const USUAL_HZ = 10;
const SATELLITES = { forHeight: 4, most: 99 };
/** GPS counts weeks in ten bits, so an old receiver's date is this much behind. */
const ROLLOVER_MS = 1024 * 7 * DAY_MS;
/** Of any kind. A receiver that sends RMC at all has sent one by then. */
const MOST_SENTENCES_WITHOUT_RMC = 60;

const NO_RMC_ADVICE = 'Turn RMC on in the receiver. Without that sentence it gives no speed, and no session starts.';

const isTrueFix = (sentence: Epoch['sentences'][number]): sentence is FixSentence =>
  sentence.type !== 'noFix' &&
  !sentence.isReckoned &&
  Math.abs(sentence.lat.value) <= 90 &&
  Math.abs(sentence.lon.value) <= 180;

const nearest = (ms: number, periodMs: number, toMs: number) => ms + periodMs * Math.round((toMs - ms) / periodMs);

/** The phone's date only picks the day or the era, where the receiver cannot. */
function utcOf(clockMs: number, midnightMs: number, phoneUtcMs?: number) {
  if (Number.isNaN(midnightMs)) return phoneUtcMs === undefined ? undefined : nearest(clockMs, DAY_MS, phoneUtcMs);
  const saidMs = midnightMs + clockMs;
  return Math.max(saidMs, nearest(saidMs, ROLLOVER_MS, phoneUtcMs ?? saidMs));
}

function createFramer(phoneUtcMs?: () => number) {
  const channelsAt = createRatedChannels(FIX_CHANNELS, USUAL_HZ);
  const unwrap = unwrapping(DAY_MS);
  const midnightFor = memoizeLast(midnightOf);
  let lastSatellites = SATELLITES.most;
  let lastUtcMs: number | undefined;

  return function frameOf({ clockMs: timeOfDayMs, sentences, isAfterthought }: Epoch): Frame {
    const fixes = sentences.every(isTrueFix) ? sentences : [];
    const [rmc, gga] = ['RMC', 'GGA'].map((wanted) => fixes.find(({ type }) => type === wanted));
    const fix = rmc ?? gga;
    const [satellites] = sentences.flatMap((each) => each.satellites?.value ?? []).filter((n) => n <= SATELLITES.most);
    lastSatellites = satellites ?? lastSatellites;
    const quality = !fix ? 'none' : lastSatellites < SATELLITES.forHeight ? 'flat' : 'full';

    const clockMs = timeOfDayMs === undefined ? undefined : unwrap(timeOfDayMs);
    const nearMs = rmc ? phoneUtcMs?.() : (lastUtcMs ?? phoneUtcMs?.());
    const gpsMs = fix && utcOf(fix.clockMs, rmc ? midnightFor(rmc.date) : NaN, nearMs);
    lastUtcMs = gpsMs;
    const channels = channelsAt(clockMs);
    const values = valuesOf(channels, {
      ...(!isAfterthought && { Latitude: fix?.lat.value, Longitude: fix?.lon.value, GPSQual: QUALITY[quality] }),
      ...{ Utc: gpsMs, Speed: rmc?.knots && rmc.knots.value * KPH_PER_KNOT, Heading: rmc?.courseDeg?.value },
      ...{ GPSSats: satellites, Altitude: gga?.altitudeM?.value, GPSDOP: gga?.hdop?.value },
    });
    return { channels, values, clockMs, gpsMs };
  };
}

/**
 * A Dual XGPS gives its converter's count, in 10 to 12 bits by model, and only one of those makes a lithium cell of
 * it. The count means nothing while it charges.
 */
function batteryIn(powerSentence: string): Battery | null {
  const [, count, , , , charging] = powerSentence.split(',');
  const volts = [10, 11, 12].map((bits) => (6.6 * parseInt(count, 16)) / 2 ** bits).find((v) => v > 3 && v < 4.4);
  return volts && charging === '0' ? { volts: Math.round(volts * 10) / 10 } : null;
}

function createReader({ counts, onFrame, report }: Outlet, frameOf: (epoch: Epoch) => Frame): Capture {
  let sinceRmc = 0;
  let hasFix = true;
  const epochs = createEpochs((epoch) => {
    hasFix = epoch.sentences.every(isTrueFix);
    onFrame(frameOf(epoch));
  });
  const stream = createSentenceStream(counts, (sentence, text) => {
    if (sentence.type === 'RMC' || sentence.type === 'GGA' || sentence.type === 'noFix') epochs.take(sentence);
    else if (text.startsWith('$GPPWR,')) report({ battery: batteryIn(text) });
    sinceRmc = text.startsWith('RMC,', 3) ? 0 : sinceRmc + 1;
    report({ advice: sinceRmc > MOST_SENTENCES_WITHOUT_RMC ? NO_RMC_ADVICE : hasFix ? null : NO_FIX_ADVICE });
  });
  return {
    take: stream.take,
    end() {
      stream.end();
      epochs.end();
    },
  };
}

/** Bluetooth's Location and Navigation service, in which BonoGPS sends sentences. */
const NAVIGATION_SERVICE = wholeUuid('1819');

export const nmeaReceiver: Protocol = {
  links: ['classic', 'ble', 'wifi', 'serial'],
  baudRates: [115_200, 9600, 38_400, 57_600, 4800, 19_200, 230_400, 460_800],
  wanted: {
    isItsName: (name) => /gps|gnss|nmea|qstarz|garmin glo|bad elf/i.test(name),
    ble: { services: [NAVIGATION_SERVICE, ...SERIAL_SERVICES], createRecogniser: recogniserOf(createSentenceStream) },
    wifi: { usualAddress: { host: '10.0.0.1', port: 1818 } },
  },

  create(outlet, clock) {
    const frameOf = createFramer(clock.utcMs);
    return (line) => listen(line, createReader(outlet, frameOf), outlet.counts, clock);
  },

  decode: (outlet, onDecoded) => createReader({ ...outlet, onFrame: (frame) => onDecoded({ frame }) }, createFramer()),
};
