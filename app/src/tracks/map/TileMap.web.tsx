import { boundsOf, placesOn, type Projection } from '@rtd/core/tracks/drawing';
import { moved, type LatLon } from '@rtd/core/tracks/geo';
import { Map as MapLibre, setWorkerUrl } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSize } from '../../ui/useSize';
import { TrackLayers } from '../outline/TrackOutline';
import type { TileMapProps } from './tiles';

setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');

function projectionOf(map: MapLibre): Projection {
  const toScreen = (place: LatLon) => map.project(place);
  const { lat, lng: lon } = map.getCenter();
  const { clientWidth: width, clientHeight: height } = map.getContainer();
  return { width, height, toScreen, perM: toScreen(moved({ lat, lon }, 90, 1)).x - toScreen({ lat, lon }).x };
}

/** MapLibre draws the tiles. The track over them is the same drawing as without. */
export default function TileMap({ address, onFailure, onPick, ...layers }: TileMapProps) {
  const container = useRef<HTMLDivElement>(null);
  const [size, onLayout] = useSize();
  const [bounds] = useState(() => boundsOf(placesOn(layers.track, layers.lines)));
  const [projection, setProjection] = useState<Projection>();
  const pick = useEffectEvent((place: LatLon) => onPick?.(place));

  useEffect(() => {
    const map = new MapLibre({
      container: container.current!,
      bounds,
      fitBoundsOptions: { padding: 32 },
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      style: {
        version: 8,
        sources: { tiles: { type: 'raster', tiles: [address], tileSize: 256, maxzoom: 19 } },
        layers: [{ id: 'tiles', type: 'raster', source: 'tiles' }],
      },
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    const follow = () => setProjection(projectionOf(map));
    map.on('styledata', follow);
    map.on('move', follow);
    map.on('error', onFailure);
    map.on('click', ({ lngLat }) => pick({ lat: lngLat.lat, lon: lngLat.lng }));
    return () => map.remove();
  }, [address, bounds, onFailure]);

  return (
    <View style={{ flex: 1 }} onLayout={onLayout}>
      <div ref={container} style={{ position: 'absolute', inset: 0, touchAction: 'none' }} />
      {size && projection && <TrackLayers {...layers} size={size} projection={projection} />}
    </View>
  );
}
