import { Screen } from '../ui/Screen';
import { BackupPanel } from './BackupPanel';
import { DamagePanel } from './DamagePanel';
import { DeleteAllPanel } from './DeleteAllPanel';

export function DataScreen() {
  return (
    <Screen title="Your data" narrow>
      <DamagePanel />
      <BackupPanel />
      <DeleteAllPanel />
    </Screen>
  );
}
