import ListOrdered from 'lucide-react-native/icons/list-ordered';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/stacks';
import { useWindowClass } from '../../ui/useWindowClass';
import { FuelQuestion } from '../crew/FuelQuestion';
import { useDesk, useRace } from '../terms/desk';
import { DriverTimes } from './DriverTimes';
import { PlanProblems } from './PlanProblems';
import { Questions, type FromWall } from './Questions';
import { StintList } from './StintList';
import { usePlanning } from './usePlanning';
import { formatMinutes, NO_PLAN } from './wording';

export function PlanScreen({ field, flag, isUnheard }: FromWall) {
  const { role, open } = useDesk();
  const planning = usePlanning();
  const session = useRace((race) => race.session);
  const isRoomy = useWindowClass().size !== 'compact';
  const Columns = isRoomy ? Row : Stack;
  const openRules = role === 'viewer' ? undefined : () => open('RaceSettings');
  return (
    <Screen
      title="Plan"
      subtitle={planning.phase === 'draft' ? `For ${formatMinutes(planning.race.endMs)}, from a full tank` : undefined}
      actions={openRules && <IconButton label="Drivers and fuel" icon={SlidersHorizontal} onPress={openRules} />}
    >
      {session && role !== 'viewer' && <FuelQuestion session={session} />}
      {'plan' in planning ? (
        <>
          <PlanProblems plan={planning.plan} />
          <Columns align={isRoomy ? 'flex-start' : 'stretch'}>
            <Stack fill={isRoomy}>
              <StintList planned={planning} />
            </Stack>
            <Stack fill={isRoomy}>
              <Questions {...{ planning, field, flag, isUnheard }} />
              <DriverTimes planned={planning} />
            </Stack>
          </Columns>
        </>
      ) : (
        <EmptyState
          icon={ListOrdered}
          tone={planning.phase === 'impossible' ? 'warn' : 'accent'}
          {...NO_PLAN[planning.phase]}
        >
          {openRules && planning.phase !== 'over' && (
            <Button kind="filled" label="Set up the race" onPress={openRules} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
