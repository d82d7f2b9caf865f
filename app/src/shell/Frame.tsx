import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDriveLock } from '../navigation/driveLock';
import { useRouter } from '../navigation/routes';
import { ConnectionBar } from '../sources/ConnectionBar';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { Fenced } from '../ui/Fenced';
import { BannersContext, useHasOpenSheet } from '../ui/layers';
import { Toasts } from '../ui/Toasts';
import { space, touch } from '../ui/tokens';
import { Touch } from '../ui/Touch';
import { useWindowClass } from '../ui/useWindowClass';
import { FEATURES } from './features';
import { TabBar } from './TabBar';

const FromFeatures = memo(function FromFeatures({ slot }: { slot: 'Badge' | 'Banner' | 'Overlay' }) {
  return FEATURES.map(
    ({ [slot]: Part }, index) =>
      Part && (
        <Fenced key={index} fallback={() => null}>
          <Part />
        </Fenced>
      ),
  );
});

const banners = <FromFeatures slot="Banner" />;

/** What surrounds every screen: the connection bar, banners, and the tabs as a bar or a rail. */
export function Frame({ children }: { children: ReactNode }) {
  const { openScreen } = useRouter();
  const { size, isShort } = useWindowClass();
  const { isDriving, isLocked, lock, unlock } = useDriveLock();
  const hasOpenSheet = useHasOpenSheet();
  const hasRail = size !== 'compact' || isShort;
  return (
    <BannersContext value={banners}>
      <SafeAreaView style={styles.frame}>
        {hasRail && !isLocked && <TabBar isRail />}
        <View style={styles.fill}>
          <ConnectionBar badges={<FromFeatures slot="Badge" />}>
            {isDriving && (
              <Touch onPress={isLocked ? unlock : lock} style={styles.lock}>
                <Badge
                  icon={isLocked ? Lock : LockOpen}
                  tone="muted"
                  label={hasRail ? (isLocked ? 'Tap to unlock' : 'Lock') : isLocked ? 'Unlock' : ''}
                  spoken={isLocked ? 'Unlock the dash' : 'Lock the dash'}
                />
              </Touch>
            )}
            {!hasRail && !isLocked && (
              <IconButton label="Settings" icon={Settings} onPress={() => openScreen('Settings')} style={styles.cog} />
            )}
          </ConnectionBar>
          <View role="main" style={styles.fill}>
            {!hasOpenSheet && banners}
            <View style={styles.fill}>
              {children}
              <FromFeatures slot="Overlay" />
              {!hasOpenSheet && <Toasts edge="bottom" />}
            </View>
          </View>
          {!hasRail && !isLocked && <TabBar />}
        </View>
      </SafeAreaView>
    </BannersContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  lock: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', minWidth: touch.least },
  cog: { marginHorizontal: -space.s },
});
