import { formatAge } from '@rtd/core/channels/age';
import { labelOf } from '@rtd/core/channels/labels';
import { vitalsFirst } from '@rtd/core/wall/viewer/vitalsFirst';
import Activity from 'lucide-react-native/icons/activity';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useLive } from '../../state/live';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { Row, Stack } from '../../ui/stacks';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import type { CarPanelProps } from './context';
import { SPANS } from './spans';
import { TraceTile } from './TraceTile';
import { ofCar, stateOf } from './wallState';

const COLUMNS = { compact: 1, medium: 2, wide: 3 };

/** Every channel, live. */
export function Traces({ car }: CarPanelProps) {
  const { channels } = useLive(stateOf(car));
  const columns = COLUMNS[useWindowClass().size];
  const [minutes, setMinutes] = useState<number | null>(null);
  const [search, setSearch] = useState('');
  const whole = useLive(ofCar(car, ({ nowMs }) => formatAge(car.history.wholeMs(nowMs))));

  const wanted = search.trim().toLowerCase();
  const found = vitalsFirst(channels).filter(({ name }) => `${name} ${labelOf(name)}`.toLowerCase().includes(wanted));
  return (
    <Screen title="Trends" subtitle={`Car ${car.number}${minutes ? '' : ` · the last ${whole}`}`} scroll={false}>
      <Row wrap>
        <Stack style={{ flexGrow: 1, flexBasis: 240 }}>
          {' '}
          <TextField
            label="Find a channel"
            hideLabel
            placeholder="Find a channel"
            icon={Search}
            value={search}
            onChange={setSearch}
          />
        </Stack>
        <Segmented label="Span" hideLabel options={SPANS} value={minutes} onChange={setMinutes} />
      </Row>
      <FlatList
        key={`${columns} ${minutes}`}
        tabIndex={0}
        data={found}
        numColumns={columns}
        windowSize={3}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ gap: space.s }}
        columnWrapperStyle={columns > 1 && { gap: space.s }}
        renderItem={({ item }) => (
          <TraceTile
            car={car}
            channel={item}
            minutes={minutes}
            isDetailed
            style={[{ height: 92 }, columns > 1 && { flex: 1 / columns }]}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Activity}
            title="No channels"
            detail={wanted ? 'Nothing matches.' : 'They appear when the car sends data.'}
          />
        }
      />
    </Screen>
  );
}
