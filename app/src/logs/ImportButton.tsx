import FileUp from 'lucide-react-native/icons/file-up';
import { useCockpit, useServices } from '../state/contexts';
import { useWatched } from '../state/useWatched';
import { Button } from '../ui/Button';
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
