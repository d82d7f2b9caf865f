import type { LinkProblem } from '@rtd/core/links/problems';
import type { ConnectionServices } from '../platform/ports/connection';

interface Advice {
  /** Short enough for the connection bar. */
  title: string;
  detail: string;
  settings?: keyof ConnectionServices['systemSettings'];
}

const OUT_OF_REACH = ['unreachable', 'silent', 'lost'] as const;
type Pressing = Exclude<LinkProblem, (typeof OUT_OF_REACH)[number]>;

/** A device that is merely switched off needs no attention. */
export const needsTheUser = (problem: LinkProblem | null): problem is Pressing =>
  problem !== null && OUT_OF_REACH.every((each) => each !== problem);

const pressing = (noun: string): Record<Pressing, Advice> => ({
  denied: {
    title: 'Bluetooth is not allowed',
    detail: `Without it the app cannot reach your ${noun}, so none of its values is shown or recorded. Allow Bluetooth in the app’s settings. Android calls it Nearby devices, or Location before Android 12.`,
    settings: 'app',
  },
  off: { title: 'Bluetooth is off', detail: 'Turn it on, and the app connects by itself.', settings: 'bluetooth' },
  locationOff: {
    title: 'Location is off',
    detail: 'This version of Android finds Bluetooth LE devices only while Location is on.',
    settings: 'location',
  },
  several: { title: 'Choose your logger', detail: 'More than one is nearby. The app remembers the one you pick.' },
  notChosen: {
    title: `Choose your ${noun}`,
    detail: 'A browser reaches only a device that you choose. For Bluetooth LE it asks again each time the page loads.',
  },
  notALogger: { title: 'Not a logger', detail: 'That device did not answer as a RaceCapture. Pick another.' },
  unrecognised: {
    title: `No ${noun} answered`,
    detail: `The device did not speak as a ${noun}. Close any other app that uses it, or pick another.`,
  },
  otherLogger: {
    title: 'A different logger',
    detail: 'Another logger answers at this address. Join your own logger’s Wi-Fi, or tap Connect to use this one.',
  },
  unreadable: {
    title: 'Unreadable data',
    detail: `The link works, but what arrives is garbled. Restart the ${noun}, and check ${noun === 'logger' ? 'its wireless module’s cable' : 'what it is set to send'}.`,
  },
  mismatch: {
    title: 'Restart the logger',
    detail: 'Its samples do not match its own list of channels, so none is shown. A restart puts that right.',
  },
  noSamples: {
    title: 'No samples',
    detail: 'The logger answers but sends no values. Check in Setup that channels are on, or restart it.',
  },
});

export const adviceOn = (problem: LinkProblem, noun: string): Advice =>
  needsTheUser(problem)
    ? pressing(noun)[problem]
    : {
        title: `No answer from the ${noun}`,
        detail: 'Check that it has power and is in range. The app keeps trying by itself.',
      };
