import type { SessionStart } from '@rtd/core/sessions/session';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useDesk, useRace } from '../terms/desk';
import { fuelQuestionOn } from '../terms/wording';
import { useEditStop } from './StopSheet';

/** Nothing, unless the fuel range waits for the crew's word on a stop. */
export function FuelQuestion({ session }: { session: Pick<SessionStart, 'id' | 'startMs'> }) {
  const { correctStop } = useDesk().editor;
  const edit = useEditStop(session);
  const stop = useRace((race) => race.stops.find(({ id }) => id === race.fuel.question?.stopId));
  if (!stop) return null;
  const say = (addedL: number | null, isFull: boolean) => correctStop(session.id, stop, { fuel: { addedL, isFull } });
  return (
    <Notice key={stop.id} tone="warn" title={fuelQuestionOn(stop)} detail="The range is unknown until you say.">
      <Button glove label="None" onPress={() => say(0, false)} />
      <Button glove label="Filled up" onPress={() => say(null, true)} />
      <Button glove label="Amount" onPress={() => edit(stop)} />
    </Notice>
  );
}
