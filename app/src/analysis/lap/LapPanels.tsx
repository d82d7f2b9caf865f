import type { CornerLoss } from '@rtd/core/analysis/debrief/debrief';
import { WHOLE_SESSION, withLap } from '@rtd/core/analysis/picks';
import { isSameStretch } from '@rtd/core/analysis/stretch';
import { useState } from 'react';
import { useWindowClass } from '../../ui/useWindowClass';
import { useDebrief } from '../chart/queries';
import { SceneContext, type Scene } from '../chart/scene';
import { DebriefPanel } from '../debrief/DebriefPanel';
import type { OpenSession } from '../workbook/kind';
import type { Sheets, Whereabouts } from '../workbook/useSheets';
import { Workbook } from '../workbook/Workbook';
import { usePlayback } from './usePlayback';
import { useSceneOf } from './useSceneOf';

interface LapPanelsProps
  extends
    Pick<Scene, 'reader' | 'recorded' | 'comparison' | 'channels'>,
    Pick<OpenSession, 'whole' | 'laps' | 'picks' | 'coming' | 'video' | 'onPick'> {
  /** False while the comparison is still that of the last picks. */
  isCurrent: boolean;
  sheets: Sheets;
  whereabouts: Whereabouts;
}

/** Gives a workbook the laps that were read, with one cursor and zoom. */
export function LapPanels({ whole, laps, picks, coming, video, onPick, sheets, ...given }: LapPanelsProps) {
  const { reader, comparison } = given;
  const { usesBestPasses } = picks;
  const { isOneAtATime, isMaximised } = sheets;
  const { isShort } = useWindowClass();
  const query = useDebrief(reader, comparison, usesBestPasses ? laps : undefined);
  const { scene, goToMoment } = useSceneOf({ ...given, debrief: query.data });
  usePlayback(scene);

  const tracesId = sheets.sheet.layout.find(({ kind }) => kind === 'traces')?.id;
  // A phone opens on the debrief, unless it came for a corner or there is nothing to compare.
  const [skipsDebrief] = useState(
    (given.whereabouts.address.corner ?? given.whereabouts.address.at) !== undefined || picks.laps.length < 2,
  );
  const aloneId =
    sheets.panel?.id ??
    (isOneAtATime && skipsDebrief && sheets.sheet.layout[0]?.kind === 'debrief' ? tracesId : undefined);
  const isAlone = isOneAtATime || isMaximised;
  const showTraces = () => isAlone && tracesId && sheets.showPanel(tracesId);

  async function openLoss({ corner, against }: CornerLoss) {
    if (usesBestPasses) await onPick({ ...picks, laps: withLap(picks, 1, against, laps).laps });
    scene.openCorner(corner);
    showTraces();
  }

  async function goTo(tMs: number, sheetId?: string) {
    const lap = laps.find(({ startMs, endMs }) => startMs <= tMs && tMs < endMs);
    if (!lap) await onPick(WHOLE_SESSION);
    else if (!isSameStretch(lap, picks.laps[0])) await onPick(withLap(picks, 0, lap, laps));
    goToMoment(tMs);
    if (tracesId) showTraces();
    else sheets.openTraces(sheetId);
  }

  const debrief = picks.laps.length > 0 && (
    <DebriefPanel
      {...{ query, comparison, usesBestPasses }}
      openOrdinal={scene.opened?.corner.ordinal}
      onOpen={openLoss}
    />
  );
  const needsTools = isAlone && !isShort;
  const subject = { whole, laps, picks, coming, onPick, goTo, isAlone, isMaximised, needsTools, debrief, video };
  return (
    <SceneContext value={scene}>
      <Workbook {...{ sheets, subject, aloneId }} isBehind={!given.isCurrent || coming !== undefined} />
    </SceneContext>
  );
}
