import { driverNamed } from '@rtd/core/garage/drivers';
import { plannedTotalMs } from '@rtd/core/race/plan/plan';
import type { Planned } from '@rtd/core/race/plan/planning';
import {
  driverTimesPreference,
  driverTimesSchema,
  planRulesPreference,
  type DriveTimes,
} from '@rtd/core/race/plan/wishes';
import { compact, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useSettings } from '../../state/preferences';
import { DraftSheet } from '../../ui/DraftSheet';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { NumberField } from '../../ui/TextField';
import { useDesk } from '../terms/desk';
import { formatMinutes } from './wording';

/** What each driver will have done at the flag. */
export function DriverTimes({ planned: { brief, plan } }: { planned: Planned }) {
  const canEdit = useDesk().role !== 'viewer';
  const [edited, setEdited] = useState<string>();
  if (brief.drivers.length === 0) return null;
  return (
    <Panel role="group" aria-label="Drivers at the flag" title="Drivers at the flag" gap={0}>
      {brief.drivers.map((driver) => (
        <ListRow
          key={driver.name}
          title={driver.name}
          detail={compact([
            `${formatMinutes(driver.drivenMs)} so far`,
            driver.leastMs > 0 && `least ${formatMinutes(driver.leastMs)}`,
            driver.mostMs < Infinity && `most ${formatMinutes(driver.mostMs)}`,
          ]).join(' · ')}
          onPress={canEdit ? () => setEdited(driver.name) : undefined}
          trailing={
            <Text
              kind="heading"
              tone={plan.problems.some((each) => 'driver' in each && each.driver === driver.name) ? 'bad' : 'text'}
            >
              {formatMinutes(plannedTotalMs(brief, plan.stints, driver))}
            </Text>
          }
        />
      ))}
      {edited && <DriverTimesSheet name={edited} onClose={() => setEdited(undefined)} />}
    </Panel>
  );
}

function DriverTimesSheet({ name, onClose }: { name: string; onClose(): void }) {
  const settings = useSettings();
  const { id } = driverNamed(settings, name);
  const stored = settings.get(driverTimesPreference).find((each) => each.id === id) ?? {
    id,
    leastMin: null,
    mostMin: null,
  };
  const [times, setTimes] = useState(stored);
  const everybodys = settings.get(planRulesPreference);
  const { error } = driverTimesSchema.safeParse({
    id,
    leastMin: times.leastMin ?? everybodys.leastMin,
    mostMin: times.mostMin ?? everybodys.mostMin,
  });

  const field = (key: keyof DriveTimes) => ({
    unit: 'min',
    placeholder: `${everybodys[key] ?? 'None'}`,
    value: times[key],
    error: error?.issues.find(({ path }) => path[0] === key)?.message,
    onChange: (value: number | null) => setTimes({ ...times, [key]: value }),
  });
  function save() {
    const others = settings.get(driverTimesPreference).filter((each) => each.id !== id);
    return settings.set(
      driverTimesPreference,
      (times.leastMin ?? times.mostMin) === null ? others : [...others, times],
    );
  }
  return (
    <DraftSheet
      title={`${name}’s time`}
      subtitle="Over the whole race. Left blank, it is as everybody’s."
      isChanged={!isEqual(times, stored)}
      canSave={!error}
      onSave={save}
      onClose={onClose}
    >
      <Row align="flex-start">
        <NumberField label="At least" fill {...field('leastMin')} />
        <NumberField label="At most" fill {...field('mostMin')} />
      </Row>
    </DraftSheet>
  );
}
