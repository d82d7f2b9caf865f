import { z } from 'zod';
import { defineList, type Settings } from '../database/preferences.ts';
import { TIME_UNIT_IDS, type ChooseTime } from './reading/timeChoice.ts';

const MOST_ANSWERS = 200;

const answerSchema = z.object({ header: z.string(), column: z.string(), unit: z.enum(TIME_UNIT_IDS) });
export type TimeAnswer = z.infer<typeof answerSchema>;

const answersPreference = defineList('timeAnswers', z.array(answerSchema), ({ header }) => header);

export const rememberedTime =
  (settings: Settings): ChooseTime =>
  (header) =>
    settings.get(answersPreference).find((answer) => answer.header === header);

export function rememberTime(settings: Settings, answer: TimeAnswer) {
  const others = settings.get(answersPreference).filter(({ header }) => header !== answer.header);
  return settings.set(answersPreference, [...others, answer].slice(-MOST_ANSWERS));
}
