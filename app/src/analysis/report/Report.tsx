import { textFile } from '@rtd/core/base/files';
import type { Channel } from '@rtd/core/channels/channel';
import { countOf } from '@rtd/core/channels/numbers';
import { csvOf, readLines, sortedBy, type Line } from '@rtd/core/report/cells';
import { columnsOf, type Column, type ReportPlan, type RowKind } from '@rtd/core/report/columns';
import type { ReportRow } from '@rtd/core/report/rows';
import type { SampleReader } from '@rtd/core/sessions/session';
import { sheetFor } from '@rtd/core/workbook/readyMade';
import { keepPreviousData } from '@tanstack/react-query';
import { kebabCase } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useServices } from '../../state/contexts';
import { useUnits } from '../../state/preferences';
import { OF_SAMPLES, useStoredJob } from '../../state/storedJob';
import { Button, IconButton } from '../../ui/Button';
import { Failure } from '../../ui/EmptyState';
import { Progress } from '../../ui/Progress';
import { Segmented } from '../../ui/Segmented';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { useJob } from '../../ui/useJob';
import { ReportTable, type Sorting } from './ReportTable';
import { Trend } from './Trend';
import { useGoToMoment } from './useGoToMoment';
import { useRows, type Reported } from './useRows';

const PAGE = 20;
const KIND_NAMES: Record<RowKind, string> = { lap: 'Laps', corner: 'Corners', outing: 'Outings', season: 'Season' };

interface ReportProps extends Reported {
  title: string;
  /** Begins each row's name, for screen readers. */
  rowName: string;
  /** Already limited by the plan's formula, which its key then tells of. */
  reader: SampleReader;
  readerKey?: string;
  channels: readonly Channel[];
  plan: ReportPlan;
  onPlan(plan: ReportPlan): unknown;
  /** For a moment of this session. Without, its workbook is opened. */
  goTo?(atMs: number, sheetId?: string): unknown;
}

interface View {
  by: RowKind;
  page?: number;
  sorting?: Sorting;
  onlyAlarms?: boolean;
}

const placeOf = ({ sessionId, fromMs, toMs }: ReportRow) => `${sessionId} ${fromMs} ${toMs}`;

/** What was last read, for these rows and columns. Whatever is new to it has no value yet. */
function linesAmong(read: { lines: Line[]; ids: string[] } | undefined, rows: ReportRow[], columns: Column[]): Line[] {
  const cellsAt = new Map(read?.lines.map(({ row, cells }) => [placeOf(row), cells]));
  const places = columns.map(({ id, units }) => read?.ids.indexOf(id + units) ?? -1);
  return rows.map((row) => ({ row, cells: places.map((place) => cellsAt.get(placeOf(row))?.[place] ?? null) }));
}

/** Statistics by row. A long session or season is read a page at a time, until it is sorted or its trend is drawn. */
export function Report({ title, rowName, reader, readerKey, channels, plan, onPlan, goTo, ...reported }: ReportProps) {
  const [units, { files }, exporting, open] = [useUnits(), useServices(), useJob(), useGoToMoment()];
  const { whole, comparison, alarms = [] } = reported;
  const { kinds, by, rows: everyRow } = useRows(reported, plan.by);
  const [kept, setView] = useState<View>({ by });
  const view = kept.by === by ? kept : { by };
  const [showsTrend, setShowsTrend] = useState(false);

  const columns = columnsOf(channels, plan, units);
  const rows = view.onlyAlarms ? everyRow.filter((row) => row.alarms.length > 0) : everyRow;
  const sorted = columns.findIndex(({ id }) => id === view.sorting?.id);
  const pageCount = Math.ceil(rows.length / PAGE);
  const ownPage = Math.max(0, Math.floor(rows.findIndex(({ sessionId }) => sessionId === whole.sessionId) / PAGE));
  const page = Math.min(view.page ?? ownPage, pageCount - 1);
  const onPage = <T,>(all: T[]) => all.slice(page * PAGE, (page + 1) * PAGE);
  const wanted = sorted >= 0 || showsTrend || by === 'corner' ? rows : onPage(rows);

  const ids = columns.map((column) => column.id + column.units);
  const query = useStoredJob({
    ...OF_SAMPLES,
    queryKey: ['report', readerKey, wanted.map((row) => [placeOf(row), row.peers]), ids, channels, units],
    read: async (job) => ({ ids, readerKey, lines: await readLines(reader, wanted, columns, units, job) }),
    placeholderData: keepPreviousData,
  });
  const lines = linesAmong(query.data?.readerKey === readerKey ? query.data : undefined, wanted, columns);
  const inOrder = (some: Line[]) => (sorted >= 0 ? sortedBy(some, sorted, view.sorting!.order) : some);

  async function save() {
    const all = await exporting.run((job) => readLines(reader, rows, columns, units, job));
    const text = csvOf(inOrder(all), columns, plan.limit?.formula);
    await files.save(textFile(`${kebabCase(`${title} ${KIND_NAMES[by]}`)}.csv`, 'text/csv', text));
  }

  if (columns.length === 0) return <Text tone="muted">No channels to report on.</Text>;
  const turn = (pages: number) => setView({ ...view, page: page + pages });
  const noun = by === 'lap' && sorted < 0 ? 'laps' : 'rows';
  return (
    <>
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        {kinds.length > 1 && (
          <Segmented
            label="Rows"
            hideLabel
            options={kinds.map((value) => ({ value, label: KIND_NAMES[value] }))}
            value={by}
            onChange={(kind) => onPlan({ ...plan, by: kind })}
          />
        )}
        <Row gap={0}>
          {everyRow.length > 1 && (
            <Button
              kind="plain"
              label={showsTrend ? 'Hide trend' : 'Trend'}
              icon={TrendingUp}
              onPress={() => setShowsTrend(!showsTrend)}
            />
          )}
          <Button kind="plain" label="Save CSV" icon={Share} onPress={save} />
        </Row>
      </Row>
      {alarms.length > 0 && by === 'lap' && (
        <Toggle
          label="Only laps with alarms"
          help={`${countOf(alarms.length, 'alarm')} raised`}
          value={view.onlyAlarms ?? false}
          onChange={(onlyAlarms) => setView({ ...view, page: 0, onlyAlarms })}
        />
      )}
      {exporting.progress && <Progress label="Reading every row" {...exporting.progress} />}
      {query.progress !== undefined && <Progress label="Reading the samples" fraction={query.progress} />}
      {query.isError && <Failure title="Could not read the samples" error={query.error} onRetry={query.refetch} />}
      {showsTrend && <Trend {...{ lines, columns, by }} isReading={query.isPending || query.isPlaceholderData} />}
      <ReportTable
        {...{ columns, rowName }}
        sessionId={whole.sessionId}
        lines={wanted === rows ? onPage(inOrder(lines)) : lines}
        chosen={by === 'lap' ? comparison?.stretches[0] : undefined}
        sorting={view.sorting}
        onSort={(sorting) => setView({ ...view, page: 0, sorting })}
        goTo={({ sessionId }, atMs, channel) =>
          goTo && sessionId === whole.sessionId
            ? goTo(atMs, sheetFor(channel))
            : open(sessionId, atMs, sheetFor(channel))
        }
      />
      {pageCount > 1 && (
        <Row justify="center">
          <IconButton
            label={`Earlier ${noun}`}
            icon={ChevronLeft}
            disabled={page === 0}
            repeats
            onPress={() => turn(-1)}
          />
          <Text tone="muted">{`Page ${page + 1} of ${pageCount}`}</Text>
          <IconButton
            label={`Later ${noun}`}
            icon={ChevronRight}
            disabled={page + 1 >= pageCount}
            repeats
            onPress={() => turn(1)}
          />
        </Row>
      )}
    </>
  );
}
