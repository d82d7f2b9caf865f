import { removePanel, setPanelOptions, type Layout } from '@rtd/core/panels/layout';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { Segmented } from '../ui/Segmented';
import { Row, Stack } from '../ui/stacks';
import { useSize } from '../ui/useSize';
import { useWindowClass, type WindowClass } from '../ui/useWindowClass';
import { AddPanel } from './ArrangeBar';
import { titleOf, type Catalogue } from './kind';
import { PanelGrid } from './PanelGrid';
import { PanelView, type ShownPanel } from './PanelView';

interface PanelsProps<Subject> {
  catalogue: Catalogue<Subject>;
  subject: Subject;
  layout: Layout;
  onChange(layout: Layout): unknown;
  /** Shows each panel's handles. Put an `ArrangeBar` above meanwhile. */
  isArranging?: boolean;
  /** The panel that has the page to itself. The caller holds it, so that it can be in an address. */
  maximisedId?: string;
  onMaximise(id: string | undefined): void;
  onPhone: 'stacked' | 'oneAtATime';
  /** In the row that chooses which panel is shown. */
  beforeTabs?: ReactNode;
  afterTabs?: ReactNode;
}

export const showsOneAtATime = ({ size, isShort }: WindowClass) => size === 'compact' || isShort;

/** A page of panels. It fills its parent. */
export function Panels<Subject>(props: PanelsProps<Subject>) {
  const { catalogue, subject, layout, onChange, isArranging, maximisedId, onMaximise, onPhone } = props;
  const [size, onLayout] = useSize();
  const window = useWindowClass();
  const hasTabs = onPhone === 'oneAtATime' && !isArranging && showsOneAtATime(window);

  const titles = layout.map((placed) => titleOf(catalogue, placed, subject));
  const panels = layout.map((placed, index): ShownPanel<Subject> => {
    const namesakes = titles.slice(0, index).filter((title) => title === titles[index]).length;
    const isMaximised = placed.id === maximisedId;
    return {
      placed,
      kind: catalogue.get(placed.kind),
      title: namesakes > 0 ? `${titles[index]} ${namesakes + 1}` : titles[index],
      subject,
      isMaximised,
      onOptions: (options) => onChange(setPanelOptions(layout, placed.id, options)),
      onToggleMaximised: hasTabs ? undefined : () => onMaximise(isMaximised ? undefined : placed.id),
      onRemove: () => onChange(removePanel(layout, placed.id)),
    };
  });
  const alone = panels.find(({ isMaximised }) => isMaximised) ?? (hasTabs ? panels[0] : undefined);

  return (
    <Stack gap={0} fill onLayout={onLayout}>
      {hasTabs && (
        <Row gap={0}>
          {props.beforeTabs}
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <Segmented
              label="Panel"
              hideLabel
              options={panels.map(({ placed, title }) => ({ value: placed.id, label: title }))}
              value={alone?.placed.id}
              onChange={onMaximise}
            />
          </ScrollView>
          {props.afterTabs}
        </Row>
      )}
      {alone ? (
        <Alone key={alone.placed.id} panel={alone} />
      ) : panels.length > 0 ? (
        size && <PanelGrid panels={panels} size={size} isArranging={isArranging} onChange={onChange} />
      ) : (
        <EmptyState icon={LayoutDashboard} title="No panels" detail="Add the ones that you want to see.">
          {!isArranging && <AddPanel catalogue={catalogue} layout={layout} onChange={onChange} />}
        </EmptyState>
      )}
    </Stack>
  );
}

function Alone<Subject>({ panel }: { panel: ShownPanel<Subject> }) {
  const { fills, least } = panel.kind ?? {};
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grows}
    >
      <Stack gap={0} style={[styles.grows, fills && { height: least?.height ?? 0 }]}>
        <PanelView panel={panel} />
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grows: { flexGrow: 1 } });
