import { sumBy } from 'es-toolkit';
import { withItsCorners } from '../analysis/brought.ts';
import { cornerMapsPreference, withCornerMap } from '../analysis/debrief/corners.ts';
import { isSameStretch, type SessionLap } from '../analysis/stretch.ts';
import { inSteps, type Pacing } from '../base/giveWay.ts';
import type { Storage } from '../storage/storage.ts';
import { FEWEST, findHabits, type Tip } from './habits.ts';
import { readModel, type Model } from './model.ts';
import { readTellingLaps, type Practice } from './practice.ts';
import { studyLaps, type Study } from './study.ts';
import { sift, type SiftedLap } from './traffic.ts';

export type CoachStorage = Pick<Storage, 'sessions' | 'documents' | 'entries' | 'preferences' | 'faults'>;

export interface Coaching {
  practice: Practice;
  model?: Model;
  study: Study;
  own: SiftedLap[];
  /** Those of the model, and those that were given as `later`. */
  modelLaps: SiftedLap[];
  later: SiftedLap[];
  /** At most three, the costliest first. */
  tips: Tip[];
  /** What the tips are worth together, on a lap that has all of their habits. */
  potentialMs: number;
  /** How many more laps it would take before a habit could show. */
  lapsShort: number;
}

/** The tips for one practice. `later` laps are measured at the same places, but decide nothing. */
export async function coach(
  storage: CoachStorage,
  practice: Practice,
  pacing?: Pacing,
  laterLaps: SessionLap[] = [],
): Promise<Coaching> {
  const { sessions: reader, documents, entries, faults } = storage;
  const [{ sessionId }] = practice.laps;
  const preferences = withItsCorners(storage.preferences, await entries.all(sessionId));
  const chosen = await readModel(storage, practice);
  const others = practice.laps.filter((lap) => !chosen?.laps.some((each) => isSameStretch(each, lap)));
  const [ownLaps, model] = others.length > 0 ? [others, chosen] : [practice.laps];

  const known = () => preferences.get(cornerMapsPreference);
  const needs = { reader, sessionLaps: await readTellingLaps(documents, sessionId), cornerMaps: known(), pacing };
  const study = await studyLaps(needs, ownLaps, model?.laps ?? [], laterLaps);
  if (!needs.cornerMaps.includes(study.cornerMap)) {
    preferences
      .suggest(cornerMapsPreference, withCornerMap(known(), study.cornerMap))
      .catch(faults.in('saving corners'));
  }

  const [own, modelLaps, later] = study.groups.map((laps) => sift(study, laps));
  const tips = await inSteps(findHabits(study, own, model && modelLaps), pacing);
  const lapsShort = Math.max(0, FEWEST.usual + (model ? 0 : FEWEST.model) - own.length);
  return {
    practice,
    model,
    study,
    own,
    modelLaps,
    later,
    tips,
    potentialMs: sumBy(tips, ({ lostMs }) => lostMs),
    lapsShort,
  };
}
