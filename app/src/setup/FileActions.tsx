import { textFile } from '@rtd/core/base/files';
import { readWholeRcp } from '@rtd/core/setup/files/rcp';
import { kebabCase } from 'es-toolkit';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Save from 'lucide-react-native/icons/save';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useCockpit, useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { Button, IconButton } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { useWindowClass } from '../ui/useWindowClass';
import { useOpenSetup, useIsConnected, useIsReadOnly } from './opened/useOpenSetup';
import { useBringOver } from './presets/vendorApp/useBringOver';
import { useLoading } from './review/useLoading';

export function FileActions() {
  const loading = useLoading();
  const bringing = useBringOver();
  const { setup } = useCockpit();
  const { files } = useServices();
  const [isSaving, setSaving] = useState(false);
  const isReading = useLive((state) => state.setup.reading !== null);
  const isWide = useWindowClass().size === 'wide';

  async function load() {
    const [file] = await files.pick();
    if (!file) return;
    const saved = await readWholeRcp(file);
    await bringing.offer(saved);
    await loading.start((fate) => setup.load(saved.setup, fate));
  }

  const actions = [
    { label: 'Read again', icon: RefreshCw, onPress: setup.readAgain, disabled: !useIsConnected() || isReading },
    { label: 'Load', icon: FolderOpen, onPress: load, disabled: useIsReadOnly() },
    { label: 'Save', icon: Save, onPress: () => setSaving(true) },
  ];
  return (
    <Row gap={isWide ? 's' : 0}>
      {actions.map((action) =>
        isWide ? (
          <Button key={action.label} kind="plain" {...action} />
        ) : (
          <IconButton key={action.label} tone="accent" {...action} />
        ),
      )}
      {bringing.sheet}
      {loading.sheet}
      {isSaving && <SaveSheet onClose={() => setSaving(false)} />}
    </Row>
  );
}

function SaveSheet({ onClose }: { onClose(): void }) {
  const { setup, clock } = useCockpit();
  const { files } = useServices();
  const { logger, review } = useOpenSetup();
  const [withSecrets, setWithSecrets] = useState(false);

  async function save() {
    const name = `${kebabCase(logger.model.toLowerCase())}-${DateTime.fromMillis(clock.utcMs()).toISODate()}.rcp`;
    await files.save(textFile(name, 'application/octet-stream', await setup.toRcp({ withSecrets })));
    onClose();
  }

  return (
    <Sheet title="Save the setup" onClose={onClose} footer={<Button kind="filled" label="Save file" onPress={save} />}>
      <Text>
        An .rcp file of every section, as the logger {useIsConnected() ? 'has it now' : 'had it when last read'}
        {review.length > 0 && ', with your unwritten edits'}.
      </Text>
      <Toggle
        label="Include keys, serial and passwords"
        help="Anyone with the file could read them. Without them, a logger that loads it keeps its own."
        value={withSecrets}
        onChange={setWithSecrets}
      />
    </Sheet>
  );
}
