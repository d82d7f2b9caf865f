import { CarMarker } from './TrackOutline';
import { useCarPlace } from './useCarPlace';

export function LiveCar() {
  const place = useCarPlace();
  return place ? <CarMarker place={place} /> : null;
}
