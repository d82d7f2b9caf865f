import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { ConnectionDetails } from './ConnectionSheet';

export function LoggerScreen() {
  return (
    <Screen title="Connection" narrow>
      <Panel title="Your loggers" gap="m">
        <ConnectionDetails />
      </Panel>
    </Screen>
  );
}
