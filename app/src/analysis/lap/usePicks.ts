import type { SessionLap } from '@rtd/core/analysis/stretch';
import { LAP_PARTS, picksAt, sessionsIn, type Address } from '@rtd/core/workbook/address';
import { useState } from 'react';
import { useStored } from '../../state/stored';
import type { OtherSessions } from './LapPickSheet';

/**
 * The laps that the address names, once any of other sessions have been read. They are looked up only when it changes,
 * so they hold still while a session goes on recording.
 */
export function usePicks(address: Address, laps: readonly SessionLap[], otherSessions?: OtherSessions) {
  const ids = otherSessions ? sessionsIn(address) : [];
  const others = useStored({
    queryKey: ['lapsOfSessions', ids],
    read: async () => (await Promise.all(ids.map((id) => otherSessions!.lapsOf(id)))).flat(),
    enabled: ids.length > 0,
    gcTime: 0,
  });
  const key = JSON.stringify(LAP_PARTS.map((part) => address[part]));
  const [held, setHeld] = useState<ReturnType<typeof picksAt> & { key: string }>();
  if (held?.key !== key && !others.isLoading) setHeld({ key, ...picksAt(address, laps, others.data) });
  return held;
}
