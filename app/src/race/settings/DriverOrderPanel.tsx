import { MOST_DRIVERS } from '@rtd/core/garage/drivers';
import { without } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useLive } from '../../state/live';
import { useToasts } from '../../state/toasts';
import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useDesk, useRace } from '../terms/desk';
import { NameAdder } from './NameAdder';

export function DriverOrderPanel() {
  const { toastFailure } = useToasts();
  const desk = useDesk();
  const { setDriver, setDriverOrder } = desk.crew;
  const names = useRace((race) => race.drivers);
  const setNames = (next: string[]) => setDriverOrder(next).catch(toastFailure);
  const driver = useLive(desk.driver);

  function move(name: string, to: number) {
    const others = without(names, name);
    return setNames([...others.slice(0, to), name, ...others.slice(to)]);
  }

  function refuse(name: string) {
    if (names.some((other) => other.toLowerCase() === name.toLowerCase())) return `${name} is already listed.`;
    return names.length >= MOST_DRIVERS ? `Up to ${MOST_DRIVERS} drivers can be listed.` : undefined;
  }

  function add(name: string) {
    void setNames([...names, name]);
    if (names.length === 0) setDriver(name).catch(toastFailure);
  }

  return (
    <Panel title="Driving order" gap="xs">
      {names.length === 0 && <Text kind="small">List the drivers, and each stop proposes the next one.</Text>}
      {names.map((name, index) => (
        <ListRow
          key={name}
          title={`${index + 1}. ${name}`}
          detail={name === driver ? 'In the car' : undefined}
          trailing={
            <Row gap={0}>
              <IconButton
                label={`Move ${name} up`}
                icon={ArrowUp}
                disabled={index === 0}
                onPress={() => move(name, index - 1)}
              />
              <IconButton
                label={`Move ${name} down`}
                icon={ArrowDown}
                disabled={index === names.length - 1}
                onPress={() => move(name, index + 1)}
              />
              <IconButton label={`Remove ${name}`} icon={Trash} onPress={() => setNames(without(names, name))} />
            </Row>
          }
        />
      ))}
      <NameAdder label="New driver" action="Add" refuse={refuse} onAdd={add} />
    </Panel>
  );
}
