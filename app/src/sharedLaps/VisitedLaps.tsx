import { dayOf, titleOf } from '@rtd/core/analysis/sessionList';
import { newId } from '@rtd/core/base/ids';
import type { SampleReader } from '@rtd/core/sessions/session';
import { withItsCorners, withItsMath } from '@rtd/core/analysis/brought';
import type { Visit } from '@rtd/core/sharing/link/visit';
import { compact, without } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import type { OtherSessions } from '../analysis/lap/LapPickSheet';
import { LapWorkspace } from '../analysis/lap/LapWorkspace';
import { CockpitContext } from '../state/contexts';
import { SettingsContext, useSettings } from '../state/preferences';
import { Text } from '../ui/Text';

interface VisitedLapsProps {
  visit: Visit;
  actions: ReactNode;
  /** The visitor's. */
  own?: OtherSessions & { reader: SampleReader };
}

/** The lap view over laps that are not stored here, so it is given no cockpit with which to correct them. */
export function VisitedLaps({ visit, actions, own }: VisitedLapsProps) {
  const { session, laps, carried } = visit;
  // The visitor may have this very session too.
  const [id] = useState(newId);
  const ours = useSettings();
  const [settings] = useState(() => withItsMath(withItsCorners(ours, carried), carried));
  const ownReader = own?.reader;
  const reader = useMemo((): SampleReader => {
    const of = (sessionId: string) => (sessionId !== id && ownReader ? ownReader : visit.reader);
    return {
      channels: (sessionId) => of(sessionId).channels(sessionId),
      blocks: (sessionId, ...wanted) => of(sessionId).blocks(sessionId, ...wanted),
      traces: (sessionId, ...wanted) => of(sessionId).traces(sessionId, ...wanted),
    };
  }, [id, ownReader, visit]);
  const title = titleOf(session);
  const drivers = session.drivers.map(({ name }) => name).join(', ');
  const facts = [drivers, session.theirCar, session.trackName, dayOf(session), session.conditions === 'wet' && 'Wet'];
  return (
    <CockpitContext value={null}>
      <SettingsContext value={settings}>
        <LapWorkspace
          {...{ reader, laps, title, actions }}
          session={{ ...session, id }}
          subtitle={without(compact(facts), title).join(' · ')}
          otherSessions={
            own && { options: [{ value: id, label: 'The shared laps', when: '' }, ...own.options], lapsOf: own.lapsOf }
          }
          remark={() =>
            session.notes ? (
              <Text kind="small" numberOfLines={2}>
                {session.notes}
              </Text>
            ) : null
          }
        />
      </SettingsContext>
    </CockpitContext>
  );
}
