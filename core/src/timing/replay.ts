import { createGpsWatch } from '../channels/gps.ts';
import type { Sample } from '../channels/sample.ts';
import { createPredictor, NO_PREDICTION } from './delta/predictor.ts';
import { referenceLapOf, type ReferenceLap } from './delta/referenceLap.ts';
import { TimingEngine } from './engine.ts';
import { createFixReader } from './fixes/fixReader.ts';
import { isSameCourse, type Lap } from './laps/lap.ts';
import type { TrackOptions } from './survey/survey.ts';
import type { OpenLap } from './timer/openLap.ts';

/** What the dash shows at each sample of a drive, against the best lap so far. */
export function createReplay(options: TrackOptions) {
  const engine = new TimingEngine(options);
  const reader = createFixReader((fix) => engine.take(fix));
  const watchGps = createGpsWatch();
  const predict = createPredictor();
  let chosen: { underWay?: OpenLap; best?: Lap; reference?: ReferenceLap } = {};

  function take(sample: Sample) {
    reader.take(sample);
    const underWay = engine.timer?.underWay();
    if (underWay && underWay !== chosen.underWay) {
      const best = engine.laps.find((lap) => lap.isBest && isSameCourse(lap, underWay.course));
      const reference = best === chosen.best ? chosen.reference : best && referenceLapOf(engine.fixes.ofLap(best));
      chosen = { underWay, best, reference };
    }
    const prediction = predict(engine, chosen.reference);
    return {
      lap: underWay ? engine.laps.length + 1 : 0,
      ...(watchGps(sample).quality === '3d' ? prediction : NO_PREDICTION),
    };
  }

  return { engine, take };
}
