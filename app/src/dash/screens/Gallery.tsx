import { countOf } from '@rtd/core/channels/numbers';
import { channelsOfCar } from '@rtd/core/dash/carChannels';
import { usualAlarmsPreference } from '@rtd/core/dash/liveDash';
import { readyMadeScreens, type ReadyMadeId } from '@rtd/core/dash/readyMade';
import { carSourcesPreference } from '@rtd/core/sources/kinds';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { usePreference, useUnits } from '../../state/preferences';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { themedStyles } from '../../ui/theme';
import { Toggle } from '../../ui/Toggle';
import { RADIUS, space } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { ScreenPreview, ScreenPreviews } from './ScreenPreview';

const CHOICES = [
  { id: 'race', name: 'Race dash', detail: 'Shift lights, gear, delta and the vitals' },
  { id: 'timer', name: 'Full-screen timer', detail: 'The delta, as large as it goes' },
  { id: 'endurance', name: 'Endurance', detail: 'Stint, race clock and fuel range' },
  { id: 'position', name: 'Position and flag', detail: 'From official timing, through your pit wall' },
  { id: 'engine', name: 'Engine', detail: 'Pressures, temperatures and fuel' },
  { id: 'tyres', name: 'Tyres', detail: 'Heat across each tyre, and pressures' },
  { id: 'driver', name: 'Map and g-force', detail: 'Where you are, and the grip in use' },
  { id: 'all', name: 'All channels', detail: 'Everything, sixteen to a screen' },
] satisfies { id: ReadyMadeId; name: string; detail: string }[];

/** The ready-made screens, each previewed with this car's live data. One tap adds it. */
export function Gallery({ onAdd }: { onAdd(id: ReadyMadeId): unknown }) {
  const [bringsAlarms, setBringsAlarms] = usePreference(usualAlarmsPreference);
  const hasWall = useLive(({ wall }) => wall.team !== null);
  const choices = CHOICES.filter(({ id }) => id !== 'position' || hasWall);
  return (
    <>
      <ScreenPreviews>
        {(width) => choices.map((choice) => <Card key={choice.id} {...choice} width={width} onAdd={onAdd} />)}
      </ScreenPreviews>
      <Toggle
        label="Add the usual alarms too"
        help="Screens that watch the engine bring limits for coolant, oil, fuel and battery. Change them in Settings."
        value={bringsAlarms}
        onChange={setBringsAlarms}
      />
    </>
  );
}

export function CreateFromChannels({ onAdd }: { onAdd(id: ReadyMadeId): unknown }) {
  const isHeard = useLive((state) => state.measuredChannels.length > 0);
  return (
    <Button
      label="Create from enabled channels"
      icon={LayoutGrid}
      disabled={!isHeard}
      onPress={() => onAdd('enabled')}
    />
  );
}

function Card({
  id,
  name,
  detail,
  width,
  onAdd,
}: (typeof CHOICES)[number] & { width: number; onAdd(id: ReadyMadeId): unknown }) {
  const styles = useStyles();
  const { preferences } = useCockpit();
  const measured = useLive((state) => state.measuredChannels);
  const [sources] = usePreference(carSourcesPreference);
  const choice = useUnits();
  const screens = useMemo(
    () => readyMadeScreens(id, measured.length > 0 ? channelsOfCar(preferences, measured) : [], choice, sources),
    [id, preferences, measured, choice, sources],
  );
  const lacksEngine = id === 'race' && !screens[0].gauges.some(({ type }) => type === 'shift');
  const about = lacksEngine ? 'Speed, delta and lap times' : detail;
  const note = screens.length > 1 ? `${about}: ${countOf(screens.length, 'screen')}` : about;
  return (
    <Touch
      aria-label={name}
      disabled={screens.length === 0}
      onPress={() => onAdd(id)}
      style={[styles.card, id === 'race' && styles.favourite, { width }]}
    >
      <ScreenPreview gauges={screens[0]?.gauges ?? []} width={width - 2 * space.s - 2} />
      <ListRow
        title={name}
        detail={screens.length ? note : 'Nothing in the car sends its channels'}
        trailing={<Icon glyph={Plus} tone="accent" />}
        style={styles.caption}
      />
    </Touch>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: theme.line,
    backgroundColor: theme.bg,
    overflow: 'hidden',
  },
  favourite: { borderColor: theme.accent },
  caption: { flexGrow: 1, paddingHorizontal: space.m, backgroundColor: theme.raised },
}));
