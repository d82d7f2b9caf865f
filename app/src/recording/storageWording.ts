import { MB } from '@rtd/core/base/files';
import { countOf } from '@rtd/core/channels/numbers';
import { GARAGE } from '@rtd/core/database/entries';
import type { RescueState } from '@rtd/core/storage/rescue/rescuer';

export const inMegabytes = (bytes: number) => `${Math.ceil(bytes / MB)} MB`;

export const awaitingRepair = (neededBytes: number) => ({
  title: 'Stored data is damaged',
  detail: `The app will rescue it by itself once this device has ${inMegabytes(neededBytes)} free.`,
});

export function describeRescue(rescue: RescueState) {
  const toCome = `${countOf(rescue.awaited.size, 'session')} to go.`;
  if (rescue.phase === 'running')
    return { title: 'Rescuing damaged data', detail: `${toCome} You can drive meanwhile.` };
  if (rescue.phase === 'paused')
    return { title: 'The rescue is stopped', detail: `${toCome} It carries on when the app next starts.` };
  if (rescue.phase === 'stalled') {
    return rescue.problem === 'full'
      ? {
          title: 'The rescue needs more room',
          detail: `${toCome} Free some on this device, or delete sessions that you do not need.`,
        }
      : {
          title: 'The rescue is held up',
          detail: `${toCome} This device’s storage is not working. The app keeps trying.`,
        };
  }
  const affected = rescue.losses.filter(({ id }) => id !== GARAGE).length;
  const rescued = `${countOf(rescue.sessionCount, 'session')} rescued`;
  const settings = affected < rescue.losses.length ? ' Some settings may be missing.' : '';
  return {
    title: 'Stored data was damaged',
    detail: `${rescued}${affected > 0 ? `, ${affected} with losses` : ''}.${settings}`,
  };
}
