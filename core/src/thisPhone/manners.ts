import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import type { Faults } from '../base/faults.ts';
import { memoizeLast } from '../base/memoizeLast.ts';
import { defineDeviceSetting, type Preferences } from '../database/preferences.ts';
import { groundOf, type Grounds } from '../privacy/grounds.ts';
import { distanceM, type LatLon } from '../tracks/geo.ts';
import { isAtVenue } from '../tracks/library.ts';
import type { Track } from '../tracks/track.ts';

const NO_LEAVE = { isAsked: false, hasTakenPart: false };

/** Kept, so that a session at an unknown track goes on if the app is killed. */
const leavePreference = defineDeviceSetting(
  'phoneGpsLeave',
  z.object({ isAsked: z.boolean(), hasTakenPart: z.boolean() }),
  NO_LEAVE,
);

/** A course that is laid out beside a known track lies within this of its paddock. */
const LEFT_BEYOND_M = 2000;

/** Whether the phone's position may be recorded here, and if not, whether a track is near enough to stay ready. */
export type Standing = 'welcome' | 'nearTrack' | 'elsewhere';

interface Needs {
  faults: Faults;
  preferences: Preferences;
  grounds: Grounds;
}

/** A phone is always with its owner, so its position is recorded only at a known track, or where they have asked. */
export function createManners({ faults, preferences, grounds }: Needs) {
  const testOf = memoizeLast((track: Track) =>
    track.outline.length > 1 ? groundOf(track) : (place: LatLon) => isAtVenue(track, place),
  );
  const leave = () => preferences.get(leavePreference);
  /** Where the car has last stood at a known track, since the asking. */
  let paddock: LatLon | undefined;

  function change(fields: Partial<typeof NO_LEAVE>) {
    const next = { ...leave(), ...fields };
    if (!isEqual(next, leave())) preferences.set(leavePreference, next).catch(faults.in('remembering where to record'));
  }

  return {
    isAsked: () => leave().isAsked,
    ask() {
      paddock = undefined;
      change({ isAsked: true });
    },

    /** `timed` is the running session's track. Undefined until the grounds there have been loaded. */
    standingAt(place: LatLon, isHalted: boolean, timed: Track | null): Standing | undefined {
      const where = grounds.whereIs(place);
      const isAtTrack = where === 'atTrack' || (leave().hasTakenPart && timed !== null && testOf(timed)(place));
      if (isAtTrack && isHalted) paddock = place;
      if (!isAtTrack && paddock && distanceM(paddock, place) > LEFT_BEYOND_M) change({ isAsked: false });
      if (isAtTrack || leave().isAsked) return 'welcome';
      if (where === 'unknown') return undefined;
      return grounds.isNear(place) ? 'nearTrack' : 'elsewhere';
    },

    /** The running session has the phone's position, so its track counts as known. */
    tookPart: () => change({ hasTakenPart: true }),
    /** The lap shows what was meant by "here", and the road home is no part of it. */
    lapEnded: () => change({ isAsked: false }),
    startAfresh: () => change(NO_LEAVE),
  };
}
