import { planeAt, RAD_PER_DEG, type LatLon } from '@rtd/core/tracks/geo';
import { noise } from '../car/noise.ts';
import type { Sensed } from './phoneWire.ts';
import { createStandIn } from './standIn.ts';
import type { Moment, World } from './world.ts';

export interface PhoneOptions {
  seed?: number;
  /** How far its stamps are ahead of satellite time. */
  stampsAheadMs?: number;
  /** Takes the phone somewhere else than the car. */
  placeAt?(moment: Moment): LatLon;
}

/** Its second does not begin with the logger's. */
const FIX = { everyMs: 1000, fromMs: 360, driftM: 3, wobbleM: 1.5, speedMps: 0.6, lagMs: 550, unevenMs: 350 };
const MOTION = { everyMs: 40, uptimeS: 86_400, leansBackDeg: 20 };

/** A phone that stands upright in a mount, leaning back a little, with its screen to the driver. */
export function phoneStandIn(world: World, { seed = 1, stampsAheadMs = 0, placeAt }: PhoneOptions = {}) {
  const wander = (curve: number, x: number) => noise(1000 + 16 * seed + curve, x);

  function fixAt(moment: Moment): Sensed {
    const { driver, driveMs, utcMs } = moment;
    const [x, y] = [0, 1].map(
      (axis) => FIX.driftM * wander(axis, driveMs / 90_000) + FIX.wobbleM * wander(2 + axis, driveMs / 2000),
    );
    const { lat, lon } = planeAt(placeAt?.(moment) ?? driver.place).toLatLon({ x, y });
    const speed = driver.speedMps && Math.max(0, driver.speedMps + FIX.speedMps * wander(4, driveMs / 2000));
    const coords = {
      ...{ latitude: lat, longitude: lon, speed, heading: driver.headingDeg },
      ...{
        accuracy: 4 + wander(5, driveMs / 20_000),
        altitude: 20 + 5 * wander(6, driveMs / 9000),
        altitudeAccuracy: 8,
      },
    };
    return { fix: { timestamp: utcMs + stampsAheadMs, coords } };
  }

  function motionAt({ state, driver, driveMs }: Moment): Sensed {
    const [cos, sin] = [Math.cos, Math.sin].map((of) => of(MOTION.leansBackDeg * RAD_PER_DEG));
    const shake = (curve: number) => (0.06 * wander(curve, driveMs / 70) * driver.speedMps) / 40;
    const inPhoneAxes = (right: number, up: number, back: number) => ({
      ...{ x: right + shake(7), y: up * cos - back * sin + shake(8), z: up * sin + back * cos + shake(9) },
      timestamp: MOTION.uptimeS + driveMs / 1000,
    });
    return {
      accelerometer: inPhoneAxes(state.rightG, 1, -state.forwardG),
      gyroscope: inPhoneAxes(0, -state.yawDegPerS * RAD_PER_DEG, 0),
    };
  }

  return createStandIn(world, 'phone', 'This phone', (send) => {
    const tell = (sensed: Sensed) => send(`${JSON.stringify(sensed)}\n`);
    // Motion overtakes a fix that is still being worked out.
    const fixes: { dueMs: number; sensed: Sensed }[] = [];
    return {
      onMoment(moment) {
        const { driveMs } = moment;
        if (driveMs % FIX.everyMs === FIX.fromMs) {
          const lagMs = FIX.lagMs + FIX.unevenMs * wander(10, Math.floor(driveMs / FIX.everyMs));
          fixes.push({ dueMs: driveMs + lagMs, sensed: fixAt(moment) });
        }
        if (driveMs % MOTION.everyMs === 0) tell(motionAt(moment));
        while (fixes[0]?.dueMs <= driveMs) tell(fixes.shift()!.sensed);
      },
    };
  });
}
