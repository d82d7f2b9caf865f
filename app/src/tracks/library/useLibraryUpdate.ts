import { messageOf } from '@rtd/core/base/errors';
import { countOf } from '@rtd/core/channels/numbers';
import { defineDeviceSetting } from '@rtd/core/database/preferences';
import { serverLibrarySource, updateLibrary } from '@rtd/core/tracks/libraryUpdate';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { useCockpit } from '../../state/contexts';
import { useToasts } from '../../state/toasts';
import { useJob } from '../../ui/useJob';

export const libraryCheckedPreference = defineDeviceSetting('libraryCheckedUtcMs', z.number(), 0);

export const LIBRARY_QUERY = ['trackLibrary'];

/** `update` returns at once. The outcome is a toast, even if the screen that asked has gone by then. */
export function useLibraryUpdate() {
  const { toast } = useToasts();
  const cockpit = useCockpit();
  const queries = useQueryClient();
  const { progress, run } = useJob();
  const { mutate, isPending } = useMutation({
    scope: { id: 'trackLibrary' },
    mutationFn: () =>
      run((job) => updateLibrary(cockpit.tracks, serverLibrarySource(cockpit), { ...job, clock: cockpit.clock })),
    async onSuccess({ isNew, trackCount }) {
      toast(`The track library ${isNew ? 'was updated' : 'is up to date'}: ${countOf(trackCount, 'layout')}.`);
      await cockpit.preferences.set(libraryCheckedPreference, cockpit.clock.utcMs());
      await queries.invalidateQueries({ queryKey: LIBRARY_QUERY });
    },
    onError: (error) => toast(`The track library is unchanged. ${messageOf(error)}`, { tone: 'bad' }),
  });
  return { update: () => mutate(), isUpdating: isPending, progress };
}
