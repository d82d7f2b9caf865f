import type { Sample } from '../channels/sample.ts';
import type { Recorder } from '../recording/recorder.ts';
import type { CarSources } from '../sources/carSources.ts';
import { SOURCE_CATALOGUE } from '../sources/kinds.ts';
import type { PhoneSource } from './phoneSource.ts';

/**
 * A dongle stays plugged in, and cannot tell a lap from the road home. Where only the phone can, this keeps a part that
 * records or sends from all samples while the phone is away from a track. A phone with no fix may be anywhere, so then
 * a session goes on, but none starts by itself.
 */
export function keepingOffTrack(
  phone: PhoneSource | undefined,
  sources: Pick<CarSources, 'state'>,
  recorder: Pick<Recorder, 'state'>,
) {
  function isOffTrack() {
    const doing = phone?.state.get().doing ?? 'off';
    if (doing === 'off' || doing === 'giving') return false;
    if (doing !== 'away' && recorder.state.get().session) return false;
    return !sources.state
      .get()
      .some(({ kind, phase }) => phase === 'connected' && SOURCE_CATALOGUE[kind].givesPosition);
  }
  return <Part extends { take(sample: Sample): void }>(part: Part): Part => ({
    ...part,
    take(sample) {
      if (!isOffTrack()) part.take(sample);
    },
  });
}
