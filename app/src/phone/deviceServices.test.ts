import { expect, test } from 'vitest';
import { testClock } from '../../../test/support/testClock.ts';
import { deviceServices } from './deviceServices';

const BatteryState = { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3 };

test('the phone’s battery and heat are followed while watched, and an unknown level is not taken for empty', async () => {
  const clock = testClock();
  let [power, isHot] = [{ batteryLevel: -1, batteryState: BatteryState.UNKNOWN }, false];
  const battery = { BatteryState, getPowerStateAsync: async () => power };
  const { phoneHealth } = deviceServices({ battery, heat: { isHot: () => isHot } }, clock);
  const stop = phoneHealth.subscribe(() => {});
  await clock.advance(0);
  expect(phoneHealth.get()).toEqual({ batteryPct: null, isCharging: false, isHot: false });

  [power, isHot] = [{ batteryLevel: 0.15000000596, batteryState: BatteryState.CHARGING }, true];
  await clock.advance(15_000);
  expect(phoneHealth.get()).toEqual({ batteryPct: 15, isCharging: true, isHot: true });

  stop();
  isHot = false;
  await clock.advance(15_000);
  expect(phoneHealth.get().isHot).toBe(true);
});
