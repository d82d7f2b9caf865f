import { isEqual } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import { meaningOf } from '../../channels/meanings.ts';
import { SERIAL_SERVICES, wholeUuid } from '../../links/gatt.ts';
import { untilAborted, within } from '../../links/signals.ts';
import { zeroPackets, type Decoded, type Line, type Outlet, type Protocol } from '../linked/protocol.ts';
import { answersIn, pidsListedIn, standardPidOf, valueOf } from './answers.ts';
import { COMMANDS, createDialogue, encodeLine, type Dialogue } from './dialogue.ts';
import { poll } from './polling.ts';
import { createReplyReader, hexOf, type Reply } from './replies.ts';
import { planFor, wantedOf, type Plan } from './schedule.ts';
import { createAsker, findAbilities, findControllers, supportedBy } from './survey.ts';
import { NO_PIDS_ADVICE, SILENT_CAR_ADVICE } from './troubles.ts';

/** A silent car is asked often at first. Each request may wake its bus, so after that only now and then. */
const ASK_AGAIN = { afterMs: 2000, oftenForMs: 60_000, atLeastEveryMs: 30_000 };
/** The ignition's load, or the alternator, moves the supply by more than this. */
const TELLING_VOLTS = 0.3;

/** Also undoes whatever another app has set. What a clone refuses of the rest, the reader does without. */
async function reset(dialogue: Dialogue) {
  // The first command may only interrupt the dongle, or end half a line that it holds.
  const insist = (...told: Parameters<Dialogue['tell']>) => dialogue.tell(...told).catch(() => dialogue.tell(...told));
  await insist('reset', /^(?!ATZ$)./);
  await insist('echoOff', /OK$/);
  for (const command of ['lineFeedsOff', 'spacesOff', 'headersOn', 'anyProtocol'] as const)
    await dialogue.tell(command);
}

/** Watches the dongle's own supply meanwhile, which keeps the link proven and leaves the car asleep. */
async function waitToAskAgain(dialogue: Dialogue, silentSinceMs: number, clock: Clock, signal: AbortSignal) {
  const readVolts = async () => parseFloat((await dialogue.tell('supplyVolts')).words);
  const [fromMs, voltsBefore] = [clock.monotonicMs(), await readVolts()];
  const waitMs = fromMs - silentSinceMs < ASK_AGAIN.oftenForMs ? 0 : ASK_AGAIN.atLeastEveryMs;
  do await within(clock, ASK_AGAIN.afterMs, signal, untilAborted);
  while (clock.monotonicMs() - fromMs < waitMs && !(Math.abs((await readVolts()) - voltsBefore) > TELLING_VOLTS));
}

function createFollower({ counts, onFrame, report }: Outlet, clock: Clock) {
  /** Kept through a restart of the engine, so that the channels do not change with each timing. */
  let last: { basis: unknown; plan: Plan } | undefined;

  /** Polls for as long as the car answers. */
  async function readCar(dialogue: Dialogue): Promise<{ advice: string; hasAnswered?: true }> {
    const controllers = await findControllers(dialogue);
    if ('advice' in controllers) return controllers;
    const wanted = wantedOf(supportedBy(controllers));
    if (wanted.length === 0) return { advice: NO_PIDS_ADVICE };

    const [ask, pids] = [createAsker(dialogue, controllers, counts), wanted.map(({ pid }) => pid)];
    const abilities = await findAbilities({ dialogue, ask, controllers, clock }, pids);
    if (!abilities) return { advice: SILENT_CAR_ADVICE };
    const { batch, countsLines, requestMs } = abilities;
    const basis = { pids, batch, countsLines };
    if (!last || !isEqual(last.basis, basis)) last = { basis, plan: planFor(wanted, batch, requestMs) };
    report({ advice: null });
    return { advice: await poll({ ask, plan: last.plan, abilities, clock, onFrame }), hasAnswered: true };
  }

  return async function follow(line: Line) {
    const dialogue = createDialogue(line, counts, clock);
    let silentSinceMs = clock.monotonicMs();
    while (!line.signal.aborted) {
      await reset(dialogue);
      line.onRecognised();
      const { advice, hasAnswered } = await readCar(dialogue);
      report({ advice });
      if (hasAnswered) silentSinceMs = clock.monotonicMs();
      else await waitToAskAgain(dialogue, silentSinceMs, clock, line.signal);
    }
  };
}

/** At full precision. With no GPS beside it, the car's own speed is `Speed`. */
function decoded({ ecu, payload }: Reply): Decoded {
  const answers = answersIn(payload);
  const known = answers.flatMap((answer) => {
    const standard = standardPidOf(answer.pid);
    return standard ? { channel: standard.channel, value: valueOf(answer, standard) } : [];
  });
  const channels = known.map(({ channel }) =>
    meaningOf(channel) === 'speed' ? { ...channel, name: 'Speed' } : channel,
  );
  const listed = answers.flatMap(pidsListedIn).map((pid) => hexOf([pid]));
  return {
    frame: { channels, values: Float64Array.from(known, ({ value }) => value) },
    detail: { ecu, payload: hexOf(payload), ...(listed.length > 0 && { supports: listed.join(' ') }) },
  };
}

/** Its own words, and then its prompt. */
function createRecogniser() {
  const counts = zeroPackets();
  let hasAnswered = false;
  const reader = createReplyReader(counts, { onPrompt: () => (hasAnswered = counts.sound > 0) });
  return (bytes: Uint8Array) => {
    reader.take(bytes);
    return hasAnswered;
  };
}

/** Most clones and the OBDLink CX, then Vgate's two. */
const DONGLE_SERVICES = [wholeUuid('fff0'), wholeUuid('18f0'), 'e7810a71-73ae-499d-8c15-faa9aef0c3f2'];

export const elm327: Protocol = {
  links: ['ble', 'classic', 'wifi', 'serial'],
  baudRates: [38_400, 115_200, 9600],
  wanted: {
    isItsName: (name) => /obd|elm|v-?link|vgate|veepeak|icar\b/i.test(name),
    ble: {
      services: [...new Set([...DONGLE_SERVICES, ...SERIAL_SERVICES])],
      greeting: encodeLine(COMMANDS.identify),
      createRecogniser,
    },
    wifi: { usualAddress: { host: '192.168.0.10', port: 35_000 } },
  },
  create: createFollower,
  decode: ({ counts, report }, onDecoded) =>
    createReplyReader(counts, {
      onReply: (reply) => onDecoded(decoded(reply)),
      onTrouble: (advice) => report({ advice }),
    }),
};
