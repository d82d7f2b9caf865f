import Timer from 'lucide-react-native/icons/timer';
import { useLive } from '../../../state/live';
import { LapTable } from '../../../timing/laps/LapTable';
import { EmptyState } from '../../../ui/EmptyState';
import { Panel } from '../../../ui/Panel';
import { stateOf } from '../wallState';
import { GROWS, type OnShow, type WallPanel } from './kind';

export const laps: WallPanel = {
  title: 'Laps',
  detail: 'Every lap and its sectors, newest first',
  span: { columns: 9, rows: 13 },
  least: { width: 330, height: 220 },
  fills: true,
  View: ({ subject }) => <Laps {...subject} />,
};

function Laps({ car, open }: OnShow) {
  const { laps } = useLive(stateOf(car)).record;
  return (
    <Panel role="region" aria-label="Laps" style={[{ padding: 0 }, GROWS]}>
      {laps.length > 0 ? (
        <LapTable laps={laps} newestFirst onPress={({ number }) => open({ name: 'review', lap: number })} />
      ) : (
        <EmptyState icon={Timer} title="No laps yet" detail="Each appears here as the car crosses the line." />
      )}
    </Panel>
  );
}
