import { DAY_MS, isRealDate } from '../../../base/dates.ts';
import { RAD_PER_DEG } from '../../../tracks/geo.ts';
import { POSITION_DECIMALS } from '../floats.ts';
import { RunBuilder } from '../runBuilder.ts';

export const GPS_RECORD_BYTES = 56;

const EQUATOR_M = 6_378_137;
const POLE_M = 6_356_752.314245;
const SQUASH = 1 - (POLE_M / EQUATOR_M) ** 2;
const GPS_ZERO_MS = Date.UTC(1980, 0, 6);
/** When satellite time drew 14 to 18 seconds ahead of UTC. */
const LEAPS_MS = [Date.UTC(2006, 0), Date.UTC(2009, 0), Date.UTC(2012, 6), Date.UTC(2015, 6), Date.UTC(2017, 0)];
const WRAP_MS = 2 ** 16;

function utcOf(satelliteMs: number) {
  let leaps = LEAPS_MS.length;
  while (leaps > 0 && satelliteMs < LEAPS_MS[leaps - 1]) leaps--;
  return satelliteMs - 1000 * (13 + leaps);
}

/** One receiver's records, which hold Earth-centred positions and velocities. */
export class AimGps {
  private lat = new RunBuilder({ name: 'GPS Latitude', units: 'deg', precision: POSITION_DECIMALS });
  private lon = new RunBuilder({ name: 'GPS Longitude', units: 'deg', precision: POSITION_DECIMALS });
  private altitude = new RunBuilder({ name: 'GPS Altitude', units: 'm', precision: 2 });
  private speed = new RunBuilder({ name: 'GPS Speed', units: 'km/h', precision: 2 });
  private satellites = new RunBuilder({ name: 'GPS Nsat' });
  private utc = new RunBuilder({ name: 'Utc', units: 'ms' });
  /** The logger's clock less the satellites', at the last record. */
  private leadMs = NaN;

  get hasFixes() {
    return this.lat.lastMs > -Infinity;
  }

  get hasDate() {
    return this.utc.lastMs > -Infinity;
  }

  add(view: DataView, at: number) {
    if (view.getUint8(at + 14) === 0) return;
    const satelliteMs = GPS_ZERO_MS + view.getUint16(at + 12, true) * 7 * DAY_MS + view.getUint32(at + 4, true);
    const atMs = this.unwrapped(view.getInt32(at, true), satelliteMs);
    this.addPlace(
      atMs,
      view.getInt32(at + 16, true) / 100,
      view.getInt32(at + 20, true) / 100,
      view.getInt32(at + 24, true) / 100,
    );
    const [x, y, z] = [view.getInt32(at + 32, true), view.getInt32(at + 36, true), view.getInt32(at + 40, true)];
    this.speed.add(atMs, 0.036 * Math.sqrt(x * x + y * y + z * z));
    this.satellites.add(atMs, view.getUint8(at + 51));
    if (isRealDate(satelliteMs)) this.utc.add(atMs, utcOf(satelliteMs));
  }

  take() {
    return [this.lat, this.lon, this.altitude, this.speed, this.satellites, this.utc].flatMap((run) => run.take());
  }

  /** Some firmware spoils the upper 16 bits of the logger's time, which satellite time shows. */
  private unwrapped(statedMs: number, satelliteMs: number) {
    const slipMs = statedMs - satelliteMs - this.leadMs;
    const wrapsMs = WRAP_MS * Math.round(slipMs / WRAP_MS);
    const atMs = Math.abs(slipMs - wrapsMs) < 1000 ? statedMs - wrapsMs : statedMs;
    this.leadMs = atMs - satelliteMs;
    return atMs;
  }

  /** Bowring's formula, which is exact to far under a millimetre near the ground. */
  private addPlace(atMs: number, x: number, y: number, z: number) {
    const fromAxis = Math.sqrt(x * x + y * y);
    const slant = Math.sqrt((z * EQUATOR_M) ** 2 + (fromAxis * POLE_M) ** 2);
    const [sin, cos] = [(z * EQUATOR_M) / slant, (fromAxis * POLE_M) / slant];
    const north = z + (SQUASH / (1 - SQUASH)) * POLE_M * sin * sin * sin;
    const out = fromAxis - SQUASH * EQUATOR_M * cos * cos * cos;
    const length = Math.sqrt(north * north + out * out);
    const [sinLat, cosLat] = [north / length, out / length];
    this.lat.add(atMs, Math.atan2(north, out) / RAD_PER_DEG);
    this.lon.add(atMs, Math.atan2(y, x) / RAD_PER_DEG);
    this.altitude.add(atMs, fromAxis * cosLat + z * sinLat - EQUATOR_M * Math.sqrt(1 - SQUASH * sinLat * sinLat));
  }
}
