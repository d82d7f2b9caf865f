import { z } from 'zod';
import { meaningOf, type Meaning } from '../../channels/meanings.ts';
import type { LoggerConfig } from '../section.ts';
import { entriesOf, SCALING } from '../sections/inputs.ts';

/** An open input reads within this of 0 V. */
const NOISE_V = 0.05;

const PEDALS: (Meaning | undefined)[] = ['brake', 'throttle'];

const inputSchema = z.object({
  nm: z.string(),
  sr: z.number().positive(),
  prec: z.number(),
  scalMod: z.number(),
  scaling: z.number(),
  offset: z.number(),
  map: z.object({ raw: z.array(z.number()), scal: z.array(z.number()) }),
});

function valueAtVolts({ scalMod, scaling, offset, map: { raw, scal } }: z.infer<typeof inputSchema>, volts: number) {
  if (scalMod === SCALING.linear) return volts * scaling + offset;
  if (scalMod !== SCALING.table) return volts;
  const next = raw.findIndex((point) => point > volts);
  if (next <= 0) return scal.at(next)!;
  return scal[next - 1] + ((scal[next] - scal[next - 1]) * (volts - raw[next - 1])) / (raw[next] - raw[next - 1]);
}

/**
 * The names of the sensors whose reading, as the logger sent it, is the one for 0 V. The last input is its supply. A
 * pedal's table may give 0 both there and at rest, so one that is not among the `silent` has been pressed, and works.
 */
export const sensorsAtZeroVolts = (
  { analogCfg = {} }: LoggerConfig,
  valueOf: (name: string) => number,
  silent: string[] | null,
) =>
  entriesOf(analogCfg)
    .slice(0, -1)
    .flatMap(([, entry]) => {
      const input = inputSchema.safeParse(entry).data;
      if (!input) return [];
      const [open, noisy] = [0, NOISE_V].map((volts) => valueAtVolts(input, volts));
      const mayBeResting = open === 0 && noisy === 0 && PEDALS.includes(meaningOf({ name: input.nm }));
      if (mayBeResting && silent && !silent.includes(input.nm)) return [];
      return Math.abs(valueOf(input.nm) - open) <= Math.abs(noisy - open) + 0.51 * 10 ** -input.prec ? input.nm : [];
    });
