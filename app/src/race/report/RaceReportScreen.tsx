import { dayOf, titleOf } from '@rtd/core/analysis/sessionList';
import { textFile } from '@rtd/core/base/files';
import type { Stint } from '@rtd/core/race/raceStatus';
import type { RaceReport } from '@rtd/core/race/report';
import { reportCsv } from '@rtd/core/race/reportCsv';
import { lengthMs } from '@rtd/core/race/stops/stop';
import type { Session } from '@rtd/core/sessions/session';
import type { Lap } from '@rtd/core/timing/laps/lap';
import { compact, kebabCase } from 'es-toolkit';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useParams } from '../../navigation/routes';
import { MistimedNotice } from '../../sessions/MistimedNotice';
import { WithSession } from '../../sessions/WithSession';
import { useCockpit, useServices } from '../../state/contexts';
import { useUnits } from '../../state/preferences';
import { DriverSheet } from '../../timing/laps/DriverSheet';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useWindowClass } from '../../ui/useWindowClass';
import { StintTimeline } from '../board/StintTimeline';
import { StopList } from '../crew/StopList';
import { driverName } from '../terms/wording';
import { FindAgain } from './FindAgain';
import { PaceTable } from './PaceTable';
import { Totals } from './Totals';
import { useRaceReport } from './useRaceReport';

export function RaceReportScreen() {
  const { sessionId } = useParams<'RaceReport'>();
  return <WithSession id={sessionId}>{(session, laps) => <Report session={session} laps={laps} />}</WithSession>;
}

function Report({ session, laps }: { session: Session; laps: Lap[] }) {
  const { files } = useServices();
  const units = useUnits();
  const { query, progress } = useRaceReport(session);
  const isWide = useWindowClass().size === 'wide';
  const Columns = isWide ? Row : Stack;

  function save(report: RaceReport) {
    const name = `${kebabCase(`${titleOf(session).slice(0, 60)} ${dayOf(session)} race report`)}.csv`;
    return files.save(textFile(name, 'text/csv', reportCsv(report, session.startMs, units)));
  }

  return (
    <Screen
      title="Race report"
      subtitle={`${titleOf(session)} · ${dayOf(session)}`}
      actions={
        query.data && (
          <Button label="CSV" aria-label="Export as CSV" icon={Share} onPress={() => save(query.data.report)} />
        )
      }
    >
      <MistimedNotice sessionId={session.id} />
      <Loaded query={query} progress={progress} what="the race">
        {({ report, events, endMs }) => (
          <>
            <Totals report={report} />
            <StintTimeline {...report.span} stops={events.stops} stints={report.stints} laps={laps} nowMs={endMs} />
            <Columns align={isWide ? 'flex-start' : 'stretch'}>
              <Stack style={isWide && { flex: 2 }}>
                <Pace sessionId={session.id} report={report} />
              </Stack>
              <Stack fill={isWide}>
                <StopList
                  session={{ ...session, endMs }}
                  stops={events.stops}
                  stints={report.stints}
                  span={report.span}
                />
                {session.status === 'complete' && <FindAgain session={session} />}
              </Stack>
            </Columns>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Pace({ sessionId, report: { drivers, stints } }: { sessionId: string; report: RaceReport }) {
  const { nameStint } = useCockpit().editor;
  const [renamed, setRenamed] = useState<Stint>();
  const stintRows = stints.map((stint) => ({
    ...stint,
    name: compact([`Stint ${stint.number}`, stint.driver]).join(' · '),
    drivenMs: lengthMs(stint),
    onRename: () => setRenamed(stint),
  }));
  return (
    <>
      {drivers.some(({ driver }) => driver) && (
        <PaceTable title="Drivers" rows={drivers.map((row) => ({ ...row, name: driverName(row.driver) }))} />
      )}
      <PaceTable title="Stints" rows={stintRows} />
      <Text kind="small">
        Average and consistency are of clean laps at racing pace, so flags and stops do not count.
      </Text>
      {renamed && (
        <DriverSheet
          title={`Driver of stint ${renamed.number}`}
          driver={renamed.driver}
          onChange={(driver) => nameStint(sessionId, renamed, driver)}
          onClose={() => setRenamed(undefined)}
        />
      )}
    </>
  );
}
