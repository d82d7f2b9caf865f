import { STEP_MS } from '../car/driver.ts';
import { noise } from '../car/noise.ts';
import { canFramesOf, repliesTo, type Measured } from './carBus.ts';
import { createStandIn, type Send } from './standIn.ts';
import type { World } from './world.ts';

export interface DongleModel {
  name: string;
  banner: string;
  /** From a request to the car's first line. Now and then it takes a step more. */
  replyMs: number;
  /** How old a value is as that line leaves the dongle. */
  lagMs: number;
  /** It passes only this many on to the car. */
  mostPids: number;
  countsLines: boolean;
  /** Commands that it answers with `?`. */
  refuses: string[];
  canIds: 'short' | 'long';
}

export const GOOD_DONGLE: DongleModel = {
  ...{ name: 'OBDLink CX', banner: '\r\rELM327 v1.4b', replyMs: 20, lagMs: 160 },
  ...{ mostPids: 6, countsLines: true, refuses: [], canIds: 'short' },
};

export const SLOW_CLONE: DongleModel = {
  ...{ name: 'OBDII', banner: '\xfc\r\rELM327 v2.1', replyMs: 40, lagMs: 420 },
  ...{ mostPids: 1, countsLines: false, refuses: ['S0'], canIds: 'long' },
};

const [RESET_MS, SEARCH_MS] = [800, 1200];
const AS_RESET = { E: true, S: true, H: false, waitMs: 200, bus: 'unknown' as 'unknown' | 'found' | 'lost' };

interface Car {
  isIgnitionOn: boolean;
  /** Every request that reached its bus, in hex. */
  requests: string[];
}

const REQUESTS_KEPT = 5000;

/** An ELM327's command line. */
function createInterpreter(model: DongleModel, car: Car, send: Send) {
  const history: Measured[] = [];
  let settings = { ...AS_RESET };
  let [typed, lastTyped] = ['', ''];
  let nowMs = 0;
  let owed: { text: string; inMs: number }[] = [];

  const say = (text: string) => send(Buffer.from(text, 'latin1'));
  const spaced = (hex: string) => (settings.S ? hex.replace(/(?<=..)(?=(..)*$)/g, ' ') : hex);
  const hexOf = (bytes: number[]) => Buffer.from(bytes).toString('hex').toUpperCase();

  function answer(lines: string[], afterMs = 0, thenWaitMs = 0) {
    owed = [
      { text: lines.map((line) => `${line}\r`).join(''), inMs: afterMs },
      { text: '\r>', inMs: afterMs + thenWaitMs },
    ];
  }

  function obey(command: string) {
    const [, name, argument] = /^(Z|I|RV|DPN|SP|ST|[ELSH])([\dA-F]*)$/.exec(command) ?? [];
    if (!name || model.refuses.includes(command)) return answer(['?']);
    if (name === 'Z') settings = { ...AS_RESET };
    if (name === 'Z' || name === 'I') return answer([model.banner], name === 'Z' ? RESET_MS : 0);
    if (name === 'RV') return answer([car.isIgnitionOn ? '13.6V' : '12.5V']);
    if (name === 'DPN') return answer([model.canIds === 'short' ? 'A6' : 'A7']);
    if (name === 'ST') settings.waitMs = 4 * parseInt(argument, 16);
    if (name === 'E' || name === 'S' || name === 'H') settings[name] = argument === '1';
    answer(['OK']);
  }

  function linesOf({ ids, payload }: ReturnType<typeof repliesTo>[number]) {
    const frames = canFramesOf(payload);
    if (settings.H) return frames.map((frame) => spaced(ids[model.canIds] + hexOf(frame)));
    if (frames.length === 1) return [spaced(hexOf(payload))];
    return [
      `0${hexOf([payload.length])}`,
      ...frames.map((frame, at) => `${at}:${spaced(hexOf(frame.slice(at ? 1 : 2)))}`),
    ];
  }

  function request(hex: string) {
    const wantedLines = hex.length % 2 ? parseInt(hex.slice(-1), 16) : Infinity;
    if (wantedLines < Infinity && !model.countsLines) return answer(['?']);
    const bytes = [...Buffer.from(hex, 'hex')].slice(0, 1 + model.mostPids);
    if (car.requests.push(hexOf(bytes)) > REQUESTS_KEPT) car.requests.shift();

    const searching = settings.bus === 'unknown' ? ['SEARCHING...'] : [];
    if (searching.length > 0 && !car.isIgnitionOn) return answer([...searching, 'UNABLE TO CONNECT'], 3 * SEARCH_MS);
    if (searching.length > 0) settings.bus = 'found';
    const lines = settings.bus === 'found' ? repliesTo(bytes, history[0]).flatMap(linesOf) : [];
    const replyMs = model.replyMs + searching.length * SEARCH_MS + (noise(7200, nowMs) > 0.4 ? STEP_MS : 0);
    if (lines.length === 0) return answer([car.isIgnitionOn ? 'NO DATA' : 'CAN ERROR'], replyMs + settings.waitMs);
    answer([...searching, ...lines.slice(0, wantedLines)], replyMs, lines.length < wantedLines ? settings.waitMs : 0);
  }

  function takeCharacter(character: string) {
    // While it works, any character stops it, and is lost. While it resets, that is only lost.
    if (owed.length > 0) return lastTyped === 'ATZ' ? undefined : answer(['STOPPED']);
    if (settings.E) say(character);
    if (character !== '\r') return void (typed += character.trim().toUpperCase());
    [lastTyped, typed] = [typed || lastTyped, ''];
    if (lastTyped.startsWith('AT')) obey(lastTyped.slice(2));
    else if (/^[\dA-F]{2,15}$/.test(lastTyped) && history.length > 0) request(lastTyped);
    else answer(['?']);
  }

  function passTime(driveMs: number, measured: Measured) {
    nowMs = driveMs;
    // Once the engine has stopped, it hears the car again only after a reset.
    if (!car.isIgnitionOn && settings.bus === 'found') settings.bus = 'lost';
    if (history.push(measured) > 1 + (model.lagMs - model.replyMs) / STEP_MS) history.shift();
    for (const piece of owed) piece.inMs -= STEP_MS;
    while (owed[0]?.inMs <= 0) say(owed.shift()!.text);
  }

  return { takeCharacter, passTime };
}

/** A dongle in the car's OBD-II port, which has power whether or not the ignition is on. It has no clock. */
export function dongleStandIn(world: World, model = GOOD_DONGLE) {
  const car: Car = { isIgnitionOn: true, requests: [] };
  const standIn = createStandIn(world, 'elm327', model.name, (send) => {
    const { takeCharacter, passTime } = createInterpreter(model, car, send);
    return {
      onMoment: ({ driveMs, state, driver }) => passTime(driveMs, { state: { ...state }, speedMps: driver.speedMps }),
      onBytes: (bytes) => [...Buffer.from(bytes).toString('latin1')].forEach(takeCharacter),
    };
  });
  return Object.assign(standIn, { car });
}
