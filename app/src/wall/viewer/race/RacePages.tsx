import ScrollText from 'lucide-react-native/icons/scroll-text';
import { use } from 'react';
import { RaceScreen } from '../../../race/crew/RaceScreen';
import { PlanScreen } from '../../../race/plan/PlanScreen';
import { PitRulesScreen } from '../../../race/settings/PitRulesScreen';
import { RaceSettingsScreen } from '../../../race/settings/RaceSettingsScreen';
import { useLive } from '../../../state/live';
import { Button } from '../../../ui/Button';
import { BackContext } from '../../../ui/Screen';
import { Row } from '../../../ui/stacks';
import { space } from '../../../ui/tokens';
import type { CarPanelProps } from '../context';
import type { Page } from '../usePlace';
import { CarsRace } from './CarsRace';
import { ChangeLog } from './ChangeLog';
import { Delivery } from './Delivery';
import { useFromWall } from './useFromWall';
import { WallReport } from './WallReport';

type WallRacePage = Extract<Page, { name: 'race' }>['part'];

const FOR_VIEWERS: WallRacePage[] = ['Race', 'RacePlan', 'RaceReport'];

/** The phone's race screens, for a car on the wall. */
export function RacePages({ car, page, open }: CarPanelProps & { page: WallRacePage; open(page: WallRacePage): void }) {
  const toBoard = use(BackContext);
  const isCrew = useLive(({ pitWall }) => pitWall.team?.role === 'crew');
  const shown = isCrew || FOR_VIEWERS.includes(page) ? page : 'Race';
  return (
    <CarsRace car={car} open={open}>
      <BackContext value={shown === 'Race' ? toBoard : () => open('Race')}>
        {shown === 'Race' && <RaceScreen />}
        {shown === 'RacePlan' && <WallPlan car={car} />}
        {shown === 'RaceSettings' && <RaceSettingsScreen />}
        {shown === 'PitRules' && <PitRulesScreen />}
        {shown === 'RaceReport' && <WallReport car={car} />}
        {shown === 'Changes' && <ChangeLog car={car} />}
      </BackContext>
      {isCrew && (
        <Row justify="space-between" style={{ paddingHorizontal: space.m }}>
          <Delivery car={car} style={{ flexShrink: 1 }} />
          <Button
            kind="plain"
            label="Changes"
            icon={ScrollText}
            disabled={shown === 'Changes'}
            onPress={() => open('Changes')}
          />
        </Row>
      )}
    </CarsRace>
  );
}

const WallPlan = ({ car }: CarPanelProps) => <PlanScreen {...useFromWall(car)} />;
