import { wholeOf } from '@rtd/core/analysis/stretch';
import { mathChannelsPreference, type MathChannel } from '@rtd/core/math/mathChannel';
import { ownCarOf } from '@rtd/core/sessions/cars';
import Plus from 'lucide-react-native/icons/plus';
import SquareFunction from 'lucide-react-native/icons/square-function';
import { useState } from 'react';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { usePreference } from '../state/preferences';
import { allSessions, useStored } from '../state/stored';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { MathSheet } from './MathSheet';

export function MathScreen() {
  const { sessions, math } = useCockpit();
  const [saved] = usePreference(mathChannelsPreference);
  const live = useLive((state) => state.measuredChannels);
  const { car, all } = useLive((state) => state.carChoice);
  const latest = useStored(allSessions).data?.find((session) => (ownCarOf(session, all) ?? car) === car);
  const stretch = latest && wholeOf(latest);
  const [open, setOpen] = useState<{ editing?: MathChannel }>();
  const add = <Button kind="filled" label="New math channel" icon={Plus} onPress={() => setOpen({})} />;
  return (
    <Screen title="Math channels" narrow footer={saved.length > 0 && add}>
      {saved.length === 0 ? (
        <EmptyState
          icon={SquareFunction}
          title="No math channels"
          detail="Work out brake balance, fuel used or total g-force from the channels you have. The result goes on gauges, in alarms, in charts and in exports."
        >
          {add}
        </EmptyState>
      ) : (
        <Panel gap={0}>
          {saved.map((editing) => (
            <ListRow
              key={editing.id}
              title={editing.name}
              detail={editing.formula}
              onPress={() => setOpen({ editing })}
            />
          ))}
        </Panel>
      )}
      {open && (
        <MathSheet
          {...open}
          live={live}
          sample={stretch && { reader: sessions, lapValues: math.reader.lapValues, stretch }}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Screen>
  );
}
