import { withRule } from '@rtd/core/alarms/fitting';
import type { Rule } from '@rtd/core/alarms/rule';
import { nextGauge } from '@rtd/core/dash/bindings';
import { withItem, withMoved, type DashScreen, type Gauge } from '@rtd/core/dash/screens';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useChannels } from '../../channels/ChannelSelect';
import { useNoStopScreen } from '../../race/stop/useRunningStop';
import { useLive } from '../../state/live';
import { useUnits } from '../../state/preferences';
import { useToasts } from '../../state/toasts';
import { Button, IconButton } from '../../ui/Button';
import { useWindowClass } from '../../ui/useWindowClass';
import { useFitted } from '../gauges/useFitted';
import { PageTabs } from '../screens/PageTabs';
import { EditGrid } from './EditGrid';
import { GaugeEditor } from './GaugeEditor';
import { ScreensSheet } from './ScreensSheet';
import { useEdits } from './useEdits';
import { openGaugeEdit } from './useGaugeDraft';

export function EditMode({ screen, onDone }: { screen: DashScreen; onDone(): void }) {
  const { toastFailure } = useToasts();
  const edits = useEdits();
  const channels = useChannels();
  const choice = useUnits();
  const dispatch = useDispatch();
  const edit = useLive(openGaugeEdit.get);
  const setEdited = (original: Gauge) => dispatch(openGaugeEdit.set({ screenId: screen.id, original }));
  const [showsScreens, setShowsScreens] = useState(false);
  const isCompact = useWindowClass().size === 'compact';
  useNoStopScreen();
  const { gauges } = screen;
  const fitted = useFitted(gauges);

  const setGauges = (next: Gauge[], rules: Rule[] = []) =>
    edits.change({
      screens: withItem(edits.screens, { ...screen, gauges: next }),
      rules: rules.reduce((all, rule) => withRule(all, rule, channels), edits.rules),
    });
  const without = (gone: Gauge) => gauges.filter((gauge) => gauge.id !== gone.id);

  const tools = [
    { label: 'Undo', icon: Undo2, repeats: true, disabled: !edits.canUndo, onPress: edits.undo },
    { label: 'Screens', icon: Layers, onPress: () => setShowsScreens(true) },
    { label: 'Add gauge', icon: Plus, onPress: () => setEdited(nextGauge(gauges, channels, choice)) },
  ];
  return (
    <>
      <PageTabs current={screen}>
        {tools.map((tool) =>
          isCompact ? (
            <IconButton key={tool.label} tone="accent" {...tool} />
          ) : (
            <Button key={tool.label} kind="plain" {...tool} />
          ),
        )}
        <Button kind="plain" label="Done" icon={Check} onPress={onDone} />
      </PageTabs>
      <EditGrid
        gauges={fitted}
        onEdit={setEdited}
        onRemove={(gauge) => setGauges(without(gauge))}
        onMove={(from, to) => setGauges(withMoved(gauges, from, to)).catch(toastFailure)}
      />
      {edit?.screenId === screen.id && (
        <GaugeEditor
          edit={edit}
          others={without(edit.original)}
          isNew={gauges.every((gauge) => gauge.id !== edit.original.id)}
          onSave={(gauge, rules) => setGauges(withItem(gauges, gauge), rules)}
          onClose={() => dispatch(openGaugeEdit.set(null))}
        />
      )}
      {showsScreens && <ScreensSheet edits={edits} onClose={() => setShowsScreens(false)} />}
    </>
  );
}
