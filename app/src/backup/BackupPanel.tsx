import { backupOf } from '@rtd/core/backup/backUp';
import { changesAnything, type Changes } from '@rtd/core/backup/changes';
import { previewRestore, restoreBackup } from '@rtd/core/backup/restore';
import type { InputFile } from '@rtd/core/base/files';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Save from 'lucide-react-native/icons/save';
import { useState } from 'react';
import { useCockpit, useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { useToasts } from '../state/toasts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Progress } from '../ui/Progress';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { useJob } from '../ui/useJob';
import { ChangeList } from './ChangeList';

interface Restore {
  phase: 'asking' | 'done';
  file: InputFile;
  changes: Changes[];
}

export function BackupPanel() {
  const cockpit = useCockpit();
  const { files } = useServices();
  const { toast } = useToasts();
  const [saving, checking, restoring] = [useJob(), useJob(), useJob()];
  const [restore, setRestore] = useState<Restore>();
  const awaited = useLive(({ storage, rescue }) =>
    storage.phase === 'absent'
      ? 'the app can open its storage'
      : rescue && rescue.phase !== 'done' && 'the rescue has finished',
  );

  async function pick() {
    const [file] = await files.pick();
    if (!file) return;
    setRestore(undefined);
    setRestore({ phase: 'asking', file, changes: await checking.run((job) => previewRestore(file, cockpit, job)) });
  }

  async function confirm(file: InputFile) {
    setRestore(undefined);
    setRestore({ phase: 'done', file, changes: await restoring.run((job) => restoreBackup(file, cockpit, job)) });
    toast('The backup was restored.');
  }

  return (
    <>
      <Panel title="Backup" gap="m">
        <Text>
          One file with every session, screen, track, snapshot and setting, to keep or to move to a new phone. Keys,
          passwords, paired devices and sharing settings are left out.
        </Text>
        {saving.progress && <Progress label="Saving the backup" {...saving.progress} />}
        {checking.progress && <Progress label="Checking the backup" {...checking.progress} />}
        {restoring.progress && <Progress label="Restoring the backup" {...restoring.progress} />}
        {awaited && <Text tone="muted">You can save or restore one once {awaited}.</Text>}
        {!awaited && !(saving.progress ?? checking.progress ?? restoring.progress) && (
          <Row wrap>
            <Button
              kind="filled"
              icon={Save}
              label="Save a backup"
              onPress={() => saving.run((job) => files.save(backupOf(cockpit, job)))}
            />
            <Button icon={ArchiveRestore} label="Restore" onPress={pick} />
          </Row>
        )}
      </Panel>
      {restore?.phase === 'asking' && (
        <RestoreSheet {...restore} onConfirm={() => confirm(restore.file)} onClose={() => setRestore(undefined)} />
      )}
      {restore?.phase === 'done' && (
        <>
          <Notice tone="good" title="Restored" detail={`${restore.file.name} is merged with what was here.`} />
          <Panel title="What changed">
            <ChangeList changes={restore.changes} />
          </Panel>
        </>
      )}
    </>
  );
}

function RestoreSheet({ file, changes, onConfirm, onClose }: Restore & { onConfirm(): unknown; onClose(): void }) {
  const hasNews = changesAnything(changes);
  const footer = hasNews ? (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button kind="filled" label="Restore backup" onPress={onConfirm} />
    </>
  ) : (
    <Button label="Done" onPress={onClose} />
  );
  return (
    <Sheet
      title={hasNews ? 'Restore this backup?' : 'Nothing to restore'}
      subtitle={file.name}
      {...{ onClose, footer }}
    >
      <Text>
        {hasNews
          ? 'It is merged with what is here. Your later changes stay, and no sharing is switched on.'
          : 'This device has all that the backup holds, or something later.'}
      </Text>
      <ChangeList changes={changes} />
    </Sheet>
  );
}
