import { Screen } from '../ui/Screen';

export function AnalysisScreen() {
  return <Screen title="Analysis" />;
}
