import { restMinutesPreference } from '@rtd/core/recording/rest';
import { skipToken, useQuery } from '@tanstack/react-query';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { DateTime } from 'luxon';
import { useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { usePreference } from '../state/preferences';
import { hasLogger } from '../state/sources';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { RecordButton } from './RecordButton';
import { useSpace } from './useSpace';

const RESTS = [
  { value: 10, label: '10 min' },
  { value: 30, label: '30 min' },
  { value: 120, label: '2 h' },
  { value: 720, label: '12 h' },
];

export function RecordingScreen() {
  const [restMinutes, setRestMinutes] = usePreference(restMinutesPreference);
  const session = useLive((state) => state.recorder.session);
  const orLogs = useLive(hasLogger) ? ' or the logger logs' : '';
  const room = useSpace();
  const isKept = useQuery({ queryKey: ['keepData'], queryFn: useServices().askToKeepData ?? skipToken }).data;
  return (
    <Screen title="Recording" narrow>
      <Panel>
        <ListRow
          icon={CircleDot}
          title={session ? `Recording since ${DateTime.fromMillis(session.startedUtcMs).toFormat('HH:mm')}` : 'Ready'}
          detail={`A session starts by itself when the car moves${orLogs}, with the ten seconds before.`}
          trailing={<RecordButton />}
        />
        <Segmented
          label="End a session after resting for"
          help="While a race clock runs, no rest ends the session."
          options={RESTS}
          value={restMinutes}
          onChange={setRestMinutes}
        />
      </Panel>
      {room && (
        <Panel>
          <ListRow
            icon={HardDrive}
            tone={room.isLow ? 'warn' : undefined}
            title={`Room for ${room.timeLeft} of recording`}
            detail="Nothing is ever deleted unless you ask."
          />
        </Panel>
      )}
      {isKept === false && (
        <Notice
          tone="warn"
          title="This browser has not promised to keep your sessions"
          detail="It may clear them if the disk runs low. Bookmarking this page usually earns the promise. Until then, save a backup from Settings, Your data."
        />
      )}
    </Screen>
  );
}
