import type { LinkProblem } from '@rtd/core/links/problems';
import { useServices } from '../state/contexts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { adviceOn } from './advice';

export function ProblemNotice({ problem, noun }: { problem: LinkProblem; noun: string }) {
  const { systemSettings } = useServices();
  const { title, detail, settings } = adviceOn(problem, noun);
  const openSettings = settings && systemSettings[settings];
  return (
    <Notice tone="warn" title={title} detail={detail}>
      {openSettings && <Button label="Open settings" onPress={openSettings} />}
    </Notice>
  );
}
