import type { Channel } from '@rtd/core/channels/channel';
import { checkLimit, type Limit } from '@rtd/core/math/limit';
import { useState } from 'react';
import { useUnits } from '../state/preferences';
import { FormulaField, unitsReadBy } from './FormulaField';

interface LimitFieldProps {
  limit: Limit | undefined;
  channels: readonly Channel[];
  onChange(limit: Limit | undefined): unknown;
}

/** A formula that picks the moments which count. A faulty one stays on show with its error, and is not stored. */
export function LimitField({ limit, channels, onChange }: LimitFieldProps) {
  const units = useUnits();
  const [typed, setTyped] = useState(limit?.formula ?? '');
  const check = (formula: string) => checkLimit({ formula, inputUnits: limit?.inputUnits ?? [] }, channels, units);
  const { problem, faultAt, step } = check(typed);

  function store(formula: string) {
    setTyped(formula);
    if (formula.trim() === (limit?.formula ?? '')) return;
    const { ready } = check(formula);
    if (ready || !formula.trim()) onChange(ready);
  }

  return (
    <FormulaField
      label="Only while"
      value={typed}
      onType={setTyped}
      onChange={store}
      channelNames={channels.map(({ name }) => name)}
      help={unitsReadBy(step) ?? 'For example: RPM > 3000. Leave it blank for all the time.'}
      error={typed.trim() ? problem : undefined}
      faultAt={faultAt}
    />
  );
}
