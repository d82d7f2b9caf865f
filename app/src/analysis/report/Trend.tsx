import { lineOf } from '@rtd/core/analysis/chart/thinning';
import { extentOf, seriesOf } from '@rtd/core/analysis/series';
import { padded, roundStep } from '@rtd/core/channels/scale';
import { trendOf, type Line } from '@rtd/core/report/cells';
import type { Column, RowKind } from '@rtd/core/report/columns';
import { useState } from 'react';
import { Stroked } from '../../charts/marks';
import { XyChart } from '../../charts/XyChart';
import { Select } from '../../ui/Select';
import { Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';

const ACROSS: Record<RowKind, string> = {
  lap: 'By lap, without in and out laps.',
  corner: 'By corner, in the order driven.',
  outing: 'By outing.',
  season: 'By session, oldest first.',
};

interface TrendProps {
  lines: Line[];
  columns: Column[];
  by: RowKind;
  isReading: boolean;
}

export function Trend({ lines, columns, by, isReading }: TrendProps) {
  const theme = useTheme();
  const [chosenId, choose] = useState<string>();
  const index = Math.max(
    0,
    columns.findIndex(({ id }) => id === chosenId),
  );
  const { id, title, units, precision, format } = columns[index];
  const { points, places, fit: fitted } = trendOf(lines, index);
  // Corners follow one another round the track, and not in time.
  const fit = by === 'corner' ? undefined : fitted;
  const dotsOf = (some: typeof points) =>
    seriesOf(
      some.flatMap(({ place }) => [place, place]),
      some.flatMap(({ value }) => [value, NaN]),
    );
  const weight = points.length > 60 ? 4 : 8;
  const line = fit && seriesOf([places.from, places.to], [fit.first, fit.last]);
  return (
    <Stack gap="xs" style={{ marginTop: space.s }}>
      <Select
        label="Trend of"
        hideLabel
        options={columns.map((column) => ({ value: column.id, label: column.title }))}
        value={id}
        onChange={choose}
      />
      {isReading || points.length === 0 ? (
        <Text tone="muted">{isReading ? 'Reading…' : 'No values to draw.'}</Text>
      ) : (
        <>
          <Text kind="small">
            {ACROSS[by]}
            {fit && ` The line runs from ${format(fit.first)} to ${`${format(fit.last)} ${units}`.trim()}.`}
          </Text>
          <Stack style={{ height: 180 }}>
            <XyChart
              label={`Trend of ${title}`}
              across={{ from: places.from - 0.5, to: places.to + 0.5 }}
              up={padded(
                extentOf(
                  points.map(({ value }) => value),
                  line?.y ?? [],
                ),
                4 / 10 ** precision,
              )}
              stepAcross={(atLeast) => roundStep(Math.max(1, atLeast))}
            >
              {(frame) => (
                <>
                  {line && <Stroked path={lineOf(line, frame)} colour={theme.muted} weight={1.5} />}
                  <Stroked path={lineOf(dotsOf(points), frame)} colour={theme.accent} weight={weight} />
                  <Stroked
                    path={lineOf(dotsOf(points.filter(({ unusual }) => unusual)), frame)}
                    colour={theme.warn}
                    weight={1.5 * weight}
                  />
                </>
              )}
            </XyChart>
          </Stack>
        </>
      )}
    </Stack>
  );
}
