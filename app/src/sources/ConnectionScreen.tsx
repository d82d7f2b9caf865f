import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { ConnectionDetails } from './ConnectionSheet';

export function ConnectionScreen() {
  return (
    <Screen title="Connection" narrow>
      <Panel gap="m">
        <ConnectionDetails />
      </Panel>
    </Screen>
  );
}
