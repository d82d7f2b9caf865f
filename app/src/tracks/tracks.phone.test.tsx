import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phoneLocator } from '../phone/phoneLocator';
import TileMap from './map/TileMap';
import { CarMarker } from './outline/TrackOutline';

// The map's native views do not exist here, so each is drawn as a plain element that keeps its props.
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
}));

const outline = [
  [0, 0],
  [0, 3],
  [2, 3],
  [2, 0],
  [0, 0],
].map(([north, east]) => ({ lat: 45 + north / 1000, lon: 7 + east / 1000 }));
const track = {
  id: 'own:a',
  name: 'Square',
  lengthM: null,
  startFinish: outline[0],
  sectors: [{ lat: 45.001, lon: 7.003 }],
  outline,
};

test('the phone’s map shows the sectors, the lines and the car, and reports a tap as a place', async () => {
  const onPick = jest.fn();
  await render(
    <TileMap address="http://127.0.0.1/{z}/{x}/{y}" track={track} onPick={onPick} onFailure={jest.fn()}>
      <CarMarker place={outline[1]} />
    </TileMap>,
  );
  const { props, children } = screen.toJSON();
  expect(props.initialRegion).toMatchObject({
    latitude: expect.closeTo(45.001, 5),
    longitude: expect.closeTo(7.0015, 5),
  });
  const replacesSystemMap =
    Platform.OS === 'ios' ? children[0].props.shouldReplaceMapContent : props.mapType === 'none';
  expect(replacesSystemMap).toBe(true);
  // The road's edge, two sectors, the split and the start/finish.
  expect(children.map(({ type }) => type)).toEqual(['UrlTile', ...Array(5).fill('Polyline'), 'Marker']);
  expect(children.at(-1).props.coordinate).toEqual({ latitude: 45, longitude: 7.003 });

  await fireEvent(screen.root, 'press', { nativeEvent: { coordinate: { latitude: 45.002, longitude: 7.001 } } });
  expect(onPick).toHaveBeenCalledWith({ lat: 45.002, lon: 7.001 });
});

test('the phone’s location is used only when allowed, and its failure stops nothing', async () => {
  const found = async () => ({ coords: { latitude: 45, longitude: 7 } });
  const locate = (granted, getCurrentPositionAsync) =>
    phoneLocator({ getForegroundPermissionsAsync: async () => ({ granted }), getCurrentPositionAsync })();
  expect(await locate(true, found)).toEqual({ lat: 45, lon: 7 });
  expect(await locate(false, found)).toBeNull();
  expect(await locate(true, () => Promise.reject(new Error('Location services are off')))).toBeNull();
});
