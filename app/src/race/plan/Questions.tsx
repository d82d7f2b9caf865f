import { yellowsOf } from '@rtd/core/official/yellows';
import { flagSpellAt, type Flag } from '@rtd/core/race/flags';
import type { Planning } from '@rtd/core/race/plan/planning';
import { costOfStop } from '@rtd/core/race/plan/questions';
import { ownYellows } from '@rtd/core/race/plan/yellow';
import { pitRulesPreference, racePreference } from '@rtd/core/race/rules';
import { isEqual } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useLive } from '../../state/live';
import { usePreference, useUnits } from '../../state/preferences';
import { Panel } from '../../ui/Panel';
import { Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useDesk } from '../terms/desk';
import { unknown, whatToSave, whereWeComeOut, whetherToStop, type Answer, type Field } from './answers';
import { NO_PLAN } from './wording';

/** What only the pit wall knows. */
export interface FromWall {
  field?: Field;
  /** Official timing's. */
  flag?: Flag | null;
  isUnheard?: boolean;
}

interface QuestionsProps extends FromWall {
  planning: Planning;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Questions({ planning, field, flag: official, isUnheard, style, children }: QuestionsProps) {
  const [desk, units] = [useDesk(), useUnits()];
  const [[{ targetStopS }], [{ plannedPerLapL }]] = [usePreference(pitRulesPreference), usePreference(racePreference)];
  const laps = useLive(desk.laps);
  const car = useLive((state) => {
    const { stops, flags, stop, basis, fuel } = desk.race(state);
    const [stopMs, lapMs] = [basis?.stopMs ?? 1000 * (targetStopS ?? 0), basis?.lapMs ?? NaN];
    return { stops, flags, stopMs, lapMs, isInPits: Boolean(stop?.confirmed), perLapL: fuel.perLapL ?? plannedPerLapL };
  }, isEqual);
  const flag = official ?? flagSpellAt(car.flags, Infinity)?.flag ?? 'none';
  const cost = useMemo(() => costOfStop(car.stopMs, car.lapMs, laps, car.stops), [car, laps]);

  const rejoin = useMemo(() => {
    if (car.isInPits) return unknown('', 'In the pits');
    return field ? whereWeComeOut(field, cost, flag) : unknown('It needs official timing that lists this car.');
  }, [car, field, cost, flag]);

  const saving = useMemo(
    () =>
      'plan' in planning
        ? whatToSave(planning, cost, car.perLapL, units)
        : unknown(NO_PLAN[planning.phase].detail, NO_PLAN[planning.phase].title),
    [planning, cost, car, units],
  );

  const yellow = useMemo(() => {
    if (planning.phase !== 'racing' || car.isInPits) return undefined;
    const yellows = field ? yellowsOf(field.run) : ownYellows(laps, car, car.lapMs);
    const answer = whetherToStop(planning, cost, yellows);
    return flag === 'yellow' ? answer : { ...answer, tone: undefined };
  }, [planning, cost, car, field, laps, flag]);

  return (
    <Panel role="region" aria-label="Strategy" gap="m" style={style}>
      {desk.role !== 'car' && (field || planning.phase !== 'draft') && <Reply question="If we pit now" {...rejoin} />}
      <Reply question="To skip a stop" {...saving} />
      {yellow && <Reply question={flag === 'yellow' ? 'Under this yellow' : 'If a yellow comes now'} {...yellow} />}
      {isUnheard && planning.phase === 'racing' && (
        <Text kind="small" tone="warn">
          The car is not heard. It is taken to be lapping as usual.
        </Text>
      )}
      {children}
    </Panel>
  );
}

function Reply({ question, headline, detail, tone }: Answer & { question: string }) {
  return (
    <Stack role="group" aria-label={question} gap={0}>
      <Text kind="label">{question}</Text>
      <Text kind="heading" tone={tone}>
        {headline}
      </Text>
      {detail ? <Text kind="small">{detail}</Text> : null}
    </Stack>
  );
}
