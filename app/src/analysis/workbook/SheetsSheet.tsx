import { LONGEST_NAME } from '@rtd/core/workbook/panelOptions';
import { sheetName } from '@rtd/core/workbook/sheets';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Row, Stack } from '../../ui/stacks';
import { TextField } from '../../ui/TextField';
import { useSavingField } from '../../ui/useSettingsForm';
import type { Sheets } from './useSheets';

interface SheetsSheetProps {
  sheets: Sheets;
  onArrange(): void;
  onListKeys(): void;
  onClose(): void;
}

/** Goes to another sheet, or names, copies, arranges or deletes the one that is open. */
export function SheetsSheet({ sheets, onArrange, onListKeys, onClose }: SheetsSheetProps) {
  const { all, sheet } = sheets;
  const closing = (deed: () => unknown) => () => {
    onClose();
    return deed();
  };
  const footer = (
    <>
      <Button label="New sheet" icon={Plus} onPress={() => sheets.add('New sheet', [])} />
      <Button kind="filled" label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Sheets" footer={footer} onClose={onClose}>
      <Stack role="radiogroup" aria-label="Open a sheet" gap={0}>
        {all.map(({ id, name }) => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === sheet.id}
            title={name}
            trailing={id === sheet.id && <Icon glyph={Check} tone="accent" />}
            onPress={closing(() => sheets.open(id))}
          />
        ))}
      </Stack>
      <NameField key={sheet.id} sheets={sheets} />
      <Row wrap>
        <Button label="Arrange panels" icon={LayoutDashboard} onPress={closing(onArrange)} />
        <Button label="Copy" icon={Copy} onPress={() => sheets.add(sheet.name, sheet.layout)} />
        {sheets.isKept && (
          <Button kind="danger" label={sheet.isReadyMade ? 'Reset' : 'Delete'} onPress={closing(sheets.remove)} />
        )}
        <Button kind="plain" label="Keys" icon={Keyboard} onPress={closing(onListKeys)} />
      </Row>
    </Sheet>
  );
}

function NameField({ sheets: { all, sheet, rename } }: { sheets: Sheets }) {
  const isFree = (wanted: string) => !all.some(({ id, name }) => id !== sheet.id && name === wanted);
  const schema = sheetName.refine(isFree, 'Another sheet has that name.');
  const field = useSavingField(schema, sheet.name, async (name) => rename(name));
  return <TextField label="Name" maxLength={LONGEST_NAME} {...field} />;
}
