import { clamp, compact, difference, partition, sortBy, uniq } from 'es-toolkit';
import { blankRule, isBlank, ruleProblems, SIDES, type Rule, type Side } from '../../alarms/rule.ts';
import type { Channel } from '../../channels/channel.ts';
import { meaningOf } from '../../channels/meanings.ts';
import { listed } from '../fields.ts';
import type { VendorAlert } from './prefs.ts';

const LONGEST_DELAY_S = 600;
/** Ranges that lie this close, as a share of their values, were meant to meet. */
const TOUCHING = 0.03;

function bandOf(alert: VendorAlert) {
  const actions = alert.alert_actions.flatMap((action) => Object.entries(action));
  const colours = actions.map(([, { color }]) => color);
  return {
    low: alert.range_type === '<=' ? -Infinity : (alert.low_threshold ?? NaN),
    high: alert.range_type === '>=' ? Infinity : (alert.high_threshold ?? NaN),
    popup: actions.find(([kind]) => kind === 'popup_alertaction')?.[1],
    lightsShiftX: actions.some(([kind]) => /^(led|shiftlight)_/.test(kind)),
    isRed: colours.some(([red, green]) => red > 0.6 && green < 0.4),
    /** Green, blue or white: it marks what is normal. */
    isCalm: colours.every(([red, , blue]) => red < 0.6 || blue > 0.6),
    /** Their app waits until more than this has passed, so a negative delay is none. */
    delaysS: [alert.activate_sec, alert.deactivate_sec].map((delayS) => clamp(delayS, 0, LONGEST_DELAY_S)),
  };
}

type Band = ReturnType<typeof bandOf>;

const spell = ({ low, high }: Band) =>
  low === -Infinity ? `up to ${high}` : high === Infinity ? `from ${low}` : `from ${low} to ${high}`;

/** Those that reach, alone or through each other, to one end of the scale. The mildest comes first. */
function bandsOn(side: Side, bands: Band[], { min, max }: Channel) {
  const [sign, inner] = side === 'high' ? ([1, 'low'] as const) : ([-1, 'high'] as const);
  let reach = min < max ? sign * (side === 'high' ? max : min) : side === 'high' ? Number.MAX_VALUE : 0;
  const closed = bands.filter((band) => Number.isFinite(band[inner]));
  const reaching = sortBy(closed, [(band) => -sign * band[side]]).filter((band) => {
    if (sign * band[side] < reach - TOUCHING * Math.abs(reach)) return false;
    reach = Math.min(reach, sign * band[inner]);
    return true;
  });
  return sortBy(reaching, [(band) => sign * band[inner]]).map((band) => ({ band, limit: band[inner] }));
}

/** Their limits count as reached, and ours as passed. That matters to a switch, a gear, or the end of a scale. */
function justShortOf(limit: number, side: Side, { min, max, precision }: Channel) {
  const isStep = (Number.isInteger(limit) && Math.abs(limit) <= 9) || (min < max && (limit === min || limit === max));
  // A channel that is not known has no range, and only a guess for its precision.
  const margin = min < max ? 0.5 * 10 ** -precision : 0.001;
  return isStep ? limit + (side === 'high' ? -margin : margin) : limit;
}

export interface BroughtAlerts {
  channel: Channel;
  rule?: Rule;
  /** Its channel has gone, or a limit lies outside its range and so was probably meant in other units. */
  isDoubtful: boolean;
  /** From the colours of an engine speed, which as an alarm would sound at every shift. */
  shiftLights?: { min: number; max: number };
  /** What changes on the way, or cannot come. */
  notes: string[];
}

/** A popup or a red gauge makes the alarm, and whatever comes before that the warning. */
function ruleFrom(bands: Band[], channel: Channel) {
  const rule = blankRule(channel);
  const taken = SIDES.flatMap((side) => {
    const steps = bandsOn(side, bands, channel);
    const popups = steps.filter(({ band }) => band.popup);
    const alarm = popups.find(({ band }) => band.isRed) ?? popups.at(-1) ?? steps.find(({ band }) => band.isRed);
    const warn = steps.slice(0, 1).find(({ limit }) => limit !== alarm?.limit);
    const limitOf = (step: typeof alarm) => (step ? justShortOf(step.limit, side, channel) : null);
    rule[side] = { warn: limitOf(warn), alarm: limitOf(alarm) };
    return steps.filter(({ limit }) => limit === alarm?.limit || limit === warn?.limit);
  });
  const [raiseAfterMs, clearAfterMs] = [0, 1].map(
    (which) => 1000 * Math.min(...taken.map(({ band }) => band.delaysS[which])),
  );
  if (isBlank(rule) || Object.keys(ruleProblems(rule)).length > 0) return { taken: [] };
  return { rule: { ...rule, raiseAfterMs, clearAfterMs: clearAfterMs || rule.clearAfterMs }, taken };
}

function shiftLightsFrom(bands: Band[], channel: Channel) {
  const lit = bandsOn('high', bands, channel);
  const max = (lit.find(({ band }) => band.isRed) ?? lit.at(-1))?.limit ?? 0;
  const min = lit.find(({ limit }) => limit > max / 2 && limit < max)?.limit ?? Math.floor(0.85 * max);
  return max > 0 ? { shiftLights: { min, max }, lit } : { lit: [] };
}

export function bringAlerts(channel: Channel, alerts: (VendorAlert | null)[], isGone: boolean): BroughtAlerts {
  const { min, max, units } = channel;
  const used = compact(alerts).filter((alert) => alert.alert_actions.length > 0);
  const enabled = used.filter((alert) => alert.enabled).map(bandOf);
  const bands = enabled.filter(({ low, high }) => low <= high);
  const [lights, others] = partition(bands, ({ popup }) => !popup && meaningOf(channel) === 'rpm');
  const urgent = others.filter(({ popup, isCalm }) => popup || !isCalm);
  const { rule, taken } = ruleFrom(urgent, channel);
  const { shiftLights, lit } = shiftLightsFrom(lights, channel);
  const isOutOfRange = min < max && taken.some(({ limit }) => limit < min || limit > max);

  const come = [...taken, ...lit].map(({ band }) => band);
  const delaysS = uniq(taken.map(({ band }) => band.delaysS[0])).sort((one, other) => one - other);
  const notes = compact([
    isGone && rule && 'The logger no longer had this channel when the file was saved.',
    isOutOfRange && `Check its units: the channel runs from ${min} to ${`${max} ${units}`.trim()}.`,
    (alerts.includes(null) || bands.length < enabled.length) && 'An alert could not be read.',
    enabled.length < used.length && 'An alert that was switched off is left out.',
    ...difference(bands, come).map(
      (band) =>
        `The alert ${spell(band)} is left out: a channel has one warning and one alarm at each end of its scale.`,
    ),
    ...come.map(
      ({ popup }) => popup?.message && `The banner names the channel, in place of "${popup.message.slice(0, 40)}".`,
    ),
    come.some(({ lightsShiftX }) => lightsShiftX) && 'This app does not light a ShiftX.',
    delaysS.length > 1 && `A channel has one delay, so the shortest of ${listed(delaysS.map(String))} s is taken.`,
  ]);
  return { channel, rule, isDoubtful: isGone || isOutOfRange, shiftLights, notes: uniq(notes) };
}
