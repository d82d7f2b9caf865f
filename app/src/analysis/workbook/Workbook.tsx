import { axisPreference } from '@rtd/core/analysis/choices';
import truncate from 'es-toolkit/compat/truncate';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Layers from 'lucide-react-native/icons/layers';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ArrangeBar } from '../../panels/ArrangeBar';
import { Panels } from '../../panels/Panels';
import { usePreference } from '../../state/preferences';
import { Button, IconButton } from '../../ui/Button';
import { Segmented } from '../../ui/Segmented';
import { Row } from '../../ui/stacks';
import { space } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { useScene } from '../chart/scene';
import { ChartTools } from '../chart/tools';
import { CATALOGUE } from './catalogue';
import { useWorkbookKeys } from './keys';
import { KeysSheet } from './KeysSheet';
import type { OpenSession } from './kind';
import { SheetsSheet } from './SheetsSheet';
import type { Sheets } from './useSheets';

interface WorkbookProps {
  sheets: Sheets;
  subject: OpenSession;
  /** The panel that has the page to itself. */
  aloneId?: string;
  /** The panels still show other laps than those asked for. */
  isBehind: boolean;
}

/** The open sheet's panels, under the way to the other sheets. It fills its parent. */
export function Workbook({ sheets, subject, aloneId, isBehind }: WorkbookProps) {
  const { all, sheet, isOneAtATime, isMaximised } = sheets;
  const scene = useScene();
  const { isShort } = useWindowClass();
  const [axis, setAxis] = usePreference(axisPreference);
  const [isArranging, setArranging] = useState(false);
  const [dialog, setDialog] = useState<'sheets' | 'keys'>();
  const [close, listKeys, listSheets] = [
    () => setDialog(undefined),
    () => setDialog('keys'),
    () => setDialog('sheets'),
  ];
  const swapAxis = () => setAxis(axis === 'time' ? 'distance' : 'time');
  const onView = useWorkbookKeys({ scene, subject, sheets, swapAxis, isArranging, setArranging, listKeys });
  const arranging = { catalogue: CATALOGUE, layout: sheet.layout, onChange: sheets.setLayout };

  const tabs = (
    <Row gap={0} style={styles.tabs}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Segmented
          label="Sheet"
          hideLabel
          options={all.map(({ id, name }) => ({ value: id, label: name }))}
          value={sheet.id}
          onChange={sheets.open}
        />
      </ScrollView>
      <Button kind="plain" label="Sheets" icon={Layers} onPress={listSheets} />
      <Button kind="plain" label="Arrange" icon={LayoutDashboard} onPress={() => setArranging(true)} />
      <IconButton label="Keys" icon={Keyboard} onPress={listKeys} />
    </Row>
  );
  const sheetButton = (
    <Button
      kind="plain"
      icon={ChevronDown}
      label={truncate(sheet.name, { length: 10, omission: '…' })}
      aria-label={`Sheet: ${sheet.name}`}
      style={styles.sheetButton}
      onPress={listSheets}
    />
  );
  return (
    <View ref={onView} aria-busy={isBehind} style={[styles.workbook, isBehind && styles.behind]}>
      {isArranging ? (
        <View style={styles.arrangeBar}>
          <ArrangeBar {...arranging} onDone={() => setArranging(false)} />
        </View>
      ) : (
        !isOneAtATime && !isMaximised && tabs
      )}
      <Panels
        key={sheet.id}
        {...{ ...arranging, subject, isArranging }}
        maximisedId={isArranging && isOneAtATime ? undefined : aloneId}
        onMaximise={sheets.showPanel}
        onPhone="oneAtATime"
        beforeTabs={sheetButton}
        afterTabs={isShort && <ChartTools />}
      />
      {dialog === 'keys' && <KeysSheet onClose={close} />}
      {dialog === 'sheets' && (
        <SheetsSheet sheets={sheets} onArrange={() => setArranging(true)} onListKeys={listKeys} onClose={close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  workbook: { flex: 1 },
  behind: { opacity: 0.5 },
  tabs: { marginTop: -space.xs },
  arrangeBar: { marginBottom: space.s },
  sheetButton: { gap: space.xs, paddingLeft: 0 },
});
