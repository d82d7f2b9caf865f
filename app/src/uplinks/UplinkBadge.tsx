import type { UplinkPhase } from '@rtd/core/links/uplinkPhase';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radio from 'lucide-react-native/icons/radio';
import Server from 'lucide-react-native/icons/server';
import { useLive } from '../state/live';
import { Badge } from '../ui/Badge';
import { Chip } from '../ui/Chip';
import { useIsKeyRefused } from './refusals';

const LOOKS = {
  live: { label: 'Live', tone: 'good' },
  buffering: { label: 'Buffering', tone: 'warn' },
  off: { label: 'Off', tone: 'muted' },
} as const;

const WORST_FIRST = ['buffering', 'live', 'off'] as const;

/** One badge for Podium and the pit wall. */
export function UplinkBadge() {
  const phase = useLive(({ podium, wall }) =>
    WORST_FIRST.find((each) => each === podium.phase || each === wall.phase),
  )!;
  const isPositionHeldBack = useLive(({ podium, wall }) => podium.isPositionHeldBack || wall.isPositionHeldBack);
  const isFull = useLive(({ wall, teamLibrary }) => [wall, ...teamLibrary.teams].some((each) => each.isFull));
  const hasNoKey = useLive(({ podium }) => podium.obstacle === 'noKey');
  const keyProblem = useIsKeyRefused() ? 'Key refused' : hasNoKey && 'No key';
  return (
    <>
      <Badge icon={Radio} {...LOOKS[phase]} spoken={`Streaming: ${LOOKS[phase].label}`} />
      {keyProblem && <Badge icon={KeyRound} tone="bad" label={keyProblem} spoken={`Podium: ${keyProblem}`} />}
      {isPositionHeldBack && <Badge icon={MapPinOff} tone="muted" label="Private" spoken="Position is held back" />}
      {isFull && <Badge icon={Server} tone="warn" label="Full" spoken="The team’s space on the server is full" />}
    </>
  );
}

export function UplinkChip({ phase }: { phase: UplinkPhase }) {
  return <Chip {...LOOKS[phase]} />;
}
