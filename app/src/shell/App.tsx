import { TitilliumWeb_400Regular } from '@expo-google-fonts/titillium-web/400Regular';
import { TitilliumWeb_600SemiBold } from '@expo-google-fonts/titillium-web/600SemiBold';
import { TitilliumWeb_700Bold } from '@expo-google-fonts/titillium-web/700Bold';
import { TitilliumWeb_700Bold_Italic } from '@expo-google-fonts/titillium-web/700Bold_Italic';
import type { Watched } from '@rtd/core/base/watched';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import AppWindow from 'lucide-react-native/icons/app-window';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { FeaturesContext } from '../navigation/feature';
import { OpenInAnotherTab } from '../platform/onlyTab';
import type { Services } from '../platform/ports/services';
import { CockpitContext, PreferencesContext, ServicesContext, useServices } from '../state/contexts';
import { useWatched } from '../state/useWatched';
import { EmptyState, Failure, Loading } from '../ui/EmptyState';
import { DrawingFaultContext, Fenced } from '../ui/Fenced';
import { THEMES } from '../ui/tokens';
import { PitWallApp } from '../wall/viewer/PitWallApp';
import { FirstRun } from '../wizard/FirstRun';
import { FEATURES } from './features';
import type { Launch } from './launch';
import { Navigation } from './Navigation';
import { Themed } from './Themed';

const FONTS = { TitilliumWeb_400Regular, TitilliumWeb_600SemiBold, TitilliumWeb_700Bold, TitilliumWeb_700Bold_Italic };

export function App({ services, launched }: { services: Services; launched: Watched<Launch> }) {
  const launch = useWatched(launched);
  const [hasFonts, fontError] = useFonts(FONTS);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: THEMES.dark.bg }}>
      <SafeAreaProvider>
        <ServicesContext value={services}>{(hasFonts || fontError) && <Launched launch={launch} />}</ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Launched({ launch }: { launch: Launch }) {
  const { restart } = useServices();
  if (launch.phase === 'starting') return <Loading label="Starting" />;
  if (launch.phase === 'failed') {
    return launch.error instanceof OpenInAnotherTab ? (
      <EmptyState icon={AppWindow} title="Open in another tab" detail={launch.error.message} />
    ) : (
      <Failure title="Your data could not be opened" error={launch.error} onRetry={restart} />
    );
  }
  return (
    <PreferencesContext value={launch.preferences}>
      <QueryClientProvider client={launch.queries}>
        <Themed>{launch.phase === 'wall' ? <PitWallApp url={launch.url} /> : <InCar {...launch} />}</Themed>
      </QueryClientProvider>
    </PreferencesContext>
  );
}

function InCar({ cockpit, store }: Extract<Launch, { phase: 'car' }>) {
  return (
    <CockpitContext value={cockpit}>
      <Provider store={store}>
        <FeaturesContext value={FEATURES}>
          <DrawingFaultContext value={cockpit.faults.in('drawing')}>
            <Fenced>
              <FirstRun>
                <Navigation />
              </FirstRun>
            </Fenced>
          </DrawingFaultContext>
        </FeaturesContext>
      </Provider>
    </CockpitContext>
  );
}
