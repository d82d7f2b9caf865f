import { range } from 'es-toolkit';
import { opened } from '../../analysis/testing/opened.ts';
import { UNIT_SYSTEMS } from '../../channels/display.ts';
import { coach } from '../coaching.ts';
import { readPractices } from '../practice.ts';
import { describeTip } from '../wording.ts';

export const IDENTICAL_LAPS = { pace: 0, lineM: 0, coldTyres: 0 };

/** Laps for `ovalLog` with this habit in every one but those numbered. */
export const withHabit = (styles, count = 8, butOn = [4, 6]) =>
  range(1, count + 1).map((number) => (butOn.includes(number) ? [] : styles));

export async function coachLast(storage, sessionId) {
  const coaching = await coach(storage, (await readPractices(storage.documents, sessionId)).at(-1));
  return { ...coaching, advice: coaching.tips.map((tip) => describeTip(tip, coaching, UNIT_SYSTEMS.metric)) };
}

export async function coached(text, options) {
  const log = await opened(text, options);
  return { ...log, ...(await coachLast(log.storage, log.session.id)) };
}
