import { heartbeat, laps, raceOf } from '@rtd/core/official/testing/feeds';
import { untilShown } from './server';
import { peek, tap, type } from './steps';

const ADDRESS = 'timing.test:50000';
const UNTIL_S = 900;
const ENTRANTS = [
  ['142', 'Late Apex'],
  ['7', 'Northgate Precision Engineering Motorsport'],
  ['888', 'Night Shift'],
];
const RACE = [
  '$C,1,"Touring, under two litres"',
  ...ENTRANTS.map(([number, name]) => `$COMP,"${number}","${number}",1,"${name}","","",""`),
  ...raceOf({ 7: laps(9, 107), 142: laps(9, 108), 888: [109, 109, 109, 230, ...laps(4, 109)] }, { untilS: UNTIL_S }),
];

/** A track whose race has run for a quarter of an hour, and is now under a yellow. */
export const withTimingFeed = ({ wifi, ...others }) => ({
  ...others,
  wifi: {
    ...wifi,
    async open(address, listener, ...rest) {
      if (address !== ADDRESS) return wifi.open(address, listener, ...rest);
      const say = (lines) => listener.onBytes(new Uint8Array(Buffer.from(`${lines.join('\r\n')}\r\n`)));
      let second = UNTIL_S;
      setTimeout(() => say(RACE), 0);
      const beating = setInterval(() => say([heartbeat(++second, 'Yellow')]), 1000);
      return { close: async () => clearInterval(beating) };
    },
  },
});

export async function startTheRelay(look, { open }, crewLink) {
  await open('TimingRelay');
  await tap('Start the relay');
  await look('Timing relay, with nothing entered');
  await type('Timing feed', ADDRESS);
  await type('Crew link', crewLink);
  await tap('Start the relay');
  await untilShown('Passing it on to the pit wall.');
  await look('Timing relay, running');
}

export async function tourOfficialTiming(look) {
  await untilShown(/^#888 Night Shift/);
  await look('Wall with official timing');
  await peek(look, 'Wall: a rival', /^P\d, #7 /);
}
