import { useDriveLock } from '../navigation/driveLock';
import { useLive } from '../state/live';
import { Panel } from '../ui/Panel';
import { Progress } from '../ui/Progress';
import { space } from '../ui/tokens';
import { timeQuestion } from './askingTime';
import { DropTarget } from './DropTarget';
import { importFlow } from './importFlow';
import { BundleQuestion, ImportQuestion } from './ImportQuestion';
import { ImportSummary } from './ImportSummary';
import { OpenedFiles } from './OpenedFiles';
import { AddedFiles, SameDriveQuestion } from './SameDrive';
import { TimeQuestionSheet } from './TimeQuestionSheet';

/** While the dash is locked for driving, an import goes on unseen, and its summary waits. */
function useShownFlow() {
  const flow = useLive(importFlow.get);
  return useDriveLock().isLocked ? undefined : flow;
}

export function ImportBanner() {
  const flow = useShownFlow();
  const isAsking = useLive(timeQuestion.get) !== null;
  if (flow?.phase !== 'running' || isAsking) return null;
  return (
    <Panel style={{ marginHorizontal: space.m, marginBottom: space.s, paddingVertical: space.s }}>
      <Progress {...flow} />
    </Panel>
  );
}

export function ImportOverlay() {
  const flow = useShownFlow();
  const question = useLive(timeQuestion.get);
  return (
    <>
      <DropTarget />
      {flow && question && <TimeQuestionSheet key={question.table.header} {...question} />}
      {flow?.phase === 'asking' && <ImportQuestion offered={flow.offered} />}
      {flow?.phase === 'bundle' && <BundleQuestion {...flow} />}
      {flow?.phase === 'matched' && <SameDriveQuestion {...flow} />}
      {flow?.phase === 'added' && <AddedFiles {...flow} />}
      {flow?.phase === 'opened' && <OpenedFiles {...flow} />}
      {flow?.phase === 'done' && <ImportSummary {...flow} />}
    </>
  );
}
