import { isSameDevice, type Device } from '@rtd/core/links/device';
import type { KnownLogger } from '@rtd/core/logger/devices';
import { compact } from 'es-toolkit';
import { DateTime } from 'luxon';
import { LINKS } from '../pairing/links';
import { lookOf } from '../pairing/StatusLine';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/stacks';
import { Toggle } from '../ui/Toggle';

/** Without `known`, it is a device that is being tried for the first time. */
export function LoggerCard({ device, known }: { device: Device; known?: KnownLogger }) {
  const { connection } = useCockpit();
  const phase = useLive((state) => (isSameDevice(device, state.connection.device) ? state.connection.phase : null));
  const rateHz = useLive(({ sources }) => sources.find(({ kind }) => kind === 'logger')?.rateHz);
  const lastUsed = known && !phase && DateTime.fromMillis(known.lastConnectedUtcMs).toFormat('d LLL yyyy, HH:mm');
  const facts = [
    known && known.model !== device.name && device.name,
    LINKS[device.link].name,
    phase && rateHz && `${rateHz}\u00A0Hz`,
    known && `Firmware\u00A0${known.firmware}`,
    lastUsed && `Last used ${lastUsed}`,
  ];
  return (
    <Panel raised gap="xs" role="group" aria-label={device.name}>
      <ListRow
        icon={LINKS[device.link].icon}
        title={known?.model ?? device.name}
        detail={compact(facts).join(' · ')}
        trailing={phase && <Chip {...lookOf(phase)} />}
      />
      {known && phase && (
        <Toggle
          label="Connect when the app opens"
          value={known.autoConnect}
          onChange={(isOn) => connection.setAutoConnect(device, isOn)}
        />
      )}
      <Row>
        {phase !== 'connected' && <Button fill label="Connect" onPress={() => connection.connect(device)} />}
        {phase && <Button fill label={phase === 'connected' ? 'Disconnect' : 'Stop'} onPress={connection.stop} />}
        {known && <Button fill label="Forget" onPress={() => connection.forget(device)} />}
      </Row>
    </Panel>
  );
}
