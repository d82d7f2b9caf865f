import type { Practice } from '@rtd/core/coach/practice';
import type { Session } from '@rtd/core/sessions/session';
import type { ReactNode } from 'react';
import { usePractices } from '../../coach/queries';
import { practiceWith } from '../../coach/routes';
import { NO_LAPS_TO_COACH } from '../../coach/Tips';
import { WithSession } from '../../sessions/WithSession';
import { Loaded } from '../../ui/Loaded';
import { Remark } from '../../ui/Remark';
import { Screen } from '../../ui/Screen';

interface WithPracticeProps {
  sessionId: string;
  lap?: string;
  children(practice: Practice, session: Session, all: Practice[]): ReactNode;
}

export function WithPractice({ sessionId, lap, children }: WithPracticeProps) {
  const query = usePractices(sessionId);
  const practice = query.data && practiceWith(query.data, lap);
  return (
    <WithSession id={sessionId}>
      {(session, shownLaps) =>
        practice && shownLaps.length > 0 ? (
          children(practice, session, query.data)
        ) : (
          <Screen title="Coach">
            <Loaded query={query} what="laps">
              {() => <Remark>{practice ? 'Laps are hidden until the session ends.' : NO_LAPS_TO_COACH}</Remark>}
            </Loaded>
          </Screen>
        )
      }
    </WithSession>
  );
}
