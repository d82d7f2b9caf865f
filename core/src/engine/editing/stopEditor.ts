import type { EntryChange } from '../../database/entry.ts';
import type { Settings } from '../../database/preferences.ts';
import { driverNamed, type Driver } from '../../garage/drivers.ts';
import type { Stint } from '../../race/raceStatus.ts';
import type { CrewsWord } from '../../race/stops/edits.ts';
import type { PitStop } from '../../race/stops/stop.ts';
import { correctingStop, namingDriverAt, type Correction } from './corrections.ts';

export type StopCorrection = Omit<CrewsWord, 'goesOut' | 'isRemoved'>;

interface Needs {
  preferences: Settings;
  /** Gives what would undo it. */
  correct(sessionId: string, correction: Correction): Promise<EntryChange[]>;
  remember(sessionId: string, driver: Driver | null | undefined): Promise<void>;
  startOf(sessionId: string): Promise<number>;
}

/** Drivers are given by name. Null is one whose name is not known, and undefined says nothing of the driver. */
export const driverCalled = (preferences: Settings, name?: string | null) =>
  name ? driverNamed(preferences, name) : name === undefined ? undefined : null;

/** Corrects stops and stints, on a device or from a pit wall. */
export const stopEditor = ({ preferences, correct, remember, startOf }: Needs) => ({
  /** `name` is who drove on from it. */
  async correctStop(sessionId: string, stop: PitStop, fields: StopCorrection, name?: string | null) {
    const goesOut = driverCalled(preferences, name);
    await correct(sessionId, correctingStop(stop, { ...fields, goesOut }));
    await remember(sessionId, goesOut);
  },

  /** Gives the way to undo it. */
  async removeStop(sessionId: string, stop: PitStop): Promise<() => Promise<unknown>> {
    const undo = await correct(sessionId, correctingStop(stop, { isRemoved: true }));
    return () => correct(sessionId, () => undo);
  },

  async nameStint(sessionId: string, stint: Stint, name: string | null) {
    const driver = driverCalled(preferences, name) ?? null;
    await correct(sessionId, namingDriverAt(Math.max(stint.startMs, await startOf(sessionId)), driver));
    await remember(sessionId, driver);
  },
});

export type StopEditor = ReturnType<typeof stopEditor>;
