import FileUp from 'lucide-react-native/icons/file-up';
import { useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { Button } from '../ui/Button';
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
