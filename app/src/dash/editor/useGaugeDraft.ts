import { ruleFor, ruleProblems, rulesPreference, type Rule } from '@rtd/core/alarms/rule';
import { inUnits, unheardChannel, watchedBy } from '@rtd/core/dash/gauge';
import { gaugeProblems, type Gauge } from '@rtd/core/dash/screens';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useCockpit } from '../../state/contexts';
import { usePreference } from '../../state/preferences';
import { GAUGE_KINDS } from '../gauges/catalogue';

/** A gauge and its channel's rule while they are edited, both in the channel's present units. */
export function useGaugeDraft(original: Gauge, others: readonly Gauge[]) {
  const { readings } = useCockpit();
  const [rules] = usePreference(rulesPreference);

  function draftOf(gauge: Gauge) {
    const channel = readings.channel(gauge.channel) ?? unheardChannel(gauge.channel, gauge.units);
    return { channel, gauge: inUnits(gauge, channel.units), rule: ruleFor(rules, channel) };
  }

  type Draft = ReturnType<typeof draftOf>;
  const hasLimits = ({ gauge }: Draft) => GAUGE_KINDS.get(gauge.type)?.fields.includes('limits');
  const problemsOf = (draft: Draft, beside: readonly Gauge[]) => ({
    ...gaugeProblems(draft.gauge, beside),
    ...(hasLimits(draft) && ruleProblems(draft.rule, draft.gauge)),
  });

  const [initial] = useState(() => draftOf(original));
  const [draft, setDraft] = useState(initial);
  const [lastSound, setLastSound] = useState(initial);

  function change(next: Draft) {
    setDraft(next);
    if (Object.keys(problemsOf(next, [])).length === 0) setLastSound(next);
  }

  const isRuleChanged = hasLimits(draft) && !isEqual(draft.rule, ruleFor(rules, draft.channel));
  return {
    ...draft,
    /** The latest draft that can be drawn. */
    lastSound,
    problems: problemsOf(draft, others),
    isChanged: !isEqual(draft, initial),
    changedRules: isRuleChanged ? watchedBy(draft.gauge).map((channel) => ({ ...draft.rule, channel })) : [],
    changeRule: (rule: Rule) => change({ ...draft, rule }),
    changeGauge(fields: Partial<Gauge>) {
      const next = draftOf({ ...draft.gauge, ...fields });
      change(next.channel.name === draft.channel.name ? { ...next, rule: ruleFor([draft.rule], next.channel) } : next);
    },
  };
}
