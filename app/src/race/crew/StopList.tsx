import { newId } from '@rtd/core/base/ids';
import { formatClock, formatLapTime } from '@rtd/core/channels/numbers';
import { isRaceStop, type RaceSpan } from '@rtd/core/race/greenToFlag';
import type { Stint } from '@rtd/core/race/raceStatus';
import { stationaryAccuracy, withWords } from '@rtd/core/race/stops/accuracy';
import { lengthMs, stopSchema, type PitStop } from '@rtd/core/race/stops/stop';
import { compact, partition } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useUnits } from '../../state/preferences';
import { Button, IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useDesk } from '../terms/desk';
import { formatFuel } from '../terms/wording';
import { useEditStop } from './StopSheet';
import { useStopActions } from './useStopActions';

const UNCONFIRMED_AT_ONCE = 8;
const NEW_STOP_MS = 60_000;

interface StopListProps {
  session: Parameters<typeof useEditStop>[0];
  stops: readonly PitStop[];
  stints: readonly Stint[];
  span: RaceSpan;
  isReadOnly?: boolean;
}

const lengthOf = (stop: PitStop) =>
  stop.accuracy === 'exact' ? formatLapTime(lengthMs(stop), 1) : withWords(stop.accuracy, formatClock(lengthMs(stop)));

const stoodFor = (stop: PitStop) => withWords(stationaryAccuracy(stop.accuracy), formatClock(stop.stationaryMs));

const titleOf = (stop: PitStop) => `Lap ${stop.lapNumber} · ${stop.endMs === null ? 'under way' : lengthOf(stop)}`;

function whatHappened(stop: PitStop) {
  const { isFinal, stationaryMs, haltedAtMs } = stop;
  if (isFinal) return 'Did not go out again';
  return haltedAtMs !== null ? 'Halted' : stationaryMs > 0 ? `Halted for ${stoodFor(stop)}` : 'Slow, with no halt';
}

/** The latest first. */
export function StopList({ session, stops, stints, span, isReadOnly }: StopListProps) {
  const { nowMs } = useDesk();
  const units = useUnits();
  const edit = useEditStop(session);
  const { confirm, remove } = useStopActions(session.id);
  const [shownCount, setShownCount] = useState(UNCONFIRMED_AT_ONCE);
  const [confirmed, unconfirmed] = partition([...stops].reverse(), (stop) => stop.confirmed);
  const [inRace, outsideRace] = partition(confirmed, (stop) => isRaceStop(stop, span));

  function detailOf(stop: PitStop) {
    const { endMs, stationaryMs, accuracy, fuel } = stop;
    const driver = stints.find(({ startMs }) => startMs === endMs)?.driver;
    return compact([
      endMs !== null && (stationaryMs > 0 ? `Stationary ${stoodFor(stop)}` : accuracy === 'exact' && 'No halt'),
      fuel && (fuel.addedL === null ? 'Filled up' : `${formatFuel(fuel.addedL, units)} added`),
      driver && `${driver} went out`,
    ]).join(' · ');
  }

  const rowOf = (stop: PitStop) => (
    <ListRow
      key={stop.id}
      title={titleOf(stop)}
      detail={detailOf(stop)}
      onPress={isReadOnly ? undefined : () => edit(stop)}
    />
  );

  function add() {
    const endMs = session.endMs ?? nowMs();
    const times = { startMs: Math.max(session.startMs, endMs - NEW_STOP_MS), endMs, stationaryMs: 0 };
    return edit(stopSchema.parse({ id: newId(), lapNumber: 1, confirmed: true, isByHand: true, ...times }));
  }

  return (
    <>
      <Panel role="group" aria-label="Pit stops" title="Pit stops" gap={0}>
        {inRace.map(rowOf)}
        {inRace.length === 0 && (
          <ListRow title="None yet" tone="muted" detail="A halt in the pits is timed by itself." />
        )}
        {!isReadOnly && (
          <Button
            kind="plain"
            label="Add a missed stop"
            icon={Plus}
            onPress={add}
            style={{ alignSelf: 'flex-start' }}
          />
        )}
      </Panel>
      {outsideRace.length > 0 && (
        <Panel role="group" aria-label="Outside the race" title="Outside the race" gap={0}>
          <Text kind="small">Before the start, after the flag or between outings, so not counted.</Text>
          {outsideRace.map(rowOf)}
        </Panel>
      )}
      {unconfirmed.length > 0 && (
        <Panel role="group" aria-label="Unconfirmed" title="Unconfirmed" gap={0}>
          <Text kind="small">Perhaps a flag or a halt on the circuit. They change neither driver nor fuel.</Text>
          {unconfirmed.slice(0, shownCount).map((stop) => (
            <ListRow
              key={stop.id}
              title={titleOf(stop)}
              detail={whatHappened(stop)}
              trailing={
                !isReadOnly && (
                  <Row gap={0}>
                    <IconButton
                      label={`Confirm ${titleOf(stop)}`}
                      icon={Check}
                      tone="good"
                      onPress={() => confirm(stop)}
                    />
                    <IconButton label={`Remove ${titleOf(stop)}`} icon={Trash} onPress={() => remove(stop)} />
                  </Row>
                )
              }
            />
          ))}
          {unconfirmed.length > shownCount && (
            <Button kind="plain" label="Show earlier ones" onPress={() => setShownCount(4 * shownCount)} />
          )}
        </Panel>
      )}
    </>
  );
}
