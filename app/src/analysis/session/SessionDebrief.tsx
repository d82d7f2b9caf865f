import type { Comparison } from '@rtd/core/analysis/comparison';
import { firstChoice, usualPicks, type Picks } from '@rtd/core/analysis/picks';
import { wholeOf, type SessionLap } from '@rtd/core/analysis/stretch';
import { describePractice } from '@rtd/core/coach/wording';
import type { Session } from '@rtd/core/sessions/session';
import { usePractices } from '../../coach/queries';
import { useCoachRoutes } from '../../coach/routes';
import { Coached, Tips } from '../../coach/Tips';
import { useSessionRoutes } from '../../sessions/useSession';
import { useCockpit } from '../../state/contexts';
import { Loaded } from '../../ui/Loaded';
import { Stack } from '../../ui/stacks';
import { useComparison, useDebrief } from '../chart/queries';
import { DebriefPanel } from '../debrief/DebriefPanel';
import { SectionHeading } from '../debrief/SectionHeading';

type SessionLaps = { session: Session; laps: SessionLap[] };

/** The habits of the last time out, or with too few laps for any, where the best lap lost time. */
export function SessionDebrief({ session, laps }: SessionLaps) {
  const { openCoach } = useCoachRoutes();
  const bestLap = <BestLapDebrief session={session} laps={laps} />;
  return (
    <Loaded query={usePractices(session.id)} what="the debrief">
      {(practices) => {
        const practice = practices.at(-1);
        if (!practice) return bestLap;
        return (
          <Stack role="region" aria-label="Coach">
            <SectionHeading
              title="Try next"
              note={describePractice(practice)}
              action="Coach"
              onPress={() => openCoach(practice)}
            />
            <Coached practice={practice}>
              {(coaching) => (
                <>
                  <Tips coaching={coaching} />
                  {coaching.lapsShort > 0 && bestLap}
                </>
              )}
            </Coached>
          </Stack>
        );
      }}
    </Loaded>
  );
}

function BestLapDebrief({ session, laps }: SessionLaps) {
  const picks = usualPicks(firstChoice(laps), laps);
  const [query] = useComparison(useCockpit().sessions, wholeOf(session), picks.laps, laps);
  return (
    <Loaded query={query} what="the debrief">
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
