import type { Channel } from '@rtd/core/channels/channel';
import { channelThatMeans } from '@rtd/core/channels/meanings';
import { isPlace, type LatLon } from '@rtd/core/tracks/geo';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import type { CarStatus } from '@rtd/core/wall/wire/status';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { Figure } from '../../../instruments/Figure';
import { useLive } from '../../../state/live';
import { CarMarker, TrackOutline } from '../../../tracks/outline/TrackOutline';
import { Panel } from '../../../ui/Panel';
import { Divider, Row, Stack } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import type { Tone } from '../../../ui/tokens';
import { useReadout } from '../useReadout';
import { useSectorRanks } from '../useSectorRanks';
import { ofCar, stateOf } from '../wallState';
import { GROWS, type OnShow, type WallPanel } from './kind';

export const map: WallPanel = {
  title: 'Track',
  detail: 'Where the team’s cars are, with speed, revs and gear',
  span: { columns: 8, rows: 9 },
  least: { width: 260, height: 200 },
  fills: true,
  View: ({ subject }) => <Track {...subject} />,
};

function Track({ car, team: { cars } }: OnShow) {
  const { status, channels, record } = useLive(stateOf(car));
  const sectorRanks = useSectorRanks(car);
  const track = record.track[0]?.track;
  const driving = (['speed', 'rpm', 'gear'] as const).flatMap((meaning) => channelThatMeans(channels, meaning) ?? []);
  const [title, detail] = whyNoMap(status);
  return (
    <Panel title="Track" gap="xs" style={GROWS}>
      {track ? (
        <TrackOutline track={track} sectorRanks={sectorRanks}>
          {cars.map((other) => other !== car && <Marker key={other.id} car={other} tone="muted" />)}
          <Marker car={car} tone="accent" />
        </TrackOutline>
      ) : (
        <Stack fill align="center" justify="center" gap={0}>
          <Text kind="strong">{title}</Text>
          <Text kind="small" align="center">
            {detail}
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

function whyNoMap(status: CarStatus | null) {
  if (status?.isPositionHeldBack)
    return [
      'Position is held back',
      'The car sends it only at a track. At an unlisted one, it follows the first lap at speed.',
    ];
  if (status?.trackName) return [status.trackName, 'The map appears when the car moves.'];
  return ['No track yet', 'The car’s phone finds it by GPS, or learns it from the first laps.'];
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
  if (!place || status?.isPositionHeldBack) return null;
  return <CarMarker place={place} label={car.number} colour={theme[isSeen ? tone : 'warn']} />;
}

function Readout({ car, channel }: { car: WatchedCar; channel: Channel }) {
  const { display, text } = useReadout(car, { ...channel, precision: 0 });
  return (
    <Stack fill>
      <Figure size={30} text={text} after={(display.units || channel.name).toLowerCase()} />
    </Stack>
  );
}
