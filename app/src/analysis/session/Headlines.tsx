import { countOf, formatDelta, formatLapTime, formatNumber } from '@rtd/core/channels/numbers';
import { bestLap, theoreticalBest } from '@rtd/core/timing/laps/bests';
import { consistencyOf } from '@rtd/core/timing/laps/consistency';
import { decimalsOf, formatTimeOf, courseOf, isClean, lapWord, scoredMs, type Lap } from '@rtd/core/timing/laps/lap';
import { groupBy, uniq, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { Headline } from '../../ui/Headline';
import { Segmented } from '../../ui/Segmented';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';

/** One driver's at a time, beginning with whoever has the fastest lap. */
export function Headlines({ laps }: { laps: readonly Lap[] }) {
  const [picked, setPicked] = useState<string | null>();
  const options = uniqBy(laps, ({ driverId }) => driverId).map(({ driverId, driver }) => ({
    value: driverId,
    label: driver ?? 'Not named',
  }));
  if (options.length <= 1) return <ByCourse laps={laps} />;
  const { driverId } = laps.find((lap) => lap.driverId === picked) ?? bestLap(laps) ?? laps[0];
  return (
    <>
      <Segmented label="Driver" hideLabel options={options} value={driverId} onChange={setPicked} />
      <ByCourse laps={laps.filter((lap) => lap.driverId === driverId)} />
    </>
  );
}

/** Each course or direction has its own. */
function ByCourse({ laps }: { laps: readonly Lap[] }) {
  return Object.entries(groupBy(laps, courseOf)).map(([course, onCourse]) => {
    const [{ courseName }] = onCourse;
    return courseName ? (
      <Stack key={course} role="group" aria-label={courseName} gap="xs">
        <Text kind="heading">{courseName}</Text>
        <Figures laps={onCourse} />
      </Stack>
    ) : (
      <Figures key={course} laps={onCourse} />
    );
  });
}

function whyNoIdeal(laps: readonly Lap[], word: string) {
  const split = laps.filter(({ sectorMs }) => sectorMs.length > 0);
  if (split.length === 0) return 'Needs sectors';
  if (split.some(isClean)) return `Needs a ${word} without cones`;
  return laps.some(isClean) ? `Needs a clean ${word} with every split` : `Needs a clean ${word}`;
}

function Figures({ laps }: { laps: readonly Lap[] }) {
  const best = bestLap(laps);
  const ideal = theoreticalBest(laps);
  const pace = consistencyOf(laps);
  const sources = uniq(ideal?.sectors.map(({ lapNumber }) => lapNumber) ?? []);
  const word = lapWord(laps[0]).toLowerCase();
  const idealNote = `from ${word}${sources.length > 1 ? 's' : ''} ${sources.join(', ')}`;
  const paceNote = pace ? `${countOf(pace.count, word)} at racing pace` : `Needs three racing ${word}s`;
  return (
    <Row wrap align="stretch">
      <Headline
        label={`Best ${word}`}
        tone="best"
        value={best && formatTimeOf(best, scoredMs(best))}
        note={best ? `${lapWord(best)} ${best.number}` : `No clean ${word}`}
      />
      <Headline
        label="Theoretical best"
        value={ideal && formatLapTime(ideal.timeMs, decimalsOf(laps))}
        note={
          ideal && best
            ? `${formatDelta(ideal.timeMs - scoredMs(best), decimalsOf(laps, 2))}, ${idealNote}`
            : whyNoIdeal(laps, word)
        }
      />
      <Headline label="Average" value={pace && formatLapTime(pace.meanMs, decimalsOf(laps))} note={paceNote} />
      <Headline
        label="Consistency"
        value={pace && `±${formatNumber(pace.deviationMs / 1000, decimalsOf(laps, 2))} s`}
        note={pace ? 'Around the average' : paceNote}
      />
    </Row>
  );
}
