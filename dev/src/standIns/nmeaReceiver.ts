import { nmeaSentence } from '@rtd/core/logs/testing/samples';
import { noise } from '../car/noise.ts';
import { fixOf } from './satellites.ts';
import { createStandIn } from './standIn.ts';
import type { Moment, World } from './world.ts';

const RECEIVER = { seed: 7100, driftM: 1.2, speedNoiseMps: 0.15 };
const PERIOD_MS = 100;
const KNOTS_PER_MPS = 3600 / 1852;

function spellAngle(degrees: number, digits: number, sides: string) {
  const units = Math.round(Math.abs(degrees) * 6e6);
  const figure = (Math.floor(units / 6e6) * 100 + (units % 6e6) / 1e5).toFixed(5);
  return `${figure.padStart(digits + 8, '0')},${sides[Number(degrees < 0)]}`;
}

function sentencesOf(moment: Moment) {
  const fix = fixOf(moment, RECEIVER);
  const [year, month, day, ...clock] = new Date(moment.utcMs).toISOString().split(/[-T:Z]/);
  const [time, date] = [clock.join(''), day + month + year.slice(2)];
  const place = `${spellAngle(fix.lat, 2, 'NS')},${spellAngle(fix.lon, 3, 'EW')}`;
  const knots = (fix.speedMps * KNOTS_PER_MPS).toFixed(3);
  const course = fix.speedMps > 0.5 ? fix.headingDeg.toFixed(2) : '';
  return [
    `GNRMC,${time},A,${place},${knots},${course},${date},,,A`,
    `GNGGA,${time},${place},1,${fix.satellites},${fix.dop.toFixed(2)},${fix.altitudeM.toFixed(1)},M,-32.0,M,,`,
    ...(moment.driveMs % 1000 === 0 ? ['GPGSV,1,1,03,05,41,072,44,12,63,301,47,25,22,215,39'] : []),
  ];
}

/** Ten fixes a second, 80 to 140 ms late. */
export const nmeaStandIn = (world: World) =>
  createStandIn(world, 'nmea', 'BonoGPS-0001', (send) => ({
    onMoment(moment) {
      if (moment.driveMs % PERIOD_MS !== 0) return;
      const lateMs = 105 + 35 * noise(RECEIVER.seed + 15, moment.driveMs);
      for (const body of sentencesOf(moment)) send(nmeaSentence(body), lateMs);
    },
  }));
