import type { Channel } from '@rtd/core/channels/channel';
import { displayOf } from '@rtd/core/channels/display';
import { round } from 'es-toolkit';
import { useState } from 'react';
import { useUnits } from '../state/preferences';
import type { FieldProps } from '../ui/Field';
import { NumberField } from '../ui/TextField';

interface MeasureFieldProps extends FieldProps {
  channel: Channel;
  /** In the channel's own units. */
  value: number | null;
  onChange(value: number | null): void;
}

/** Typed in the units that the user has chosen. A value that is not retyped stays exactly as it was. */
export function MeasureField({ channel, value, onChange, ...field }: MeasureFieldProps) {
  const { toShown, fromShown, units, isTime, precision } = displayOf(channel, useUnits());
  const [typed, setTyped] = useState(NaN);
  const isAsTyped = Object.is(value, fromShown(typed));
  return (
    <NumberField
      fill
      {...field}
      unit={isTime ? 's' : units}
      value={value === null ? null : isAsTyped ? typed : round(toShown(value), precision + 2)}
      onChange={(shown) => {
        setTyped(shown ?? NaN);
        onChange(shown === null ? null : fromShown(shown));
      }}
    />
  );
}
