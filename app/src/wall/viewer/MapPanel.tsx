import type { Channel } from '@rtd/core/channels/channel';
import { channelThatMeans } from '@rtd/core/channels/meanings';
import { isPlace, type LatLon } from '@rtd/core/tracks/geo';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { Figure } from '../../instruments/Figure';
import { useLive } from '../../state/live';
import { CarMarker, TrackOutline } from '../../tracks/outline/TrackOutline';
import { Panel } from '../../ui/Panel';
import { Divider, Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { Tone } from '../../ui/tokens';
import type { CarPanelProps } from './context';
import { useReadout } from './useReadout';
import { useSectorRanks } from './useSectorRanks';
import { ofCar, stateOf } from './wallState';

export function MapPanel({ car, cars, style }: CarPanelProps & { cars: readonly WatchedCar[] }) {
  const { status, channels, record } = useLive(stateOf(car));
  const sectorRanks = useSectorRanks(car);
  const track = record.track[0]?.track;
  const driving = (['speed', 'rpm', 'gear'] as const).flatMap((meaning) => channelThatMeans(channels, meaning) ?? []);
  return (
    <Panel title="Track" gap="xs" style={style}>
      {track ? (
        <TrackOutline track={track} sectorRanks={sectorRanks}>
          {cars.map((other) => other !== car && <Marker key={other.id} car={other} tone="muted" />)}
          <Marker car={car} tone="accent" />
        </TrackOutline>
      ) : (
        <Stack fill align="center" justify="center" gap={0}>
          <Text kind="strong">{status?.trackName ?? 'No track yet'}</Text>
          <Text kind="small" align="center">
            {status?.trackName
              ? 'The map appears when the car moves.'
              : 'The car’s phone finds it by GPS, or learns it from the first laps.'}
          </Text>
        </Stack>
      )}
      {driving.length > 0 && <Divider />}
      <Row>
        {driving.map((channel) => (
          <Readout key={channel.name} car={car} channel={channel} />
        ))}
      </Row>
    </Panel>
  );
}

/** A car that falls silent stays where it was last seen, in amber: that is where to send help. */
function Marker({ car, tone }: { car: WatchedCar; tone: Tone }) {
  const theme = useTheme();
  const { status, channels } = useLive(stateOf(car));
  const names = (['latitude', 'longitude'] as const).map((meaning) => channelThatMeans(channels, meaning)?.name ?? '');
  const [lat, lon] = useLive(
    ofCar(car, ({ latest }) => names.map((name) => latest[name] ?? NaN)),
    isEqual,
  );
  const [place, setPlace] = useState<LatLon>();
  const isSeen = status?.gps !== 'none' && isPlace(lat, lon);
  if (isSeen && (lat !== place?.lat || lon !== place.lon)) setPlace({ lat, lon });
  return place && <CarMarker place={place} label={car.number} colour={theme[isSeen ? tone : 'warn']} />;
}

function Readout({ car, channel }: { car: WatchedCar; channel: Channel }) {
  const { display, text } = useReadout(car, { ...channel, precision: 0 });
  return (
    <Stack fill>
      <Figure size={30} text={text} after={(display.units || channel.name).toLowerCase()} />
    </Stack>
  );
}
