import { expect, test } from 'vitest';
import { runRace } from '../bench/soak/race.ts';
import { scrutineer } from '../bench/soak/scrutineering.ts';

const timeout = 600_000;

test.concurrent(
  'a race with power cuts, link drops, no signal and a kill ends whole, on phone and server',
  { timeout },
  async () => {
    const plan = {
      lengthS: 2400,
      stops: 3,
      lapsPerStint: 4,
      linkDropEveryS: 410,
      killAtS: 950,
      offline: { fromS: 800, toS: 1400 },
    };
    const outcome = await runRace(plan);
    scrutineer(plan, outcome);
    expect(new Set(outcome.onPhone[0].gaps.map(({ cause }) => cause))).toEqual(
      new Set(['link', 'loggerRestart', 'appRestart']),
    );
  },
);

test.concurrent(
  'eight hours of 100 channels, with an alarm coming and going each second, leak nothing',
  { timeout },
  async () => {
    const plan = { lengthS: 8 * 3600, stops: 0, lapsPerStint: 0, flickersAlarm: true };
    const outcome = await runRace(plan);
    scrutineer(plan, outcome);
    expect(outcome.heapGrowthPct).toBeLessThanOrEqual(10);
  },
);
