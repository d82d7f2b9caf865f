import { alarmSoundPreference } from '@rtd/core/wall/viewer/sounding';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import Activity from 'lucide-react-native/icons/activity';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flag from 'lucide-react-native/icons/flag';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Link from 'lucide-react-native/icons/link';
import Settings from 'lucide-react-native/icons/settings';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { RaceClocks } from '../../race/board/RaceClocks';
import type { RaceTileProps } from '../../race/board/tile';
import { useLive } from '../../state/live';
import { usePreference } from '../../state/preferences';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { CarPlate } from '../team/CarPlate';
import { LinkSheet } from '../team/LinkSheet';
import { AgeBadge, GpsBadge, PhoneBadge, WhereChip } from './CarBadges';
import { useWall, type Team } from './context';
import { FlagChip } from './official/marks';
import { RacePart } from './Race';
import { WallSettings } from './WallSettings';
import { stateOf } from './wallState';

interface HeaderProps {
  team: Team;
  car: WatchedCar;
  onArrange(): void;
  onRace(): void;
  onTrends(): void;
  onReview(): void;
}

const LARGE_CLOCKS_FROM = 1200;

export function Header({ team, car, onArrange, onRace, onTrends, onReview }: HeaderProps) {
  const { viewerLink } = useWall();
  const { status } = useLive(stateOf(car));
  const [{ size }, { width }] = [useWindowClass(), useWindowDimensions()];
  const [isSoundOn] = usePreference(alarmSoundPreference);
  const isCompact = size === 'compact';
  const isOneRow = size === 'wide';
  const [sheet, setSheet] = useState<'share' | 'settings'>();
  const [close, share] = [() => setSheet(undefined), () => setSheet('share')];

  const badges = (
    <Row gap={isCompact ? 's' : 'm'} wrap style={styles.shrinks}>
      {isCompact && <WhereChip car={car} />}
      <FlagChip car={car} otherwise={!isCompact && <GpsBadge car={car} />} />
      {!isSoundOn && <Badge icon={VolumeX} tone="warn" label="" spoken="Alarm sound is off" />}
      <PhoneBadge car={car} />
      <AgeBadge car={car} />
    </Row>
  );
  const clocks = (
    <RacePart as={isOneRow && width < LARGE_CLOCKS_FROM ? StackedClocks : RaceClocks} car={car} style={styles.clocks} />
  );
  const settings = (
    <>
      {isOneRow && <IconButton label="Share link" icon={Link} onPress={share} />}
      <IconButton label="Arrange panels" icon={LayoutDashboard} onPress={onArrange} />
      <IconButton label="Settings" icon={Settings} onPress={() => setSheet('settings')} />
    </>
  );
  return (
    <Stack role="banner" gap={0} style={styles.header}>
      <Row gap="m">
        <CarPlate number={car.number} />
        <Stack gap={0} fill>
          <Row gap="m">
            <Text
              kind={isCompact ? 'heading' : 'title'}
              role="heading"
              aria-level={1}
              numberOfLines={1}
              style={styles.shrinks}
            >
              {team.name}
            </Text>
            {!isCompact && <WhereChip car={car} />}
          </Row>
          <Text kind="small" numberOfLines={1}>
            {status?.driver ?? 'Pit wall'} · {status?.trackName ?? 'No track yet'}
          </Text>
        </Stack>
        {isOneRow && clocks}
        {isOneRow && badges}
        <Row gap={0} style={styles.buttons}>
          <IconButton label="Race" icon={Flag} tone="text" onPress={onRace} />
          <IconButton label="Trends" icon={Activity} tone="text" onPress={onTrends} />
          <IconButton label="Analysis" icon={ChartLine} tone="text" onPress={onReview} />
          {!isCompact && settings}
        </Row>
      </Row>
      {!isOneRow && (
        <Row justify="space-between" gap={0}>
          {badges}
          <Row gap={0} style={styles.buttons}>
            {isCompact ? settings : clocks}
          </Row>
        </Row>
      )}
      {sheet === 'share' && <LinkSheet role="viewer" getLink={viewerLink} onClose={close} />}
      {sheet === 'settings' && <WallSettings car={car} isCrew={team.role === 'crew'} onShare={share} onClose={close} />}
    </Stack>
  );
}

const StackedClocks = (props: RaceTileProps) => <RaceClocks {...props} isStacked />;

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.m, paddingVertical: space.s },
  clocks: { marginRight: space.m },
  shrinks: { flexShrink: 1 },
  buttons: { marginRight: -space.s },
});
