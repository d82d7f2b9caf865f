import { compareLaps } from '@rtd/core/analysis/comparison';
import { describeSession } from '@rtd/core/analysis/sessionList';
import { sessionNameOf } from '@rtd/core/analysis/sessionName';
import type { SessionLap } from '@rtd/core/analysis/stretch';
import { countOf, formatLapTime } from '@rtd/core/channels/numbers';
import { modelChoice, readModel, type ModelChoice } from '@rtd/core/coach/model';
import { readTellingLaps, type Practice } from '@rtd/core/coach/practice';
import { describeModel } from '@rtd/core/coach/wording';
import { isDrivenAlike } from '@rtd/core/sessions/rivals';
import type { Session } from '@rtd/core/sessions/session';
import { lapWord } from '@rtd/core/timing/laps/lap';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import { compact, partition, sortBy, uniqWith, upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { useCockpit } from '../../state/contexts';
import { usePreference } from '../../state/preferences';
import { allSessions, useStored } from '../../state/stored';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Select, SelectBox } from '../../ui/Select';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';

const OWN_PASSES = 'Your own quicker passes';
const FASTEST_OFFERED = 30;

interface ModelProps {
  session: Session;
  practice: Practice;
}

/** Shows and changes whom the driver is held against. */
export function ModelButton(props: ModelProps) {
  const { session, practice } = props;
  const [isOpen, setOpen] = useState(false);
  const { data: shown = '' } = useStored({
    queryKey: ['modelName', session.id, practice.id],
    follows: ({ to, owner }) => to === 'shelf' && owner === session.id,
    async read(storage) {
      const model = await readModel(storage, practice);
      return model ? upperFirst(describeModel(model)) : OWN_PASSES;
    },
  });
  return (
    <>
      <SelectBox label="Against" shown={shown} onPress={() => setOpen(true)} />
      {isOpen && <ModelSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function ModelSheet({ session, practice, onClose }: ModelProps & { onClose(): void }) {
  const { clock, entries, sessions } = useCockpit();
  const [hidesTimes] = usePreference(hideTimesPreference);
  const [sessionId, setSessionId] = useState(session.id);
  const timed = (useStored(allSessions).data ?? []).filter(
    ({ lapCount, status }) => lapCount > 0 && !(hidesTimes && status === 'recording'),
  );
  const query = useStored({
    queryKey: ['tellingLaps', sessionId],
    read: ({ documents }) => readTellingLaps(documents, sessionId),
  });
  const shelf = entries.of(modelChoice, session.id);
  const [own] = practice.ownLaps;

  async function choose(lap: SessionLap, takes: ModelChoice['takes']) {
    // Another layout rejects here, which tells the user why.
    await compareLaps(sessions, [own, lap], practice.laps, undefined, { clock });
    await shelf.put({ sessionId, atMs: lap.halfwayMs, takes });
    onClose();
  }

  async function forget() {
    await shelf.replaceAll([]);
    onClose();
  }

  function rowsOf(laps: SessionLap[]) {
    const fastest = sortBy(laps, ['timeMs']);
    const drivers = uniqWith(fastest, isDrivenAlike).filter(
      (lap) => sessionId !== session.id || !isDrivenAlike(lap, own),
    );
    return (
      <Stack gap={0}>
        {laps.length === 0 && <Text tone="muted">That session has no clean lap with GPS positions.</Text>}
        {drivers.map((best) => (
          <ListRow
            key={best.number}
            tone="accent"
            title={best.driver ?? 'That session’s driver'}
            detail={compact([
              best.courseName,
              `What is usual in ${countOf(laps.filter((lap) => isDrivenAlike(lap, best)).length, lapWord(best).toLowerCase())}`,
            ]).join(' · ')}
            onPress={() => choose(best, 'driver')}
          />
        ))}
        {fastest.slice(0, FASTEST_OFFERED).map((lap) => (
          <ListRow
            key={lap.number}
            title={`${lapWord(lap)} ${lap.number}`}
            detail={compact([formatLapTime(lap.timeMs), lap.driver, lap.courseName]).join(' · ')}
            onPress={() => choose(lap, 'lap')}
          />
        ))}
      </Stack>
    );
  }

  const options = partition(timed, ({ trackId }) => trackId === session.trackId)
    .flat()
    .map((each) => ({ value: each.id, label: sessionNameOf(each), detail: describeSession(each) }));
  return (
    <Sheet title="Coach against" onClose={onClose} footer={<Button label={OWN_PASSES} onPress={forget} />}>
      {options.length > 1 && <Select label="Session" options={options} value={sessionId} onChange={setSessionId} />}
      <Loaded query={query} what="laps">
        {rowsOf}
      </Loaded>
    </Sheet>
  );
}
