import { formatMeasure } from '@rtd/core/channels/display';
import { countOf } from '@rtd/core/channels/numbers';
import { historyOfCar, sessionsOfCar } from '@rtd/core/outings/history';
import { formatHours, totalWear } from '@rtd/core/season/wear';
import type { Session } from '@rtd/core/sessions/session';
import { sumBy } from 'es-toolkit';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import List from 'lucide-react-native/icons/list';
import { useMemo, useState } from 'react';
import { useRouter } from '../navigation/routes';
import { useLive } from '../state/live';
import { useUnits } from '../state/preferences';
import { Headline } from '../ui/Headline';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Select } from '../ui/Select';
import { Row } from '../ui/stacks';
import { InCar, useCar } from './InCar';
import { PartsPanel } from './Parts';
import { TyreSetsPanel } from './TyreSets';
import { useFilter } from './useFilter';

export function CarSeason({ sessions }: { sessions: readonly Session[] }) {
  const { openScreen } = useRouter();
  const { listSessions } = useFilter();
  const [chosenId, setChosenId] = useState<string>();
  const car = useCar(chosenId);
  const cars = useLive(({ carChoice }) => carChoice.cars);
  const own = useMemo(() => sessionsOfCar(car.id, sessions), [car.id, sessions]);
  const latest = historyOfCar(car.id, own).at(-1);
  const { distanceM, engineMs } = totalWear(own);
  return (
    <>
      {cars.length > 1 && (
        <Select
          label="Car"
          hideLabel
          options={cars.map(({ id, name }) => ({ value: id, label: name }))}
          value={car.id}
          onChange={setChosenId}
        />
      )}
      <Row wrap align="stretch">
        <Headline
          label="Distance"
          value={formatMeasure(distanceM / 1000, 'km', 0, useUnits())}
          note={countOf(
            sumBy(own, ({ lapCount }) => lapCount),
            'lap',
          )}
        />
        <Headline
          label="Engine hours"
          value={formatHours(engineMs)}
          note={countOf(
            sumBy(own, ({ outings }) => outings.length),
            'outing',
          )}
        />
      </Row>
      <InCar key={car.id} carId={car.id}>
        <PartsPanel sessions={own} />
        <TyreSetsPanel car={car} sessions={sessions} />
      </InCar>
      <Panel gap={0}>
        {latest && (
          <ListRow
            icon={HeartPulse}
            title="Car health"
            detail="Temperatures and pressures, session by session"
            onPress={() => openScreen('CarHealth', { sessionId: latest.id })}
          />
        )}
        <ListRow
          icon={ClipboardList}
          title="Setup sheet"
          detail="For the next outing"
          onPress={() => openScreen('NextSetupSheet', { carId: car.id })}
        />
        <ListRow icon={List} title="Its sessions" detail={car.name} onPress={() => listSessions({ Car: car.name })} />
      </Panel>
    </>
  );
}
