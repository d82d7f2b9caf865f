import type { LinkKind } from '@rtd/core/links/transport';
import { LinkStatus } from '../logger/LinkStatus';
import { useSoughtLogger } from '../logger/useSoughtLogger';
import { AddressForm } from '../pairing/AddressForm';
import { ChooseButton } from '../pairing/DeviceList';
import { LinkChoice } from '../pairing/LinkChoice';
import { NoLinkNotice } from '../pairing/NoLinkNotice';
import { useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Steps } from '../ui/Steps';
import { PAIRING } from './models';

interface LoggerPairingProps {
  /** Those of the model that this device has. */
  links: LinkKind[];
  link: LinkKind | undefined;
  onLink(link: LinkKind): void;
}

export function LoggerPairing({ links, link, onLink }: LoggerPairingProps) {
  const sought = useSoughtLogger();
  const openSettings = useServices().systemSettings[link === 'wifi' ? 'wifi' : 'bluetooth'];
  const hasPicked = useLive((state) => state.connection.device?.link === link);
  if (!link) return <NoLinkNotice noun={sought.noun} />;
  return (
    <>
      <LinkChoice links={links} link={link} onLink={onLink} />
      <Panel gap="l">
        <Steps steps={PAIRING[link]} />
        {openSettings && <Button label="Open system settings" onPress={openSettings} />}
        <ChooseButton link={link} sought={sought} />
        {link === 'wifi' && <AddressForm sought={sought} />}
        {hasPicked && <LinkStatus isOneLine />}
      </Panel>
    </>
  );
}
