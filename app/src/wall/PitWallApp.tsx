import { Screen } from '../ui/Screen';

export function PitWallApp(_props: { url: string }) {
  return <Screen title="Pit wall" />;
}
