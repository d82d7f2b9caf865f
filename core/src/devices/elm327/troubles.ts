const IGNITION = 'Turn the ignition on. The dongle answers, but the car does not.';
const WIRING =
  'Push the dongle fully in. It cannot read the car’s bus cleanly, so unplug anything that shares the port.';
const REPLUG = 'Unplug the dongle and plug it in again. It does not do as it is asked.';

/** What a dongle says in place of an answer, without its spaces, and what its owner can do about it. */
const TROUBLES: [said: RegExp, advice: string][] = [
  [/NODATA|UNABLETOCONNECT|^BUSINIT.*ERROR|CANERROR/, IGNITION],
  [/LVRESET/, 'Check the car’s battery. The dongle restarted on low voltage, as it may while the engine cranks.'],
  [/(DATA|FB|BUS|RX)ERROR|BUSBUSY/, WIRING],
  [/BUFFERFULL/, 'The dongle cannot keep up. The car sends more than it can pass on.'],
  [/(ACT|LP)ALERT/, 'Start the engine. The dongle is going to sleep.'],
  [/^\?$|^STOPPED$|^ERR\d\d$/, REPLUG],
];

export const adviceFor = (line: string) => TROUBLES.find(([said]) => said.test(line))?.[1];

export const SILENT_CAR_ADVICE = IGNITION;
export const NO_PIDS_ADVICE = 'The car offers no live values. It answers, but lists none that the app can read.';
