import type { Fix } from '@rtd/core/timing/fixes/fix';
import { formatTimeOf, isClean, scoredMs, type Lap } from '@rtd/core/timing/laps/lap';
import { bearingDeg, planeAt, RAD_PER_DEG, stepM, type LatLon, type Point } from '@rtd/core/tracks/geo';
import { clamp, maxBy, range } from 'es-toolkit';
import { G, Path, Polygon, Rect } from 'react-native-svg';
import { heatColour } from '../../ui/colour';
import { INK, slanted, Words, type Box } from './lettering';

const MOST_POINTS = 700;
const SHADES = 40;
const SPEED_BARS = 64;
const MOST_LAPS_NAMED = 9;
/** So that laps a tenth apart do not look far apart. */
const LEAST_SPREAD_MS = 1500;

function shadeAmong(fixes: readonly Fix[]) {
  const [low, high] = [Math.min, Math.max].map((pick) =>
    fixes.reduce((found, { speedMps }) => pick(found, speedMps), fixes[0].speedMps),
  );
  return ({ speedMps }: Fix) => (speedMps - low) / (high - low || 1);
}

const spelled = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

const MAP_MARGIN = 18;

/** Turned clockwise from north up by whichever angle draws the places largest. */
function largestFit(places: readonly LatLon[], { width, height }: Box) {
  const plane = planeAt(places[0]);
  const fits = range(-85, 91, 5).map((turnDeg) => {
    const [sin, cos] = [Math.sin(turnDeg * RAD_PER_DEG), Math.cos(turnDeg * RAD_PER_DEG)];
    const turned = ({ x, y }: Point) => ({ x: x * cos + y * sin, y: x * sin - y * cos });
    const points = places.map((place) => turned(plane.toPoint(place)));
    const [[left, right], [top, bottom]] = (['x', 'y'] as const).map((axis) =>
      [Math.min, Math.max].map((pick) => pick(...points.map((point) => point[axis]))),
    );
    const perM = Math.min(
      (width - 2 * MAP_MARGIN) / (right - left + 1),
      (height - 2 * MAP_MARGIN) / (bottom - top + 1),
    );
    function toScreen(place: LatLon) {
      const { x, y } = turned(plane.toPoint(place));
      return { x: (width + perM * (2 * x - left - right)) / 2, y: (height + perM * (2 * y - top - bottom)) / 2 };
    }
    return { turnDeg, perM, toScreen };
  });
  return maxBy(fits, ({ perM }) => perM)!;
}

/** The line that was driven, coloured by speed. */
export function DrivenMap({ fixes, box }: { fixes: readonly Fix[]; box: Box }) {
  const every = Math.ceil(fixes.length / MOST_POINTS);
  const drawn = fixes.filter(
    (fix, at) => at % every === 0 || fix.follows !== 'fix' || fixes[at + 1]?.follows !== 'fix',
  );
  const [{ toScreen, turnDeg }, shadeOf] = [largestFit(drawn, box), shadeAmong(fixes)];
  const steps = drawn.flatMap((fix, at) =>
    at > 0 && fix.follows === 'fix'
      ? {
          shade: Math.round(shadeOf(fix) * SHADES),
          d: `M${spelled(toScreen(drawn[at - 1]))}L${spelled(toScreen(fix))}`,
        }
      : [],
  );
  const pathOf = (some: typeof steps) => some.map(({ d }) => d).join('');
  const start = toScreen(fixes[0]);
  const headingDeg = bearingDeg(fixes[0], fixes.find((fix) => stepM(fixes[0], fix) > 5) ?? fixes[1]);
  return (
    <G transform={`translate(${box.x} ${box.y})`} fill="none" strokeLinecap="round">
      <Path d={pathOf(steps)} stroke={INK.line} strokeWidth={36} />
      <Path d={pathOf(steps)} stroke={INK.bg} strokeWidth={31} />
      {range(SHADES + 1).map((shade) => (
        <Path
          key={shade}
          d={pathOf(steps.filter((step) => step.shade === shade))}
          stroke={heatColour(shade / SHADES)}
          strokeWidth={13}
        />
      ))}
      <G transform={`translate(${spelled(start)}) rotate(${headingDeg + turnDeg})`}>
        {range(12).map((square) => {
          const [column, row] = [square % 6, Math.floor(square / 6)];
          return (
            <Rect
              key={square}
              x={9 * column - 27}
              y={9 * row - 9}
              width={9}
              height={9}
              fill={(column + row) % 2 ? INK.bg : INK.text}
            />
          );
        })}
      </G>
    </G>
  );
}

function Bars({ box, bars }: { box: Box; bars: { share: number; colour: string; label?: string }[] }) {
  const pitch = (box.width - 12) / bars.length;
  return bars.map(({ share, colour, label }, at) => {
    const [x, height, width] = [
      box.x + at * pitch,
      box.height * (0.16 + 0.84 * share),
      pitch - Math.min(10, 0.34 * pitch),
    ];
    const y = box.y + box.height - height;
    return (
      <G key={at}>
        <Polygon points={slanted({ x, y, width, height })} fill={colour} />
        {label && (
          <Words
            x={x + width / 2 + 0.23 * height}
            y={y - 10}
            size={24}
            font="semiBold"
            anchor="middle"
            colour={INK.muted}
          >
            {label}
          </Words>
        )}
      </G>
    );
  });
}

/** Speed along the lap, in the map's colours. */
export function SpeedBars({ fixes, box }: { fixes: readonly Fix[]; box: Box }) {
  const [first, last, shadeOf] = [fixes[0], fixes[fixes.length - 1], shadeAmong(fixes)];
  const bars = range(SPEED_BARS).map((bar) => {
    const atM = first.odometerM + ((bar + 0.5) / SPEED_BARS) * (last.odometerM - first.odometerM);
    const share = shadeOf(fixes.find(({ odometerM }) => odometerM >= atM) ?? last);
    return { share, colour: heatColour(share) };
  });
  return <Bars box={box} bars={bars} />;
}

/** The quicker a lap, the taller. */
export function LapBars({ laps, best, box }: { laps: readonly Lap[]; best: Lap; box: Box }) {
  const lostMs = (lap: Lap) => scoredMs(lap) - scoredMs(best);
  const spreadMs = clamp(
    Math.max(...laps.filter(isClean).map(lostMs)),
    LEAST_SPREAD_MS,
    Math.max(LEAST_SPREAD_MS, 0.1 * best.timeMs),
  );
  const bars = laps.map((lap) => ({
    share: isClean(lap) ? Math.max(0, 1 - (0.75 * lostMs(lap)) / spreadMs) : 0,
    colour: lap.number === best.number ? INK.best : isClean(lap) ? INK.accent : INK.line,
    label: isClean(lap) && laps.length <= MOST_LAPS_NAMED ? formatTimeOf(lap, scoredMs(lap), 2) : undefined,
  }));
  return <Bars box={box} bars={bars} />;
}
