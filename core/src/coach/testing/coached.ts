import { opened } from '../../analysis/testing/opened.ts';
import { UNIT_SYSTEMS } from '../../channels/display.ts';
import { coach } from '../coaching.ts';
import { readPractices } from '../practice.ts';
import { describeTip } from '../wording.ts';

export async function coachLast(storage, sessionId) {
  const coaching = await coach(storage, (await readPractices(storage.documents, sessionId)).at(-1));
  return { ...coaching, advice: coaching.tips.map((tip) => describeTip(tip, coaching, UNIT_SYSTEMS.metric)) };
}

export async function coached(text, options) {
  const log = await opened(text, options);
  return { ...log, ...(await coachLast(log.storage, log.session.id)) };
}
