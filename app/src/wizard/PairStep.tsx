import type { LinkKind } from '@rtd/core/links/transport';
import { AddressForm } from '../logger/AddressForm';
import { ChooseButton } from '../logger/DeviceList';
import { LINKS } from '../logger/links';
import { LinkStatus } from '../logger/LinkStatus';
import { NoLinkNotice } from '../logger/NoLinkNotice';
import { useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Segmented } from '../ui/Segmented';
import { Steps } from '../ui/Steps';
import { PAIRING } from './models';
import { WizardStep, type StepProps } from './WizardStep';

interface PairStepProps extends StepProps {
  /** Those of the model that this device has. */
  links: LinkKind[];
  link: LinkKind | undefined;
  onLink(link: LinkKind): void;
}

export function PairStep({ links, link, onLink, onNext, ...page }: PairStepProps) {
  return (
    <WizardStep
      {...page}
      title="Connect it once"
      detail="After this, the app connects whenever the logger is switched on."
      actions={<Button fill kind="filled" label="Next" onPress={onNext} />}
    >
      {link ? (
        <>
          {links.length > 1 && (
            <Segmented
              label="Connect by"
              options={links.map((value) => ({ value, label: LINKS[value].name }))}
              value={link}
              onChange={onLink}
            />
          )}
          <Instructions link={link} />
        </>
      ) : (
        <NoLinkNotice />
      )}
    </WizardStep>
  );
}

function Instructions({ link }: { link: LinkKind }) {
  const openSettings = useServices().systemSettings[link === 'wifi' ? 'wifi' : 'bluetooth'];
  const hasPicked = useLive((state) => state.connection.device?.link === link);
  return (
    <Panel gap="l">
      <Steps steps={PAIRING[link]} />
      {openSettings && <Button label="Open system settings" onPress={openSettings} />}
      <ChooseButton link={link} />
      {link === 'wifi' && <AddressForm />}
      {hasPicked && <LinkStatus isOneLine />}
    </Panel>
  );
}
