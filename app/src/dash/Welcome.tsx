import type { ReadyMadeId } from '@rtd/core/dash/readyMade';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { Screen } from '../ui/Screen';
import { useWindowClass } from '../ui/useWindowClass';
import { CreateFromChannels, Gallery } from './screens/Gallery';

/** The dash before it has any screens. */
export function Welcome() {
  const { dash } = useCockpit();
  const isHeard = useLive((state) => state.measuredChannels.length > 0);
  const isCompact = useWindowClass().size === 'compact';
  const add = (id: ReadyMadeId) => dash.add(dash.readyMade(id));
  const fromChannels = <CreateFromChannels onAdd={add} />;
  return (
    <Screen
      title="Pick your dash"
      subtitle={isHeard ? 'Each is fitted to your car. Add more later.' : 'It fits itself once the car sends data.'}
      actions={!isCompact && fromChannels}
    >
      {isCompact && fromChannels}
      <Gallery onAdd={add} />
    </Screen>
  );
}
