import { channelsOf } from '@rtd/core/setup/channelList';
import { hex, type Field } from '@rtd/core/setup/fields';
import { round, sumBy, uniq } from 'es-toolkit';
import { useState } from 'react';
import { useLive } from '../../state/live';
import { Segmented } from '../../ui/Segmented';
import { Select } from '../../ui/Select';
import { NumberField, TextField } from '../../ui/TextField';
import { Toggle } from '../../ui/Toggle';
import { useOpenSetup } from '../opened/useOpenSetup';
import { numberIn, type ControlProps } from './control';
import { LoggerTrackEditor } from './LoggerTrackEditor';
import { ScriptEditor } from './ScriptEditor';
import { TableEditor } from './TableEditor';

const NARROWEST_FORM = 330;
const HALF_WIDTH = 140;

const segmentsWidth = (field: Field & { kind: 'choice' }) =>
  sumBy(field.options, ({ label }) => 34 + label.length * 7.5);

/** The least room that a field's control wants in a row. */
export function widthOf(field: Field) {
  if (field.kind === 'choice')
    return segmentsWidth(field) <= NARROWEST_FORM ? Math.max(segmentsWidth(field), HALF_WIDTH) : HALF_WIDTH;
  return field.kind === 'number' || field.kind === 'text' ? HALF_WIDTH : '100%';
}

export function FieldControl({ field, ...props }: ControlProps & { field: Field }) {
  const { value, onChange } = props;
  switch (field.kind) {
    case 'toggle':
      return (
        <Toggle
          {...props}
          help={props.error ?? props.help}
          value={Boolean(value)}
          onChange={(isOn) => onChange(isOn ? field.on : field.off)}
        />
      );
    case 'choice':
      return segmentsWidth(field) <= NARROWEST_FORM ? (
        <Segmented {...props} options={field.options} />
      ) : (
        <Select {...props} options={field.options} placeholder={field.show(value)} />
      );
    case 'number': {
      if (field.isHex) return <HexField {...props} />;
      const { unit, largest, isWhole, shownTimes } = field;
      const shown = typeof value === 'number' && shownTimes !== 1 ? round(value * shownTimes, 2) : numberIn(value);
      return (
        <NumberField
          {...props}
          {...{ unit, largest, isWhole }}
          value={shown}
          onChange={(typed) => onChange((typed ?? NaN) / shownTimes)}
        />
      );
    }
    case 'text':
      return field.namesChannel ? <ChannelChoice {...props} /> : <Words {...props} isSecret={field.isSecret} />;
    case 'table':
      return <TableEditor {...props} />;
    case 'track':
      return <LoggerTrackEditor {...props} />;
    case 'script':
      return <ScriptEditor {...props} />;
  }
}

/** A secret shows only while it is being typed. */
function Words({ isSecret, value, ...props }: ControlProps & { isSecret?: boolean }) {
  const [hasFocus, setFocus] = useState(false);
  return (
    <TextField
      {...props}
      value={String(value)}
      autoCapitalize="none"
      autoComplete="off"
      secureTextEntry={isSecret && !hasFocus}
      onFocus={() => setFocus(true)}
      onBlur={() => setFocus(false)}
    />
  );
}

const parseId = (text: string) => (/^\s*(0x[\da-f]+|\d+)\s*$/i.test(text) ? Number(text) : NaN);

function HexField({ value, onChange, ...props }: ControlProps) {
  const [typed, setTyped] = useState('');
  return (
    <TextField
      {...props}
      autoCapitalize="none"
      value={typeof value !== 'number' || Object.is(parseId(typed), value) ? typed : hex(value)}
      onChange={(text) => {
        setTyped(text);
        onChange(parseId(text));
      }}
    />
  );
}

function ChannelChoice(props: ControlProps) {
  const live = useLive((state) => state.measuredChannels);
  const configured = channelsOf(useOpenSetup().draft).filter(({ isOn }) => isOn);
  const names = uniq([String(props.value), ...[...configured, ...live].map(({ name }) => name)]);
  return <Select {...props} options={names.map((name) => ({ value: name, label: name }))} />;
}
