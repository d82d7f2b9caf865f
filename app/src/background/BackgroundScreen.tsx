import { Platform } from 'react-native';
import { useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { hasNoSource } from '../state/sources';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Steps } from '../ui/Steps';
import { Text } from '../ui/Text';
import { BackgroundWarning } from './BackgroundWarning';
import { frailestLinkOf } from './links';

const POWER = 'Keep it on a charger and out of the sun.';

const { how, steps } = Platform.select({
  android: {
    how: 'Recording, timing, alarms and streaming go on with the screen off or another app in front. A notification shows while they do.',
    steps: [
      'In the app’s settings, open Battery and choose Unrestricted.',
      'Turn Battery Saver off. If the phone has a list of sleeping or auto-start apps, let this one run.',
      POWER,
    ],
  },
  ios: {
    how: 'Over Bluetooth LE, recording, timing and streaming go on with the screen off. Over Wi-Fi they do so only if Location is allowed, and the status bar shows it.',
    steps: ['Do not swipe the app away: that ends it.', 'Turn Low Power Mode off.', POWER],
  },
  default: {
    how: 'The Dashboard keeps the screen awake while it is in view. If the tab is paused or closed, the session goes on when you return, with the gap marked.',
    steps: ['Leave this tab in front.', 'Stop the computer from sleeping, and keep its lid open.', POWER],
  },
});

export function BackgroundScreen() {
  const { systemSettings } = useServices();
  const hasSource = !useLive(hasNoSource);
  const link = useLive(({ sources, preferences }) => frailestLinkOf(sources, preferences));
  return (
    <Screen title="In the background" narrow>
      {hasSource && <BackgroundWarning link={link} />}
      <Panel title="With the app out of view">
        <Text>{how}</Text>
      </Panel>
      <Panel title="Before a long race" gap="m">
        <Steps steps={steps} />
        {systemSettings.app && <Button label="Open the app’s settings" onPress={systemSettings.app} />}
      </Panel>
    </Screen>
  );
}
