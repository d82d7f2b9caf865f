import type { Coaching } from '@rtd/core/coach/coaching';
import type { Practice } from '@rtd/core/coach/practice';
import { describeAction, describeLastTime, describeVerdict, whyNoTips } from '@rtd/core/coach/wording';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useUnits } from '../state/preferences';
import { ListRow } from '../ui/ListRow';
import { Waiting } from '../ui/Loaded';
import { Panel } from '../ui/Panel';
import { Remark } from '../ui/Remark';
import { Row } from '../ui/stacks';
import { useCoaching, useFollowUp } from './queries';
import { TipCard } from './TipCard';

export const NO_LAPS_TO_COACH = 'The coach needs clean laps with GPS positions.';

export function Coached({ practice, children }: { practice: Practice; children(coaching: Coaching): ReactNode }) {
  const { data, error, progress } = useCoaching(practice);
  if (error) return <Remark>{error.message}</Remark>;
  return data ? (
    children(data)
  ) : (
    <Panel>
      <Waiting label="Looking for habits" progress={progress} />
    </Panel>
  );
}

/** What to try next, and whether the last outing's tips worked. */
export function Tips({ coaching }: { coaching: Coaching }) {
  return (
    <>
      {coaching.tips.length === 0 ? (
        <Remark>{whyNoTips(coaching)}</Remark>
      ) : (
        <Row wrap align="stretch">
          {coaching.tips.map((tip) => (
            <TipCard key={tip.corner.ordinal} tip={tip} coaching={coaching} />
          ))}
        </Row>
      )}
      <Verdicts practice={coaching.practice} />
    </>
  );
}

function Verdicts({ practice }: { practice: Practice }) {
  const { data, error } = useFollowUp(practice);
  const units = useUnits();
  if (error) return <Remark>{`The last tips could not be checked. ${error.message}`}</Remark>;
  if (!data?.verdicts.length) return null;
  return (
    <Panel title={describeLastTime(data)} gap={0}>
      {data.verdicts.map((verdict) => (
        <ListRow
          key={verdict.tip.corner.ordinal}
          {...(verdict.kind === 'worked' ? { icon: CircleCheck, tone: 'good' } : { icon: CircleDashed, tone: 'text' })}
          title={`${verdict.tip.corner.name}: ${describeAction(verdict.tip, units)}`}
          detail={describeVerdict(verdict)}
        />
      ))}
    </Panel>
  );
}
