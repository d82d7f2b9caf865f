import type { InputFile } from '@rtd/core/base/files';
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

interface Asking {
  preferences: Settings;
  store: Store;
  asksAgain?: boolean;
  /** Told of a file that was left out, where others remain. */
  onLeftOut?(why: string): void;
}

/** Reads logs, and starts again after each question about a table's time. Answers are kept once they have worked. */
export async function askingTime<Read>(
  { preferences, store, asksAgain, onLeftOut }: Asking,
  files: InputFile[],
  read: (files: InputFile[], chooseTime: ChooseTime) => Promise<Read>,
): Promise<Read> {
  const answers = new Map<string, TimeAnswer>();
  const earlier = asksAgain ? undefined : rememberedTime(preferences);
  for (let kept = files; ;) {
    try {
      const result = await read(kept, (header) => answers.get(header) ?? earlier?.(header));
      // An answer that cannot be stored is only asked for again.
      await Promise.allSettled([...answers.values()].map((answer) => rememberTime(preferences, answer)));
      return result;
    } catch (error) {
      if (!(error instanceof TimeQuestion)) throw error;
      const answer = await ask(store, error.table);
      const others = kept.filter(({ name }) => name !== error.table.fileName);
      if (answer) answers.set(answer.header, answer);
      else if (others.length === 0) throw error;
      else {
        kept = others;
        onLeftOut?.(error.message);
      }
    }
  }
}
