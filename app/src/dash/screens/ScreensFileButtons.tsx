import { rulesPreference } from '@rtd/core/alarms/rule';
import { textFile } from '@rtd/core/base/files';
import { countOf } from '@rtd/core/channels/numbers';
import { screensPreference } from '@rtd/core/dash/screens';
import { readScreensFile, screensText, type ScreenSet } from '@rtd/core/dash/screensFile';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useServices } from '../../state/contexts';
import { usePreference } from '../../state/preferences';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/stacks';

export function ScreensFileButtons({ onImport }: { onImport(set: ScreenSet): Promise<unknown> }) {
  const { toast } = useToasts();
  const { files } = useServices();
  const [screens] = usePreference(screensPreference);
  const [rules] = usePreference(rulesPreference);

  async function importFile() {
    const [file] = await files.pick();
    if (!file) return;
    const set = await readScreensFile(file);
    await onImport(set);
    toast(`Added ${countOf(set.screens.length, 'screen')}.`);
  }

  return (
    <Row wrap>
      <Button
        label="Export screens"
        icon={Upload}
        disabled={screens.length === 0}
        onPress={() => files.save(textFile('dash-screens.json', 'application/json', screensText({ screens, rules })))}
        fill
      />
      <Button label="Import screens" icon={Download} onPress={importFile} fill />
    </Row>
  );
}
