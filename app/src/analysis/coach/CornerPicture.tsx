import { elapsedAt } from '@rtd/core/analysis/alignment';
import { axisOf } from '@rtd/core/analysis/chart/strips';
import { createPlayhead, createViewport } from '@rtd/core/analysis/chart/viewport';
import type { Comparison } from '@rtd/core/analysis/comparison';
import type { Corner } from '@rtd/core/analysis/debrief/corners';
import { pointsOf } from '@rtd/core/analysis/debrief/points';
import type { SessionLap } from '@rtd/core/analysis/stretch';
import type { Channel } from '@rtd/core/channels/channel';
import { channelThatMeans } from '@rtd/core/channels/meanings';
import { padded } from '@rtd/core/channels/scale';
import type { Coaching } from '@rtd/core/coach/coaching';
import { compareInStudy } from '@rtd/core/coach/study';
import type { MapColours } from '@rtd/core/workbook/mapOptions';
import { compact } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useCoachRoutes } from '../../coach/routes';
import { useCockpit } from '../../state/contexts';
import { OF_SAMPLES, useStoredJob } from '../../state/storedJob';
import { Loaded } from '../../ui/Loaded';
import { Panel } from '../../ui/Panel';
import { Stack } from '../../ui/stacks';
import { useWindowClass } from '../../ui/useWindowClass';
import { SceneContext } from '../chart/scene';
import { Traces } from '../chart/Traces';
import { DrivenMap } from '../map/DrivenMap';

const DRAWN = ['speed', 'throttle', 'brake'] as const;
const HEIGHT = { stacked: 780, beside: 520, short: 350 };
const EDGE_TO_EDGE = { padding: 0, overflow: 'hidden' } as const;

interface CornerPictureProps {
  coaching: Coaching;
  corner: Corner;
  drawn: SessionLap[];
  /** How far on from the corner to show. */
  toM: number;
}

/** The traces and the map of one corner. */
export function CornerPicture(props: CornerPictureProps) {
  const { sessions } = useCockpit();
  const {
    coaching: { study },
    drawn,
  } = props;
  const { size, isShort } = useWindowClass();
  const query = useStoredJob({
    ...OF_SAMPLES,
    queryKey: ['studied', study.reference.lap, study.corners, drawn],
    read: async (pacing) => ({
      comparison: await compareInStudy(sessions, study, drawn, pacing),
      channels: await sessions.channels(drawn[0].sessionId),
    }),
  });
  const shape = isShort ? 'short' : size === 'compact' ? 'stacked' : 'beside';
  return (
    <Stack justify="center" style={{ height: HEIGHT[shape], flexDirection: shape === 'stacked' ? 'column' : 'row' }}>
      <Loaded query={query} progress={query.progress} what="the laps">
        {(loaded) => <Panels {...props} {...loaded} />}
      </Loaded>
    </Stack>
  );
}

function Panels({
  coaching,
  corner,
  drawn,
  toM,
  comparison,
  channels,
}: CornerPictureProps & { comparison: Comparison; channels: Channel[] }) {
  const { sessions: reader } = useCockpit();
  const { openCorner } = useCoachRoutes();
  const scene = useMemo(() => {
    const [axis, viewport, playhead] = [axisOf(comparison, 'distance'), createViewport(), createPlayhead()];
    viewport.show(padded({ from: corner.startM / axis.length, to: toM / axis.length }));
    playhead.seek(elapsedAt(comparison.aligned[0], toM));
    const studied = [...coaching.own, ...coaching.modelLaps];
    const passes = drawn.map((lap) => studied.find((each) => each.lap === lap)?.passes[corner.ordinal - 1]);
    return {
      ...{ reader, recorded: reader, comparison, channels, axis, viewport, playhead, costliest: [corner.ordinal] },
      opened: { corner, points: pointsOf(passes) },
    };
  }, [reader, comparison, channels, coaching, corner, drawn, toM]);
  const plans = useMemo(
    () => compact(DRAWN.map((meaning) => channelThatMeans(channels, meaning))).map((each) => ({ channels: [each] })),
    [channels],
  );
  const [colours, setColours] = useState<MapColours>({ colouredBy: 'channel', channel: '' });
  return (
    <SceneContext value={{ ...scene, openCorner: (other) => openCorner(coaching.practice, other) }}>
      <Panel gap={0} style={[EDGE_TO_EDGE, { flex: 1.3 }]}>
        <Traces plans={plans} />
      </Panel>
      <Panel fill gap={0} style={EDGE_TO_EDGE}>
        <DrivenMap colours={colours} onColours={setColours} />
      </Panel>
    </SceneContext>
  );
}
