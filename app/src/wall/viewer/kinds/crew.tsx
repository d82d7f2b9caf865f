import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ComponentType } from 'react';
import { DriverButtons } from '../../../race/crew/DriverButtons';
import { FuelQuestion } from '../../../race/crew/FuelQuestion';
import { RaceActions } from '../../../race/crew/RaceActions';
import { PlanProblems } from '../../../race/plan/PlanProblems';
import { Questions } from '../../../race/plan/Questions';
import { StintList } from '../../../race/plan/StintList';
import { usePlanning } from '../../../race/plan/usePlanning';
import { NO_PLAN } from '../../../race/plan/wording';
import { useDesk, useRace } from '../../../race/terms/desk';
import { useLive } from '../../../state/live';
import { Button } from '../../../ui/Button';
import { Panel } from '../../../ui/Panel';
import { Stack } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import type { CarPanelProps } from '../context';
import { CarsRace } from '../race/CarsRace';
import { Delivery } from '../race/Delivery';
import { useFromWall } from '../race/useFromWall';
import { GROWS, type WallPanel } from './kind';

const inCarsRace = (Body: ComponentType<CarPanelProps>): WallPanel['View'] =>
  function RacePanel({ subject: { car, open } }) {
    return (
      <CarsRace car={car} open={(part) => open({ name: 'race', part })}>
        <Body car={car} />
      </CarsRace>
    );
  };

export const strategy: WallPanel = {
  title: 'Strategy',
  detail: 'Where we come out, the fuel to save, and whether to stop under a yellow',
  span: { columns: 8, rows: 11 },
  least: { width: 280, height: 128 },
  View: inCarsRace(Strategy),
};

export const plan: WallPanel = {
  title: 'Plan',
  detail: 'The stints to the flag, which the crew can change',
  span: { columns: 8, rows: 11 },
  least: { width: 300, height: 128 },
  View: inCarsRace(Plan),
};

export const raceControls: WallPanel = {
  title: 'Race controls',
  detail: 'For the crew: who drives, stops, fuel and the race clock',
  span: { columns: 8, rows: 7 },
  least: { width: 300, height: 128 },
  View: inCarsRace(RaceControls),
};

function Strategy({ car }: CarPanelProps) {
  const { role, open } = useDesk();
  const session = useRace((race) => race.session);
  const planning = usePlanning();
  return (
    <Stack style={GROWS}>
      {session && role === 'crew' && <FuelQuestion session={session} />}
      <Questions planning={planning} {...useFromWall(car)} style={GROWS}>
        {'plan' in planning && <PlanProblems plan={planning.plan} />}
        <Button kind="plain" label="Open the plan" icon={ListOrdered} onPress={() => open('RacePlan')} />
      </Questions>
    </Stack>
  );
}

function Plan() {
  const { role, open } = useDesk();
  const planning = usePlanning();
  if ('plan' in planning) {
    return (
      <Stack style={GROWS}>
        <PlanProblems plan={planning.plan} />
        <StintList planned={planning} style={GROWS} />
      </Stack>
    );
  }
  const { title, detail } = NO_PLAN[planning.phase];
  return (
    <Panel title="Stints to the flag" style={GROWS}>
      <Text tone="muted">{role === 'crew' ? `${title}. ${detail}` : title}</Text>
      {role === 'crew' && planning.phase !== 'over' && (
        <Button label="Set up the race" onPress={() => open('RaceSettings')} />
      )}
    </Panel>
  );
}

function RaceControls({ car }: CarPanelProps) {
  const desk = useDesk();
  const driver = useLive(desk.driver);
  return (
    <Panel role="region" aria-label="Race controls" title="Race controls" style={GROWS}>
      {desk.role === 'crew' ? (
        <>
          <DriverButtons chosen={driver} role="Driving" />
          <RaceActions />
          <Delivery car={car} />
        </>
      ) : (
        <Text tone="muted">It takes a crew link to change the race.</Text>
      )}
    </Panel>
  );
}
