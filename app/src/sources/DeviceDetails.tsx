import { PROTOCOLS } from '@rtd/core/devices/devices';
import type { DeviceKind } from '@rtd/core/devices/linked/protocol';
import type { LinkKind } from '@rtd/core/links/transport';
import type { SourceStatus } from '@rtd/core/sources/carSources';
import { useState } from 'react';
import { ChooseButton, DeviceList } from '../pairing/DeviceList';
import { LinkChoice } from '../pairing/LinkChoice';
import { NoLinkNotice } from '../pairing/NoLinkNotice';
import { ProblemNotice } from '../pairing/ProblemNotice';
import type { Sought } from '../pairing/sought';
import { useCockpit } from '../state/contexts';
import { Button } from '../ui/Button';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { SourceCard } from './SourceCard';
import { SOURCE_WORDS } from './words';

const FIRST_STEPS: Record<DeviceKind, string> = {
  racebox: 'Switch it on, close the RaceBox app, and pick it below. There is nothing to pair.',
  nmea: 'Switch it on, set it to its fastest rate, and pick it below.',
  elm327: 'Plug it into the car, turn the ignition on, and pick it below. The app only ever reads from the car.',
};

/** A RaceBox, receiver or dongle: the car's own, or the list to pick it from. */
export function DeviceDetails({ kind, status }: { kind: DeviceKind; status: SourceStatus }) {
  const source = useCockpit().devices[kind];
  const { device, problem, phase } = status;
  const sought = { noun: SOURCE_WORDS[kind].noun, wanted: PROTOCOLS[kind].wanted, connect: source.connect };
  return (
    <>
      {device && (
        <SourceCard status={status}>
          <Row wrap>
            {phase === 'searching' && <Button fill label="Try now" onPress={() => source.connect(device)} />}
            <Button fill label="Forget" onPress={source.forget} />
          </Row>
        </SourceCard>
      )}
      {problem && <ProblemNotice problem={problem} noun={sought.noun} />}
      {device && problem === 'notChosen' && <ChooseButton link={device.link} sought={sought} />}
      {!device && <Picker kind={kind} sought={sought} />}
    </>
  );
}

function Picker({ kind, sought }: { kind: DeviceKind; sought: Sought }) {
  const { transports } = useCockpit();
  const links = PROTOCOLS[kind].links.filter((each) => transports[each]);
  const [link, setLink] = useState<LinkKind | undefined>(links.at(0));
  if (!link) return <NoLinkNotice noun={sought.noun} />;
  return (
    <>
      <Text>{FIRST_STEPS[kind]}</Text>
      <LinkChoice links={links} link={link} onLink={setLink} />
      <DeviceList key={link} link={link} sought={sought} />
    </>
  );
}
