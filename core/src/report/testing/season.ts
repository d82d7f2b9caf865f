import { range } from 'es-toolkit';
import { ovalLog } from '../../analysis/testing/ovalLog.ts';
import { DAY_MS } from '../../base/dates.ts';

/** Normal deviates, from a seed. */
function gaussian(seed) {
  let state = seed * 7919 + 13;
  const uniform = () => ((state = (state * 48_271) % 2_147_483_647) + 0.5) / 2_147_483_648;
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}

/** Revs for each metre a second. */
const GEARS = [235, 190, 160];

/**
 * One session of an engine whose oil pressure rises with revs and falls 1% with each degree. From day to day the air
 * varies by 6 °C, the driver's pace by 5%, and the pressure sensor by 1.5%, so the plain mean of it wanders by about 7%.
 */
export function engineLog({
  day,
  seed = 1,
  laps = 7,
  oilLoss = 0,
  starvedTo = 1,
  hotterC = 0,
  volts = 13.9,
  overRev = 0,
  without = [],
}) {
  const random = gaussian(1000 * seed + day);
  const [airC, gain, apexMps] = [20 + 6 * random(), 1 + 0.015 * random(), 19 + random()];
  const rpmOf = ({ mps }) => mps * GEARS.find((ratio) => mps * ratio <= 6400);
  const oilC = ({ tMs }) => 85 + airC - 25 * Math.exp(-tMs / 60_000);
  const isDeepInCorner = ({ leftMps2, alongM }) => leftMps2 > 0 && alongM > 400 && alongM < 430;
  const kPaOf = (now) =>
    (120 + 0.06 * rpmOf(now)) *
    Math.exp(-0.01 * (oilC(now) - 100)) *
    (1 - oilLoss) *
    (isDeepInCorner(now) ? starvedTo : 1);
  const columns = {
    '"Utc"|"ms"': ({ tMs }) => Date.UTC(2020, 3, 4, 12) + 14 * day * DAY_MS + tMs,
    '"Speed"|"kph"': ({ mps }) => (3.6 * mps).toFixed(1),
    '"RPM"|""': (now) =>
      Math.round(overRev && now.tMs >= 200_000 && now.tMs < 200_400 ? overRev : rpmOf(now) + 15 * random()),
    '"OilPress"|"kPa"': (now) => Math.round(gain * kPaOf(now) + 8 * random()),
    '"OilTemp"|"C"': (now) => oilC(now).toFixed(0),
    '"EngineTemp"|"C"': ({ mps }) => (78 + 0.5 * airC + mps / 20 + hotterC).toFixed(0),
    '"AmbientTemp"|"C"': () => airC.toFixed(0),
    '"Battery"|"Volts"': () => (volts - 0.01 * (airC - 20) + 0.05 * random()).toFixed(2),
    '"AccelY"|"G"': ({ leftMps2 }) => (leftMps2 / 9.81).toFixed(2),
    '"AccelX"|"G"': ({ forwardMps2 }) => (forwardMps2 / 9.81).toFixed(2),
  };
  const kept = Object.entries(columns).filter(([name]) => !without.includes(name.split('"')[1]));
  return ovalLog(
    range(laps).map(() => [{ apexMps }, { apexMps }]),
    { columns: Object.fromEntries(kept) },
  );
}
