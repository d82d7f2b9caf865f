import type { RaisedAlarm } from '@rtd/core/alarms/alarm';
import type { Rule } from '@rtd/core/alarms/rule';
import { createListeners, type Subscribe } from '@rtd/core/base/listeners';
import type { Readings } from '@rtd/core/channels/readings';
import type { Peaks } from '@rtd/core/dash/peaks';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { carriedContext } from '../state/carried';
import { usePreference } from '../state/preferences';
import { lookPreference, ThemeContext } from '../ui/theme';
import { drivingThemeOf } from './palettes';

interface Sources {
  readings: Readings;
  rules?: readonly Rule[];
  peaks?: Peaks;
  hidesTimes?: boolean;
}

interface InstrumentsProps extends Sources {
  raised: readonly RaisedAlarm[];
  /** The least time between two drawings. 0 draws on every screen frame. */
  restMs?: number;
  children: ReactNode;
}

export const SourcesContext = carriedContext<(Sources & { onFrame: Subscribe<number> }) | null>(null);
export const RaisedContext = carriedContext<readonly RaisedAlarm[]>([]);

/** Feeds the gauges inside it from one animation-frame loop. They draw the latest values, and skip any in between. */
export function Instruments({ readings, rules, peaks, hidesTimes, raised, restMs = 0, children }: InstrumentsProps) {
  const [look] = usePreference(lookPreference);
  const [frames] = useState(() => createListeners<number>());

  useEffect(() => {
    let drawnMs = -Infinity;
    let request = requestAnimationFrame(function draw(nowMs) {
      request = requestAnimationFrame(draw);
      if (nowMs - drawnMs < restMs) return;
      drawnMs = nowMs;
      frames.emit(nowMs);
    });
    return () => cancelAnimationFrame(request);
  }, [frames, restMs]);

  const sources = useMemo(
    () => ({ readings, rules, peaks, hidesTimes, onFrame: frames.subscribe }),
    [readings, rules, peaks, hidesTimes, frames],
  );
  return (
    <SourcesContext value={sources}>
      <RaisedContext value={raised}>
        <ThemeContext value={drivingThemeOf(look)}>{children}</ThemeContext>
      </RaisedContext>
    </SourcesContext>
  );
}
