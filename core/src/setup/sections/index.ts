import { busSection, mappingSection, obd2Section } from './can.ts';
import { gpsSection } from './gps.ts';
import { analogSection, digitalSection, imuSection, pulseSection, pwmSection } from './inputs.ts';
import { lapSection } from './laps.ts';
import { driverIdSection, tpmsSection } from './newer.ts';
import { scriptSection } from './script.ts';
import { trackListSection, trackSection } from './tracks.ts';
import { cameraSection, loggingSection } from './triggers.ts';
import { connectionsSection, wifiSection } from './wireless.ts';

/** In the order written. Those that save themselves go last, so an earlier failure leaves the flash as it was. */
export const SECTIONS = [
  analogSection,
  imuSection,
  pulseSection,
  digitalSection,
  pwmSection,
  gpsSection,
  lapSection,
  trackSection,
  busSection,
  obd2Section,
  mappingSection,
  tpmsSection,
  driverIdSection,
  loggingSection,
  cameraSection,
  connectionsSection,
  wifiSection,
  trackListSection,
  scriptSection,
];

export const sectionOf = (key: string) => SECTIONS.find((section) => section.key === key);
