import type { SessionLap } from '@rtd/core/analysis/stretch';
import type { Session } from '@rtd/core/sessions/session';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useRouter } from '../navigation/routes';
import { SettingsContext } from '../state/preferences';
import { sessionWithId, settingsOf, useStored } from '../state/stored';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { useHidesTimes, useLaps } from './useSession';

interface WithSessionProps {
  id: string;
  /** While times are hidden, it is given no laps. */
  children(session: Session, laps: SessionLap[]): ReactNode;
}

const NO_LAPS: SessionLap[] = [];

export function WithSession({ id, children }: WithSessionProps) {
  const { openTab } = useRouter();
  const session = useStored(sessionWithId(id));
  const laps = useLaps(id);
  const hidesTimes = useHidesTimes(session.data);
  const settings = useStored(settingsOf(id));
  if (session.data && laps.data && settings.data)
    return (
      <SettingsContext value={settings.data}>
        {children(session.data, hidesTimes ? NO_LAPS : laps.data)}
      </SettingsContext>
    );
  return (
    <Screen title="Session">
      <Loaded<unknown> query={[session, laps].find(({ data }) => !data) ?? settings} what="the session">
        {() => (
          <EmptyState icon={SearchX} title="No such session" detail="It was deleted, or is on another device.">
            <Button label="All sessions" onPress={() => openTab('Analysis')} />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}
