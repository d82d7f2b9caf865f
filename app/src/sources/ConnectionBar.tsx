import { sourceInUse } from '@rtd/core/sources/inUse';
import { trackTitle } from '@rtd/core/tracks/track';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDriveLock } from '../navigation/driveLock';
import { useLive } from '../state/live';
import { hasNoSource } from '../state/sources';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { fonts, RADIUS, space, touch } from '../ui/tokens';
import { Touch } from '../ui/Touch';
import { useSize } from '../ui/useSize';
import { useWindowClass } from '../ui/useWindowClass';
import { useConnectionSheet } from './ConnectionSheet';
import { SourcesStatus } from './SourcesStatus';

/** As badges take the room, the track's name goes, then the status takes two lines, then the maker's name goes. */
const LEAST_ROOM = { track: 360, oneLine: 260, fullName: 170 };

/** `badges` are the other features', and take two lines where one is too short. `children` are the controls. */
export function ConnectionBar({ badges, children }: { badges?: ReactNode; children: ReactNode }) {
  const { openConnectionSheet } = useConnectionSheet();
  const { size, isShort } = useWindowClass();
  const { isLocked, unlock } = useDriveLock();
  const track = useLive((state) => state.timing.track);
  const [room, onLayout] = useSize();
  const isOneLine = size !== 'compact' || isShort;
  const width = room?.width ?? Infinity;
  return (
    <Row role="banner" gap={isOneLine ? 'l' : 's'} style={[styles.bar, isShort && styles.low]}>
      <Touch
        accessibilityHint={isLocked ? 'Unlocks the dash' : 'Opens the list of sources'}
        onPress={isLocked ? unlock : openConnectionSheet}
        onLayout={onLayout}
        style={styles.status}
      >
        <SourcesStatus isOneLine={isOneLine && width >= LEAST_ROOM.oneLine} isCramped={width < LEAST_ROOM.fullName} />
        {isOneLine && width >= LEAST_ROOM.track && track && (
          <Text kind="small" align="center" numberOfLines={1} allowFontScaling={false} style={styles.track}>
            {trackTitle(track)}
          </Text>
        )}
      </Touch>
      <Row wrap justify="flex-end" gap={0} style={{ flexShrink: 1, columnGap: isOneLine ? space.l : space.s }}>
        {badges}
        <GpsBadge showsSatellites={isOneLine} />
      </Row>
      {children}
    </Row>
  );
}

function GpsBadge({ showsSatellites }: { showsSatellites: boolean }) {
  const { gps, gpsSource, satellites, isFresh } = useLive((state) => state.feed);
  const inUse = sourceInUse(
    gpsSource,
    useLive((state) => state.measuredChannels),
  );
  if (useLive(hasNoSource)) return null;
  // Without samples, nothing is known of the fix.
  if (!isFresh) return <Badge icon={Satellite} tone="muted" label="" spoken="GPS: no data" />;
  if (gps === 'none') return <Badge icon={Satellite} tone="muted" label="No fix" spoken="GPS: no fix" />;
  const fix = gps.toUpperCase();
  const label = gps === '3d' && inUse ? inUse.name : fix;
  return (
    <Badge
      icon={Satellite}
      tone={gps === '3d' && !inUse?.isCovering ? 'good' : 'warn'}
      label={showsSatellites && satellites ? `${label} · ${satellites}` : label}
      spoken={`GPS: ${fix} fix${satellites ? `, ${satellites} satellites` : ''}${inUse ? `, ${inUse.name}` : ''}`}
    />
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.m, minHeight: touch.finger + space.xs },
  low: { minHeight: touch.least },
  status: {
    flex: 1,
    minWidth: 108,
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.l,
    borderRadius: RADIUS,
  },
  track: { flex: 1, fontFamily: fonts.semiBold },
});
