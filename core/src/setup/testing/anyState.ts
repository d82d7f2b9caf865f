import { mapValues, range } from 'es-toolkit';
import * as fc from 'fast-check';

const KEYS = 'id offset type last pid mode en index chans stop time thresh ap password channel host apnUser'.split(' ');

/**
 * Requests with any values in them, as another app might send. The emulator alone decides what it then holds, so this
 * owes nothing to our own idea of what is allowed.
 */
export function anyRequests(draw, factory) {
  const int = (min, max) => draw(fc.integer, { min, max });
  const oneOf = (...values) => values[int(0, values.length - 1)];
  const several = (most, make) => range(int(0, most)).map(make);
  const number = () =>
    oneOf(
      0,
      1,
      -1,
      int(-3, 70),
      int(0, 300),
      int(-1e6, 1e6) / 1024,
      int(1, 999) / 2 ** 24,
      int(-(2 ** 31), 2 ** 32 - 1),
    );
  const text = () =>
    oneOf('', oneOf(...KEYS), several(oneOf(6, 14, 40), () => oneOf(...'aZ0 _"\\{:\t\x01\xff')).join(''));
  const point = () => oneOf([0, 0], [int(-89, 89), int(-179, 179)], [number(), number()]);
  const track = () => ({
    id: number(),
    type: oneOf(0, 1, 255),
    sf: point(),
    st: point(),
    fin: point(),
    sec: several(5, point),
  });

  function scrambled(value, key?) {
    if (key === 'track') return track();
    if (Array.isArray(value)) return value.map(scrambled);
    if (typeof value === 'object') return mapValues(value, scrambled);
    if (int(0, 2) > 0) return value;
    if (key === 'sr') return oneOf(0, 1, 10, 20, 50, 1000);
    return typeof value === 'string' ? text() : typeof value === 'boolean' ? !value : number();
  }

  const mapping = {
    ...{ nm: 'Signal', ut: '', min: 0, max: 255, prec: 0, sr: 10, bm: false, bus: 0, id: 256, subId: -1, idMask: 0 },
    ...{ bigEndian: false, offset: 0, len: 1, mult: 1, div: 1, add: 0, type: 0, filtId: 0 },
  };
  function list(key, entry) {
    const pages = several(5, (index) => ({ en: oneOf(0, 1, 2), index, [key]: [scrambled(entry)] }));
    // Writing one again by itself damages the name of the next.
    return [...pages, ...pages.slice(0, int(0, 1))];
  }
  // The firmware cannot hold a PWM output that logs its period: it crashes.
  const survivable = (entry) =>
    entry.logMode === undefined || Number.parseInt(entry.logMode) ? entry : { ...entry, sr: 0 };
  const oneByOne = (value) => Object.entries(scrambled(value)).map(([key, entry]) => ({ [key]: survivable(entry) }));

  const bodies = {
    ...Object.fromEntries(
      ['analog', 'imu', 'timer', 'gpio', 'pwm', 'lap', 'conn'].map((name) => [`${name}Cfg`, oneByOne]),
    ),
    canChanCfg: () => list('chans', mapping),
    obd2Cfg: () => list('pids', { ...mapping, pid: 12, mode: 1, pass: false }),
    trackDb: () => several(3, (index) => ({ index, mode: 2, track: track() })),
    scriptCfg: () => [{ page: 0, mode: 2, data: several(5, text).join('\n') }],
  };
  return Object.entries(factory).flatMap(([key, value]) => {
    const name = key === 'trackDb' ? 'addTrackDb' : `set${key[0].toUpperCase()}${key.slice(1)}`;
    return (bodies[key]?.(value) ?? [scrambled(value)]).map((body) => {
      const json = JSON.stringify({ [name]: body });
      const raw = json.replace(/\\(u0001|.)/g, (escape) => ({ '\\u0001': '\x01', '\\t': '\t' })[escape] ?? escape);
      return Buffer.from(`${raw}\r\n`, 'latin1');
    });
  });
}
