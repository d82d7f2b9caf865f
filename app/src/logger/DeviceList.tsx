import { isSameDevice } from '@rtd/core/links/device';
import type { LinkKind } from '@rtd/core/links/transport';
import { knownLoggersPreference } from '@rtd/core/logger/devices';
import { WANTED_LOGGER } from '@rtd/core/logger/wantedLogger';
import { useCockpit, useServices } from '../state/contexts';
import { usePreference } from '../state/preferences';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { AddressForm } from './AddressForm';
import { ADVICE, needsTheUser } from './advice';
import { LINKS } from './links';
import { useSightings } from './useSightings';

/** The devices that one kind of link can see, but for those already remembered. */
export function DeviceList({ link }: { link: LinkKind }) {
  const { connection, transports } = useCockpit();
  const [known] = usePreference(knownLoggersPreference);
  const { sightings, problem } = useSightings(transports[link]!);
  const { heading, icon, none } = LINKS[link];
  const others = sightings
    .map((sighting) => ({ ...sighting, link }))
    .filter((device) => !known.some((logger) => isSameDevice(logger, device)));
  return (
    <Stack gap="xs" role="group" aria-label={heading}>
      <Text kind="label" role="heading" aria-level={3}>
        {heading}
      </Text>
      {others.map((device) => (
        <ListRow
          key={device.address}
          icon={icon}
          tone={device.isWanted ? undefined : 'muted'}
          title={device.name}
          detail={device.address}
          trailing={
            <Button
              label="Connect"
              aria-label={`Connect to ${device.name}`}
              onPress={() => connection.connect(device)}
            />
          }
        />
      ))}
      {needsTheUser(problem) ? (
        <Row>
          <Text tone="warn" fill>
            {ADVICE[problem].title}.
          </Text>
          {problem === 'denied' && <AllowButton link={link} />}
        </Row>
      ) : (
        others.length === 0 && <Text tone="muted">{sightings.length > 0 ? 'No other devices.' : none}</Text>
      )}
      <ChooseButton link={link} />
      {link === 'wifi' && <AddressForm />}
    </Stack>
  );
}

/** Once a question has been refused, only the system's settings can change the answer. */
function AllowButton({ link }: { link: LinkKind }) {
  const { transports, systemSettings } = useServices();
  const allow = async () => (await transports[link]?.askPermission?.()) || systemSettings.app?.();
  return <Button label="Allow" aria-label="Allow Bluetooth" onPress={allow} />;
}

/** A browser lists devices itself, and only after a tap. */
export function ChooseButton({ link }: { link: LinkKind }) {
  const { connection, transports } = useCockpit();
  const choose = transports[link]?.choose;
  const pick = () => choose?.(WANTED_LOGGER).then((chosen) => chosen && connection.connect({ ...chosen, link }));
  return choose && <Button icon={LINKS[link].icon} label={`Choose a ${LINKS[link].name} device`} onPress={pick} />;
}
