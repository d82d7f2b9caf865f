import type { LinkKind } from '@rtd/core/links/transport';
import type { SourceKind } from '@rtd/core/sources/kinds';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import MapPin from 'lucide-react-native/icons/map-pin';
import { BackgroundWarning } from '../background/BackgroundWarning';
import { frailestLinkOf } from '../background/links';
import { ProblemNotice } from '../pairing/ProblemNotice';
import { BringOverPanel } from '../setup/presets/vendorApp/BringOverPanel';
import { useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { useSourceKinds } from '../state/sources';
import { useToasts } from '../state/toasts';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import type { Glyph } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { WizardStep, type StepProps } from './WizardStep';

interface PermissionsStepProps extends StepProps {
  kind: SourceKind;
  /** Any other device was picked from a list, which has asked for its link already. */
  loggerLink: LinkKind | undefined;
}

export function PermissionsStep({ kind, loggerLink, onNext, ...page }: PermissionsStepProps) {
  const { toastFailure } = useToasts();
  const { transports, askForLocation, background } = useServices();
  const askForBluetooth = loggerLink && transports[loggerLink]?.askPermission;
  const pickedLink = useLive(({ sources, preferences }) => frailestLinkOf(sources, preferences));
  const link = pickedLink === 'wifi' ? pickedLink : (loggerLink ?? pickedLink);
  const usesPhone = useSourceKinds().includes('phone');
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
          detail={usesPhone ? 'Needed for this phone to time laps.' : 'Optional. Finds your track sooner.'}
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
      {bluetooth.data === false ? (
        <ProblemNotice problem="denied" noun="logger" />
      ) : (
        link && <BackgroundWarning link={link} />
      )}
      {kind === 'logger' && <BringOverPanel />}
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
