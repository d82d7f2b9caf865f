import { addPanel, type Layout } from '@rtd/core/panels/layout';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { ChoiceSheet } from '../ui/Select';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { useWindowClass } from '../ui/useWindowClass';
import type { Catalogue } from './kind';

interface AddPanelProps<Subject> {
  catalogue: Catalogue<Subject>;
  layout: Layout;
  onChange(layout: Layout): unknown;
}

interface ArrangeBarProps<Subject> extends AddPanelProps<Subject> {
  onDone(): void;
  /** More buttons. */
  children?: ReactNode;
}

export function ArrangeBar<Subject>({ onDone, children, ...adding }: ArrangeBarProps<Subject>) {
  const hasKeys = useWindowClass().size === 'wide';
  return (
    <Row wrap justify="flex-end">
      {hasKeys && (
        <Text kind="small" fill>
          Drag a panel by its title, and resize it by its corner. Or Tab to either, and use the arrow keys.
        </Text>
      )}
      {children}
      <AddPanel {...adding} />
      <Button label="Done" kind="filled" onPress={onDone} />
    </Row>
  );
}

export function AddPanel<Subject>({ catalogue, layout, onChange }: AddPanelProps<Subject>) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="Add" aria-label="Add a panel" icon={Plus} onPress={() => setOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          label="Add a panel"
          options={[...catalogue].map(([value, { title, detail }]) => ({ value, label: title, detail }))}
          value=""
          onChange={(kind) => onChange(addPanel(layout, { kind, ...catalogue.get(kind)!.span }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
