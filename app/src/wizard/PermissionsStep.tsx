import type { LinkKind } from '@rtd/core/links/transport';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import MapPin from 'lucide-react-native/icons/map-pin';
import { BackgroundWarning } from '../background/BackgroundWarning';
import { ProblemNotice } from '../logger/ProblemNotice';
import { BringOverPanel } from '../setup/presets/vendorApp/BringOverPanel';
import { useServices } from '../state/contexts';
import { useToasts } from '../state/toasts';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import type { Glyph } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { WizardStep, type StepProps } from './WizardStep';

export function PermissionsStep({ link, onNext, ...page }: StepProps & { link: LinkKind | undefined }) {
  const { toastFailure } = useToasts();
  const { transports, askForLocation, background } = useServices();
  const askForBluetooth = link && transports[link]?.askPermission;
  const bluetooth = useMutation({ mutationFn: askForBluetooth });
  const location = useMutation({ mutationFn: askForLocation });
  const notifications = useMutation({ mutationFn: background?.askToNotify });

  // Android shows one question at a time, and drops a second.
  function askTheRest() {
    const asked = location.isIdle ? askForLocation() : Promise.resolve();
    asked.then(() => notifications.isIdle && background?.askToNotify?.()).catch(toastFailure);
  }

  async function finish() {
    // A first refusal stays on this page, so that its explanation is seen.
    if (askForBluetooth && bluetooth.isIdle && !(await bluetooth.mutateAsync())) return;
    askTheRest();
    await onNext();
  }

  return (
    <WizardStep
      {...page}
      title="Ready to drive"
      detail="Your sessions stay on this device unless you choose to share them."
      actions={<Button fill kind="filled" label="Open the dashboard" onPress={finish} />}
    >
      <Panel title="Permissions">
        {askForBluetooth && (
          <PermissionRow icon={Bluetooth} title="Bluetooth" detail="Needed to reach the logger." question={bluetooth} />
        )}
        <PermissionRow
          icon={MapPin}
          title="Location"
          detail="Optional. Finds your track sooner. Without it, the logger’s GPS does the job."
          question={location}
        />
        {background?.askToNotify && (
          <PermissionRow
            icon={Bell}
            title="Notifications"
            detail="Optional. Shows that recording goes on in the background."
            question={notifications}
          />
        )}
      </Panel>
      {bluetooth.data === false ? <ProblemNotice problem="denied" /> : link && <BackgroundWarning link={link} />}
      <BringOverPanel />
    </WizardStep>
  );
}

interface PermissionRowProps {
  icon: Glyph;
  title: string;
  detail: string;
  question: UseMutationResult<boolean, Error, void>;
}

function PermissionRow({ question: { data: isAllowed, isPending, mutate }, ...row }: PermissionRowProps) {
  const trailing =
    isAllowed === undefined ? (
      <Button label="Allow" aria-label={`Allow ${row.title}`} busy={isPending} onPress={() => mutate()} />
    ) : (
      <Chip label={isAllowed ? 'Allowed' : 'Denied'} tone={isAllowed ? 'good' : 'muted'} />
    );
  return <ListRow {...row} trailing={trailing} />;
}
