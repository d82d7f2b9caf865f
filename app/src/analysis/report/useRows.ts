import type { Alarm } from '@rtd/core/alarms/alarm';
import type { Comparison } from '@rtd/core/analysis/comparison';
import type { Stretch } from '@rtd/core/analysis/stretch';
import { ROW_KINDS, type RowKind } from '@rtd/core/report/columns';
import { cornerRows, lapRows, outingRows, seasonRows, withAlarms, type ReportRow } from '@rtd/core/report/rows';
import type { Lap } from '@rtd/core/timing/laps/lap';
import { use } from 'react';
import { CockpitContext } from '../../state/contexts';
import { allSessions, useStored } from '../../state/stored';

export interface Reported {
  whole: Stretch;
  laps: readonly Lap[];
  /** Without, there are no corners. */
  comparison?: Comparison;
  alarms?: readonly Alarm[];
}

/** The kinds of row that there are, and the rows of the one wanted, or else of laps. The pit wall has no other sessions. */
export function useRows({ whole, laps, comparison, alarms = [] }: Reported, wanted: RowKind) {
  const sessions = useStored({ ...allSessions, enabled: use(CockpitContext) !== null, staleTime: Infinity });
  const all = sessions.data ?? [];
  const session = all.find(({ id }) => id === whole.sessionId);
  const rowsBy: Record<RowKind, ReportRow[]> = {
    lap: lapRows(whole, laps, alarms),
    corner: comparison ? cornerRows(comparison) : [],
    outing: session ? outingRows(session) : [],
    season: session ? seasonRows(session, all) : [],
  };
  const kinds = ROW_KINDS.filter((kind) => rowsBy[kind].length > 0);
  const by = kinds.includes(wanted) || sessions.isLoading ? wanted : 'lap';
  return { kinds, by, rows: withAlarms(rowsBy[by], whole.sessionId, alarms) };
}
