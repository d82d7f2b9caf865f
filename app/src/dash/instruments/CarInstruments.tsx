import { rulesPreference } from '@rtd/core/alarms/rule';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import type { ReactNode } from 'react';
import { useCockpit, usePreference } from '../../shell/contexts';
import { useLive } from '../../shell/store';
import { Instruments } from './Instruments';

/** Instruments that read this car. Unmount it when out of view, as it draws on every frame. */
export function CarInstruments({ restMs = 0, children }: { restMs?: number; children: ReactNode }) {
  const { readings } = useCockpit();
  const [rules] = usePreference(rulesPreference);
  const [hidesTimes] = usePreference(hideTimesPreference);
  const raised = useLive((state) => state.alarms.raised);
  return <Instruments {...{ readings, rules, hidesTimes, raised, restMs }}>{children}</Instruments>;
}
