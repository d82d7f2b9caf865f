import { type Comparison, compareLaps } from '@rtd/core/analysis/comparison';
import { firstChoice, usualPicks, withLap, type Picks } from '@rtd/core/analysis/picks';
import { wholeOf, type SessionLap } from '@rtd/core/analysis/stretch';
import { mathChannelsPreference } from '@rtd/core/math/mathChannel';
import { withMath } from '@rtd/core/math/mathReader';
import type { Checkpoints } from '@rtd/core/math/totals';
import type { SampleReader, Session } from '@rtd/core/sessions/session';
import type { Lap } from '@rtd/core/timing/laps/lap';
import { useMemo, useState, type ReactNode } from 'react';
import { useServices } from '../../state/contexts';
import { usePreference } from '../../state/preferences';
import { Loaded } from '../../ui/Loaded';
import { useSessionChannels, useComparison } from '../chart/queries';
import { LapFrame } from './LapFrame';
import { LapPanels } from './LapPanels';
import type { OtherSessions } from './LapPickSheet';
import type { Focus } from './useSceneOf';

interface LapWorkspaceProps {
  /** Recorded samples. Math channels are added here. */
  reader: SampleReader;
  /** Without, running totals are remembered only while the view is open. */
  checkpoints?: Checkpoints;
  session: Pick<Session, 'id' | 'startMs' | 'endMs'>;
  laps: readonly Lap[];
  title?: string;
  subtitle?: string;
  /** A function is given the numbers of this session's laps that are in view. */
  actions?: ReactNode | ((lapNumbers: number[]) => ReactNode);
  /** The best by default. A number that is no lap opens the whole session. */
  initialLap?: number;
  /** One of these laps by its number, or any other session's. */
  initialReference?: number | SessionLap;
  /** Opens on this corner of the usual debrief, and `initialReference` is only drawn beside. */
  initialCorner?: Focus;
  otherSessions?: OtherSessions;
  video?: ReactNode;
  /** Goes above the panels. */
  remark?(hasPositions: boolean): ReactNode;
}

/** The lap view. It needs no cockpit, database or navigation, so the pit wall shows it too. */
export function LapWorkspace(props: LapWorkspaceProps) {
  const {
    reader: recorded,
    checkpoints,
    session,
    title = 'Laps',
    subtitle,
    actions,
    initialLap,
    initialCorner,
    otherSessions,
  } = props;
  const { clock } = useServices();
  const [math] = usePreference(mathChannelsPreference);
  const mathOf = otherSessions?.mathOf;
  const reader = useMemo(
    () => withMath(recorded, (id) => (id !== session.id && mathOf ? mathOf(id) : math), checkpoints),
    [recorded, math, mathOf, session.id, checkpoints],
  );
  const laps = useMemo(() => props.laps.map((lap) => ({ ...lap, sessionId: session.id })), [props.laps, session.id]);
  // A session that is still recording holds still while it is looked at.
  const [whole] = useState(() => wholeOf(session));
  const [picks, setPicks] = useState(() => {
    const numbered = (wanted?: number) => laps.find(({ number }) => number === wanted);
    const usual = usualPicks(initialLap === undefined ? firstChoice(laps) : numbered(initialLap), laps);
    const beside =
      typeof props.initialReference === 'object' ? props.initialReference : numbered(props.initialReference);
    const picked = beside ? withLap(usual, 1, beside, laps) : usual;
    return initialCorner ? { ...usual, laps: picked.laps } : picked;
  });
  const comparison = useComparison(reader, whole, picks.laps, laps);
  const channels = useSessionChannels(reader, picks.laps[0]?.sessionId ?? session.id);

  const inView = picks.laps.flatMap(({ sessionId, number }) => (sessionId === session.id ? number : []));

  /** Laps of another layout reject here, which tells the user why and leaves the view as it was. */
  async function pick(next: Picks) {
    if (next.laps.length > 1) await compareLaps(reader, next.laps, laps, undefined, { clock });
    setPicks(next);
  }

  return (
    <LapFrame
      {...{ title, subtitle }}
      actions={typeof actions === 'function' ? actions(inView) : actions}
      picking={{ picks, laps, otherSessions, onPick: pick }}
      remark={comparison.data && props.remark?.(comparison.data.lines.length > 0)}
    >
      <Loaded query={channels} what="channels">
        {(all) => (
          <Loaded<Comparison> query={comparison} progress={comparison.progress} what="the laps">
            {(loaded) => (
              <LapPanels
                {...{ reader, recorded, picks, laps }}
                channels={all}
                comparison={loaded}
                isCurrent={!comparison.isPlaceholderData}
                initialCorner={initialCorner}
                video={props.video}
                onPick={pick}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </LapFrame>
  );
}
