import { cornerMapsPreference, namedBendsIn } from '@rtd/core/analysis/debrief/corners';
import { coach } from '@rtd/core/coach/coaching';
import { followUp } from '@rtd/core/coach/followUp';
import { modelChoice } from '@rtd/core/coach/model';
import { readPractices, type Practice } from '@rtd/core/coach/practice';
import { useCockpit } from '../state/contexts';
import { usePreference } from '../state/preferences';
import { entriesOf, useStored } from '../state/stored';
import { OF_SAMPLES, useStoredJob } from '../state/storedJob';

export const usePractices = (sessionId: string) =>
  useStored({
    queryKey: ['practices', sessionId],
    read: ({ documents }) => readPractices(documents, sessionId),
    follows: ({ to, owner }) => to === 'shelf' && owner === sessionId,
  });

const useNamedBends = () => namedBendsIn(usePreference(cornerMapsPreference)[0]);

export function useCoaching(practice: Practice) {
  const cockpit = useCockpit();
  const choice = useStored(entriesOf(modelChoice, practice.laps[0].sessionId));
  return useStoredJob({
    ...OF_SAMPLES,
    queryKey: ['coaching', practice.id, practice.laps, choice.data, useNamedBends()],
    read: (pacing) => coach(cockpit, practice, pacing),
    enabled: !choice.isPending,
  });
}

export function useFollowUp(practice: Practice) {
  const cockpit = useCockpit();
  return useStoredJob({
    ...OF_SAMPLES,
    queryKey: ['followUp', practice.ownLaps, useNamedBends()],
    read: (pacing) => followUp(cockpit, practice, pacing),
    follows: (write) => write.to === 'shelf' && write.kind === modelChoice.name,
  });
}
