import type { Rank } from '@rtd/core/timing/laps/standings';
import type { Tone } from './tokens';

export const RANK_TONES: Record<Rank, Tone> = { overall: 'best', driver: 'good', plain: 'text', slow: 'muted' };
