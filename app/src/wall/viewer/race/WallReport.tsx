import type { SessionRecord } from '@rtd/core/engine/results';
import { createFuelLog, NO_SENSORS } from '@rtd/core/race/fuel/fuelLog';
import { raceReport } from '@rtd/core/race/report';
import { recordOnWall } from '@rtd/core/wall/race/foresee';
import { recordOf } from '@rtd/core/wall/viewer/archive';
import type { ArchivedSession } from '@rtd/core/wall/wire/downlink';
import { useQuery } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useMemo, useState, type ReactNode } from 'react';
import { ReportBody, SaveReport } from '../../../race/report/ReportBody';
import { useDesk, useRace } from '../../../race/terms/desk';
import { useLive, useLiveEvery } from '../../../state/live';
import { OF_SAMPLES, useStoredJob } from '../../../state/storedJob';
import { Button, IconButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Loaded } from '../../../ui/Loaded';
import { Notice } from '../../../ui/Notice';
import { Progress } from '../../../ui/Progress';
import { Screen } from '../../../ui/Screen';
import { ChoiceSheet } from '../../../ui/Select';
import { Row } from '../../../ui/stacks';
import { useWall, type CarPanelProps } from '../context';
import { sessionTitle } from '../sessionTitle';
import { useCorrectedReader } from '../useCorrectedReader';

const RUNNING_EVERY_MS = 10_000;

/** The race report, from the server's copy of any of the car's sessions. */
export function WallReport({ car }: CarPanelProps) {
  const { archive } = useWall();
  const [chosenId, setChosenId] = useState<string>();
  const [isChoosing, setChoosing] = useState(false);
  const [latestId, runningId] = [useLive(useDesk().sessionId), useRace(({ session }) => session?.id)];
  const latest = useLive(car.race.record);
  const query = useQuery({
    queryKey: ['wallReport', car.id, chosenId ?? latestId, runningId],
    gcTime: 0,
    async queryFn() {
      const sessions = (await archive.sessions()).filter(({ carId }) => carId === car.id);
      const session = sessions.find(({ id }) => id === (chosenId ?? latestId)) ?? sessions.at(0);
      if (!session) return null;
      const [pages, entries] = await Promise.all([archive.pages(session.id), archive.entries(session.id)]);
      return { sessions, session, record: recordOnWall(recordOf(pages), entries, false) };
    },
  });
  if (!query.data) {
    return (
      <Screen title="Race report">
        <Loaded query={query} what="the race">
          {() => <EmptyState icon={ClipboardList} title="No sessions yet" detail="One begins when the car moves." />}
        </Loaded>
      </Screen>
    );
  }
  const { sessions, session, record } = query.data;
  return (
    <Report key={session.id} car={car} session={session} record={session.id === latestId ? latest : record}>
      <IconButton label="Sessions" icon={CalendarClock} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <ChoiceSheet
          label="Sessions"
          options={sessions.map((each) => ({ value: each.id, label: sessionTitle(each) }))}
          value={session.id}
          onChange={setChosenId}
          onClose={() => setChoosing(false)}
        />
      )}
    </Report>
  );
}

interface ReportProps extends CarPanelProps {
  session: ArchivedSession;
  record: SessionRecord;
  children: ReactNode;
}

function Report({ car, session, record, children }: ReportProps) {
  const [desk, reader] = [useDesk(), useCorrectedReader(car)];
  const { id, startMs } = session;
  const isLatest = useLive(desk.sessionId) === id;
  const endMs = useLiveEvery(RUNNING_EVERY_MS, (state) =>
    desk.race(state).session?.id === id ? desk.clock(state) : session.endMs,
  );

  // A day's samples take a while to fetch, and only the fuel figures wait for them.
  const fuel = useStoredJob({
    ...OF_SAMPLES,
    queryKey: ['wallFuelLog', id, session.endMs],
    async read(job) {
      const log = createFuelLog(startMs);
      await log.read(reader, id, { fromMs: startMs, toMs: session.endMs }, job);
      return log;
    },
  });
  const report = useMemo(
    () => raceReport({ startMs, endMs }, record, fuel.data ?? NO_SENSORS),
    [startMs, endMs, record, fuel.data],
  );
  return (
    <Screen
      title="Race report"
      subtitle={sessionTitle(session)}
      actions={
        <Row gap={0}>
          {children}
          {!fuel.isPending && (
            <SaveReport report={report} startMs={startMs} title={`Car ${car.number} ${sessionTitle(session)}`} />
          )}
        </Row>
      }
    >
      {fuel.progress !== undefined && <Progress label="Reading the fuel sensors" fraction={fuel.progress} />}
      {fuel.isError && (
        <Notice tone="warn" title="The fuel sensors could not be read" detail={fuel.error.message}>
          <Button label="Try again" onPress={() => fuel.refetch()} />
        </Notice>
      )}
      <ReportBody
        session={{ id, startMs, endMs }}
        report={report}
        record={record}
        isReadOnly={!isLatest || desk.role === 'viewer'}
      />
    </Screen>
  );
}
