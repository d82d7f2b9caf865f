import { offerDebriefs } from '@rtd/core/analysis/offer';
import type { OutingCard as Card } from '@rtd/core/analysis/outingCard/card';
import { describeOuting } from '@rtd/core/analysis/outingCard/wording';
import type { SessionLap } from '@rtd/core/analysis/stretch';
import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import { sessionsOfCar } from '@rtd/core/outings/history';
import { sessionLegs } from '@rtd/core/outings/leg';
import { outingAt, sessionOutings } from '@rtd/core/outings/outing';
import { describeLife } from '@rtd/core/season/wear';
import { formatTimeOf, isClean, isRun } from '@rtd/core/timing/laps/lap';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import Minimize from 'lucide-react-native/icons/minimize-2';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import type { AppTools } from '../navigation/feature';
import { inView, isDashInView, useRouter } from '../navigation/routes';
import { hasParked } from '../race/stop/useRunningStop';
import { usePartLives } from '../season/Parts';
import { useSessionRoutes } from '../sessions/useSession';
import { useLive, type LiveState } from '../state/live';
import { usePreference, useUnits } from '../state/preferences';
import { defineShared } from '../state/shared';
import { allSessions, documentsOf, useStored } from '../state/stored';
import { Button, IconButton } from '../ui/Button';
import { useHasOpenSheet } from '../ui/layers';
import { Notice } from '../ui/Notice';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { themedStyles } from '../ui/theme';
import { RADIUS, space } from '../ui/tokens';
import { OutingCard, OutingLaps, useOutingCard } from './OutingCard';

const offered = defineShared<SessionLap | null>('offeredDebrief', null);

/** An offer whose card has yet to be shown. It outlasts the drive from the pit lane to the paddock. */
const owed = defineShared<SessionLap | null>('owedCard', null);
const parked = defineShared('isParked', false);

export function startOffering(cockpit: Cockpit, { dispatch }: AppTools) {
  offerDebriefs(cockpit, (lap) => {
    dispatch(offered.set(lap));
    if (lap) dispatch(owed.set(lap));
  }).subscribe((isParked) => dispatch(parked.set(isParked)));
}

const isOutingInView = (state: LiveState) =>
  ['Outing', 'SetupSheet', 'NextSetupSheet'].includes(inView.get(state).screen);

const isRacing = ({ race }: LiveState) => (race.race ? race.finishMs === null : Boolean(race.stop?.targetMs));

/** A pit stop has the dash first, and a driver at a start line needs the gauges. */
const isDashFree = (state: LiveState) =>
  !state.timing.isArmed && !isRacing(state) && (!state.race.stop || state.race.finishMs !== null || hasParked(state));

/** The best lap since the car last parked, and the outing whose card now has the dash, if one does. */
function useParking() {
  const dispatch = useDispatch();
  const { openTab } = useRouter();
  const { openSession, openLap } = useSessionRoutes();
  const [lap, isOnDash, isFree] = [useLive(offered.get), useLive(isDashInView), useLive(isDashFree)];
  const due = useLive((state) => (parked.get(state) ? (offered.get(state) ?? owed.get(state)) : null));
  const [sessionId, enabled] = [due?.sessionId, due !== null];
  const outings = useStored({ ...documentsOf(sessionOutings, sessionId), enabled }).data;
  const legs = useStored({ ...documentsOf(sessionLegs, sessionId), enabled }).data;
  const outing = due && outings && outingAt(outings, due.halfwayMs);
  // A car that has rested and moved again is on its way out.
  const isTime = outing?.endsInRest ? lap !== null : isFree && legs?.at(-1)?.endsOnCircuit === false;
  const onDash = isOnDash && outing && isTime ? { lap: due, number: outing.number } : undefined;

  function withdraw() {
    dispatch(offered.set(null));
    dispatch(owed.set(null));
  }

  function debrief(shown: SessionLap) {
    withdraw();
    openTab('Analysis');
    openSession(shown.sessionId);
    openLap(shown.sessionId, shown.number);
  }
  return { lap, onDash, withdraw, debrief };
}

/** Wherever the card is not. */
export function DebriefOffer() {
  const styles = useStyles();
  const { lap, onDash, withdraw, debrief } = useParking();
  const [hidesTimes] = usePreference(hideTimesPreference);
  const [hasOpenSheet, isInRace, isAtOuting] = [useHasOpenSheet(), useLive(isRacing), useLive(isOutingInView)];
  if (!lap || !isClean(lap) || onDash || hidesTimes || isInRace || hasOpenSheet || isAtOuting) return null;
  return (
    <Row role="status" gap={0} style={styles.offer}>
      <Text kind="strong" fill>
        {isRun(lap) ? 'Run' : 'Best this time out was lap'} {lap.number}: {formatTimeOf(lap, lap.timeMs)}
      </Text>
      <Button kind="plain" label="Debrief" onPress={() => debrief(lap)} />
      <IconButton label="Not now" icon={X} onPress={withdraw} />
    </Row>
  );
}

/** The dash of a car that has parked gives way to its outing's card, until it moves. */
export function ParkedCard() {
  const { onDash, withdraw, debrief } = useParking();
  return onDash ? <CardOnDash {...onDash} withdraw={withdraw} debrief={debrief} /> : null;
}

interface CardOnDashProps extends Pick<ReturnType<typeof useParking>, 'withdraw' | 'debrief'> {
  lap: SessionLap;
  number: number;
}

function CardOnDash({ lap, number, withdraw, debrief }: CardOnDashProps) {
  const { sessionId } = lap;
  const dispatch = useDispatch();
  const styles = useStyles();
  const { openScreen } = useRouter();
  const [units, [hidesTimes]] = [useUnits(), usePreference(hideTimesPreference)];
  const card = useOutingCard(sessionId, number).data;
  useEffect(() => {
    dispatch(offered.set(lap));
    dispatch(owed.set(null));
  }, [dispatch, lap]);
  if (!card) return null;
  const { session, best } = card;
  return (
    <Stack role="region" aria-label={`Outing ${number}`} style={[StyleSheet.absoluteFill, styles.screen]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Row wrap align="baseline" style={{ rowGap: 0 }}>
          <Text kind="title" role="heading">
            Outing {number}
          </Text>
          <Text kind="small">{describeOuting(session, number, units)}</Text>
        </Row>
        <OutingCard card={card}>
          <PartsDue session={session} />
        </OutingCard>
        <OutingLaps card={card} />
      </ScrollView>
      <Row>
        <Button
          glove
          fill
          kind="filled"
          label="Setup sheet"
          onPress={() => openScreen('SetupSheet', { sessionId, outing: String(number) })}
        />
        {best && !hidesTimes && <Button glove fill label="Debrief" onPress={() => debrief(best)} />}
        <IconButton glove label="Back to the gauges" icon={Minimize} onPress={withdraw} />
      </Row>
    </Stack>
  );
}

function PartsDue({ session }: Pick<Card, 'session'>) {
  const units = useUnits();
  const lives = usePartLives(sessionsOfCar(session.carId, useStored(allSessions).data ?? []));
  return lives
    .filter(({ standing }) => standing === 'due')
    .map((life) => <Notice key={life.part.id} title={`Due: ${life.part.name}`} detail={describeLife(life, units)} />);
}

const useStyles = themedStyles((theme) => ({
  offer: {
    marginHorizontal: space.m,
    marginBottom: space.s,
    paddingLeft: space.m,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: theme.accent,
    backgroundColor: theme.surface,
  },
  screen: { paddingHorizontal: space.m, paddingBottom: space.s, backgroundColor: theme.bg },
  content: { gap: space.s },
}));
