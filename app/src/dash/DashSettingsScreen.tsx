import { speakAlarmsPreference } from '@rtd/core/alarms/liveAlarms';
import { lapCall, lapCallsPreference } from '@rtd/core/dash/lapCalls';
import { bottomBarPreference } from '@rtd/core/dash/screens';
import type { Preference } from '@rtd/core/database/preferences';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { OfficialCalls } from '../official/OfficialCalls';
import { useCockpit } from '../state/contexts';
import { usePreference } from '../state/preferences';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { ScreensFileButtons } from './screens/ScreensFileButtons';

const LAP_CALLS = [
  { value: 'off', label: 'Off' },
  { value: 'time', label: 'Time' },
  { value: 'timeAndDelta', label: 'Time and delta' },
] as const;

function Switch({ of, ...words }: { of: Preference<boolean>; label: string; help: string }) {
  const [value, onChange] = usePreference(of);
  return <Toggle {...words} value={value} onChange={onChange} />;
}

export function DashSettingsScreen() {
  const { dash, speech } = useCockpit();
  const [lapCalls, setLapCalls] = usePreference(lapCallsPreference);
  return (
    <Screen title="Dash" narrow>
      <Panel title="On screen" gap={0}>
        <Switch
          of={bottomBarPreference}
          label="Bottom bar"
          help="Lap, predicted time and the pit timer, under every screen."
        />
        <Switch
          of={hideTimesPreference}
          label="Hide all times"
          help="For events that ban timing. Laps are still recorded, but none is shown or spoken in the car."
        />
      </Panel>
      <Panel title="Speech">
        {speech ? (
          <>
            <Switch
              of={speakAlarmsPreference}
              label="Speak alarms"
              help="An alarm cuts off anything else being said."
            />
            <Segmented label="Spoken lap times" options={LAP_CALLS} value={lapCalls} onChange={setLapCalls} />
            <OfficialCalls />
            <Button label="Hear an example" icon={Volume2} onPress={() => speech.say(lapCall(106_800, -400))} />
          </>
        ) : (
          <Text tone="muted">This browser cannot speak.</Text>
        )}
      </Panel>
      <Panel title="Screens file">
        <Text tone="muted">
          Holds every screen and alarm rule. Importing adds to yours, and a channel that has a rule keeps it.
        </Text>
        <ScreensFileButtons onImport={dash.add} />
      </Panel>
    </Screen>
  );
}
