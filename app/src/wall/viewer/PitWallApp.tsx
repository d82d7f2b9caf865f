import type { PitWall } from '@rtd/core/wall/viewer/pitWall';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useLive } from '../../state/live';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { KeepAwake } from '../../ui/KeepAwake';
import { LinkPage } from '../../ui/LinkPage';
import { WallContext } from './context';
import { Wall } from './Wall';

/** What a crew or viewer link opens. It has no database or cockpit. A link that is not whole gives no wall. */
export function PitWallApp({ wall }: { wall: PitWall | null }) {
  return (
    <LinkPage>
      {wall ? (
        <WallContext value={wall}>
          <KeepAwake />
          <Connected />
        </WallContext>
      ) : (
        <EmptyState
          icon={Link2Off}
          tone="warn"
          title="This link is not whole"
          detail="Ask the team to send it again, or scan its QR code."
        />
      )}
    </LinkPage>
  );
}

function Connected() {
  const { phase, problem, team } = useLive(({ pitWall }) => pitWall);
  if (team) return <Wall team={team} />;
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
