import { lineOf } from '@rtd/core/analysis/chart/thinning';
import { extentOf, seriesOf } from '@rtd/core/analysis/series';
import { formatLapTime } from '@rtd/core/channels/numbers';
import { padded, roundStep } from '@rtd/core/channels/scale';
import { courseOf, isClean, lapWord, scoredMs, type Lap } from '@rtd/core/timing/laps/lap';
import { clamp, median, uniq } from 'es-toolkit';
import { Stroked } from '../../charts/marks';
import { XyChart } from '../../charts/XyChart';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** A pit stop would flatten every racing lap, so slower laps than this sit at the top. */
const SLOWEST_SHOWN = 1.15;

export function LapTimeChart({ laps }: { laps: readonly Lap[] }) {
  const theme = useTheme();
  const secondsOf = (lap: Lap) => scoredMs(lap) / 1000;
  const times = (laps.some(isClean) ? laps.filter(isClean) : laps).map(secondsOf);
  const { from, to } = extentOf(times);
  const up = padded({ from, to: Math.min(to, median(times) * SLOWEST_SHOWN) }, 1);
  const isUsual = (lap: Lap) => isClean(lap) && secondsOf(lap) <= up.to;
  const heightOf = (lap: Lap) => clamp(secondsOf(lap), up.from, up.to);

  const lineOn = (course: string) =>
    seriesOf(
      laps.map(({ number }) => number),
      laps.map((lap) => (isUsual(lap) && courseOf(lap) === course ? heightOf(lap) : NaN)),
    );
  const dotsOf = (chosen: Lap[]) =>
    seriesOf(
      chosen.flatMap(({ number }) => [number, number]),
      chosen.flatMap((lap) => [heightOf(lap), NaN]),
    );
  const weight = laps.length > 60 ? 3 : 8;
  const note = !laps.every(isUsual) && <Text kind="small">Grey: not clean, or off the scale</Text>;
  return (
    <Panel title={`${lapWord(laps[0])} times`} aside={note} style={{ flexGrow: 1, minHeight: 220 }}>
      <XyChart
        label="Lap time against lap number"
        across={{ from: laps[0].number - 0.5, to: laps[laps.length - 1].number + 0.5 }}
        up={up}
        stepAcross={(atLeast) => roundStep(Math.max(1, atLeast))}
        formatUp={(seconds, decimals) => formatLapTime(seconds * 1000, decimals)}
      >
        {(frame) => (
          <>
            {uniq(laps.map(courseOf)).map((course) => (
              <Stroked key={course} path={lineOf(lineOn(course), frame)} colour={theme.accent} weight={weight / 4} />
            ))}
            <Stroked
              path={lineOf(dotsOf(laps.filter((lap) => !isUsual(lap))), frame)}
              colour={theme.outline}
              weight={weight}
            />
            <Stroked path={lineOf(dotsOf(laps.filter(isUsual)), frame)} colour={theme.accent} weight={weight} />
            <Stroked
              path={lineOf(dotsOf(laps.filter(({ isBest }) => isBest)), frame)}
              colour={theme.best}
              weight={12}
            />
          </>
        )}
      </XyChart>
    </Panel>
  );
}
