import { WHOLE_SESSION, withFastest, withLap, withoutSlot, type Picks } from '@rtd/core/analysis/picks';
import { type SessionLap } from '@rtd/core/analysis/stretch';
import type { MathOf } from '@rtd/core/math/mathReader';
import { use, useState } from 'react';
import { CockpitContext } from '../../state/contexts';
import { useStored } from '../../state/stored';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/stacks';
import { space } from '../../ui/tokens';
import { PickedLapTable } from '../workbook/PickedLapTable';
import { OtherLineNotice } from './OtherLineNotice';
import { SessionStrip, type SessionOption } from './SessionStrip';

export const SLOT_NAMES = 'Chosen Reference Third Fourth Fifth Sixth Seventh Eighth Ninth Tenth'
  .split(' ')
  .map((which) => `${which} lap`);

/** Sessions whose laps can be overlaid, the open one included. */
export interface OtherSessions {
  options: SessionOption[];
  /** Without, each has the math channels of the open session. */
  mathOf?: MathOf;
  lapsOf(sessionId: string): Promise<SessionLap[]>;
}

interface LapPickSheetProps {
  slot: number;
  picks: Picks;
  laps: readonly SessionLap[];
  otherSessions?: OtherSessions;
  onPick(picks: Picks): Promise<void>;
  onClose(): void;
}

export function LapPickSheet({ slot, picks, laps, otherSessions, onPick, onClose }: LapPickSheetProps) {
  const ownId = laps[0].sessionId;
  const isStored = use(CockpitContext) !== null;
  const [sessionId, setSessionId] = useState(picks.laps[slot]?.sessionId ?? ownId);
  const others = useStored({
    queryKey: ['otherLaps', sessionId],
    follows: ({ owner }) => owner === sessionId,
    read: () => otherSessions!.lapsOf(sessionId),
    enabled: sessionId !== ownId,
  });
  const choose = (next: Picks) => onPick(next).then(onClose);
  const table = (some: readonly SessionLap[]) => (
    <Stack key={sessionId} fill style={{ marginHorizontal: -space.l }}>
      <PickedLapTable laps={some} picks={picks} onPress={(lap) => choose(withLap(picks, slot, lap, laps))} />
    </Stack>
  );
  const listed = sessionId === ownId ? laps : others.data;
  const filled = slot > 0 && slot === picks.laps.length && listed && withFastest(picks, listed).laps;
  const added = filled ? filled.length - slot : 0;
  const footer =
    slot >= picks.laps.length ? (
      filled &&
      added > 1 && <Button label={`Add the ${added} fastest`} onPress={() => choose({ ...picks, laps: filled })} />
    ) : (
      <>
        {slot === 0 && <Button label="Whole session" onPress={() => choose(WHOLE_SESSION)} />}
        {slot === 1 && !picks.usesBestPasses && picks.laps[0].sessionId === ownId && (
          <Button label="Use each corner’s best" onPress={() => choose({ ...picks, usesBestPasses: true })} />
        )}
        {slot > 1 && picks.laps.length > 3 && (
          <Button label="Keep only two" onPress={() => choose({ ...picks, laps: picks.laps.slice(0, 2) })} />
        )}
        {slot > 0 && <Button label="Remove" onPress={() => choose(withoutSlot(picks, slot))} />}
      </>
    );
  return (
    <Sheet title={SLOT_NAMES[slot]} scroll={false} footer={footer} onClose={onClose}>
      {slot > 0 && otherSessions && otherSessions.options.length > 1 && (
        <SessionStrip options={otherSessions.options} value={sessionId} onChange={setSessionId} />
      )}
      {sessionId !== ownId && isStored && <OtherLineNotice ownId={ownId} otherId={sessionId} />}
      {sessionId === ownId ? (
        table(laps)
      ) : (
        <Loaded query={others} what="laps">
          {table}
        </Loaded>
      )}
    </Sheet>
  );
}
