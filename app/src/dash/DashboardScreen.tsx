import { Screen } from '../ui/Screen';

export function DashboardScreen() {
  return <Screen title="Dashboard" />;
}
