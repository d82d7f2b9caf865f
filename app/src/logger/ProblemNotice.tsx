import type { LinkProblem } from '@rtd/core/links/problems';
import type { ReactNode } from 'react';
import { useServices } from '../state/contexts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ADVICE } from './advice';

export function ProblemNotice({ problem, children }: { problem: LinkProblem; children?: ReactNode }) {
  const { systemSettings } = useServices();
  const { title, detail, settings } = ADVICE[problem];
  const openSettings = settings && systemSettings[settings];
  return (
    <Notice tone="warn" title={title} detail={detail}>
      {(children || openSettings) && (
        <>
          {children}
          {openSettings && <Button label="Open settings" onPress={openSettings} />}
        </>
      )}
    </Notice>
  );
}
