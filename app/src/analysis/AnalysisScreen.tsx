import ChartLine from 'lucide-react-native/icons/chart-line';
import { FolderButton, ImportButton } from '../logs/ImportButton';
import { RecordButton } from '../recording/RecordButton';
import { SampleButton } from '../sharing/SampleButton';
import { allSessions, useStored } from '../state/stored';
import { useWithTeamSessions } from '../team/sessions/useTeamSessions';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { useWindowClass } from '../ui/useWindowClass';
import { SessionList } from './list/SessionList';

export function AnalysisScreen() {
  const query = useStored(allSessions);
  const { sessions, remote } = useWithTeamSessions(query.data);
  return (
    <Screen
      title="Analysis"
      chip={<Chip label="Beta" />}
      actions={
        (!query.data || sessions.length > 0) && (
          <>
            <FolderButton />
            <ImportButton />
          </>
        )
      }
      scroll={false}
      narrow={useWindowClass().size !== 'wide'}
    >
      <Loaded query={query} what="sessions">
        {() =>
          sessions.length > 0 ? (
            <SessionList sessions={sessions} remote={remote} />
          ) : (
            <EmptyState
              icon={ChartLine}
              title="No sessions yet"
              detail="Every drive records by itself and shows up here. You can also import a log from RaceCapture, VBOX, RaceChrono, AiM, MoTeC and others."
            >
              <ImportButton kind="filled" />
              <FolderButton isNamed />
              <RecordButton />
              <SampleButton />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
