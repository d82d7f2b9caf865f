import { isEqual } from 'es-toolkit';
import type { Fix } from '../../timing/fixes/fix.ts';
import type { Sighting } from '../stops/stop.ts';
import type { RacingLine } from './racingLine.ts';
import { wasCorner } from './slowSpell.ts';
import { isListed, sightingOf, type Visit } from './visit.ts';

export interface StopListener {
  /** A stop has appeared or changed. */
  onStop(stop: Sighting): void;
  /** What had appeared was no stop after all. */
  onWithdrawn(id: string): void;
}

/** Keeps a listener's list of stops up to date, and tells it nothing twice. */
export class StopList {
  private readonly listener: StopListener;
  private shown?: { visit: Visit; sighting: Sighting };
  private possibleCorners: { id: string; path: readonly Fix[] }[] = [];

  constructor(listener: StopListener) {
    this.listener = listener;
  }

  show(visit: Visit) {
    if (visit === this.shown?.visit || !isListed(visit)) return;
    const sighting = sightingOf(visit);
    const isNews = !isEqual(sighting, this.shown?.sighting);
    this.shown = { visit, sighting };
    if (isNews) this.listener.onStop(sighting);
  }

  withdraw(visit: Visit) {
    if (isListed(visit)) this.listener.onWithdrawn(visit.id);
  }

  notePossibleCorner(id: string, path: readonly Fix[]) {
    if (path.length > 0) this.possibleCorners.push({ id, path });
  }

  /** `line` must come from laps, which tell how slow each corner is. */
  withdrawCorners(line: RacingLine) {
    const corners = this.possibleCorners.filter(({ path }) => wasCorner(path, line));
    this.possibleCorners = [];
    for (const { id } of corners) this.listener.onWithdrawn(id);
  }
}
