import { lineOf, type Frame } from '@rtd/core/analysis/chart/thinning';
import { extentOf, seriesOf } from '@rtd/core/analysis/series';
import { shortDayOf } from '@rtd/core/analysis/sessionList';
import { formatLapTime } from '@rtd/core/channels/numbers';
import { padded } from '@rtd/core/channels/scale';
import type { Visit } from '@rtd/core/season/tracks';
import { Stroked } from '../charts/marks';
import { XyChart } from '../charts/XyChart';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';

/** A date is wider than the numbers that ticks are spaced for. */
const DATE_TICKS = 1.4;

/** `visits` come oldest first, and are drawn evenly apart. */
export function ProgressCharts({ visits, personalBestMs }: { visits: Visit[]; personalBestMs: number }) {
  const theme = useTheme();
  const inSeconds = (msOf: (visit: Visit) => number | undefined) => visits.map((visit) => (msOf(visit) ?? NaN) / 1000);
  const [bests, averages] = [inSeconds(({ timeMs }) => timeMs), inSeconds(({ pace }) => pace?.meanMs)];
  const spreads = inSeconds(({ pace }) => pace?.deviationMs);
  const bySession = {
    across: { from: -0.5, to: visits.length - 0.5 },
    stepAcross: (atLeast: number) => Math.ceil(DATE_TICKS * atLeast),
    formatAcross: (index: number) => (visits[index] ? shortDayOf(visits[index].session) : ''),
  };
  return (
    <>
      <Panel title="Pace" aside={<Text kind="small">Best lap, under the average</Text>} style={{ height: 240 }}>
        <XyChart
          label="Best and average lap of each session"
          {...bySession}
          up={padded(extentOf([...bests, ...averages].filter(Number.isFinite)), 1)}
          formatUp={(seconds, decimals) => formatLapTime(1000 * seconds, decimals)}
        >
          {(frame) => (
            <>
              <Dotted frame={frame} values={averages} colour={theme.outline} />
              <Dotted frame={frame} values={bests} colour={theme.accent} />
              <Dotted
                frame={frame}
                values={bests.map((_, at) => (at === bests.indexOf(personalBestMs / 1000) ? bests[at] : NaN))}
                colour={theme.best}
                size={12}
              />
            </>
          )}
        </XyChart>
      </Panel>
      {spreads.filter(Number.isFinite).length > 1 && (
        <Panel title="Consistency" aside={<Text kind="small">± seconds</Text>} style={{ height: 170 }}>
          <XyChart
            label="Spread of lap times in each session"
            {...bySession}
            up={{ from: 0, to: 1.15 * Math.max(0.1, ...spreads.filter(Number.isFinite)) }}
          >
            {(frame) => <Dotted frame={frame} values={spreads} colour={theme.accent} />}
          </XyChart>
        </Panel>
      )}
    </>
  );
}

function Dotted({
  frame,
  values,
  colour,
  size = 7,
}: {
  frame: Frame;
  values: number[];
  colour: string;
  size?: number;
}) {
  const known = [...values.keys()].filter((index) => Number.isFinite(values[index]));
  const line = seriesOf(
    known,
    known.map((index) => values[index]),
  );
  const dots = seriesOf(
    known.flatMap((index) => [index, index]),
    known.flatMap((index) => [values[index], NaN]),
  );
  return (
    <>
      <Stroked path={lineOf(line, frame)} colour={colour} weight={2} />
      <Stroked path={lineOf(dots, frame)} colour={colour} weight={size} />
    </>
  );
}
