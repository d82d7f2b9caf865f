import { createPitWall } from '@rtd/core/wall/viewer/pitWall';
import type { Credentials } from '@rtd/core/wall/wire/socket';
import { parseWallLink } from '@rtd/core/wall/wire/team';
import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '../../state/contexts';
import { useWatched } from '../../state/useWatched';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { useHasOpenSheet } from '../../ui/layers';
import { Toasts } from '../../ui/Toasts';
import { WallContext } from './context';
import { Wall } from './Wall';

/** What a crew or viewer link opens. It stores nothing, and has no cockpit. */
export function PitWallApp({ url }: { url: string }) {
  const credentials = parseWallLink(url);
  const hasOpenSheet = useHasOpenSheet();
  const { restart } = useServices();
  useEffect(() => {
    // A browser allows this only over HTTPS.
    activateKeepAwakeAsync().catch(noop);
    // A new link differs only after the #, so pasting it into this tab loads nothing by itself.
    window.addEventListener('hashchange', restart);
    return () => window.removeEventListener('hashchange', restart);
  }, [restart]);
  return (
    <SafeAreaView style={{ flex: 1 }}>
      {credentials ? (
        <Connected credentials={credentials} />
      ) : (
        <EmptyState
          icon={Link2Off}
          tone="warn"
          title="This link is not whole"
          detail="Ask the team to send it again, or scan its QR code."
        />
      )}
      {!hasOpenSheet && <Toasts edge="bottom" />}
    </SafeAreaView>
  );
}

function Connected({ credentials }: { credentials: Credentials }) {
  const services = useServices();
  const [wall] = useState(() => createPitWall(services, credentials));
  const { phase, problem, team } = useWatched(wall.state);
  useEffect(() => wall.connect(), [wall]);

  if (team) {
    return (
      <WallContext value={wall}>
        <Wall team={team} />
      </WallContext>
    );
  }
  if (phase === 'connecting') return <Loading label="Opening the pit wall" />;
  return phase === 'revoked' ? (
    <EmptyState icon={Link2Off} tone="warn" title="This link no longer works" detail="Ask the team for a new one." />
  ) : (
    <EmptyState
      icon={WifiOff}
      tone="warn"
      title="No answer from the server"
      detail={problem ?? 'Still trying. Check your signal.'}
    />
  );
}
