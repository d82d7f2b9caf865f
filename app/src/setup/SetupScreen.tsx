import { Screen } from '../ui/Screen';

export function SetupScreen() {
  return <Screen title="Setup" />;
}
