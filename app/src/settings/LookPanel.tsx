import { usePreference } from '../state/preferences';
import { Panel } from '../ui/Panel';
import { Segmented } from '../ui/Segmented';
import { lookPreference } from '../ui/theme';
import { Toggle } from '../ui/Toggle';

const THEMES = [
  { value: 'dark', label: 'Dark' },
  { value: 'daylight', label: 'Daylight' },
  { value: 'night', label: 'Night' },
] as const;

export function LookPanel() {
  const [look, setLook] = usePreference(lookPreference);
  return (
    <Panel>
      <Segmented label="Theme" options={THEMES} value={look.theme} onChange={(theme) => setLook({ ...look, theme })} />
      <Toggle
        label="Colour-blind palette"
        help="Blue for gaining and orange for losing."
        value={look.colourBlind}
        onChange={(colourBlind) => setLook({ ...look, colourBlind })}
      />
    </Panel>
  );
}
