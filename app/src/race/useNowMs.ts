import { useCockpit } from '../shell/contexts';
import { usePolled } from '../ui/usePolled';

/** The present on the session clock. */
export const useNowMs = (everyMs?: number) => usePolled(useCockpit().feed.nowMs, everyMs);
