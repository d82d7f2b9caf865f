import { placesDuring } from '@rtd/core/analysis/chart/drivenLine';
import { AERIAL_CREDIT, aerialPreference, hasAerial, tilesOver } from '@rtd/core/tracks/aerial';
import { useCallback, useState } from 'react';
import { Image } from 'react-native';
import { useServices } from '../../state/contexts';
import { usePreference } from '../../state/preferences';
import type { MapView } from '../../tracks/outline/TrackOutline';
import { useScene } from '../chart/scene';

const PLACES_TRIED = 8;

/** Whether there is imagery of the ground that was driven on, and whether the user wants it. */
export function useAerial() {
  const { aerialTile } = useServices();
  const { lines, stretches } = useScene().comparison;
  const [isWanted, setWanted] = usePreference(aerialPreference);
  // Once any tile has come, its credit stays.
  const [answer, setAnswer] = useState<'came' | 'failed'>();
  const onLoad = useCallback(() => setAnswer('came'), []);
  const onError = useCallback(() => setAnswer((was) => was ?? 'failed'), []);
  const places = placesDuring(lines[0], { from: 0, to: stretches[0].timeMs }, PLACES_TRIED);
  const isOffered = aerialTile !== undefined && places.length > 0 && places.every(hasAerial);
  const isShown = isOffered && isWanted;
  return {
    isOffered,
    isShown,
    note: isShown ? (answer === 'failed' ? 'No imagery came. It needs a signal.' : AERIAL_CREDIT) : undefined,
    toggle() {
      setAnswer(undefined);
      return setWanted(!isWanted);
    },
    onLoad,
    onError,
  };
}

export type Aerial = ReturnType<typeof useAerial>;

export function AerialTiles({ size, projection, aerial }: MapView & { aerial: Aerial }) {
  const { aerialTile } = useServices();
  const { toPlace, toScreen, perM } = projection;
  const tiles = tilesOver(toPlace({ x: 0, y: 0 }), toPlace({ x: size.width, y: size.height }), perM);
  return tiles.map(({ tile, northWest, southEast }) => {
    const [left, top, right, bottom] = [northWest, southEast]
      .map(toScreen)
      .flatMap(({ x, y }) => [x, y].map(Math.round));
    return (
      <Image
        key={`${tile.z} ${tile.x} ${tile.y}`}
        aria-hidden
        testID="aerial"
        source={{ uri: aerialTile!(tile) }}
        resizeMode="stretch"
        onLoad={aerial.onLoad}
        onError={aerial.onError}
        style={{ position: 'absolute', left, top, width: right - left, height: bottom - top, opacity: 0.8 }}
      />
    );
  });
}
