import { hasLimits, isBlank, NO_LIMITS, SIDES, type Rule, type RuleProblems, type Side } from '@rtd/core/alarms/rule';
import type { Channel } from '@rtd/core/channels/channel';
import { FLAG_WORDS } from '@rtd/core/channels/numbers';
import { unheardChannel } from '@rtd/core/dash/gauge';
import { upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { ChannelSelect } from '../channels/ChannelSelect';
import { MeasureField } from '../channels/MeasureField';
import { useCockpit } from '../state/contexts';
import { Segmented } from '../ui/Segmented';
import { Row } from '../ui/stacks';
import { NumberField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';

const WATCHES = [
  { value: 'high', label: 'High' },
  { value: 'low', label: 'Low' },
  { value: 'both', label: 'Outside a range' },
] as const;

const COMPARISONS = [
  { value: 'above', label: 'Above' },
  { value: 'below', label: 'Below' },
] as const;

const FLAG_HELP = `${FLAG_WORDS.map((word, value) => `${word} is ${value}`).join(', ')}. So a limit of 1 catches both cautions.`;

interface RuleFieldsProps {
  channel: Channel;
  /** In the channel's units. */
  rule: Rule;
  problems: RuleProblems;
  onChange(rule: Rule): void;
}

/** A channel's rule, as the gauge editor and the list of alarms both edit it. */
export function RuleFields(props: RuleFieldsProps) {
  const { channel, rule, problems, onChange } = props;
  const [watch, setWatch] = useState<Side | 'both'>(
    !hasLimits(rule.low) ? 'high' : hasLimits(rule.high) ? 'both' : 'low',
  );

  function changeWatch(next: typeof watch) {
    setWatch(next);
    if (next !== 'both')
      onChange({ ...rule, low: NO_LIMITS, high: NO_LIMITS, [next]: rule[watch === 'both' ? next : watch] });
  }

  const limit = (side: Side, level: 'warn' | 'alarm', name: string) => (
    <MeasureField
      label={upperFirst(watch === 'both' ? `${side} ${name}` : name)}
      channel={channel}
      value={rule[side][level]}
      error={problems[`${side}.${level}`]}
      onChange={(value) => onChange({ ...rule, [side]: { ...rule[side], [level]: value } })}
    />
  );

  return (
    <>
      <Segmented
        label="Warn when"
        options={WATCHES}
        value={watch}
        onChange={changeWatch}
        help={channel.shownAs === 'flag' ? FLAG_HELP : undefined}
      />
      {(watch === 'both' ? SIDES : [watch]).map((side, index) => (
        <Row key={index} align="flex-start">
          {limit(side, 'warn', 'warning')}
          {limit(side, 'alarm', 'alarm')}
        </Row>
      ))}
      {!isBlank(rule) && <Behaviour {...props} />}
    </>
  );
}

function Behaviour({ rule, problems, onChange }: RuleFieldsProps) {
  const { readings } = useCockpit();
  const { when } = rule;
  const delay = (label: string, field: 'raiseAfterMs' | 'clearAfterMs') => (
    <NumberField
      label={label}
      unit="s"
      value={rule[field] / 1000}
      error={problems[field]}
      onChange={(seconds) => onChange({ ...rule, [field]: (seconds ?? NaN) * 1000 })}
      fill
    />
  );
  return (
    <>
      <Row align="flex-start">
        {delay('Raise after', 'raiseAfterMs')}
        {delay('Clear after', 'clearAfterMs')}
      </Row>
      <ChannelSelect
        label="Only while"
        none="No condition"
        value={when?.channel ?? null}
        onChange={(picked) =>
          onChange({
            ...rule,
            when: picked ? { channel: picked.name, units: picked.units, is: 'above', value: NaN } : null,
          })
        }
      />
      {when && (
        <Row align="flex-start">
          <Segmented
            label="Is"
            options={COMPARISONS}
            value={when.is}
            onChange={(is) => onChange({ ...rule, when: { ...when, is } })}
          />
          <MeasureField
            key={when.channel}
            label="Value"
            channel={{ ...(readings.channel(when.channel) ?? unheardChannel(when.channel)), units: when.units }}
            value={when.value}
            error={problems.when}
            onChange={(value) => onChange({ ...rule, when: { ...when, value: value ?? NaN } })}
          />
        </Row>
      )}
      <Toggle label="Speak it" value={rule.isSpoken} onChange={(isSpoken) => onChange({ ...rule, isSpoken })} />
    </>
  );
}
