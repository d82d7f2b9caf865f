import { useCockpit } from '../../state/contexts';
import { usePolled } from '../../ui/usePolled';

/** The present on the session clock. */
export const useNowMs = (everyMs?: number) => usePolled(useCockpit().feed.nowMs, everyMs);
