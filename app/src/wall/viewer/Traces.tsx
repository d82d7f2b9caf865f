import { labelOf } from '@rtd/core/channels/labels';
import { indexOfMeaning } from '@rtd/core/channels/meanings';
import Activity from 'lucide-react-native/icons/activity';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useLive } from '../../state/live';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { Row } from '../../ui/stacks';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import type { CarPanelProps } from './context';
import { TraceTile } from './TraceTile';
import { useHistory } from './useHistory';
import { stateOf } from './wallState';

const SPANS = [1, 10].map((minutes) => ({ value: minutes, label: `${minutes} min` }));
const COLUMNS = { compact: 1, medium: 2, wide: 3 };

/** Every channel, live. */
export function Traces({ car }: CarPanelProps) {
  const { channels } = useLive(stateOf(car));
  const columns = COLUMNS[useWindowClass().size];
  const [minutes, setMinutes] = useState(1);
  const [search, setSearch] = useState('');
  useHistory(car);

  const clocks = [indexOfMeaning(channels, 'interval'), indexOfMeaning(channels, 'utc')];
  const wanted = search.trim().toLowerCase();
  const found = channels.filter(
    ({ name }, index) => !clocks.includes(index) && `${name} ${labelOf(name)}`.toLowerCase().includes(wanted),
  );
  return (
    <Screen title="Trends" scroll={false}>
      <Row>
        <TextField
          label="Find a channel"
          hideLabel
          fill
          placeholder="Find a channel"
          icon={Search}
          value={search}
          onChange={setSearch}
        />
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
