import { isSameDevice } from '@rtd/core/links/device';
import type { LinkKind } from '@rtd/core/links/transport';
import { knownLoggersPreference } from '@rtd/core/logger/devices';
import { isEqual } from 'es-toolkit';
import { useCockpit, useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { usePreference } from '../state/preferences';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { AddressForm } from './AddressForm';
import { adviceOn, needsTheUser } from './advice';
import { LINKS } from './links';
import type { Sought } from './sought';
import { useSightings } from './useSightings';

/** The devices that one kind of link can see, but for those that are remembered or in use as something else. */
export function DeviceList({ link, sought }: { link: LinkKind; sought: Sought }) {
  const { transports } = useCockpit();
  const [known] = usePreference(knownLoggersPreference);
  const { sightings, problem } = useSightings(transports[link]!, sought.wanted);
  const inUse = useLive(
    ({ sources }) => sources.flatMap(({ kind, device }) => (kind !== 'logger' && device) || []),
    isEqual,
  );
  const { heading, icon, none } = LINKS[link];
  const others = sightings
    .map((sighting) => ({ ...sighting, link }))
    .filter((device) => ![...known, ...inUse].some((taken) => isSameDevice(taken, device)));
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
            <Button label="Connect" aria-label={`Connect to ${device.name}`} onPress={() => sought.connect(device)} />
          }
        />
      ))}
      {needsTheUser(problem) ? (
        <Row>
          <Text tone="warn" fill>
            {adviceOn(problem, sought.noun).title}.
          </Text>
          {problem === 'denied' && <AllowButton link={link} />}
        </Row>
      ) : (
        others.length === 0 && (
          <Text tone="muted">{sightings.length > 0 ? 'No other devices.' : none(sought.noun)}</Text>
        )
      )}
      <ChooseButton link={link} sought={sought} />
      {link === 'wifi' && <AddressForm sought={sought} />}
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
export function ChooseButton({ link, sought }: { link: LinkKind; sought: Sought }) {
  const { transports } = useCockpit();
  const choose = transports[link]?.choose;
  const pick = () => choose?.(sought.wanted).then((chosen) => chosen && sought.connect({ ...chosen, link }));
  return choose && <Button icon={LINKS[link].icon} label={`Choose a ${LINKS[link].name} device`} onPress={pick} />;
}
