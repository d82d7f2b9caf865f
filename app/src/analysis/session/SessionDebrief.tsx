import type { Comparison } from '@rtd/core/analysis/comparison';
import { firstChoice, usualPicks, type Picks } from '@rtd/core/analysis/picks';
import { wholeOf, type SessionLap } from '@rtd/core/analysis/stretch';
import type { Session } from '@rtd/core/sessions/session';
import { useSessionRoutes } from '../../sessions/useSession';
import { useCockpit } from '../../state/contexts';
import { Loaded } from '../../ui/Loaded';
import { useComparison, useDebrief } from '../chart/queries';
import { DebriefPanel } from '../debrief/DebriefPanel';

/** Where even the best lap lost time. */
export function SessionDebrief({ session, laps }: { session: Session; laps: SessionLap[] }) {
  const picks = usualPicks(firstChoice(laps), laps);
  return (
    <Loaded query={useComparison(useCockpit().sessions, wholeOf(session), picks.laps, laps)} what="the debrief">
      {(comparison) => <Findings {...{ comparison, picks, laps }} />}
    </Loaded>
  );
}

function Findings({ comparison, picks, laps }: { comparison: Comparison; picks: Picks; laps: SessionLap[] }) {
  const { openLap } = useSessionRoutes();
  const { usesBestPasses } = picks;
  const [{ sessionId, number }] = picks.laps;
  const query = useDebrief(useCockpit().sessions, comparison, usesBestPasses ? laps : undefined);
  return (
    <DebriefPanel
      {...{ query, comparison, usesBestPasses }}
      onOpen={({ corner, against }) => openLap(sessionId, number, { corner: corner.ordinal, against: against.number })}
    />
  );
}
