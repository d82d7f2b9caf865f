import { FACING_NAMES, mountingOf, settingsFor, type Mounting as Orientation } from '@rtd/core/setup/presets/mounting';
import { imuSection } from '@rtd/core/setup/sections/inputs';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState } from 'react';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Panel } from '../../ui/Panel';
import { Segmented } from '../../ui/Segmented';
import { Toggle } from '../../ui/Toggle';
import { useOpenSetup, useIsConnected, useIsReadOnly } from '../opened/useOpenSetup';

export function Mounting() {
  const { toast } = useToasts();
  const { setup } = useCockpit();
  const isReadOnly = useIsReadOnly();
  const isMoving = useLive(({ feed }) => feed.isMoving);
  const [isAsking, setAsking] = useState(false);
  const mounting = mountingOf(useOpenSetup().draft[imuSection.key]);
  const mount = (change: Partial<Orientation>) =>
    setup.set(imuSection, ...settingsFor({ facing: 'Forward', isUpsideDown: false, ...mounting, ...change }));
  return (
    <Panel>
      <Segmented
        label="The logger's front points"
        help={mounting ? undefined : 'The axes below are set one by one.'}
        options={FACING_NAMES.map((facing) => ({ value: facing, label: facing }))}
        value={mounting?.facing}
        disabled={isReadOnly}
        onChange={(facing) => mount({ facing })}
      />
      <Toggle
        label="Upside down"
        value={mounting?.isUpsideDown ?? false}
        disabled={isReadOnly}
        onChange={(isUpsideDown) => mount({ isUpsideDown })}
      />
      <Button
        label="Calibrate"
        icon={Crosshair}
        disabled={!useIsConnected() || isReadOnly}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirm
          title={isMoving ? 'The car is moving' : 'Is the car still and level?'}
          detail="What the sensor feels now becomes its zero, and is saved at once. Write any change of orientation first, and park on level ground."
          action="Set zero"
          danger={isMoving}
          onConfirm={() => setup.calibrateImu().then(() => toast('Calibrated and saved.'))}
          onClose={() => setAsking(false)}
        />
      )}
    </Panel>
  );
}
