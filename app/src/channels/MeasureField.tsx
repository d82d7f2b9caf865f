import type { Channel } from '@rtd/core/channels/channel';
import { displayOf } from '@rtd/core/channels/display';
import { round } from 'es-toolkit';
import { useState } from 'react';
import { useUnits } from '../state/preferences';
import type { FieldProps } from '../ui/Field';
import { NumberField, type NumberProps } from '../ui/TextField';

/** A channel's range is often left as it came. The two readings of "1,250" are far enough apart to allow for that. */
const PAST_ITS_RANGE = 100;

/** The value is in the channel's own units. */
interface MeasureFieldProps extends FieldProps, NumberProps {
  channel: Channel;
}

/** Typed in the units that the user has chosen. A value that is not retyped stays exactly as it was. */
export function MeasureField({ channel, value, onChange, onType, ...field }: MeasureFieldProps) {
  const { toShown, fromShown, units, isTime, precision } = displayOf(channel, useUnits());
  const [typed, setTyped] = useState(NaN);
  const isAsTyped = Object.is(value, fromShown(typed));
  const furthest = Math.max(Math.abs(toShown(channel.min)), Math.abs(toShown(channel.max)));
  const passTo = (listener: NumberProps['onChange']) => (shown: number | null) => {
    setTyped(shown ?? NaN);
    listener(shown === null ? null : fromShown(shown));
  };
  return (
    <NumberField
      fill
      {...field}
      {...(channel.min !== channel.max && { largest: PAST_ITS_RANGE * furthest, isWhole: precision === 0 })}
      unit={isTime ? 's' : units}
      value={value === null ? null : isAsTyped ? typed : round(toShown(value), precision + 2)}
      onChange={passTo(onChange)}
      onType={onType && passTo(onType)}
    />
  );
}
