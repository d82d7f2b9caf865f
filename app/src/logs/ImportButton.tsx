import FileUp from 'lucide-react-native/icons/file-up';
import FolderUp from 'lucide-react-native/icons/folder-up';
import { useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { Button, IconButton } from '../ui/Button';
import { importFlow, useImport } from './importFlow';

export function ImportButton({ kind }: { kind?: 'filled' | 'outlined' }) {
  const { offerFiles } = useImport();
  const { files } = useServices();
  return (
    <Button
      label="Import"
      kind={kind}
      icon={FileUp}
      busy={useLive((state) => importFlow.get(state).phase === 'running')}
      onPress={async () => offerFiles(await files.pick({ multiple: true }))}
    />
  );
}

export function FolderButton({ isNamed = false }) {
  const { offerFiles } = useImport();
  const { pickFolder } = useServices().files;
  if (!pickFolder) return null;
  const button = { label: 'Folder of logs', icon: FolderUp, onPress: async () => offerFiles(await pickFolder()) };
  return isNamed ? <Button {...button} /> : <IconButton tone="text" {...button} />;
}
