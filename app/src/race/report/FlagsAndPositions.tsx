import { leftOf, lineOf } from '@rtd/core/analysis/chart/thinning';
import { extentOf, seriesOf } from '@rtd/core/analysis/series';
import { countOf, formatClock } from '@rtd/core/channels/numbers';
import { clockStep } from '@rtd/core/channels/scale';
import { FLAG_NAMES, isCaution } from '@rtd/core/race/flags';
import type { RaceReport } from '@rtd/core/race/report';
import { lengthMs } from '@rtd/core/race/stops/stop';
import { compact, sumBy } from 'es-toolkit';
import { Rect } from 'react-native-svg';
import { Stroked } from '../../charts/marks';
import { XyChart } from '../../charts/XyChart';
import { LapChecks } from '../../official/Checks';
import { Chip } from '../../ui/Chip';
import { FLAG_TONES } from '../../ui/flagTones';
import { Panel } from '../../ui/Panel';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const MINUTE_MS = 60_000;
const FEWEST_PLACES_SHOWN = 8;

type Official = RaceReport['official'];

/** Nothing for a race with neither official timing nor a flag set by the crew. */
export function FlagsAndPositions(official: Official) {
  const hasPositions = official.laps.some(({ position }) => position !== null);
  if (official.flags.length === 0 && !hasPositions) return null;
  return (
    <Row wrap align="stretch">
      {hasPositions && <PositionChart {...official} />}
      <Flags {...official} />
    </Row>
  );
}

function PositionChart({ startMs, endMs, flags, laps }: Official) {
  const theme = useTheme();
  const placed = laps.filter(({ position }) => position !== null);
  const minuteOf = (atMs: number) => Math.max(0, atMs - startMs) / MINUTE_MS;
  // First place is at the top.
  const lineFor = (place: 'position' | 'classPosition') =>
    seriesOf(
      placed.map(({ atMs }) => minuteOf(atMs)),
      placed.map((lap) => -(lap[place] ?? NaN)),
    );
  const { to: worst } = extentOf(placed.map(({ position }) => position!));
  const [first, last] = [placed[0], placed[placed.length - 1]];
  const inClass = last.classPosition !== null && `P${last.classPosition} in class`;
  return (
    <Panel
      role="group"
      aria-label="Position"
      title="Position at the line, by minute"
      style={{ flexGrow: 2, flexBasis: 280 }}
    >
      <Row wrap>
        {inClass && <Chip tone="accent" label={inClass} />}
        <Chip tone="text" label={`P${last.position} overall`} />
        {last.laps !== null && <Text kind="small">after {countOf(last.laps, 'official lap')}</Text>}
      </Row>
      <Stack style={{ height: 200, flexGrow: 1 }}>
        <XyChart
          label={compact([`Position through the race, from P${first.position} to P${last.position}`, inClass]).join(
            ', ',
          )}
          across={{ from: 0, to: Math.max(1, minuteOf(Math.max(endMs, last.atMs))) }}
          up={{ from: -Math.max(worst, FEWEST_PLACES_SHOWN) - 0.5, to: -0.5 }}
          stepAcross={clockStep}
          formatUp={(place) => `P${-place}`}
        >
          {(frame) => (
            <>
              {flags
                .filter(({ flag }) => isCaution(flag))
                .map((spell) => {
                  const [left, right] = [spell.startMs, spell.endMs].map((atMs) => leftOf(minuteOf(atMs), frame));
                  const fill = theme[FLAG_TONES[spell.flag]];
                  return (
                    <Rect
                      key={spell.startMs}
                      x={left}
                      width={right - left}
                      height={frame.height}
                      fill={fill}
                      fillOpacity={0.22}
                    />
                  );
                })}
              <Stroked path={lineOf(lineFor('position'), frame)} colour={theme.text} weight={1.5} />
              <Stroked path={lineOf(lineFor('classPosition'), frame)} colour={theme.accent} weight={3} />
            </>
          )}
        </XyChart>
      </Stack>
    </Panel>
  );
}

function Flags(official: Official) {
  const { startMs, flags, check } = official;
  const cautions = flags.filter(({ flag }) => isCaution(flag));
  const unknownMs = lengthMs(official) - sumBy(flags, (spell) => lengthMs(spell));
  return (
    <Panel role="group" aria-label="Flags" title="Flags" style={{ flexGrow: 1, flexBasis: 240 }}>
      {cautions.map((spell) => (
        <Row key={spell.startMs} wrap>
          <Chip tone={FLAG_TONES[spell.flag]} label={FLAG_NAMES[spell.flag]} />
          <Text style={{ flexGrow: 1, flexBasis: 160 }}>
            {compact([
              `From ${formatClock(spell.startMs - startMs)}, for ${formatClock(lengthMs(spell))}`,
              countOf(spell.laps, 'lap'),
              spell.by === 'crew' && 'set by the crew',
            ]).join(' · ')}
          </Text>
        </Row>
      ))}
      {cautions.length === 0 && <Text>No yellow or red flag was heard of.</Text>}
      {unknownMs >= MINUTE_MS && (
        <Text kind="small">The flag is not known for {formatClock(unknownMs)} of the race.</Text>
      )}
      <LapChecks {...check} />
    </Panel>
  );
}
