import { backupOf } from '@rtd/core/backup/backUp';
import { restoreBackup } from '@rtd/core/backup/restore';
import type { InputFile } from '@rtd/core/base/files';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Save from 'lucide-react-native/icons/save';
import { useState } from 'react';
import { useCockpit, useServices } from '../state/contexts';
import { Button } from '../ui/Button';
import { Confirm } from '../ui/Confirm';
import { Panel } from '../ui/Panel';
import { Progress } from '../ui/Progress';
import { Screen } from '../ui/Screen';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { useJob } from '../ui/useJob';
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

function BackupPanel() {
  const cockpit = useCockpit();
  const { files, restart } = useServices();
  const saving = useJob();
  const restoring = useJob();
  const [picked, setPicked] = useState<InputFile>();
  const progress = saving.progress ?? restoring.progress;
  return (
    <Panel title="Backup" gap="m">
      <Text>
        One file with every session, screen, track, snapshot and setting, to keep or to move to a new phone. Keys and
        passwords are left out.
      </Text>
      {progress ? (
        <Progress label={saving.progress ? 'Saving the backup' : 'Restoring the backup'} {...progress} />
      ) : (
        <Row wrap>
          <Button
            kind="filled"
            icon={Save}
            label="Save a backup"
            onPress={() => saving.run((job) => files.save(backupOf(cockpit, job)))}
          />
          <Button icon={ArchiveRestore} label="Restore" onPress={async () => setPicked((await files.pick())[0])} />
        </Row>
      )}
      {picked && (
        <Confirm
          title="Restore this backup?"
          detail={`The sessions and tracks in ${picked.name} are added to yours. Its screens, alarms and settings replace those here. The app then restarts.`}
          action="Restore and restart"
          onConfirm={() => restoring.run((job) => restoreBackup(picked, cockpit, job)).then(restart)}
          onClose={() => setPicked(undefined)}
        />
      )}
    </Panel>
  );
}
