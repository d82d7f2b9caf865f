import { channelThatMeans, type Meaning } from '@rtd/core/channels/meanings';
import { uniq } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { CarInstruments } from '../../instruments/CarInstruments';
import { ChannelTile } from '../../instruments/ChannelTile';
import { ZoomContext } from '../../instruments/Tile';
import { MessagePanel } from '../../messages/Message';
import { isDashInView } from '../../navigation/routes';
import { useLive } from '../../state/live';
import { Row, Stack } from '../../ui/stacks';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';
import { StopSheet } from '../crew/StopSheet';
import { Countdown } from './Countdown';
import { LaneSpeed } from './LaneSpeed';
import { StopControls } from './StopControls';
import { useRunningStop, type RunningStopProps } from './useRunningStop';

const VITALS: Meaning[] = ['coolant', 'oilPressure', 'oilTemp', 'battery'];
const MOST_VITALS = 3;
const TABLET_FROM = 560;
/**
 * On a lower screen, a message takes the buttons' room until it is answered, and a speed of 0 is left out. On a narrower
 * one on its side, it takes the vitals' too.
 */
const ROOM_FOR_ALL_FROM = 600;

/** A confirmed stop takes over the dash, and no other screen. */
export function StopOverlay() {
  const running = useRunningStop();
  const isOnDash = useLive(isDashInView);
  return (
    <>
      {isOnDash && running?.takesOver && (
        <CarInstruments restMs={50}>
          <StopScreen {...running} />
        </CarInstruments>
      )}
      <StopSheet />
    </>
  );
}

/** Whatever has a warning or an alarm comes first. */
function useVitals() {
  const channels = useLive((state) => state.measuredChannels);
  const raised = useLive(({ alarms }) => alarms.raised).map(({ channel }) => channel.name);
  const usual = VITALS.flatMap((meaning) => channelThatMeans(channels, meaning)?.name ?? []);
  const chosen = uniq([...raised, ...usual]).slice(0, MOST_VITALS);
  return uniq([...usual, ...raised]).filter((name) => chosen.includes(name));
}

function StopScreen({ stop, session }: RunningStopProps) {
  const [size, onLayout] = useSize();
  const isRolling = useLive(({ feed }) => feed.isMoving);
  const hasMessage = useLive(({ message }) => message !== null) && !isRolling;
  const vitals = useVitals();
  const isWide = size !== null && size.width > size.height;
  const isLow = size !== null && size.height < ROOM_FOR_ALL_FROM;
  const [Along, Across] = isWide ? [Row, Stack] : [Stack, Row];
  return (
    <Stack
      role="region"
      aria-label="Pit stop"
      onLayout={onLayout}
      style={[StyleSheet.absoluteFill, styles.screen, { backgroundColor: useTheme().bg }]}
    >
      {size && (
        <ZoomContext value={Math.min(size.width, size.height) >= TABLET_FROM ? 1.4 : 1}>
          <Along fill align="stretch">
            <Countdown stop={stop} style={{ flex: 9 }} />
            {hasMessage ? (
              <MessagePanel style={isWide && { flex: 8 }} />
            ) : (
              (isRolling || isWide || !isLow) && <LaneSpeed style={{ flex: isRolling ? 7 : 3 }} />
            )}
            {vitals.length > 0 && !(hasMessage && isWide && size.width < ROOM_FOR_ALL_FROM) && (
              <Across align="stretch" style={isWide ? { width: '20%' } : { height: Math.max(56, size.height / 8) }}>
                {vitals.map((name) => (
                  <ChannelTile key={name} name={name} style={{ flex: 1 }} />
                ))}
              </Across>
            )}
          </Along>
          {!(hasMessage && isLow) && <StopControls {...{ stop, session, isWide }} />}
        </ZoomContext>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ screen: { paddingHorizontal: space.m, paddingBottom: space.s } });
