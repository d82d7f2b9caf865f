import { RAD_PER_DEG } from '@rtd/core/tracks/geo';
import { clamp, mean } from 'es-toolkit';
import { dragMps2, fullThrottleMps2, STEP_S, type Driver } from './driver.ts';
import { mix, noise } from './noise.ts';

export const TANK_L = 60;
export const TYRE_ZONES = 4;

const G_MPS2 = 9.81;
const RPM_PER_MPS = [430, 290, 210, 165, 135, 112];
const IDLE_RPM = 950;
const UPSHIFT_RPM = 7000;
const DOWNSHIFT_RPM = 6000;
const REFUEL_L_PER_S = 1.5;
/** Wheelbase times steering ratio. */
const STEERING_M = 2.5 * 14;

/** One step of a value that follows its target with a delay. */
const lag = (value: number, target: number, delayS: number) => mix(value, target, STEP_S / delayS);

/** A warmed-up club racer with a full tank. Axes are SAE: forward and to the right are positive. */
export const warmCar = () => ({
  ...{ forwardG: 0, rightG: 0, yawDegPerS: 0, steeringDeg: 0, throttlePct: 0, brakePct: 0 },
  ...{ gear: 0, rpm: IDLE_RPM, coolantC: 78, oilC: 85, oilPsi: 32, intakeC: 30, batteryVolts: 13.6 },
  ...{ fuelL: TANK_L, fuelGaugeL: TANK_L, fuelLPerH: 1, fuelPsi: 50, airFuelRatio: 14.7 },
  /** Front left, front right, rear left, rear right. Zones run from the inner edge. */
  tyres: [0, 1, 2, 3].map(() => ({ psi: 27, lostPsi: 0, airC: 40, zonesC: Array<number>(TYRE_ZONES).fill(45) })),
});

export type CarState = ReturnType<typeof warmCar>;

function stepControls(car: CarState, { speedMps, accelMps2, curvature }: Driver) {
  const effortMps2 = accelMps2 + dragMps2(speedMps);
  car.forwardG = lag(car.forwardG, accelMps2 / G_MPS2, 0.15);
  car.rightG = lag(car.rightG, (-curvature * speedMps ** 2) / G_MPS2, 0.15);
  car.yawDegPerS = (-curvature * speedMps) / RAD_PER_DEG;
  car.steeringDeg = lag(car.steeringDeg, (-curvature * STEERING_M) / RAD_PER_DEG, 0.1);
  car.throttlePct = lag(car.throttlePct, clamp((100 * effortMps2) / fullThrottleMps2(speedMps), 0, 100), 0.12);
  car.brakePct = lag(car.brakePct, clamp(-10 * effortMps2, 0, 100), 0.12);
}

function gearFor(gear: number, speedMps: number) {
  if (speedMps === 0) return 0;
  const rpmIn = (other: number) => RPM_PER_MPS[other - 1] * speedMps;
  if (gear === 0 || (gear < RPM_PER_MPS.length && rpmIn(gear) > UPSHIFT_RPM)) return gear + 1;
  return gear > 1 && rpmIn(gear - 1) < DOWNSHIFT_RPM ? gear - 1 : gear;
}

function stepEngine(car: CarState, { speedMps, timeMs }: Driver) {
  const flutter = noise(0, timeMs / 300);
  car.gear = gearFor(car.gear, speedMps);
  car.rpm = lag(car.rpm, Math.max(IDLE_RPM + 25 * flutter, (RPM_PER_MPS[car.gear - 1] ?? 0) * speedMps), 0.08);
  const load = (car.throttlePct / 100) * (car.rpm / UPSHIFT_RPM);
  car.coolantC = lag(car.coolantC, 88 + 18 * load - speedMps / 8, 30);
  car.oilC = lag(car.oilC, 92 + 36 * load, 80);
  car.oilPsi = lag(car.oilPsi, Math.min(68, 34 + car.rpm / 130 - car.oilC / 10) - 4 * Math.abs(car.rightG), 0.3);
  car.intakeC = lag(car.intakeC, 42 - speedMps / 3, 15);
  car.batteryVolts = lag(car.batteryVolts, 13.55 + car.rpm / 14_000, 2);
  car.airFuelRatio = lag(car.airFuelRatio, 14.7 - car.throttlePct / 48 + flutter / 8, 0.2);
  car.fuelPsi = 50 + car.throttlePct / 12 + flutter / 3;
  car.fuelLPerH = 1 + 75 * load;
}

function stepFuel(car: CarState, { isInBox, speedMps, timeMs }: Driver) {
  const addedLPerS = isInBox ? REFUEL_L_PER_S : 0;
  car.fuelL = clamp(car.fuelL + (addedLPerS - car.fuelLPerH / 3600) * STEP_S, 0, TANK_L);
  const sloshL = 3 * car.rightG - 2 * car.forwardG + (noise(1, timeMs / 700) * speedMps) / 50;
  car.fuelGaugeL = lag(car.fuelGaugeL, clamp(car.fuelL + sloshL, 0, TANK_L), 0.6);
}

function stepTyres(car: CarState, { speedMps }: Driver) {
  car.tyres.forEach((tyre, corner) => {
    const outward = corner % 2 ? -car.rightG : car.rightG;
    const lengthwise = Math.max(0, corner < 2 ? -car.forwardG : car.forwardG);
    const work = 0.6 * Math.abs(outward) + 0.3 * outward + 0.8 * lengthwise;
    for (let zone = 0; zone < TYRE_ZONES; zone++) {
      // Camber warms the inner edge, and roll the outer edge of the loaded side.
      const targetC = 50 + speedMps / 2 + 50 * work + zone * (5 * Math.max(0, outward) - 4);
      tyre.zonesC[zone] = lag(tyre.zonesC[zone], targetC, 12);
    }
    tyre.airC = lag(tyre.airC, mean(tyre.zonesC), 90);
    tyre.psi = Math.max(0, 22 + tyre.airC / 8 - tyre.lostPsi);
  });
}

/** Works out what the sensors would show from how the car has just been driven. */
export function stepMechanics(car: CarState, driver: Driver) {
  stepControls(car, driver);
  stepEngine(car, driver);
  stepFuel(car, driver);
  stepTyres(car, driver);
}
