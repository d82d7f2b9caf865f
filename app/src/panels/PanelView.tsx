import type { PanelOptions, PlacedPanel } from '@rtd/core/panels/layout';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../ui/Button';
import { Fenced } from '../ui/Fenced';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { touch } from '../ui/tokens';
import { optionsOf, type PanelKind } from './kind';

/** A panel of a layout, with all that it takes to draw and change it. */
export interface ShownPanel<Subject> {
  placed: PlacedPanel;
  /** Absent if a newer app added it. */
  kind?: PanelKind<Subject>;
  title: string;
  subject: Subject;
  isMaximised: boolean;
  onOptions(options: PanelOptions): unknown;
  /** Absent where it has the whole page anyway. */
  onToggleMaximised?(): void;
  onRemove(): unknown;
}

export function PanelView<Subject>({ panel }: { panel: ShownPanel<Subject> }) {
  const { kind, placed, title, subject, onOptions } = panel;
  const options = useMemo(() => kind && optionsOf(kind, placed.options), [kind, placed.options]);
  if (!kind || !options) return <Blank title={title} detail="It needs a newer version of the app." />;
  return (
    <Fenced
      fallback={(retry) => (
        <Blank title={title} detail="This panel failed.">
          <Button label="Try again" onPress={retry} />
        </Blank>
      )}
    >
      <kind.View subject={subject} options={options} onOptions={onOptions} controls={<Controls panel={panel} />} />
    </Fenced>
  );
}

function Blank({ title, detail, children }: { title: string; detail: string; children?: ReactNode }) {
  return (
    <Panel title={title} style={styles.blank}>
      <Text tone="muted">{detail}</Text>
      {children}
    </Panel>
  );
}

export function Controls<Subject>({ panel }: { panel: ShownPanel<Subject> }) {
  const { kind, placed, title, subject, isMaximised, onOptions, onToggleMaximised } = panel;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {kind?.OptionsSheet && (
        <IconButton
          label={`Options for ${title}`}
          icon={SlidersHorizontal}
          onPress={() => setOpen(true)}
          style={CONTROL}
        />
      )}
      {onToggleMaximised && (
        <IconButton
          label={`${isMaximised ? 'Restore' : 'Maximise'} ${title}`}
          icon={isMaximised ? Minimize2 : Maximize2}
          onPress={onToggleMaximised}
          style={CONTROL}
        />
      )}
      {isOpen && kind?.OptionsSheet && (
        <kind.OptionsSheet
          subject={subject}
          options={optionsOf(kind, placed.options)}
          onOptions={onOptions}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export const CONTROL = { width: touch.least, height: touch.least };

const styles = StyleSheet.create({ blank: { flexGrow: 1 } });
