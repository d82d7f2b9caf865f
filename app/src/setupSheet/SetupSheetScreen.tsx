import { dayOf, titleOf } from '@rtd/core/analysis/sessionList';
import type { Session } from '@rtd/core/sessions/session';
import { isWet } from '@rtd/core/setupSheet/fields';
import { asColdPressures, suggestColdKpa } from '@rtd/core/setupSheet/pressures';
import type { SetupSheet } from '@rtd/core/setupSheet/sheet';
import { useParams, useRouter } from '../navigation/routes';
import { NoSuchOuting, OutingSteps } from '../sessions/OutingSteps';
import { WithSession } from '../sessions/WithSession';
import { useCockpit } from '../state/contexts';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { Suggestion } from './PressuresPanel';
import { SheetForm } from './SheetForm';
import { useEnterOnNextSheet, useOutingSheet, useSheets } from './useSheets';

export function SetupSheetScreen() {
  const { sessionId, outing } = useParams<'SetupSheet'>();
  const [number, query] = [Number(outing), useSheets(sessionId)];
  return (
    <WithSession id={sessionId}>
      {(session) => (
        <Screen
          title="Setup sheet"
          subtitle={`Outing ${outing} · ${titleOf(session)} · ${dayOf(session)}`}
          actions={<OutingSteps screen="SetupSheet" session={session} number={number} />}
        >
          <Loaded query={query} what="the setup sheet">
            {({ sheets }) =>
              sheets[number - 1] && session.outings[number - 1] ? (
                <OutingsSheet key={number} session={session} number={number} stored={sheets[number - 1]} />
              ) : (
                <NoSuchOuting sessionId={sessionId} />
              )
            }
          </Loaded>
        </Screen>
      )}
    </WithSession>
  );
}

function OutingsSheet({ session, number, stored }: { session: Session; number: number; stored: SetupSheet }) {
  const { id, carId, whose, conditions, outings } = session;
  const { sessions } = useCockpit();
  const { openScreen } = useRouter();
  const { sheet, onEnter } = useOutingSheet(id, outings[number - 1].startMs, stored);
  const enterOnNext = useEnterOnNextSheet();
  const suggested = suggestColdKpa(sheet);

  async function takeSuggested() {
    await enterOnNext(asColdPressures(suggested));
    openScreen('NextSetupSheet', { carId });
  }
  return (
    <SheetForm
      {...{ carId, sheet, onEnter }}
      hasBeenOut
      suggestion={
        <Suggestion suggested={suggested} basis="this outing">
          {whose === 'own' && <Button kind="filled" label="Use for the next outing" onPress={takeSuggested} />}
        </Suggestion>
      }
      remark={
        isWet(sheet.weather?.value) &&
        conditions === 'dry' && (
          <Button label="Count this session’s laps as wet" onPress={() => sessions.update(id, { conditions: 'wet' })} />
        )
      }
    />
  );
}
