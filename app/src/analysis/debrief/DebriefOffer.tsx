import { offerDebriefs } from '@rtd/core/analysis/offer';
import type { SessionLap } from '@rtd/core/analysis/stretch';
import { watched } from '@rtd/core/base/watched';
import { formatLapTime } from '@rtd/core/channels/numbers';
import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import { isRun } from '@rtd/core/timing/laps/lap';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import X from 'lucide-react-native/icons/x';
import { openTab } from '../../navigation/routes';
import { openLap, openSession } from '../../sessions/useSession';
import { usePreference } from '../../state/contexts';
import { useLive } from '../../state/live';
import { useWatched } from '../../state/useWatched';
import { Button, IconButton } from '../../ui/Button';
import { useHasOpenSheet } from '../../ui/layers';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';

const offered = watched<SessionLap | null>(null);

export const startOffering = (cockpit: Cockpit) => offerDebriefs(cockpit, offered.set);

export function DebriefOffer() {
  const styles = useStyles();
  const lap = useWatched(offered);
  const [hidesTimes] = usePreference(hideTimesPreference);
  const hasOpenSheet = useHasOpenSheet();
  const isRacing = useLive(({ endurance }) => endurance.race !== null || Boolean(endurance.stop?.targetMs));
  if (!lap || hidesTimes || isRacing || hasOpenSheet) return null;

  function open({ sessionId, number }: SessionLap) {
    offered.set(null);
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
      <IconButton label="Not now" icon={X} onPress={() => offered.set(null)} />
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
