import type { UplinkPhase } from '@rtd/core/links/uplinkPhase';
import Radio from 'lucide-react-native/icons/radio';
import { useLive } from '../state/live';
import { Badge } from '../ui/Badge';
import { Chip } from '../ui/Chip';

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
  return <Badge icon={Radio} {...LOOKS[phase]} spoken={`Streaming: ${LOOKS[phase].label}`} />;
}

export function UplinkChip({ phase }: { phase: UplinkPhase }) {
  return <Chip {...LOOKS[phase]} />;
}
