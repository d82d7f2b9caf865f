import { driversPreference } from '@rtd/core/garage/drivers';
import { authorName, describeEdit } from '@rtd/core/wall/race/describeEdit';
import { crewNamePreference, LONGEST_CREW_NAME, type LoggedEdit } from '@rtd/core/wall/wire/raceEdits';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useLive } from '../../../state/live';
import { usePreference, useUnits } from '../../../state/preferences';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/Loaded';
import { Panel } from '../../../ui/Panel';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/stacks';
import { TextField } from '../../../ui/TextField';
import { useSavingField } from '../../../ui/useSettingsForm';
import type { CarPanelProps } from '../context';
import { ofCar } from '../wallState';

const AT_ONCE = 30;

/** Who changed what of the race, newest first. */
export function ChangeLog({ car }: CarPanelProps) {
  const units = useUnits();
  const name = useSavingField(crewNamePreference.schema, ...usePreference(crewNamePreference));
  const [drivers] = usePreference(driversPreference);
  const [shownCount, setShownCount] = useState(AT_ONCE);
  const version = useLive(ofCar(car, ({ state }) => state.race.version));
  const query = useQuery({
    queryKey: ['raceLog', car.id, version],
    queryFn: car.race.log,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function rowsOf(edits: LoggedEdit[]) {
    const { sessionId, record } = car.state.get();
    const told = edits.flatMap((edit) => {
      const lines = describeEdit(edit, {
        units,
        drivers,
        laps: edit.sessionId === sessionId ? record.laps : undefined,
      });
      return lines.length > 0 ? { edit, words: lines.join('\n') } : [];
    });
    if (told.length === 0)
      return (
        <EmptyState
          icon={ScrollText}
          title="No changes yet"
          detail="Whatever the crew or the car’s phone changes of the race is listed here."
        />
      );
    return (
      <Panel role="group" aria-label="Log" gap={0}>
        {told.slice(0, shownCount).map((row) => (
          <Change key={row.edit.id} car={car} {...row} />
        ))}
        {told.length > shownCount && (
          <Button kind="plain" label="Show earlier ones" onPress={() => setShownCount(4 * shownCount)} />
        )}
      </Panel>
    );
  }

  return (
    <Screen title="Changes" narrow>
      <Panel>
        <TextField
          label="Your name"
          help="It goes with the changes that you make."
          maxLength={LONGEST_CREW_NAME}
          {...name}
        />
      </Panel>
      <Loaded query={query} what="the changes">
        {rowsOf}
      </Loaded>
    </Screen>
  );
}

function Change({ car, edit, words }: CarPanelProps & { edit: LoggedEdit; words: string }) {
  const when = DateTime.fromMillis(edit.utcMs).toFormat('ccc d LLL, HH:mm:ss');
  return (
    <ListRow
      title={words}
      tone={edit.isUndone ? 'muted' : undefined}
      detail={compact([authorName(edit.author), when, edit.isUndo && 'an undo', edit.isUndone && 'undone']).join(' · ')}
      trailing={
        <Row>
          {!edit.isInCar && <Chip label="Not in the car" tone="warn" />}
          {car.race.canUndo(edit) && (
            <Button label="Undo" aria-label={`Undo ${words}`} onPress={() => car.race.undo(edit)} />
          )}
        </Row>
      }
    />
  );
}
