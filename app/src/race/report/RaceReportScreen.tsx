import { dayOf, titleOf } from '@rtd/core/analysis/sessionList';
import type { Session } from '@rtd/core/sessions/session';
import { useParams } from '../../navigation/routes';
import { MistimedNotice } from '../../sessions/MistimedNotice';
import { WithSession } from '../../sessions/WithSession';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { FindAgain } from './FindAgain';
import { ReportBody, SaveReport } from './ReportBody';
import { useRaceReport } from './useRaceReport';

export function RaceReportScreen() {
  const { sessionId } = useParams<'RaceReport'>();
  return <WithSession id={sessionId}>{(session) => <Report session={session} />}</WithSession>;
}

function Report({ session }: { session: Session }) {
  const { query, progress } = useRaceReport(session);
  const fileTitle = `${titleOf(session).slice(0, 60)} ${dayOf(session)}`;
  return (
    <Screen
      title="Race report"
      subtitle={`${titleOf(session)} · ${dayOf(session)}`}
      actions={query.data && <SaveReport report={query.data.report} startMs={session.startMs} title={fileTitle} />}
    >
      <MistimedNotice sessionId={session.id} />
      <Loaded query={query} progress={progress} what="the race">
        {({ report, record, endMs }) => (
          <ReportBody session={{ ...session, endMs }} record={record} report={report}>
            {session.status === 'complete' && <FindAgain session={session} />}
          </ReportBody>
        )}
      </Loaded>
    </Screen>
  );
}
