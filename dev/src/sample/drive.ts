import { stepM } from '@rtd/core/tracks/geo';
import { minBy, range } from 'es-toolkit';
import { courseOf } from '../car/course.ts';
import { Driver, type Style } from '../car/driver.ts';
import { stepMechanics, warmCar, type CarState } from '../car/mechanics.ts';
import { noise } from '../car/noise.ts';
import { APEXES, SAMPLE_PARK } from './circuit.ts';

const SEED = 32;
const ROW_EVERY_MS = 100;
const STOPS = [
  { afterLap: 8, stopS: 480 },
  { afterLap: 16, stopS: Infinity },
];
const PARKED_MS = 20_000;
const REACH_M = 170;

/** What a coach should find. Laps count from the first crossing of the line, the one with the rest included. */
const HABITS = [
  { corner: 'Hairpin', cautionM: 16, butOnLaps: [4, 7, 11, 14] },
  { corner: 'Last corner', cautionM: -22, butOnLaps: [3, 6, 12, 15] },
];

const COLUMNS: [
  name: string,
  units: string,
  max: number,
  hz: number,
  decimals: number,
  read: (car: CarState, driver: Driver) => number,
][] = [
  ['Interval', 'ms', 0, 10, 0, (_, { timeMs }) => timeMs],
  ['Latitude', 'Degrees', 0, 10, 6, (_, { place }) => place.lat],
  ['Longitude', 'Degrees', 0, 10, 6, (_, { place }) => place.lon],
  ['Speed', 'kph', 200, 10, 1, (_, { speedMps }) => 3.6 * speedMps],
  ['TPS', '%', 100, 10, 0, (car) => car.throttlePct],
  ['Brake', '%', 100, 10, 0, (car) => car.brakePct],
  ['Steering', 'Degrees', 0, 10, 0, (car) => car.steeringDeg],
  ['RPM', '', 8000, 10, 0, (car, { isInBox }) => (isInBox ? 0 : car.rpm)],
  ['Gear', '', 6, 5, 0, (car) => car.gear],
  ['OilPress', 'PSI', 100, 5, 0, (car, { isInBox }) => (isInBox ? 0 : car.oilPsi)],
  ['OilTemp', 'C', 150, 1, 0, (car) => car.oilC],
  ['Coolant', 'C', 150, 1, 0, (car) => car.coolantC],
  ['Battery', 'Volts', 20, 1, 1, (car) => car.batteryVolts],
];

/** A RaceCapture log of two outings, the second a little quicker. */
export function sampleLog() {
  const course = courseOf(SAMPLE_PARK);
  const habits = HABITS.map((habit) => {
    const apex = APEXES.find(({ name }) => name === habit.corner)!;
    return {
      ...habit,
      apexM: minBy(range(0, course.lapM, course.stationM), (atM) => stepM(course.placeAt(atM, 0), apex))!,
    };
  });
  const lapAt = (atM: number) => Math.floor(atM / course.lapM) + 1;
  const style: Style = {
    commitment: (atM) => 0.945 + (lapAt(atM) > STOPS[0].afterLap ? 0.008 : 0) + 0.01 * noise(SEED, atM / 350),
    cautionM: (atM) =>
      habits.find(
        ({ apexM, butOnLaps }) => Math.abs((atM % course.lapM) - apexM) < REACH_M && !butOnLaps.includes(lapAt(atM)),
      )?.cautionM ?? 0,
  };
  const driver = new Driver(course, { seed: SEED, style, stops: STOPS.values(), pitLimitMps: 50 / 3.6 });
  const car = warmCar();
  const rows = [COLUMNS.map(([name, units, max, hz]) => `"${name}"|"${units}"|0|${max}|${hz}`)];
  while (driver.timeMs < (driver.truth.pitStops[1]?.haltMs ?? Infinity) + PARKED_MS) {
    if (driver.timeMs % ROW_EVERY_MS === 0) {
      rows.push(
        COLUMNS.map(([, , , hz, decimals, read]) =>
          driver.timeMs % (1000 / hz) ? '' : read(car, driver).toFixed(decimals),
        ),
      );
    }
    driver.step();
    stepMechanics(car, driver);
  }
  return `${rows.join('\n')}\n`;
}
