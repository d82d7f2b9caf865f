import type { Quantity } from './units.ts';

interface Known {
  /** What it may be measured as. The first is taken where the units do not say. */
  quantities: Quantity[];
  /** In lower case without punctuation, best first. */
  names: string[];
  /** Where it nearly always comes in one unit: that unit, then other labels that can only mean it, as a blank does. */
  usualUnits: string[];
}

const wordsOf = (text: string) => text.split(/\s+/).filter(Boolean);

const known = (quantities: Quantity | Quantity[], names: string, usualUnits = ''): Known => ({
  quantities: [quantities].flat(),
  names: wordsOf(names),
  usualUnits: wordsOf(usualUnits),
});

/** The keys are a stored format. */
export const KNOWN_MEANINGS = {
  interval: known('time', 'interval'),
  utc: known('time', 'utc'),
  latitude: known('angle', 'latitude gpslatitude gpslat lat latitudedeg latdeg positionlat', 'deg'),
  longitude: known(
    'angle',
    'longitude gpslongitude gpslon gpslong lon long lng gpslng longitudedeg londeg positionlong',
    'deg',
  ),
  altitude: known(['length', 'distance'], 'altitude gpsaltitude gpselevation height elevation alt ele'),
  heading: known('angle', 'heading gpsheading bearing course', 'deg'),
  speed: known(
    'speed',
    `speed gpsspeed velocity velocitykmh velocitymph velocityknots speedkmh speedkph speedmph speedms speedmps kph mph
     groundspeed corrspeed vehiclespeed wheelspeed`,
  ),
  gpsQuality: known('number', 'gpsqual'),
  gpsAccuracy: known('length', 'gpsaccuracy', 'm'),
  satellites: known('number', 'gpssats satellites sats gpsnsat gpssatsused lockedsatellites', 'sats # count'),
  lapCount: known('number', 'lapcount'),
  currentLap: known('number', 'currentlap lapnumber lap lapindex'),
  lapTime: known('time', 'laptime'),

  rpm: known('revs', 'rpm enginerpm enginespeed ecurpm rpms nmot', 'rpm'),
  gear: known('number', 'gear gearposition ecugear', 'gear #'),
  throttle: known(
    ['share', 'angle', 'travel'],
    `tps throttle throttlepos throttleposition throttlepedal pedal acceleratorpos acceleratorposition
     acceleratorpedalposition pedalpos pps ecutps ecuthrottle`,
  ),
  brake: known(
    ['pressure', 'share', 'travel', 'force', 'mass'],
    `brake brakepress brakepressure brakepressurefront brakepos brakepedal frontbrakepressure brakepresfront
     brakepressfront brakefront brakef brakeposition brakecalculated`,
  ),
  steering: known(['angle', 'share', 'travel'], 'steering steeringangle steerangle steeringwheelangle steeredangle'),
  longitudinalG: known(
    'acceleration',
    `accelx longitudinalacc longacccalc longacc gpslonacc gforcelong gforcex longitudinalacceleration longaccel
     eculongitudinalaccel inlineacc lonacc longitudinalg linealg longg glong glon`,
    'g',
  ),
  lateralG: known(
    'acceleration',
    `accely lateralacc gpslatacc latacccalc latacc gforcelat gforcey lateralacceleration eculateralaccel lataccel
     lateralg latg glat`,
    'g',
  ),
  verticalG: known('acceleration', 'accelz verticalacc vertacc gforcevert gforcez ecuverticalaccel', 'g'),

  coolant: known(
    'temperature',
    'coolant enginetemp coolanttemp enginecoolanttemp watertemp ect coolanttemperature watertemperature',
  ),
  oilTemp: known('temperature', 'oiltemp oiltemperature engineoiltemp engineoiltemperature engoiltemp'),
  intakeTemp: known('temperature', 'iat intaketemp intakeairtemp intakeairtemperature inletairtemp'),
  exhaustTemp: known('temperature', 'egt exhausttemp exhaustgastemp exhausttemperature'),
  gearboxTemp: known('temperature', 'gearboxtemp transtemp transmissiontemp'),
  ambientTemp: known('temperature', 'ambienttemp ambienttemperature ambientairtemp'),
  oilPressure: known('pressure', 'oilpress oilpressure engineoilpressure engoilpres oilpres'),
  manifoldPressure: known('pressure', 'map manifoldpressure intakemanifoldpressure manifoldpres'),
  engineLoad: known('share', 'engineload'),
  torque: known(['share', 'torque'], 'torque torquepct enginetorque'),
  afr: known('number', 'afr airfuelratio', 'afr ratio :1 a/f l'),
  lambda: known('number', 'lambda lambda1', 'lambda la λ ratio l'),
  lambdaTarget: known('number', 'lambdatarget targetlambda lambdacmd lambdaaim', 'lambda la λ ratio l'),
  ethanol: known('share', 'ethanol ethanolcontent'),
  fuelLevel: known(['volume', 'share', 'mass'], 'fuellevel fuel'),
  fuelFlow: known('flow', 'fuelrate fuelflow'),
  fuelPressure: known('pressure', 'fuelpress fuelpressure fuelpressur fuelpres'),
  battery: known('voltage', 'battery batteryvolts batteryvoltage ecuvolts batterie battvolts vbatt', 'v'),
};

export type Meaning = keyof typeof KNOWN_MEANINGS;
export const MEANINGS = Object.keys(KNOWN_MEANINGS) as Meaning[];

/** Names that other things go by too, so that their units decide: `Fuel` in psi is no fuel level. */
export const VAGUE_NAMES = new Set(
  wordsOf(`lat lon long height alt bearing course speed velocity wheelspeed interval lap gear pedal brake brakef
           brakefront map fuel battery`),
);
