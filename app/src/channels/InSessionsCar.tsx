import type { ReactNode } from 'react';
import { SettingsContext } from '../state/preferences';
import { settingsOf, useStored } from '../state/stored';
import { Loaded } from '../ui/Loaded';

/** Gives its children the settings of that session's car. Without a session, they keep those that they have. */
export function InSessionsCar({ sessionId, children }: { sessionId?: string; children: ReactNode }) {
  const query = useStored({ ...settingsOf(sessionId ?? ''), enabled: Boolean(sessionId) });
  if (!sessionId) return children;
  return (
    <Loaded query={query} what="the car">
      {(settings) => <SettingsContext value={settings}>{children}</SettingsContext>}
    </Loaded>
  );
}
