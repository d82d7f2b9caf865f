import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  getStateFromPath,
  NavigationContainer,
  useIsFocused,
  useNavigation,
  type LinkingOptions,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { findKey } from 'es-toolkit';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { AnalysisScreen } from '../analysis/AnalysisScreen';
import { DashboardScreen } from '../dash/DashboardScreen';
import { inView, isDashInView, useRouter, type RouteList, type TabName } from '../navigation/routes';
import { withSteps } from '../navigation/steps';
import { SetupScreen } from '../setup/SetupScreen';
import { useLiveStore } from '../state/live';
import { hasNoSource } from '../state/sources';
import { TrackScreen } from '../timing/tab/TrackScreen';
import { Fenced } from '../ui/Fenced';
import { HoldScreenContext, type HoldScreen } from '../ui/layers';
import { BackContext } from '../ui/Screen';
import { useTheme } from '../ui/theme';
import { FEATURES } from './features';
import { Frame } from './Frame';

const Stack = createNativeStackNavigator<RouteList>();
const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

const SCREENS = FEATURES.flatMap(({ screens = [] }) => screens);

const TAB_PATHS = { Dashboard: '', Track: 'track', Analysis: 'analysis', Setup: 'setup' };

const linking: LinkingOptions<RouteList> = {
  prefixes: ['racetelemetry://'],
  // A screen opened by its address lies on the tab that the address starts with. A link's laps lie on Analysis.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const first = /\w+/.exec(path)?.[0];
    const tab = first === 'laps' ? 'Analysis' : findKey(TAB_PATHS, (start) => start === first);
    if (!tab || !state?.routes[1]) return state;
    return { index: 1, routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, state.routes[1]] };
  },
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_PATHS },
      ...Object.fromEntries(SCREENS.map(({ name, path }) => [name, path])),
    },
  },
};

function viewOf({ routes: [tabs, ...above] }: NavigationState) {
  const tab = tabs.state?.routes[tabs.state.index ?? 0].name ?? 'Dashboard';
  const inSettings = above.some(({ name }) => SCREENS.find((each) => each.name === name)?.path.startsWith('settings'));
  return { screen: above.at(-1)?.name ?? tab, section: inSettings ? 'Settings' : tab };
}

export function Navigation() {
  const background = useTheme().bg;
  const { container, openTab } = useRouter();
  const { dispatch, getState } = useLiveStore();
  const noteView = () => dispatch(inView.set(viewOf(container.getRootState()!)));

  function begin() {
    noteView();
    if (isDashInView(getState()) && hasNoSource(getState())) openTab('Analysis');
  }

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={{ ...DarkTheme, colors: { ...DarkTheme.colors, background } }}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · Race Telemetry Dashboard` }}
      onReady={begin}
      onStateChange={noteView}
    >
      <Frame>
        <Stack.Navigator UNSTABLE_router={withSteps} screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {SCREENS.map(({ name, title, component }) => (
            <Stack.Screen key={name} name={name} component={component} options={{ title }} layout={onTopOfTabs} />
          ))}
        </Stack.Navigator>
      </Frame>
    </NavigationContainer>
  );
}

const onTopOfTabs = ({ children }: { children: ReactNode }) => <OnTopOfTabs>{children}</OnTopOfTabs>;

function OnTopOfTabs({ children }: { children: ReactNode }) {
  const { goBack } = useRouter();
  const navigation = useNavigation();
  const hold = useCallback<HoldScreen>(
    (onTry) =>
      navigation.addListener('beforeRemove', (event) => {
        event.preventDefault();
        onTry(() => navigation.dispatch(event.data.action));
      }),
    [navigation],
  );
  return (
    <BackContext value={goBack}>
      <HoldScreenContext value={hold}>
        <Fenced>{children}</Fenced>
      </HoldScreenContext>
    </BackContext>
  );
}

/** The Frame draws the tab bar, so that it stays in view on every screen. */
function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Track" component={TrackScreen} />
      <Tab.Screen name="Analysis" component={AnalysisScreen} />
      <Tab.Screen name="Setup" component={SetupScreen} />
    </Tab.Navigator>
  );
}

/** A tab out of view keeps its state, but is neither drawn nor reached by the keyboard. */
function TabPage({ children }: { children: ReactNode }) {
  return (
    <View style={{ flex: 1, display: useIsFocused() ? 'flex' : 'none' }}>
      <Fenced>{children}</Fenced>
    </View>
  );
}
