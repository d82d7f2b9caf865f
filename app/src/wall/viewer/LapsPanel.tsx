import Timer from 'lucide-react-native/icons/timer';
import { useLive } from '../../state/live';
import { LapTable } from '../../timing/laps/LapTable';
import { EmptyState } from '../../ui/EmptyState';
import { Panel } from '../../ui/Panel';
import type { CarPanelProps } from './context';
import { stateOf } from './wallState';

export function LapsPanel({ car, onLap, style }: CarPanelProps & { onLap(lap: number): void }) {
  const { laps } = useLive(stateOf(car)).record;
  return (
    <Panel role="region" aria-label="Laps" style={[{ padding: 0 }, style]}>
      {laps.length > 0 ? (
        <LapTable laps={laps} newestFirst onPress={({ number }) => onLap(number)} />
      ) : (
        <EmptyState icon={Timer} title="No laps yet" detail="Each appears here as the car crosses the line." />
      )}
    </Panel>
  );
}
