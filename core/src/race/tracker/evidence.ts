import type { PitRules } from '../rules.ts';
import type { Approach } from './drift.ts';
import type { Passage } from './passage.ts';
import type { RecentDrive } from './recentDrive.ts';
import type { Circuit } from './venue.ts';

/** What a visit is judged by, beside itself. */
export interface Evidence {
  rules: PitRules;
  circuit: Circuit | undefined;
  /** Set while the car is between the pit lines. */
  passage: Passage | undefined;
  drive: Pick<RecentDrive, 'between' | 'wayIn' | 'wayOut'>;
  approach: Pick<Approach, 'mayBeDrift'>;
  hasHadPosition: boolean;
}
