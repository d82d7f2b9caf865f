import { countOf, formatClock } from '@rtd/core/channels/numbers';
import type { PlannedStint } from '@rtd/core/race/plan/plan';
import { lapAt, type Planned } from '@rtd/core/race/plan/planning';
import { stintWishesPreference, withWish } from '@rtd/core/race/plan/wishes';
import { compact } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePreference } from '../../state/preferences';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useDesk } from '../terms/desk';
import { driverName } from '../terms/wording';
import { StintSheet } from './StintSheet';
import { formatMinutes } from './wording';

function detailOf(planned: Planned, stint: PlannedStint) {
  function when(atMs: number) {
    const lap = lapAt(planned, atMs);
    return `at ${formatMinutes(atMs - planned.race.startMs)}${lap ? `, lap ${lap}` : ''}`;
  }
  const end = stint === planned.plan.stints.at(-1) ? 'To the flag' : `In ${when(stint.endMs)}`;
  return [...stint.fuelStopsMs.map((atMs) => `Fuel ${when(atMs)}`), end].join(' · ');
}

export function StintList({ planned, style }: { planned: Planned; style?: StyleProp<ViewStyle> }) {
  const { toast } = useToasts();
  const canEdit = useDesk().role !== 'viewer';
  const [wishes, setWishes] = usePreference(stintWishesPreference);
  const [edited, setEdited] = useState<PlannedStint>();
  const { plan, basis } = planned;
  const isFixed = (stint: PlannedStint) => wishes.some(({ number }) => number === stint.number);

  const add = () =>
    setWishes(
      withWish(wishes, { number: plan.stints.at(-1)!.number + 1, driverId: null, lengthMin: null, isAdded: true }),
    );
  async function reset() {
    await setWishes([]);
    toast('Every stint is left to the plan.', { action: { label: 'Undo', onPress: () => setWishes(wishes) } });
  }

  const notes = compact([
    basis.stopMs > 0
      ? `Each stop takes ${formatClock(basis.stopMs)}.`
      : 'Stops take no time here until one is made, or a required time is set.',
    basis.tankMs === null
      ? 'Fuel is left out until the tank size is entered.'
      : `A tank lasts at least ${formatMinutes(basis.tankMs, Math.floor)}.`,
  ]);
  return (
    <Panel
      role="group"
      aria-label="Stints to the flag"
      title="Stints to the flag"
      gap={0}
      style={style}
      aside={<Text kind="small">{countOf(plan.stops, 'stop')}</Text>}
    >
      {plan.stints.map((stint) => (
        <ListRow
          key={stint.number}
          title={`${stint.number}. ${driverName(stint.driver)}`}
          detail={detailOf(planned, stint)}
          onPress={canEdit ? () => setEdited(stint) : undefined}
          trailing={
            <Row>
              {isFixed(stint) && <Chip label="Fixed" tone="accent" />}
              <Text kind="heading">{formatMinutes(stint.endMs - stint.startMs)}</Text>
            </Row>
          }
        />
      ))}
      <Text kind="small">{notes.join(' ')}</Text>
      {canEdit && (
        <Row wrap justify="space-between">
          <Button kind="plain" label="Add a stint" icon={Plus} onPress={add} />
          {wishes.length > 0 && <Button kind="plain" label="Reset the plan" onPress={reset} />}
        </Row>
      )}
      {edited && <StintSheet planned={planned} stint={edited} onClose={() => setEdited(undefined)} />}
    </Panel>
  );
}
