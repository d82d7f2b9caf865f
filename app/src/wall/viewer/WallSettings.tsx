import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import Link from 'lucide-react-native/icons/link';
import { LookPanel } from '../../settings/LookPanel';
import { UnitsPanel } from '../../settings/UnitsPanel';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/ConfirmButton';
import { Panel } from '../../ui/Panel';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/stacks';
import { useWall } from './context';
import { WatchPanel } from './WatchPanel';

interface WallSettingsProps {
  car: WatchedCar;
  isCrew: boolean;
  onShare(): void;
  onClose(): void;
}

export function WallSettings({ car, isCrew, onShare, onClose }: WallSettingsProps) {
  const { cutOffPhone, deleteCar } = useWall();
  return (
    <Sheet title="Settings" subtitle="Units start as the driver’s. This browser keeps the rest" onClose={onClose}>
      <WatchPanel />
      <LookPanel />
      <UnitsPanel />
      <Button label="Share a viewer link" icon={Link} onPress={onShare} />
      {isCrew && (
        <Panel title={`Car ${car.number}`}>
          <Row wrap>
            <ConfirmButton
              label="Cut off its phone"
              title={`Cut off the phone in car ${car.number}?`}
              detail="For a phone that is lost. It leaves the team at once, and the car’s sessions stay. Then revoke the links from the phone that replaces it."
              action="Cut it off"
              onConfirm={() => cutOffPhone(car.id).then(onClose)}
            />
            <ConfirmButton
              label="Delete the car"
              title={`Delete car ${car.number}?`}
              detail="Its sessions and messages are deleted from the server for good, and its phone leaves the team."
              action="Delete from the server"
              onConfirm={() => deleteCar(car.id).then(onClose)}
            />
          </Row>
        </Panel>
      )}
    </Sheet>
  );
}
