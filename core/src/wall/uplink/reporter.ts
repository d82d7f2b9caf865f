import { differenceBy, isEqual, omit, pick, pickBy, sortBy, takeWhile, uniqBy } from 'es-toolkit';
import type { RaisedAlarm } from '../../alarms/alarm.ts';
import type { AlarmsState } from '../../alarms/liveAlarms.ts';
import { rulesPreference } from '../../alarms/rule.ts';
import type { Clock } from '../../base/clock.ts';
import { memoizeLast } from '../../base/memoizeLast.ts';
import type { Watched } from '../../base/watched.ts';
import { correctionsPreference, type Correction } from '../../channels/corrections.ts';
import { unitsPreference } from '../../channels/display.ts';
import { heardChannelsPreference } from '../../channels/liveCorrections.ts';
import type { Readings } from '../../channels/readings.ts';
import type { Preferences } from '../../database/preferences.ts';
import { UNKNOWN_HEALTH, type PhoneHealth } from '../../phone/health.ts';
import type { PositionRule } from '../../privacy/positionRule.ts';
import type { RaceState } from '../../race/raceStatus.ts';
import type { Feed } from '../../sources/feed.ts';
import { isDeltaInTenths } from '../../timing/timingBoard.ts';
import type { TimingState } from '../../timing/timingState.ts';
import type { LatLon } from '../../tracks/geo.ts';
import { trackTitle } from '../../tracks/track.ts';
import { PULSE_MS } from '../wire/socket.ts';
import type { CarStatus } from '../wire/status.ts';
import type { ServerLink } from './serverLink.ts';

const CHECK_EVERY_MS = 200;
const PAST_ALARMS = 5;
/** Room for hundreds, and well within what the server takes as a status. */
const MOST_CORRECTION_BYTES = 50_000;

export interface ReporterNeeds {
  clock: Clock;
  feed: Pick<Feed, 'state' | 'nowMs'>;
  preferences: Preferences;
  readings: Readings;
  positionRule: PositionRule;
  timing: { state: Watched<TimingState>; place(): LatLon | undefined };
  alarms: { state: Watched<AlarmsState> };
  race: { state: Watched<RaceState> };
  phoneHealth?: Watched<PhoneHealth>;
}

/** Those of the channels that the car now has come first. */
function asManyAsFit(corrections: readonly Correction[], heard: readonly { name: string }[]) {
  const names = new Set(heard.map(({ name }) => name));
  const inOrder = sortBy(corrections, [({ name }) => !names.has(name)]);
  let bytes = 0;
  return takeWhile(inOrder, (each) => (bytes += JSON.stringify(each).length) <= MOST_CORRECTION_BYTES);
}

/** Tells the pit of each change in the car's state. A new link is told everything. */
export function createReporter(needs: ReporterNeeds) {
  const { clock, feed, preferences, readings, positionRule, timing, alarms, race, phoneHealth } = needs;
  let told: { link: ServerLink; status: CarStatus; atMs: number } | undefined;
  const correctionsToTell = memoizeLast(asManyAsFit);
  let checkedMs = -Infinity;
  let sampledMs: number | undefined;
  let raised: RaisedAlarm[] = [];
  let pastAlarms: RaisedAlarm[] = [];

  /** Its worst reading may be from any place, so it stays in the car even at a track. */
  const tellsPosition = ({ channel, when }: RaisedAlarm) =>
    positionRule.tellingNames(readings.measured.get()).some((name) => name === channel.name || name === when?.channel);

  /** An alarm that came and went while the crew looked away, or the car was out of reach, is still news. */
  function followAlarms() {
    const now = alarms.state.get().raised.filter((alarm) => !alarm.isTrial && !tellsPosition(alarm));
    const cleared = differenceBy(raised, now, ({ id }) => id).map((alarm) => ({ ...alarm, endMs: feed.nowMs() }));
    const kindOf = ({ channel, level }: RaisedAlarm) => `${level} ${channel.name}`;
    pastAlarms = differenceBy(uniqBy([...cleared, ...pastAlarms], kindOf), now, kindOf).slice(0, PAST_ALARMS);
    raised = now;
  }

  function statusNow(): CarStatus {
    const { gps, gpsSource, isMoving, isFresh } = feed.state.get();
    const { track, driver, currentLap, reference } = timing.state.get();
    // A track is detected from a kilometre away, where its name would tell where the car is.
    const place = timing.place();
    const isNamed = track && (!place || positionRule.isAtTrack(place));
    return {
      ...omit(race.state.get(), ['stops', 'flags']),
      gps,
      gpsSource,
      isDeltaInTenths: isDeltaInTenths(feed.state.get(), timing.state.get()),
      isMoving,
      isLoggerHeard: isFresh,
      isPositionHeldBack: positionRule.isHoldingBack(),
      phone: phoneHealth?.get() ?? UNKNOWN_HEALTH,
      units: preferences.get(unitsPreference),
      corrections: correctionsToTell(preferences.get(correctionsPreference), preferences.get(heardChannelsPreference)),
      trackName: isNamed ? trackTitle(track) : null,
      driver,
      lap: currentLap && pick(currentLap, ['number', 'startMs', 'sectorMs']),
      reference: reference && pick(reference, ['timeMs', 'sectorMs', 'driver']),
      canAlarm: preferences.get(rulesPreference).some(({ low, high }) => low.alarm !== null || high.alarm !== null),
      alarms: raised,
      pastAlarms,
    };
  }

  return {
    noteSample: () => void (sampledMs = clock.monotonicMs()),
    step(link: ServerLink | undefined) {
      const atMs = clock.monotonicMs();
      const before = told?.link === link ? told : undefined;
      const isNewLink = link && !before;
      if (atMs - checkedMs < CHECK_EVERY_MS && !isNewLink) return;
      checkedMs = atMs;
      followAlarms();
      if (!link || link.isCongested()) return;

      const status = statusNow();
      if (before && atMs - before.atMs < PULSE_MS && isEqual(status, before.status)) return;
      const changes = pickBy(status, (value, key) => !isEqual(value, before?.status[key]));
      const sampleAgeMs = sampledMs === undefined ? null : Math.round(atMs - sampledMs);
      link.tell({ type: 'status', nowMs: feed.nowMs(), sampleAgeMs, changes });
      told = { link, status, atMs };
    },
  };
}
