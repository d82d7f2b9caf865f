import type { Watched } from '@rtd/core/base/watched';
import { useSyncExternalStore } from 'react';

export const useWatched = <T>({ subscribe, get }: Watched<T>) => useSyncExternalStore(subscribe, get);
