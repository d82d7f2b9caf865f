import type { CornerLoss } from '@rtd/core/analysis/debrief/debrief';
import { withLap, type Picks } from '@rtd/core/analysis/picks';
import type { SessionLap } from '@rtd/core/analysis/stretch';
import { compact } from 'es-toolkit';
import { useCallback, useState, type ReactNode } from 'react';
import { Segmented } from '../../ui/Segmented';
import { useWindowClass } from '../../ui/useWindowClass';
import { useDebrief } from '../chart/queries';
import { SceneContext, type Scene } from '../chart/scene';
import { DebriefPanel } from '../debrief/DebriefPanel';
import { PickedLapTable } from '../workbook/PickedLapTable';
import { NarrowArrangement, WideArrangement, type Pane } from './arrangements';
import { usePlayback } from './usePlayback';
import { useSceneOf, type Focus } from './useSceneOf';

interface LapPanelsProps extends Pick<Scene, 'reader' | 'recorded' | 'comparison' | 'channels'> {
  laps: readonly SessionLap[];
  picks: Picks;
  /** False while the comparison is still that of the last picks. */
  isCurrent: boolean;
  initialCorner?: Focus;
  video?: ReactNode;
  onPick(picks: Picks): Promise<void>;
}

export function LapPanels({ laps, picks, isCurrent, initialCorner, video, onPick, ...given }: LapPanelsProps) {
  const { reader, comparison } = given;
  const { usesBestPasses } = picks;
  const { size, isShort } = useWindowClass();
  const isWide = size === 'wide' && !isShort;
  const panes = compact<Pane | null>([
    !isWide && comparison.cornerMap ? 'Debrief' : null,
    'Traces',
    'Charts',
    video ? 'Video' : null,
  ]);
  const [wanted, setPane] = useState<Pane>(initialCorner || picks.laps.length < 2 ? 'Traces' : 'Debrief');
  const pane = panes.includes(wanted) ? wanted : 'Traces';

  const [focus, setFocus] = useState(initialCorner);
  const openCorner = useCallback(
    ({ ordinal }: Focus) => {
      setFocus({ ordinal });
      setPane((shown) => (shown === 'Video' ? shown : 'Traces'));
    },
    [setFocus, setPane],
  );
  async function openLoss({ corner, against }: CornerLoss) {
    if (usesBestPasses) await onPick({ ...picks, laps: withLap(picks, 1, against, laps).laps });
    openCorner(corner);
  }

  const query = useDebrief(reader, comparison, usesBestPasses ? laps : undefined);
  const scene = useSceneOf({ ...given, openCorner }, query.data, isCurrent ? focus : undefined);
  usePlayback(scene);

  const options = panes.map((value) => ({ value, label: value }));
  const Arrangement = isWide ? WideArrangement : NarrowArrangement;
  return (
    <SceneContext value={scene}>
      <Arrangement
        pane={pane}
        video={video}
        tabs={<Segmented label="View" hideLabel options={options} value={pane} onChange={setPane} />}
        table={
          laps.length > 0 && (
            <PickedLapTable laps={laps} picks={picks} dense onPress={(lap) => onPick(withLap(picks, 0, lap, laps))} />
          )
        }
        debrief={
          picks.laps.length > 0 && (
            <DebriefPanel
              {...{ query, comparison, usesBestPasses }}
              openOrdinal={scene.opened?.corner.ordinal}
              onOpen={openLoss}
            />
          )
        }
      />
    </SceneContext>
  );
}
