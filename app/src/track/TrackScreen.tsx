import { Screen } from '../ui/Screen';

export function TrackScreen() {
  return <Screen title="Track" />;
}
