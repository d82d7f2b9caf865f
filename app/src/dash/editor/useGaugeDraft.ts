import { ruleFor } from '@rtd/core/alarms/fitting';
import { ruleProblems, rulesPreference, type Rule } from '@rtd/core/alarms/rule';
import type { Channel } from '@rtd/core/channels/channel';
import { fitGauge } from '@rtd/core/dash/fitting';
import { editedGauge, unheardChannel, watchedBy } from '@rtd/core/dash/gauge';
import { gaugeProblems, type Gauge } from '@rtd/core/dash/screens';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useChannels } from '../../channels/ChannelSelect';
import { usePreference } from '../../state/preferences';
import { defineShared } from '../../state/shared';
import { GAUGE_KINDS } from '../gauges/catalogue';

/** A gauge and its channel's rule while they are edited, both in the channel's present units. */
interface Draft {
  channel: Channel;
  gauge: Gauge;
  rule: Rule;
}

export interface GaugeEdit {
  screenId: string;
  original: Gauge;
  /** Absent until something is changed. `lastSound` is the latest draft that can be drawn. */
  changes?: { draft: Draft; lastSound: Draft };
}

/** The editor gives way to the gauges when the car moves, and its changes wait here. */
export const openGaugeEdit = defineShared<GaugeEdit | null>('openGaugeEdit', null);

export function useGaugeDraft(edit: GaugeEdit, others: readonly Gauge[]) {
  const dispatch = useDispatch();
  const channels = useChannels();
  const [rules] = usePreference(rulesPreference);

  function draftOf(stored: Gauge): Draft {
    const { gauge, channel: found } = fitGauge(stored, channels);
    const named = channels.find(({ name }) => name === gauge.channel);
    const channel = found ?? named ?? unheardChannel(gauge.channel, gauge.units);
    return { channel, gauge: { ...gauge, units: channel.units }, rule: ruleFor(rules, channel, channels) };
  }

  const hasLimits = ({ gauge }: Draft) => GAUGE_KINDS.get(gauge.type)?.fields.includes('limits');
  const problemsOf = (draft: Draft, beside: readonly Gauge[]) => ({
    ...gaugeProblems(draft.gauge, beside),
    ...(hasLimits(draft) && ruleProblems(draft.rule, draft.gauge)),
  });

  /** The rule as edited stays with its channel. */
  function withGauge(before: Draft, gauge: Gauge): Draft {
    const next = draftOf(gauge);
    return next.channel.name === before.channel.name
      ? { ...next, rule: ruleFor([before.rule], next.channel, channels) }
      : next;
  }

  const [opened] = useState(() => draftOf(edit.original));
  // The channel may be corrected while the editor is open.
  const [initial, draft, lastSound] = [opened, edit.changes?.draft, edit.changes?.lastSound].map((each = opened) =>
    channels.includes(each.channel) ? each : withGauge(each, each.gauge),
  );

  function change(next: Draft) {
    const isSound = Object.keys(problemsOf(next, [])).length === 0;
    dispatch(openGaugeEdit.set({ ...edit, changes: { draft: next, lastSound: isSound ? next : lastSound } }));
  }

  const isRuleChanged = hasLimits(draft) && !isEqual(draft.rule, ruleFor(rules, draft.channel, channels));
  return {
    ...draft,
    lastSound,
    problems: problemsOf(draft, others),
    isChanged: !isEqual(draft, initial),
    changedRules: isRuleChanged ? watchedBy(draft.gauge).map((channel) => ({ ...draft.rule, channel })) : [],
    changeRule: (rule: Rule) => change({ ...draft, rule }),
    changeGauge: (fields: Partial<Gauge>) => change(withGauge(draft, editedGauge(draft.gauge, fields, edit.original))),
  };
}
