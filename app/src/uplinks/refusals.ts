import { defineDeviceSetting } from '@rtd/core/database/preferences';
import { z } from 'zod';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';

// An uplink is turned away when nobody is looking, so the reason is kept until it has been put right.

export const keyRefusedPreference = defineDeviceSetting('podiumKeyRefused', z.boolean(), false);
export const takenOffWallPreference = defineDeviceSetting('takenOffWall', z.boolean(), false);

/** Until the key is changed or forgotten, or Podium takes it after all. */
export function useIsKeyRefused() {
  const { podium } = useCockpit();
  return useLive(
    (state) => state.preferences.get(keyRefusedPreference) && state.podium.phase === 'off' && podium.key() !== '',
  );
}
