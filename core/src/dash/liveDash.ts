import { isEqual, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { rulesLacking } from '../alarms/fitting.ts';
import { MOST_RULES, rulesPreference, type Rule } from '../alarms/rule.ts';
import { suggestRules } from '../alarms/suggestions.ts';
import { UserError } from '../base/errors.ts';
import { sourceOf } from '../channels/channel.ts';
import { unitsPreference } from '../channels/display.ts';
import { defineCarSetting } from '../database/preferences.ts';
import type { Connection } from '../logger/connection.ts';
import { carSourcesPreference } from '../sources/kinds.ts';
import { channelsOfCar, makeUpOf, sourcesOf } from './carChannels.ts';
import { callLaps, type LapCallNeeds } from './lapCalls.ts';
import { createLiveGrip } from './liveGrip.ts';
import { createPeaks, type PeakNeeds } from './peaks.ts';
import { readyMadeScreens, remade, type ReadyMadeId } from './readyMade.ts';
import { MOST_SCREENS, pagePreference, screensPreference } from './screens.ts';
import type { ScreenSet } from './screensFile.ts';
import { fitWaitingScreen } from './waitingScreen.ts';

/** Whether the screens that watch the engine bring the suggested rules with them. */
export const usualAlarmsPreference = defineCarSetting('usualAlarms', z.boolean(), true);
const WATCH_THE_ENGINE: string[] = ['race', 'engine', 'endurance'];

const pressSchema = z.object({ state: z.literal(1) });

/** Ready-made screens and their rules are only suggestions, until somebody changes them. */
type Offered = ScreenSet & { isReadyMade?: boolean };

interface Needs extends LapCallNeeds, PeakNeeds {
  connection: Pick<Connection, 'onPush'>;
}

/** What the dash does whether or not it is on screen. */
export function createLiveDash(needs: Needs) {
  const { faults, connection, readings, preferences } = needs;
  const peaks = createPeaks(needs);
  const grip = createLiveGrip(needs);

  const knownChannels = () => channelsOfCar(preferences, readings.measured.get());
  /** None until one of the car's sources has been heard. */
  const channels = () => (readings.measured.get().length > 0 ? knownChannels() : []);
  let fittedTo = knownChannels();

  const screensFor = (id: ReadyMadeId) =>
    readyMadeScreens(id, channels(), preferences.get(unitsPreference), preferences.get(carSourcesPreference));

  function rulesFor(ids: string[]) {
    if (!preferences.get(usualAlarmsPreference) || !ids.some((id) => WATCH_THE_ENGINE.includes(id))) return [];
    return suggestRules(channels(), preferences.get(rulesPreference), preferences.get(unitsPreference));
  }

  /** A channel that already has a rule keeps it. */
  function besideOwn(added: Rule[]) {
    const own = preferences.get(rulesPreference);
    return uniqBy([...own, ...rulesLacking(own, added, readings.all.get())], ({ channel }) => channel);
  }

  /** Replaces every screen and rule. */
  async function store({ screens, rules, isReadyMade }: Offered, page = preferences.get(pagePreference)) {
    if (screens.length > MOST_SCREENS)
      throw new UserError(`The dash holds ${MOST_SCREENS} screens. Delete some first.`);
    if (rules.length > MOST_RULES) throw new UserError(`There can be ${MOST_RULES} alarm rules. Delete some first.`);
    const put = isReadyMade ? preferences.suggest : preferences.set;
    await Promise.all([
      put(rulesPreference, rules),
      put(screensPreference, screens),
      preferences.set(pagePreference, page),
    ]);
  }

  /** Adds them after the others, and turns to the first. */
  const add = ({ screens, rules, isReadyMade }: Offered) =>
    store(
      { screens: [...preferences.get(screensPreference), ...screens], rules: besideOwn(rules), isReadyMade },
      screens.at(0)?.id,
    );

  function fitWaitingScreens() {
    const before = preferences.get(screensPreference);
    const waiting = before.flatMap(({ fitLater }) => fitLater ?? []);
    if (waiting.length === 0 || channels().length === 0) return;
    const choice = preferences.get(unitsPreference);
    const screens = before.flatMap((screen) => fitWaitingScreen(screen, channels(), choice));
    // A screen that somebody has edited keeps its rank through a suggestion.
    store({ screens, rules: besideOwn(rulesFor(waiting)), isReadyMade: true }).catch(faults.in('fitting screens'));
  }

  /** As a source joins or leaves the car. Only one that has joined brings rules, so none that was deleted comes back. */
  function followSources() {
    const [before, now] = [fittedTo, knownChannels()];
    if (now.length === 0) return;
    fittedTo = now;
    if (before.length === 0 || isEqual(makeUpOf(before), makeUpOf(now))) return;
    const stored = preferences.get(screensPreference);
    const fitted = stored.map((screen) => remade(screen, before, now, preferences.get(unitsPreference)));
    const ids = fitted.flatMap((each) => each?.id ?? []);
    if (ids.length === 0) return;
    const joined = now.filter((channel) => !sourcesOf(before).includes(sourceOf(channel))).map(({ name }) => name);
    const rules = besideOwn(rulesFor(ids).filter(({ channel }) => joined.includes(channel)));
    const screens = stored.flatMap((screen, index) => fitted[index]?.screens ?? screen);
    store({ screens, rules, isReadyMade: true }).catch(faults.in('fitting screens'));
  }

  function turnPage(by: 1 | -1) {
    const ids = preferences.get(screensPreference).map(({ id }) => id);
    const next = ids.at((Math.max(0, ids.indexOf(preferences.get(pagePreference))) + by) % ids.length);
    if (next) preferences.set(pagePreference, next).catch(faults.in('turning the page'));
  }

  callLaps(needs);
  preferences.carId.subscribe(() => peaks.reset());
  preferences.carId.subscribe(() => (fittedTo = knownChannels()));
  preferences.onChange((key) => key === carSourcesPreference.key && followSources());
  readings.measured.subscribe(followSources);
  readings.measured.subscribe(fitWaitingScreens);
  preferences.onChange((key) => key === screensPreference.key && fitWaitingScreens());
  connection.onPush(({ name, body }) => name === 'button' && pressSchema.safeParse(body).success && turnPage(1));

  const readyMade = (id: ReadyMadeId): Offered => ({
    screens: screensFor(id),
    rules: rulesFor([id]),
    isReadyMade: true,
  });
  return { peaks, grip, turnPage, store, add, readyMade };
}
