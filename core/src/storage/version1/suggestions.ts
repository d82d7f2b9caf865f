import { isEqual, omit } from 'es-toolkit';

type Item = Record<string, unknown>;
type Limits = [warn: number, alarm: number | null];

const NO_LIMITS = { warn: null, alarm: null };
const VOLTS: Limits = [12.5, 11.8];
const ENGINE_RUNNING = [2000, 60, 40].map((value) => ({ is: 'above', value }));

const SUGGESTED_RULES: { side: string; limits: Record<string, Limits>; delaysMs: number[]; when?: object[] }[] = [
  { side: 'high', limits: { '°c': [105, 112], '°f': [220, 235] }, delaysMs: [1000, 2000] },
  { side: 'high', limits: { '°c': [130, 140], '°f': [265, 285] }, delaysMs: [1000, 2000] },
  {
    side: 'low',
    limits: { psi: [22, 15], bar: [1.5, 1], kpa: [150, 100] },
    delaysMs: [300, 2000],
    when: ENGINE_RUNNING,
  },
  { side: 'low', limits: { v: VOLTS, volts: VOLTS }, delaysMs: [5000, 2000], when: ENGINE_RUNNING },
  {
    side: 'low',
    limits: { '%': [10, null], pct: [10, null], l: [6, null], gal: [1.5, null] },
    delaysMs: [10_000, 60_000],
  },
];

function isSuggestedRule(rule: Item) {
  const condition = rule.when && omit(rule.when as Item, ['channel', 'units']);
  return SUGGESTED_RULES.some(({ side, limits, delaysMs: [raiseAfterMs, clearAfterMs], when = [null] }) => {
    const [warn, alarm] = new Map(Object.entries(limits)).get(`${rule.units}`.toLowerCase()) ?? [];
    const usual = {
      low: NO_LIMITS,
      high: NO_LIMITS,
      [side]: { warn, alarm },
      raiseAfterMs,
      clearAfterMs,
      isSpoken: true,
    };
    return isEqual(omit(rule, ['channel', 'units', 'when']), usual) && when.some((each) => isEqual(each, condition));
  });
}

/** Version 1 did not note who made an item of a list, so this goes by what the item holds. */
export function isAsSuggested(list: string, item: Item) {
  if (list === 'alarmRules') return isSuggestedRule(item);
  if (list === 'cornerLayouts') return Array.isArray(item.bends) && !item.bends.some((bend) => bend?.name);
  return false;
}
