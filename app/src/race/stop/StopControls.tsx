import { PIT_CHANNELS } from '@rtd/core/race/channels';
import { pitRulesPreference } from '@rtd/core/race/rules';
import { allowsChange } from '@rtd/core/race/stints';
import Flag from 'lucide-react-native/icons/flag';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useDispatch } from 'react-redux';
import { useRouter } from '../../navigation/routes';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { usePreference } from '../../state/preferences';
import { useToasts } from '../../state/toasts';
import { Button, IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/stacks';
import { DriverButtons } from '../crew/DriverButtons';
import { useEditStop } from '../crew/StopSheet';
import { chooseStopScreen, type RunningStopProps } from './useRunningStop';

export function StopControls({ stop, session, isWide }: RunningStopProps & { isWide: boolean }) {
  const { toast } = useToasts();
  const { openScreen } = useRouter();
  const { race } = useCockpit();
  const dispatch = useDispatch();
  const edit = useEditStop(session);
  const [rules] = usePreference(pitRulesPreference);
  const cameIn = useLive((state) => state.race.stints.findLast(({ startMs }) => startMs < stop.startMs)?.driver);
  const goesOut = useLive(({ race, timing, latest }) =>
    allowsChange(latest[PIT_CHANNELS.stationary.name] ?? 0, rules) ? race.nextDriver : timing.driver,
  );

  async function end() {
    const resume = await race.endStop();
    toast('Stop ended.', { action: { label: 'Undo', onPress: resume } });
  }

  const Group = isWide ? Row : Stack;
  return (
    <Group>
      <DriverButtons first={cameIn} chosen={goesOut} role="Goes out" fill={isWide} />
      <Row>
        <Button glove fill={!isWide} label="Fuel" onPress={() => edit(stop)} />
        <Button glove fill={!isWide} label="End stop" onPress={end} style={{ flexShrink: 1 }} />
        <IconButton glove label="Race and pit stops" icon={Flag} onPress={() => openScreen('Race')} />
        <IconButton
          glove
          label="Back to the gauges"
          icon={Minimize}
          onPress={() => dispatch(chooseStopScreen(stop, false))}
        />
      </Row>
    </Group>
  );
}
