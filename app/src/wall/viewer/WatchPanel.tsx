import { alarmSoundPreference } from '@rtd/core/wall/viewer/sounding';
import { useQuery } from '@tanstack/react-query';
import { isAvailableAsync } from 'expo-keep-awake';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useServices } from '../../state/contexts';
import { usePreference } from '../../state/preferences';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';

const TRIAL_MS = 3000;

export function WatchPanel() {
  const siren = useServices().openSiren?.();
  const [isOn, setOn] = usePreference(alarmSoundPreference);
  const canStayAwake = useQuery({ queryKey: ['canStayAwake'], queryFn: isAvailableAsync }).data;
  return (
    <Panel title="Sound and screen">
      <Toggle
        label="Sound alarms"
        help="Until they are acknowledged. Warnings are silent."
        value={isOn}
        onChange={setOn}
      />
      {siren && <Button label="Test the sound" icon={Volume2} onPress={() => setTimeout(siren.sound(), TRIAL_MS)} />}
      <Text kind="small" tone={canStayAwake === false ? 'warn' : 'muted'}>
        {canStayAwake === false
          ? 'This page cannot keep the screen awake: that needs HTTPS and a recent browser. Turn off sleep on this device.'
          : 'The screen is asked to stay awake while this page is in view. A battery saver may refuse.'}
      </Text>
    </Panel>
  );
}
