import { fieldOf } from '@rtd/core/official/field';
import { classNameOf, isPractice, type Run } from '@rtd/core/official/run';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { areInferred } from '../../../official/wording';
import { Segmented } from '../../../ui/Segmented';
import { Text } from '../../../ui/Text';
import type { CarPanelProps } from '../context';
import { EntrantSheet } from './EntrantSheet';
import { FieldTable } from './FieldTable';
import { useIsCrew, useOfficial } from './useOfficial';

const SCOPES = [
  { value: 'class', label: 'Our class' },
  { value: 'all', label: 'All cars' },
] as const;

export function Field({ car, run }: CarPanelProps & { run: Run }) {
  const { ours, rivals } = useOfficial(car);
  const isCrew = useIsCrew();
  const [scope, setScope] = useState<(typeof SCOPES)[number]['value']>('class');
  const [openReg, setOpenReg] = useState<string>();
  const classOf = scope === 'class' ? ours : undefined;
  const rows = fieldOf(run, classOf);
  const notes = [
    classOf && classNameOf(run, classOf),
    isPractice(run) && 'Ranked by best lap',
    rows.some(({ stops }) => areInferred(stops)) && '~ Stops inferred from slow laps',
  ];
  return (
    <>
      {ours ? (
        <Segmented label="Cars shown" hideLabel options={SCOPES} value={scope} onChange={setScope} />
      ) : (
        <Text kind="small" tone="warn">
          {rows.length === 0
            ? 'The timekeeper has listed no cars yet.'
            : `Car ${car.number} was not found in this list.${isCrew ? ' Choose it below.' : ''}`}
        </Text>
      )}
      <FieldTable
        {...{ rows, ours, rivals }}
        isOneClass={classOf !== undefined}
        isByBestLap={isPractice(run)}
        onPress={setOpenReg}
      />
      <Text kind="small">{compact(notes).join(' · ')}</Text>
      {openReg !== undefined && <EntrantSheet car={car} reg={openReg} onClose={() => setOpenReg(undefined)} />}
    </>
  );
}
