import { countOf, formatClock } from '@rtd/core/channels/numbers';
import { FLAG_NAMES, type Flag } from '@rtd/core/race/flags';
import { clockCheckFor, lapCheckFor, setFlagByHand } from '@rtd/core/wall/viewer/officialForCar';
import { compact } from 'es-toolkit';
import { useEffect } from 'react';
import { Check, LapChecks } from '../../../official/Checks';
import { useLive, useLiveStore } from '../../../state/live';
import { Button } from '../../../ui/Button';
import { FLAG_TONES } from '../../../ui/flagTones';
import { Segmented } from '../../../ui/Segmented';
import { Stack } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import type { CarPanelProps } from '../context';
import { useFlag, useIsCrew, useOfficial } from './useOfficial';

const BY_HAND: { value: Flag; label: string }[] = [
  { value: 'green', label: 'Green' },
  { value: 'yellow', label: 'Yellow' },
  { value: 'red', label: 'Red' },
  { value: 'finish', label: 'Finish' },
];

/** The flag, the official clock, and how the timekeeper's figures compare with ours. */
export function FlagAndChecks({ car }: CarPanelProps) {
  const { run } = useOfficial(car);
  const { flag = 'none', by } = useFlag(car) ?? {};
  const isCrew = useIsCrew();
  const { raceMs = 0, timeToGoMs, lapsToGo } = run?.heartbeat ?? {};
  const notes = {
    feed: [
      run?.name,
      formatClock(raceMs),
      timeToGoMs && `${formatClock(timeToGoMs)} to go`,
      lapsToGo && `${countOf(lapsToGo, 'lap')} to go`,
    ],
    crew: ['Set by the crew'],
    nobody: [run ? 'Official timing gives none' : 'No official timing'],
  };
  return (
    <Stack>
      <Stack gap={0}>
        <Text kind="value" role="status" tone={FLAG_TONES[flag]}>
          {FLAG_NAMES[flag]}
        </Text>
        <Text kind="small">{compact(notes[by ?? 'nobody']).join(' · ')}</Text>
      </Stack>
      {isCrew && by !== 'feed' && <ByHand flag={flag} />}
      {run && <Checks car={car} />}
    </Stack>
  );
}

function ByHand({ flag }: { flag: Flag }) {
  const cars = useLive(({ pitWall }) => pitWall.team?.cars);
  useEffect(() => cars?.forEach((car) => car.race.follow()), [cars]);
  return (
    <Segmented
      label="Set the flag"
      hideLabel
      options={BY_HAND}
      value={flag}
      onChange={(chosen) => setFlagByHand(cars ?? [], chosen)}
    />
  );
}

/** Worked out as the panel is drawn, which each heartbeat brings about. */
function Checks({ car }: CarPanelProps) {
  const { officialTiming, monotonicMs } = useLiveStore().getState();
  const clock = clockCheckFor(officialTiming, car, monotonicMs);
  const isCrew = useIsCrew();
  return (
    <>
      {clock && <Check agrees={clock.agrees}>{clockWords(clock)}</Check>}
      {isCrew && clock?.official && !clock.agrees && (
        <Button label="Use the official clock" onPress={() => car.race.crew.setRaceClock(clock.official)} />
      )}
      <LapChecks {...lapCheckFor(officialTiming, car, monotonicMs)} />
    </>
  );
}

function clockWords({ agrees, endsLateByMs }: NonNullable<ReturnType<typeof clockCheckFor>>) {
  if (endsLateByMs === null) return 'Our race clock is not set.';
  if (agrees) return 'Our race clock agrees with the official one.';
  return `Our race clock runs out ${formatClock(Math.abs(endsLateByMs))} ${endsLateByMs > 0 ? 'after' : 'before'} the official one.`;
}
