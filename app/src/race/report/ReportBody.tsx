import { textFile } from '@rtd/core/base/files';
import type { SessionRecord } from '@rtd/core/engine/results';
import type { Stint } from '@rtd/core/race/raceStatus';
import type { RaceReport } from '@rtd/core/race/report';
import { reportCsv } from '@rtd/core/race/reportCsv';
import { lengthMs } from '@rtd/core/race/stops/stop';
import { compact, kebabCase } from 'es-toolkit';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../state/contexts';
import { useUnits } from '../../state/preferences';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useWindowClass } from '../../ui/useWindowClass';
import { StintTimeline } from '../board/StintTimeline';
import { ChooseDriver } from '../crew/ChooseDriver';
import { StopList } from '../crew/StopList';
import { useDesk } from '../terms/desk';
import { driverName } from '../terms/wording';
import { FlagsAndPositions } from './FlagsAndPositions';
import { PaceTable } from './PaceTable';
import { Totals } from './Totals';

interface ReportBodyProps {
  session: { id: string; startMs: number; endMs: number };
  record: SessionRecord;
  report: RaceReport;
  isReadOnly?: boolean;
  /** Goes under the stops. */
  children?: ReactNode;
}

/** The report, on a device or on the pit wall. */
export function ReportBody(props: ReportBodyProps) {
  const { session, record, report, isReadOnly, children } = props;
  const { stops, laps } = record.results;
  const isWide = useWindowClass().size === 'wide';
  const Columns = isWide ? Row : Stack;
  return (
    <>
      <Totals report={report} />
      <StintTimeline {...report.span} stops={stops} stints={report.stints} laps={laps} nowMs={session.endMs} />
      <FlagsAndPositions {...report.official} />
      <Columns align={isWide ? 'flex-start' : 'stretch'}>
        <Stack style={isWide && { flex: 2 }}>
          <Pace {...props} />
        </Stack>
        <Stack fill={isWide}>
          <StopList session={session} stops={stops} stints={report.stints} span={report.span} isReadOnly={isReadOnly} />
          {children}
        </Stack>
      </Columns>
    </>
  );
}

export function SaveReport({ report, startMs, title }: { report: RaceReport; startMs: number; title: string }) {
  const [{ files }, units] = [useServices(), useUnits()];
  const save = () =>
    files.save(textFile(`${kebabCase(`${title} race report`)}.csv`, 'text/csv', reportCsv(report, startMs, units)));
  return <Button label="CSV" aria-label="Export as CSV" icon={Share} onPress={save} />;
}

function Pace({ session, report: { drivers, stints }, isReadOnly }: ReportBodyProps) {
  const { nameStint } = useDesk().editor;
  const [renamed, setRenamed] = useState<Stint>();
  const stintRows = stints.map((stint) => ({
    ...stint,
    name: compact([`Stint ${stint.number}`, stint.driver]).join(' · '),
    drivenMs: lengthMs(stint),
    onRename: isReadOnly ? undefined : () => setRenamed(stint),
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
        <ChooseDriver
          title={`Driver of stint ${renamed.number}`}
          driver={renamed.driver}
          onChange={(driver) => nameStint(session.id, renamed, driver)}
          onClose={() => setRenamed(undefined)}
        />
      )}
    </>
  );
}
