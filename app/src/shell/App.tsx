import { TitilliumWeb_400Regular } from '@expo-google-fonts/titillium-web/400Regular';
import { TitilliumWeb_600SemiBold } from '@expo-google-fonts/titillium-web/600SemiBold';
import { TitilliumWeb_700Bold } from '@expo-google-fonts/titillium-web/700Bold';
import { TitilliumWeb_700Bold_Italic } from '@expo-google-fonts/titillium-web/700Bold_Italic';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { FeaturesContext } from '../navigation/feature';
import { RouterContext } from '../navigation/routes';
import { OpenInAnotherTab } from '../platform/onlyTab';
import { LapLinkPage } from '../sharedLaps/LapLinkPage';
import { CockpitContext, ServicesContext, useServices } from '../state/contexts';
import { JoinPage } from '../team/links/JoinPage';
import { EmptyState, Failure, Loading } from '../ui/EmptyState';
import { DrawingFaultContext, Fenced } from '../ui/Fenced';
import { THEMES } from '../ui/tokens';
import { PitWallApp } from '../wall/viewer/PitWallApp';
import { FirstRun } from '../wizard/FirstRun';
import { FEATURES } from './features';
import type { Launch, Launching } from './launch';
import { Navigation } from './Navigation';
import { Themed } from './Themed';

const FONTS = { TitilliumWeb_400Regular, TitilliumWeb_600SemiBold, TitilliumWeb_700Bold, TitilliumWeb_700Bold_Italic };

export function App({ services, store, queries, router, launched }: Launching) {
  const [launch, setLaunch] = useState<Launch>({ phase: 'starting' });
  useEffect(() => void launched.then(setLaunch), [launched]);
  const [hasFonts, fontError] = useFonts(FONTS);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: THEMES.dark.bg }}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <Provider store={store}>
            <QueryClientProvider client={queries}>
              <RouterContext value={router}>
                {(hasFonts || fontError) && <Launched launch={launch} onLaunch={setLaunch} />}
              </RouterContext>
            </QueryClientProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Launched({ launch, onLaunch }: { launch: Launch; onLaunch(next: Launch): void }) {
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
    <Themed>
      {launch.phase === 'car' && <InCar {...launch} />}
      {launch.phase === 'wall' && <PitWallApp wall={launch.wall} />}
      {launch.phase === 'lapLink' && <LapLinkPage url={launch.url} enterApp={() => launch.enterApp().then(onLaunch)} />}
      {launch.phase === 'joinLink' && <JoinPage url={launch.url} enterApp={() => launch.enterApp().then(onLaunch)} />}
    </Themed>
  );
}

function InCar({ cockpit }: Extract<Launch, { phase: 'car' }>) {
  return (
    <CockpitContext value={cockpit}>
      <FeaturesContext value={FEATURES}>
        <DrawingFaultContext value={cockpit.faults.in('drawing')}>
          <Fenced>
            <FirstRun>
              <Navigation />
            </FirstRun>
          </Fenced>
        </DrawingFaultContext>
      </FeaturesContext>
    </CockpitContext>
  );
}
