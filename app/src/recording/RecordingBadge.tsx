import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleOff from 'lucide-react-native/icons/circle-off';
import { useLive } from '../state/live';
import { Badge } from '../ui/Badge';

export function RecordingBadge() {
  const { session, isBlocked } = useLive((state) => state.recorder);
  const hasStorage = useLive((state) => state.storage.phase === 'open');
  if (isBlocked || !hasStorage) return <Badge icon={CircleOff} tone="warn" label="No rec" spoken="Not recording" />;
  return session && <Badge icon={CircleDot} tone="bad" label="Rec" spoken="Recording" />;
}
