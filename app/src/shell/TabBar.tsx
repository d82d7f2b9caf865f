import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { View } from 'react-native';
import { inView, useRouter, type TabName } from '../navigation/routes';
import { useLive } from '../state/live';
import { Icon, type Glyph } from '../ui/Icon';
import { Text } from '../ui/Text';
import { themedStyles } from '../ui/theme';
import { fonts } from '../ui/tokens';
import { Touch } from '../ui/Touch';

const TABS: { name: TabName | 'Settings'; icon: Glyph; note?: string }[] = [
  { name: 'Dashboard', icon: Gauge },
  { name: 'Track', icon: Route },
  { name: 'Analysis', icon: ChartLine, note: 'Beta' },
  { name: 'Setup', icon: SlidersHorizontal },
  { name: 'Settings', icon: Settings },
];

/** The bar of a narrow window leaves Settings to the connection bar. */
export function TabBar({ isRail }: { isRail?: boolean }) {
  const { openScreen, openTab } = useRouter();
  const styles = useStyles();
  const { section } = useLive(inView.get);
  return (
    <View role="navigation" style={isRail && styles.side}>
      <View role="tablist" style={isRail ? styles.rail : styles.bar}>
        {TABS.slice(0, isRail ? undefined : -1).map(({ name, icon, note }) => {
          const isChosen = name === section;
          const tone = isChosen ? 'accent' : 'muted';
          return (
            <Touch
              key={name}
              role="tab"
              aria-selected={isChosen}
              onPress={() => (name === 'Settings' ? openScreen(name) : openTab(name))}
              style={[
                styles.tab,
                isRail && [styles.railTab, isChosen && styles.chosen, name === 'Settings' && styles.last],
              ]}
            >
              {isChosen && <View style={isRail ? styles.railMark : styles.barMark} />}
              <Icon glyph={icon} tone={tone} size={24} />
              <Text kind="small" tone={tone} allowFontScaling={false} style={styles.name}>
                {name}
              </Text>
              {note && (
                <Text kind="small" allowFontScaling={false} style={[styles.name, styles.note]}>
                  {note}
                </Text>
              )}
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { flexDirection: 'row', height: 60, backgroundColor: theme.surface, borderTopWidth: 1, borderColor: theme.line },
  side: { width: 80 },
  rail: { flex: 1, backgroundColor: theme.surface },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  railTab: { maxHeight: 72 },
  chosen: { backgroundColor: theme.raised },
  last: { marginTop: 'auto' },
  barMark: { position: 'absolute', top: -1, width: 48, height: 3, backgroundColor: theme.accent },
  railMark: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 3, backgroundColor: theme.accent },
  name: { fontFamily: fonts.semiBold, fontSize: 12 },
  note: { position: 'absolute', top: 2, left: '50%', marginLeft: 12 },
}));
