import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Flag from 'lucide-react-native/icons/flag';
import { useLibraryUpdate } from '../tracks/library/useLibraryUpdate';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { WizardStep, type StepProps } from './WizardStep';

export function LibraryStep({ onNext, ...page }: StepProps) {
  const { update } = useLibraryUpdate();
  function accept() {
    update();
    onNext();
  }
  return (
    <WizardStep
      {...page}
      title="Update the track library?"
      detail="The app knows the circuit by GPS, and starts timing at the line."
      actions={
        <>
          <Button fill label="Later" onPress={onNext} />
          <Button fill kind="filled" label="Yes" onPress={accept} />
        </>
      }
    >
      <Panel>
        <ListRow icon={Flag} title="Hundreds of tracks are built in" detail="They work with no signal at all." />
        <ListRow
          icon={CloudDownload}
          title="An update brings the newest"
          detail="It is a small download, and you can also get it from Settings."
        />
      </Panel>
    </WizardStep>
  );
}
