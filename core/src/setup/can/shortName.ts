import { upperFirst, words } from 'es-toolkit';
import { byteLength, cutTo } from '../fields.ts';
import { NAME_BYTES } from '../sections/channel.ts';

/** Pairs of a pattern for whole words and what stands for them, parted by commas. */
const spellings = (table: string) =>
  table.split(',').map((row): [RegExp, string] => {
    const [long, short] = row.split('=').map((side) => side.trim());
    return [new RegExp(`\\b(?:${long})\\b`, 'gi'), short];
  });

/** Racers write these whether or not there is room. */
const USUAL = spellings(`
  temperature=Temp, pressure=Press, position=Pos, voltage=Volts, acceleration=Accel,
  front left|left front=FL, front right|right front=FR, rear left|left rear=RL, rear right|right rear=RR,
  engine (?:speed|rpm)=RPM, engine coolant=Coolant, engine oil=Oil, throttle pos(?: sensor)?=TPS,
  (?:intake|inlet) air temp=IAT, exhaust gas temp=EGT, manifold (?:absolute |air )?press=MAP, mass air flow=MAF,
  air fuel ratio=AFR, accelerator pedal=Pedal, steering wheel=Steering, ambient air=Ambient,
  traction control=TC, state of charge=SOC`);

/** Each is used only while the name is still too long. */
const SHORTER = spellings(`
  sensor|signal|value|actual|the|of=, longitudinal=Long, lateral=Lat, vertical=Vert, steering=Steer,
  transmission=Trans, differential=Diff, battery=Batt, ignition=Ign, injector|injection=Inj, cylinder=Cyl,
  accelerator=Accel, percent(?:age)?=Pct, maximum=Max, minimum=Min, average=Avg, request(?:ed)?=Req,
  command(?:ed)?=Cmd, calculated=Calc, estimated=Est, correction=Corr, consumption=Cons, odometer=Odo,
  distance=Dist, direction=Dir, advance=Adv, control=Ctrl, counter|count=Cnt, checksum=Csum, number=Num,
  warning=Warn, status=Stat, switch=Sw, button=Btn, indicator=Ind, selector|selected=Sel, pulse width=PW,
  pressed=On, output=Out, input=In, relay=Rly, cruise=CC, suspension=Susp, protect(?:ion)?=Prot,
  enabled?=En, active=Act, error=Err, vehicle=Veh, engine=Eng, speed=Spd, wheel=Whl, torque=Trq, target=Tgt,
  throttle=Thr, exhaust=Exh, ambient=Amb, manifold=Man, gearbox=Gbx, current=Cur, level=Lvl, angle=Ang,
  clutch=Clu, brake=Brk, coolant=Clt, lambda=Lam, boost=Bst, front=F, rear=R, left=L, right=R,
  temp=Tmp, press=Prs, accel=Acc, volts=V`);

const fits = (parts: string[]) => byteLength(parts.join('')) <= NAME_BYTES;

/** A signal's name in the logger's 11 bytes. Short words go last, since they tell one wheel or cylinder from the next. */
export function shortName(name: string) {
  if (fits([name])) return cutTo(NAME_BYTES, name);
  const isShouted = name === name.toUpperCase();
  let spaced = words(name.slice(0, 128))
    .map((word) => upperFirst(isShouted && word.length > 3 ? word.toLowerCase() : word))
    .join(' ');
  for (const [long, short] of USUAL) spaced = spaced.replace(long, short);
  for (const [long, short] of SHORTER) {
    if (spaced.replaceAll(' ', '').length <= NAME_BYTES) break;
    spaced = spaced.replace(long, short);
  }
  const parts = spaced.split(' ');
  // A word that lacks a letter or two reads as a slip, so one with no usual short form is cut well back.
  for (const letters of [4, 3, 2, 1]) {
    for (const [at, word] of parts.entries()) {
      const isTag = word.length <= 2 || /^\d+$/.test(word);
      if (!fits(parts) && !isTag && word.length > letters + 1) parts[at] = word.slice(0, letters);
    }
  }
  return cutTo(NAME_BYTES, parts.join('') || name);
}
