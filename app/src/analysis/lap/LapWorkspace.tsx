import type { Comparison } from '@rtd/core/analysis/comparison';
import { storedLapValues } from '@rtd/core/analysis/lapValues';
import type { Picks } from '@rtd/core/analysis/picks';
import { wholeOf, type SessionLap } from '@rtd/core/analysis/stretch';
import { mathChannelsPreference } from '@rtd/core/math/mathChannel';
import { withMath } from '@rtd/core/math/mathReader';
import type { Checkpoints } from '@rtd/core/math/totals';
import type { SampleReader, Session } from '@rtd/core/sessions/session';
import type { Lap } from '@rtd/core/timing/laps/lap';
import { addressOf, type Address } from '@rtd/core/workbook/address';
import { useMemo, useState, type ReactNode } from 'react';
import { useServices } from '../../state/contexts';
import { usePreference } from '../../state/preferences';
import { Loaded } from '../../ui/Loaded';
import { Text } from '../../ui/Text';
import { useSessionChannels, useComparison } from '../chart/queries';
import { useSheets, type Whereabouts } from '../workbook/useSheets';
import { LapFrame } from './LapFrame';
import { LapPanels } from './LapPanels';
import type { OtherSessions } from './LapPickSheet';
import { usePicking } from './usePicking';
import { usePicks } from './usePicks';
import { WithoutGps } from './WithoutGps';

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
  /** Without, it keeps its own address, which starts as `initially`. */
  whereabouts?: Whereabouts;
  initially?: Address;
  otherSessions?: OtherSessions;
  video?: ReactNode;
  /** Goes above the panels. */
  remark?(hasPositions: boolean): ReactNode;
}

/** The lap view. It needs no cockpit, database or navigation, so the pit wall shows it too. */
export function LapWorkspace({ whereabouts: given, initially = {}, ...props }: LapWorkspaceProps) {
  const [own, setOwn] = useState(initially);
  const whereabouts = given ?? { address: own, change: (parts) => setOwn((was) => ({ ...was, ...parts })) };
  const sessionId = props.session.id;
  const laps = useMemo(() => props.laps.map((lap) => ({ ...lap, sessionId })), [props.laps, sessionId]);
  const picked = usePicks(whereabouts.address, laps, props.otherSessions);
  return picked && <PickedLaps {...props} {...{ whereabouts, laps }} picks={picked.picks} lost={picked.lost} />;
}

interface PickedLapsProps extends LapWorkspaceProps {
  whereabouts: Whereabouts;
  laps: SessionLap[];
  picks: Picks;
  /** How many of the laps in the address were not found. */
  lost: number;
}

function PickedLaps(props: PickedLapsProps) {
  const { reader: recorded, checkpoints, session, title = 'Laps', subtitle, actions, otherSessions } = props;
  const { whereabouts, laps, picks, lost, video } = props;
  const { clock } = useServices();
  const [math] = usePreference(mathChannelsPreference);
  const mathOf = otherSessions?.mathOf;
  const lapsOf = otherSessions?.lapsOf;
  const reader = useMemo(() => {
    const lapValues = storedLapValues(recorded, (id) => (id === session.id ? laps : (lapsOf?.(id) ?? [])), { clock });
    return withMath(recorded, (id) => (id !== session.id && mathOf ? mathOf(id) : math), checkpoints, lapValues);
  }, [recorded, math, mathOf, laps, lapsOf, session.id, checkpoints, clock]);
  // A session that is still recording holds still while it is looked at.
  const [whole] = useState(() => wholeOf(session));
  const [comparison, prepare] = useComparison(reader, whole, picks.laps, laps);
  const channels = useSessionChannels(reader, picks.laps[0]?.sessionId ?? session.id);
  const sheets = useSheets(whereabouts, {
    channels: channels.data,
    comparison: comparison.data,
    hasLaps: laps.length > 0,
    hasVideo: Boolean(video),
  });

  const inView = picks.laps.flatMap(({ sessionId, number }) => (sessionId === session.id ? number : []));

  const { pick, coming } = usePicking(prepare, (next) => whereabouts.change(addressOf(next, laps), 'step'));

  return (
    <LapFrame
      {...{ title, subtitle }}
      actions={typeof actions === 'function' ? actions(inView) : actions}
      picking={{ picks, laps, otherSessions, onPick: pick }}
      isBare={sheets.isMaximised}
      remark={
        <>
          {comparison.data && props.remark?.(comparison.data.lines.length > 0)}
          {comparison.data && <WithoutGps {...comparison.data} />}
          {lost > 0 && (
            <Text kind="small" tone="warn">
              {lost > 1 ? `${lost} laps that this address names are` : 'A lap that this address names is'} not here.
            </Text>
          )}
        </>
      }
    >
      <Loaded query={channels} what="channels">
        {(all) => (
          <Loaded<Comparison> query={comparison} progress={comparison.progress} what="the laps">
            {(loaded) => (
              <LapPanels
                {...{ reader, recorded, whole, picks, coming, laps, video, sheets, whereabouts }}
                channels={all}
                comparison={loaded}
                isCurrent={!comparison.isPlaceholderData}
                onPick={pick}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </LapFrame>
  );
}
