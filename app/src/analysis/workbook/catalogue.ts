import type { Catalogue, PanelKind } from '../../panels/kind';
import type { OpenSession } from './kind';
import { debriefPanel } from './kinds/debrief';
import { gripPanel } from './kinds/grip';
import { histogramPanel } from './kinds/histogram';
import { lapsPanel } from './kinds/laps';
import { mapPanel } from './kinds/map';
import { reportPanel } from './kinds/report';
import { scatterPanel } from './kinds/scatter';
import { tablePanel } from './kinds/table';
import { tracesPanel } from './kinds/traces';
import { valuesPanel } from './kinds/values';
import { videoPanel } from './kinds/video';

export const CATALOGUE: Catalogue<OpenSession> = new Map<string, PanelKind<OpenSession>>([
  ['traces', tracesPanel],
  ['map', mapPanel],
  ['values', valuesPanel],
  ['scatter', scatterPanel],
  ['grip', gripPanel],
  ['histogram', histogramPanel],
  ['table', tablePanel],
  ['report', reportPanel],
  ['laps', lapsPanel],
  ['debrief', debriefPanel],
  ['video', videoPanel],
]);
