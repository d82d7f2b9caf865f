import { ruleFor } from '@rtd/core/alarms/fitting';
import { ruleProblems, rulesPreference, type Rule } from '@rtd/core/alarms/rule';
import { fitGauge } from '@rtd/core/dash/fitting';
import { unheardChannel, watchedBy } from '@rtd/core/dash/gauge';
import { gaugeProblems, type Gauge } from '@rtd/core/dash/screens';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useChannels } from '../../channels/ChannelSelect';
import { usePreference } from '../../state/preferences';
import { GAUGE_KINDS } from '../gauges/catalogue';

/** A gauge and its channel's rule while they are edited, both in the channel's present units. */
export function useGaugeDraft(original: Gauge, others: readonly Gauge[]) {
  const channels = useChannels();
  const [rules] = usePreference(rulesPreference);

  function draftOf(stored: Gauge) {
    const { gauge, channel: found } = fitGauge(stored, channels);
    const named = channels.find(({ name }) => name === gauge.channel);
    const channel = found ?? named ?? unheardChannel(gauge.channel, gauge.units);
    return { channel, gauge: { ...gauge, units: channel.units }, rule: ruleFor(rules, channel, channels) };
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

  const isRuleChanged = hasLimits(draft) && !isEqual(draft.rule, ruleFor(rules, draft.channel, channels));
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
      change(
        next.channel.name === draft.channel.name
          ? { ...next, rule: ruleFor([draft.rule], next.channel, channels) }
          : next,
      );
    },
  };
}
