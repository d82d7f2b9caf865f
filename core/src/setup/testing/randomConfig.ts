import { mapValues, pick, range } from 'es-toolkit';
import * as fc from 'fast-check';

/**
 * Any setup within the firmware's documented limits, written without the sections' own descriptions. Its floats are
 * quarters, which 32 bits hold and the logger prints exactly.
 */
export function randomConfig(draw, factory, { channels, sampleRates, db }) {
  const int = (min, max) => draw(fc.integer, { min, max });
  const oneOf = (...values) => values[int(0, values.length - 1)];
  const bool = () => oneOf(false, true);
  const quarters = (limit) => int(-4 * limit, 4 * limit) / 4;
  const several = (most, make) => range(int(0, most)).map(make);
  const text = (most) => `Z${several(most - 1, () => oneOf(...'aZ09 _/"\\%{:')).join('')}`.replace(/ $/, '_');
  const rate = (limit) => oneOf(...[1, 5, 10, 25, 50, 100, 200, 500, 1000].filter((hz) => hz <= limit));
  const channel = () => ({
    ...{ nm: text(11), ut: oneOf('', '°C', text(7)), min: int(-999, 0), max: int(0, 99_999), prec: int(0, 9) },
    sr: oneOf(0, rate(sampleRates.sensor)),
  });
  const alpha = () => oneOf(0.125, 0.5, 1);
  const inputs = (more) => (held) => mapValues(held, (entry) => ({ ...entry, ...channel(), ...more() }));

  function mapping() {
    const bm = bool();
    const len = int(1, bm ? 32 : 4);
    return {
      ...channel(),
      ...{ bm, bus: int(0, channels.can - 1), id: int(0, 2 ** 29 - 1), subId: int(-1, 127), idMask: int(0, 2047) },
      ...{ bigEndian: bool(), offset: int(0, (bm ? 64 : 8) - len), len, mult: quarters(100) || 1, div: int(0, 256) },
      ...{ add: quarters(500), type: oneOf(0, 1, 3, len === (bm ? 32 : 4) ? 2 : 0), filtId: int(0, 18) },
    };
  }

  function track() {
    const point = () => [quarters(89) || 1, quarters(179)];
    const type = int(0, 1);
    const points = several(19 - type, point);
    const sec = range(19 - type).map((index) => points[index] ?? [0, 0]);
    return { id: int(-(2 ** 31), 2 ** 31 - 1), type, ...(type ? { st: point(), fin: point() } : { sf: point() }), sec };
  }

  const condition = () => ({ thresh: quarters(9000), gt: bool(), time: int(0, 600) });
  const trigger = () => ({ en: bool(), channel: text(11), start: condition(), stop: condition() });
  const network = () => ({ active: bool(), ssid: text(23), password: text(23) });

  const makers = {
    analogCfg: inputs(() => ({
      ...{ scalMod: int(0, 2), scaling: quarters(500), offset: quarters(500), alpha: alpha(), cal: quarters(4) },
      map: { raw: range(5).map((volts) => volts + int(0, 3) / 4), scal: range(5).map(() => quarters(900)) },
    })),
    imuCfg: inputs(() => ({ mode: int(0, 2), chan: int(0, 5), zeroVal: int(-32768, 32767), alpha: alpha() })),
    timerCfg: inputs(() => ({
      ...{ mode: int(0, 3), alpha: alpha(), ppr: int(1, 240) / 4, speed: int(0, 2) },
      ...{ filter_period: int(-1, 9999), edge: oneOf('rising', 'falling') },
    })),
    gpioCfg: inputs(() => ({ mode: int(0, 1) })),
    pwmCfg: inputs(() => ({ outMode: int(0, 1), logMode: int(1, 2), stDutyCyc: int(1, 100), stPeriod: int(1, 2000) })),
    gpsCfg: () => ({
      ...{
        sr: rate(sampleRates.gps),
        pos: 1,
        speed: int(0, 1),
        alt: int(0, 1),
        sats: int(0, 1),
        qual: int(0, 1),
        dop: 0,
      },
      units: { alt: oneOf('m', 'ft'), speed: oneOf('kph', 'mph') },
    }),
    lapCfg(held) {
      const { sr } = channel();
      return mapValues(held, (_, key) => ({
        ...channel(),
        ...(key !== 'predTime' && { sr }),
        ...(key === 'dist' && { prec: 4 }),
      }));
    },
    trackCfg: () => ({ rad: int(1, 100) / 100_000, autoDetect: int(0, 1), track: track() }),
    trackDb(held) {
      const tracks = [track(), ...several(db.tracks - 1, track)];
      return { ...held, size: tracks.length, tracks };
    },
    canCfg: (held) => ({
      en: 0,
      baud: held.baud.map(() => oneOf(100_000, 125_000, 250_000, 500_000, 1_000_000)),
      ...(held.term && { term: held.term.map(() => int(0, 1)) }),
    }),
    canChanCfg: () => ({ en: 1, chans: several(channels.canChan, mapping) }),
    obd2Cfg: () => ({
      en: 1,
      pids: several(channels.obd2, () => ({ ...mapping(), pid: int(0, 255), mode: oneOf(1, 34), pass: bool() })),
    }),
    connCfg: (held) => ({
      ...held,
      btCfg: { btEn: int(0, 1), name: '', pass: '' },
      cellCfg: { ...held.cellCfg, cellEn: int(0, 1), apnHost: text(30), apnUser: text(30), apnPass: text(30) },
      telCfg: { bgStream: int(0, 1), deviceId: text(35), host: text(95) },
    }),
    wifiCfg: () => ({
      active: true,
      client: network(),
      ap: { ...network(), channel: int(1, 11), encryption: oneOf('none', 'wep', 'wpa', 'wpa2', 'wpa/wpa2') },
    }),
    sdLogCtrlCfg: trigger,
    camCtrlCfg: () => ({ ...trigger(), makeModel: int(0, 1) }),
    scriptCfg: () => ({ page: null, data: `print("${text(20)} 90°")\r\n`.repeat(int(0, 60)) }),
    tpmsCfg: (held) => ({ ...held, pressEn: int(0, 1), tempEn: 1 }),
    driverIdCfg: (held) => ({ ...held, en: 1, hrEn: int(0, 1) }),
  };
  return mapValues(pick(makers, Object.keys(factory)), (make, key) => make(factory[key]));
}
