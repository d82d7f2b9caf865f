import { rulesPreference } from '@rtd/core/alarms/rule';
import { isPhoneStrained } from '@rtd/core/phone/health';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import type { ReactNode } from 'react';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { usePreference } from '../state/preferences';
import { Instruments } from './Instruments';

/** A hot or flat phone draws ten times a second. */
const STRAINED_REST_MS = 95;

/** Instruments that read this car. Unmount it when out of view, as it draws on every frame. */
export function CarInstruments({ restMs = 0, children }: { restMs?: number; children: ReactNode }) {
  const {
    readings,
    dash: { peaks },
  } = useCockpit();
  const [rules] = usePreference(rulesPreference);
  const [hidesTimes] = usePreference(hideTimesPreference);
  const raised = useLive((state) => state.alarms.raised);
  const isStrained = useLive(({ phoneHealth }) => isPhoneStrained(phoneHealth));
  return (
    <Instruments
      {...{ readings, peaks, rules, hidesTimes, raised }}
      restMs={Math.max(restMs, isStrained ? STRAINED_REST_MS : 0)}
    >
      {children}
    </Instruments>
  );
}
