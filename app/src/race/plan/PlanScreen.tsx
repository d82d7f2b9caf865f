import { isBrokenRule, type Plan } from '@rtd/core/race/plan/plan';
import { partition } from 'es-toolkit';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/stacks';
import { useWindowClass } from '../../ui/useWindowClass';
import { FuelQuestion } from '../crew/FuelQuestion';
import { useDesk, useRace } from '../terms/desk';
import { DriverTimes } from './DriverTimes';
import { Questions, type FromWall } from './Questions';
import { StintList } from './StintList';
import { usePlanning } from './usePlanning';
import { formatMinutes, NO_PLAN, wordsFor } from './wording';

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
          <Problems plan={planning.plan} />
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

function Problems({ plan }: { plan: Plan }) {
  const [rules, wishes] = partition(plan.problems, isBrokenRule).map((problems) => problems.map(wordsFor).join(' '));
  return (
    <>
      {rules ? <Notice tone="bad" title="No plan was found that keeps every rule" detail={rules} /> : null}
      {wishes ? <Notice tone="warn" title="Not all as you fixed it" detail={wishes} /> : null}
    </>
  );
}
