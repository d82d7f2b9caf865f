import { planeAt } from '../../tracks/geo.ts';

const FIELD = planeAt({ lat: 45.1, lon: -122.3 });
const STRAIGHT_M = 600;
const [TOP_MPS, BRAKING_MPS2, POWER_MPS2] = [40, 8, 4];

/**
 * Speed and pedals on half an oval, from the middle of one straight to the middle of the next. Unless `style` says
 * otherwise, the driver is down to 20 m/s just as the bend begins and back on the power just as it ends.
 */
function driving(alongM, bendM, { brakesEarlyM = 0, apexMps = 20, powerLateM = 0 } = {}) {
  const [slowFromM, slowToM] = [STRAIGHT_M / 2 - brakesEarlyM, STRAIGHT_M / 2 + bendM + powerLateM];
  const gain = Math.max(0, 2 * BRAKING_MPS2 * (slowFromM - alongM), 2 * POWER_MPS2 * (alongM - slowToM));
  const mps = Math.min(TOP_MPS, Math.sqrt(apexMps ** 2 + gain));
  const isBraking = alongM < slowFromM && mps < TOP_MPS;
  const forwardMps2 = isBraking ? -BRAKING_MPS2 : gain && mps < TOP_MPS ? POWER_MPS2 : 0;
  const isTurning = alongM > STRAIGHT_M / 2 && alongM < STRAIGHT_M / 2 + bendM;
  const leftMps2 = isTurning ? (Math.PI * mps ** 2) / bendM : 0;
  return { mps, forwardMps2, leftMps2, brake: isBraking ? 60 : 0, throttle: isBraking ? 0 : gain ? 100 : 30 };
}

function placeOnOval(half, alongM, radiusM) {
  const turn = Math.max(0, Math.min(Math.PI, (alongM - STRAIGHT_M / 2) / radiusM));
  const x = Math.min(alongM, STRAIGHT_M / 2, STRAIGHT_M + Math.PI * radiusM - alongM) + radiusM * Math.sin(turn);
  const side = half % 2 ? -1 : 1;
  return FIELD.toLatLon({ x: side * x, y: radiusM - side * radiusM * Math.cos(turn) });
}

const COLUMNS = {
  '"Speed"|"kph"': ({ mps }) => (mps * 3.6).toFixed(2),
  '"Brake"|"bar"': ({ brake }) => brake,
  '"TPS"|"%"': ({ throttle }) => throttle,
};

/** A logger whose X axis points left, and whose Y axis points back. */
export const SIDEWAYS = {
  '"Speed"|"kph"': COLUMNS['"Speed"|"kph"'],
  '"AccelX"|"m/s2"': ({ leftMps2 }) => leftMps2.toFixed(2),
  '"AccelY"|"m/s2"': ({ forwardMps2 }) => -forwardMps2,
};

/** A noiseless RaceCapture log. Each lap is the styles of its two corners. */
export function ovalLog(laps, { radiusM = 50, columns = COLUMNS } = {}) {
  const halfM = STRAIGHT_M + Math.PI * radiusM;
  const names = ['"Interval"|"ms"', '"Latitude"|"Degrees"', '"Longitude"|"Degrees"', ...Object.keys(columns)];
  const rows = [names.map((name) => `${name}|0|0|10`)];
  for (let tMs = 0, drivenM = -halfM; drivenM < 2 * halfM * laps.length + 150; tMs += 2) {
    const half = Math.floor(drivenM / halfM);
    const alongM = drivenM - half * halfM;
    const now = driving(alongM, Math.PI * radiusM, laps[half >> 1]?.[half % 2]);
    drivenM += now.mps * 0.002;
    if (tMs % 100) continue;
    const { lat, lon } = placeOnOval(half, alongM, radiusM);
    rows.push([
      tMs,
      lat.toFixed(7),
      lon.toFixed(7),
      ...Object.values(columns).map((read) => read({ ...now, tMs, alongM, half })),
    ]);
  }
  return rows.join('\n');
}

/** Wherever the line is put, the best lap takes one apex at 18 m/s that another lap took at 20. */
export const IMPERFECT_LAPS = [
  [16, 20],
  [17, 17],
  [20, 18],
  [20, 15],
].map((lap) => lap.map((apexMps) => ({ apexMps })));
