import type { Catalogue, PanelKind } from '../../panels/kind';
import type { OpenSession } from './kind';
import { lapsPanel } from './kinds/laps';

export const CATALOGUE: Catalogue<OpenSession> = new Map<string, PanelKind<OpenSession>>([['laps', lapsPanel]]);
