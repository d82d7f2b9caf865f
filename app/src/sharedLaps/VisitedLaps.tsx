import { withItsCorners, withItsMath } from '@rtd/core/analysis/brought';
import { dayOf, titleOf } from '@rtd/core/analysis/sessionList';
import type { SessionLap } from '@rtd/core/analysis/stretch';
import type { SampleReader } from '@rtd/core/sessions/session';
import type { Visit } from '@rtd/core/sharing/link/visit';
import { lapInAddress } from '@rtd/core/workbook/address';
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
  own?: { sessions: OtherSessions; reader: SampleReader; best?: SessionLap };
}

/** The lap view over laps that are not stored here, so it is given no cockpit with which to correct them. */
export function VisitedLaps({ visit, actions, own }: VisitedLapsProps) {
  const { session, laps, carried } = visit;
  const ours = useSettings();
  const [settings] = useState(() => withItsMath(withItsCorners(ours, carried), carried));
  const ownReader = own?.reader;
  const reader = useMemo((): SampleReader => {
    const of = (sessionId: string) => (sessionId !== visit.session.id && ownReader ? ownReader : visit.reader);
    return {
      channels: (sessionId) => of(sessionId).channels(sessionId),
      blocks: (sessionId, ...wanted) => of(sessionId).blocks(sessionId, ...wanted),
      traces: (sessionId, ...wanted) => of(sessionId).traces(sessionId, ...wanted),
    };
  }, [ownReader, visit]);
  const title = titleOf(session);
  const drivers = session.drivers.map(({ name }) => name).join(', ');
  const facts = [drivers, session.theirCar, session.trackName, dayOf(session), session.conditions === 'wet' && 'Wet'];
  const remarks = compact([
    session.notes,
    own && !own.best && 'You have no best here. Tap + to pick any lap of yours.',
  ]);
  return (
    <CockpitContext value={null}>
      <SettingsContext value={settings}>
        <LapWorkspace
          {...{ reader, session, laps, title, actions }}
          subtitle={without(compact(facts), title).join(' · ')}
          otherSessions={own?.sessions}
          initially={{ against: own?.best && lapInAddress(own.best, session.id) }}
          remark={() =>
            remarks.map((words) => (
              <Text key={words} kind="small" numberOfLines={2}>
                {words}
              </Text>
            ))
          }
        />
      </SettingsContext>
    </CockpitContext>
  );
}
