import FileUp from 'lucide-react-native/icons/file-up';
import { useCockpit, useServices } from '../shell/contexts';
import { Button } from '../ui/Button';
import { useWatched } from '../ui/useWatched';
import { importFlow, offerFiles } from './importFlow';

export function ImportButton({ kind }: { kind?: 'filled' | 'outlined' }) {
  const cockpit = useCockpit();
  const { files } = useServices();
  return (
    <Button
      label="Import"
      kind={kind}
      icon={FileUp}
      busy={useWatched(importFlow).phase === 'running'}
      onPress={async () => offerFiles(cockpit, await files.pick({ multiple: true }))}
    />
  );
}
