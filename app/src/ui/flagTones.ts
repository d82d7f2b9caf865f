import type { Flag } from '@rtd/core/race/flags';
import type { Tone } from './tokens';

export const FLAG_TONES: Record<Flag, Tone> = {
  none: 'muted',
  green: 'good',
  yellow: 'warn',
  red: 'bad',
  finish: 'text',
};
