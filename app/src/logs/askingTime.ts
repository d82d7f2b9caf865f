import type { Settings } from '@rtd/core/database/preferences';
import { TimeQuestion, type ChooseTime, type UnclearTable } from '@rtd/core/logs/reading/timeChoice';
import { rememberedTime, rememberTime, type TimeAnswer } from '@rtd/core/logs/timeAnswers';
import type { Store } from '../state/live';
import { defineShared } from '../state/shared';

export interface OpenQuestion {
  table: UnclearTable;
  /** With nothing, the file is left out. */
  onAnswer(answer?: TimeAnswer): void;
}

export const timeQuestion = defineShared<OpenQuestion | null>('timeQuestion', null);

async function ask({ dispatch }: Store, table: UnclearTable) {
  const answer = await new Promise<TimeAnswer | undefined>((onAnswer) =>
    dispatch(timeQuestion.set({ table, onAnswer })),
  );
  dispatch(timeQuestion.set(null));
  return answer;
}

/** Reads logs, and starts again after each question about a table's time. Answers are kept once they have worked. */
export async function askingTime<Read>(
  { preferences, store, asksAgain = false }: { preferences: Settings; store: Store; asksAgain?: boolean },
  read: (chooseTime: ChooseTime) => Promise<Read>,
): Promise<Read> {
  const answers = new Map<string, TimeAnswer>();
  const earlier = asksAgain ? undefined : rememberedTime(preferences);
  for (;;) {
    try {
      const result = await read((header) => answers.get(header) ?? earlier?.(header));
      // An answer that cannot be stored is only asked for again.
      await Promise.allSettled([...answers.values()].map((answer) => rememberTime(preferences, answer)));
      return result;
    } catch (error) {
      const answer = error instanceof TimeQuestion && (await ask(store, error.table));
      if (!answer) throw error;
      answers.set(answer.header, answer);
    }
  }
}
