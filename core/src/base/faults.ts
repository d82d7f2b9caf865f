import type { Clock } from './clock.ts';
import { messageOf } from './errors.ts';
import { watched, type Watched } from './watched.ts';

export interface Fault {
  utcMs: number;
  where: string;
  message: string;
}

/** Failures of background work, which has no caller to throw to. Diagnostics list them. */
export interface Faults {
  recent: Watched<readonly Fault[]>;
  /** For `.catch(faults.in('saving laps'))`. */
  in(where: string): (error: unknown) => void;
}

const FAULTS_KEPT = 50;

export function createFaults(clock: Clock): Faults {
  const recent = watched<readonly Fault[]>([]);
  return {
    recent,
    in: (where) => (error) => {
      const message = messageOf(error);
      const others = recent.get().filter((fault) => fault.where !== where || fault.message !== message);
      recent.set([...others, { utcMs: clock.utcMs(), where, message }].slice(-FAULTS_KEPT));
    },
  };
}
