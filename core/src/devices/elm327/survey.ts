import { maxBy, median, sumBy } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import { PID_TABLE } from '../../channels/standardPids.ts';
import type { PacketCounts } from '../linked/protocol.ts';
import { answersIn, PIDS_PER_LIST, pidsListedIn, type Answer } from './answers.ts';
import type { Dialogue } from './dialogue.ts';
import type { Reply } from './replies.ts';
import { BATCHES, batchOf, FRAME_BYTES, replyBytesFor, type Batch } from './schedule.ts';
import { SILENT_CAR_ADVICE } from './troubles.ts';

/** The first request makes the dongle try each protocol, and the older ones take seconds. */
const SEARCH_WITHIN_MS = 20_000;
const LAST_PID = Math.max(...PID_TABLE.map(({ pid }) => pid));
const TIMED_REQUESTS = 3;

/** Which PIDs each of the car's controllers has. With headers off they cannot be told apart, and are all under null. */
export type Controllers = ReadonlyMap<Reply['ecu'], ReadonlySet<number>>;

export const supportedBy = (controllers: Controllers) =>
  new Set([...controllers.values()].flatMap((pids) => [...pids]));

/** Gives advice if the car does not answer. */
export async function findControllers(dialogue: Dialogue): Promise<Controllers | { advice: string }> {
  const controllers = new Map<Reply['ecu'], Set<number>>();
  function note({ ecu, payload }: Reply) {
    const listed = answersIn(payload).flatMap(pidsListedIn);
    if (listed.length > 0) controllers.set(ecu, new Set([...(controllers.get(ecu) ?? []), ...listed]));
  }
  const { advice = SILENT_CAR_ADVICE } = await dialogue.ask({ pids: [0] }, note, SEARCH_WITHIN_MS);
  if (controllers.size === 0) return { advice };
  for (let list = PIDS_PER_LIST; list < LAST_PID && supportedBy(controllers).has(list); list += PIDS_PER_LIST) {
    // A list that is missed would cost its channels for the whole drive.
    if ((await dialogue.ask({ pids: [list] }, note)).advice) await dialogue.ask({ pids: [list] }, note);
  }
  return controllers;
}

const framesFor = (bytes: number) => (bytes <= FRAME_BYTES ? 1 : Math.ceil((bytes + 1) / FRAME_BYTES));

/** Gives a function that asks for PIDs, and takes each once, from the controller that has most: the engine's. */
export function createAsker(dialogue: Dialogue, controllers: Controllers, counts: PacketCounts) {
  const speakerFor = (pid: number) =>
    maxBy(
      [...controllers].filter(([, pids]) => pids.has(pid)),
      ([, pids]) => pids.size,
    )?.[0];
  const linesFor = (asked: readonly number[]) =>
    sumBy([...controllers.values()], (own) => {
      const answered = asked.filter((pid) => own.has(pid));
      return answered.length > 0 ? framesFor(replyBytesFor(answered)) : 0;
    });

  return async function ask(pids: readonly number[], countsLines: boolean, onAnswers?: (answers: Answer[]) => void) {
    const missing = new Set(pids);
    const outcome = await dialogue.ask(
      { pids, lines: countsLines ? linesFor(pids) : undefined },
      ({ ecu, payload }) => {
        const asked = answersIn(payload).filter(({ pid }) => pids.includes(pid));
        if (asked.length === 0) counts.passedOver++;
        const taken = asked.filter(({ pid }) => speakerFor(pid) === ecu && missing.delete(pid));
        if (taken.length > 0) onAnswers?.(taken);
      },
    );
    return { ...outcome, missing };
  };
}

export type Asker = ReturnType<typeof createAsker>;

/** What this dongle can do on this car. */
export interface Abilities {
  batch: Batch;
  countsLines: boolean;
  requestMs: number;
}

interface Probing {
  dialogue: Dialogue;
  ask: Asker;
  controllers: Controllers;
  clock: Clock;
}

/** Clones claim any version, so each shortcut is tried, on PIDs that have just answered without it. */
export async function findAbilities({ dialogue, ask, controllers, clock }: Probing, wanted: readonly number[]) {
  const works = async (pids: readonly number[], countsLines: boolean) =>
    (await ask(pids, countsLines)).missing.size === 0;
  const isCan = /^A?[6-9]$/.test((await dialogue.tell('whichProtocol')).words);
  if (isCan) await dialogue.tell('shorterWait');

  const answering: number[] = [];
  for (const pid of batchOf(wanted, 'six')) if (await works([pid], false)) answering.push(pid);
  if (answering.length === 0) return undefined;

  let batch: Batch = 'one';
  for (batch of isCan ? BATCHES : []) if (await works(batchOf(answering, batch), false)) break;
  const pids = batchOf(answering, batch);
  const countsLines = !controllers.has(null) && (await works(pids, true));

  const timesMs: number[] = [];
  while (timesMs.length < TIMED_REQUESTS) {
    const fromMs = clock.monotonicMs();
    await ask(pids, countsLines);
    timesMs.push(clock.monotonicMs() - fromMs);
  }
  return { batch, countsLines, requestMs: median(timesMs) } satisfies Abilities;
}
