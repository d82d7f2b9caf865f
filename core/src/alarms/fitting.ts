import type { Channel } from '../channels/channel.ts';
import { findChannel, type Wanted } from '../channels/findChannel.ts';
import { blankRule, isBlank, SIDES, type Condition, type Rule } from './rule.ts';

/** A rule in the present names and units of its channels. Whichever of the two is missing stays as stored. */
export interface Fitted {
  rule: Rule;
  channel?: Channel;
  whenChannel?: Channel;
}

const wantedBy = ({ channel, units }: Rule | Condition): Wanted => ({ name: channel, units });

function fitLimits(rule: Rule, channels: readonly Channel[], beside: readonly Wanted[] = []): Fitted {
  const found = findChannel(channels, wantedBy(rule), beside);
  if (!found) return { rule };
  const { channel, fromWanted } = found;
  const converted = (limit: number | null) => (limit === null ? null : fromWanted(limit));
  const [low, high] = SIDES.map((side) => ({ warn: converted(rule[side].warn), alarm: converted(rule[side].alarm) }));
  return { rule: { ...rule, channel: channel.name, units: channel.units, low, high }, channel };
}

function fitCondition(fitted: Fitted, channels: readonly Channel[]): Fitted {
  const stored = fitted.rule.when;
  const found = stored && findChannel(channels, wantedBy(stored));
  if (!found) return fitted;
  const { channel, fromWanted } = found;
  const when = { ...stored, channel: channel.name, units: channel.units, value: fromWanted(stored.value) };
  return { ...fitted, rule: { ...fitted.rule, when }, whenChannel: channel };
}

/** One for each rule. No two get the same channel. */
export function fitRules(rules: readonly Rule[], channels: readonly Channel[]): Fitted[] {
  const all = rules.map(wantedBy);
  return rules.map((rule) => fitCondition(fitLimits(rule, channels, all), channels));
}

/** The rule that watches this channel, fitted to it, or a blank one. If it is not among `channels`, by name alone. */
export function ruleFor(rules: readonly Rule[], channel: Channel, channels: readonly Channel[] = []): Rule {
  const isPresent = channels.some(({ name, units }) => name === channel.name && units === channel.units);
  const all = rules.map(wantedBy);
  const fitted = rules
    .filter((rule, index) => (isPresent ? findChannel([channel], all[index]) : rule.channel === channel.name))
    .map((rule) => fitLimits(rule, isPresent ? channels : [channel], all))
    .find((each) => each.channel?.name === channel.name);
  return fitted ? fitCondition(fitted, channels).rule : blankRule(channel);
}

/** Replaces the rule that watches the same one of `channels`, under whatever name. A blank rule removes it. */
export function withRule(rules: readonly Rule[], rule: Rule, channels: readonly Channel[]): Rule[] {
  const all = fitRules(rules, channels).map(({ rule: fitted }, index) => {
    if (fitted.channel === rule.channel) return rule;
    // One that has followed its channel to another name gives this name up.
    return rules[index].channel === rule.channel ? fitted : rules[index];
  });
  return (all.includes(rule) ? all : [...all, rule]).filter((each) => !isBlank(each));
}

/** Those of `offered` whose channels have no rule yet. */
export function rulesLacking(rules: readonly Rule[], offered: readonly Rule[], channels: readonly Channel[]): Rule[] {
  const taken = new Set(fitRules(rules, channels).flatMap(({ rule }, index) => [rule.channel, rules[index].channel]));
  return offered.filter((rule) => !taken.has(rule.channel) && !taken.has(fitLimits(rule, channels).rule.channel));
}
