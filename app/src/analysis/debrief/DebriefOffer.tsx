import { offerDebriefs } from '@rtd/core/analysis/offer';
import type { SessionLap } from '@rtd/core/analysis/stretch';
import { formatLapTime } from '@rtd/core/channels/numbers';
import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import { isRun } from '@rtd/core/timing/laps/lap';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import X from 'lucide-react-native/icons/x';
import { useDispatch } from 'react-redux';
import type { AppTools } from '../../navigation/feature';
import { useRouter } from '../../navigation/routes';
import { useSessionRoutes } from '../../sessions/useSession';
import { useLive } from '../../state/live';
import { usePreference } from '../../state/preferences';
import { defineShared } from '../../state/shared';
import { Button, IconButton } from '../../ui/Button';
import { useHasOpenSheet } from '../../ui/layers';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';

const offered = defineShared<SessionLap | null>('offeredDebrief', null);

export const startOffering = (cockpit: Cockpit, { dispatch }: AppTools) =>
  offerDebriefs(cockpit, (lap) => dispatch(offered.set(lap)));

export function DebriefOffer() {
  const { openTab } = useRouter();
  const { openSession, openLap } = useSessionRoutes();
  const styles = useStyles();
  const dispatch = useDispatch();
  const lap = useLive(offered.get);
  const [hidesTimes] = usePreference(hideTimesPreference);
  const hasOpenSheet = useHasOpenSheet();
  const isRacing = useLive(({ race }) => race.race !== null || Boolean(race.stop?.targetMs));
  if (!lap || hidesTimes || isRacing || hasOpenSheet) return null;

  const withdraw = () => dispatch(offered.set(null));

  function open({ sessionId, number }: SessionLap) {
    withdraw();
    openTab('Analysis');
    openSession(sessionId);
    openLap(sessionId, number);
  }
  return (
    <Row role="status" gap={0} style={styles.offer}>
      <Text kind="strong" fill>
        {isRun(lap) ? 'Run' : 'Best this time out was lap'} {lap.number}: {formatLapTime(lap.timeMs)}
      </Text>
      <Button kind="plain" label="Debrief" onPress={() => open(lap)} />
      <IconButton label="Not now" icon={X} onPress={withdraw} />
    </Row>
  );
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
}));
