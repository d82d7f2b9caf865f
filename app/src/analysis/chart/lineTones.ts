import { isDelta, type Strip } from '@rtd/core/analysis/chart/strips';
import type { Tone } from '../../ui/tokens';
import { LINE_TONES, useSlotTones } from './slots';

/** By lap, or where channels share the strip, by channel. A lone delta is red where it is behind and green where ahead. */
export function useLineTone(strip: Strip) {
  const tones = useSlotTones();
  const { plotted } = strip;
  return function toneOf(index: number, slot: number, value: number): Tone {
    if (plotted.length > 1) return LINE_TONES[index];
    return isDelta(strip) && plotted[0].lines.length === 2 ? (value > 0 ? 'bad' : 'good') : tones[slot];
  };
}
