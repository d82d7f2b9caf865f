import type { Job } from '@rtd/core/base/errors';
import { ownTracks } from '@rtd/core/tracks/library';
import type { Track } from '@rtd/core/tracks/track';
import { useCockpit } from '../../state/contexts';
import { useJob } from '../../ui/useJob';

/** Changes the track of a stored session or, with no id, the one on the dash. Its laps are timed again. */
export function useTrackChange(sessionId?: string) {
  const { timing, editor, entries, recorder } = useCockpit();
  const { progress, run } = useJob();

  const isStored = sessionId && sessionId !== recorder.state.get().session?.id;
  const choose = (track: Track | null) =>
    run((job: Job) => (isStored ? editor.retime(sessionId, track, job) : timing.chooseTrack(track, job)));

  async function saveAndChoose(track: Track) {
    await entries.of(ownTracks).put(track);
    await choose(track);
  }

  return { progress, choose, saveAndChoose };
}
