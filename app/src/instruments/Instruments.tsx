import type { RaisedAlarm } from '@rtd/core/alarms/alarm';
import type { Rule } from '@rtd/core/alarms/rule';
import type { Readings } from '@rtd/core/channels/readings';
import type { Peaks } from '@rtd/core/dash/peaks';
import { createTurns, type Turns } from '@rtd/core/dash/turns';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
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

/** Where views are to go in this frame. */
export type Moves = Map<SharedValue<number>, number>;

export const SourcesContext = carriedContext<(Sources & { turns: Turns; moves: Moves }) | null>(null);
export const RaisedContext = carriedContext<readonly RaisedAlarm[]>([]);

/** Feeds the gauges inside it from one animation-frame loop. They draw the latest values, and skip any in between. */
export function Instruments({ readings, rules, peaks, hidesTimes, raised, restMs = 0, children }: InstrumentsProps) {
  const [look] = usePreference(lookPreference);
  const [turns] = useState(createTurns);
  const [moves] = useState((): Moves => new Map());

  useEffect(() => {
    let request = requestAnimationFrame(function draw(nowMs) {
      request = requestAnimationFrame(draw);
      turns.take(nowMs, restMs);
    });
    return () => cancelAnimationFrame(request);
  }, [turns, restMs]);

  const sources = useMemo(
    () => ({ readings, rules, peaks, hidesTimes, turns, moves }),
    [readings, rules, peaks, hidesTimes, turns, moves],
  );
  return (
    <SourcesContext value={sources}>
      <RaisedContext value={raised}>
        <ThemeContext value={drivingThemeOf(look)}>{children}</ThemeContext>
      </RaisedContext>
    </SourcesContext>
  );
}
