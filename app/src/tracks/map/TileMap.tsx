import { boundsOf, marksOf, placesOn, sectorShapesOf } from '@rtd/core/tracks/drawing';
import { moved, type LatLon } from '@rtd/core/tracks/geo';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, UrlTile } from 'react-native-maps';
import { RANK_TONES } from '../../ui/rankTones';
import { useTheme } from '../../ui/theme';
import { PinContext, type Pin } from '../outline/pin';
import type { TileMapProps } from './tiles';

const LINE_HALF_WIDTH_M = 15;
const MARGIN = 1.25;

const coordinateOf = ({ lat, lon }: LatLon) => ({ latitude: lat, longitude: lon });

const pin: Pin = (place, child) => (
  <Marker coordinate={coordinateOf(place)} anchor={{ x: 0.5, y: 0.5 }}>
    {child}
  </Marker>
);

export default function TileMap({
  address,
  track,
  selected,
  sectorRanks = [],
  lines = [],
  onPick,
  children,
}: TileMapProps) {
  const theme = useTheme();
  const [southWest, northEast] = boundsOf(placesOn(track, lines));
  const region = {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lon + northEast.lon) / 2,
    latitudeDelta: MARGIN * (northEast.lat - southWest.lat),
    longitudeDelta: MARGIN * (northEast.lon - southWest.lon),
  };
  const drawn = [
    { name: 'Edge', places: track.outline, colour: theme.bg, width: 10 },
    ...sectorShapesOf(track).map((places, sector) => ({
      name: `Sector ${sector + 1}`,
      places,
      colour: theme[RANK_TONES[sectorRanks[sector] ?? 'slow']],
      width: 5,
    })),
    ...lines.map((line, index) => ({ name: `Line ${index + 1}`, width: 5, ...line })),
    ...marksOf(track).map(({ lineKey, line }) => ({
      name: `Mark ${lineKey}`,
      places: [-90, 90].map((turnDeg) => moved(line, (line.headingDeg ?? 0) + turnDeg, LINE_HALF_WIDTH_M)),
      colour:
        lineKey === selected ? theme.accent : lineKey === 'pitEntry' || lineKey === 'pitExit' ? theme.warn : theme.text,
      width: lineKey === 'startFinish' || lineKey === 'finish' ? 7 : 3,
    })),
  ];
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      // Android ignores shouldReplaceMapContent, and would fetch and draw Google's map as well.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) => onPick?.({ lat: coordinate.latitude, lon: coordinate.longitude })}
    >
      <UrlTile urlTemplate={address} shouldReplaceMapContent zIndex={-1} />
      {drawn.map(({ name, places, colour, width }) => (
        <Polyline key={name} coordinates={places.map(coordinateOf)} strokeColor={colour} strokeWidth={width} />
      ))}
      <PinContext value={pin}>{children}</PinContext>
    </MapView>
  );
}
