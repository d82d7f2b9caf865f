import { useUnsent } from '../../state/shared';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/stacks';
import { TextField } from '../../ui/TextField';

interface NameAdderProps {
  label: string;
  action: string;
  /** Why this name cannot be added, if it cannot. */
  refuse(name: string): string | undefined;
  onAdd(name: string): unknown;
}

export function NameAdder({ label, action, refuse, onAdd }: NameAdderProps) {
  const [typed, setTyped] = useUnsent(label, '');
  const name = typed.trim();
  const error = name ? refuse(name) : undefined;
  function add() {
    if (!name || error) return;
    onAdd(name);
    setTyped('');
  }
  return (
    <Field label={label} error={error}>
      <Row>
        <TextField
          label={label}
          hideLabel
          fill
          maxLength={30}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={add}
        />
        <Button label={action} disabled={!name || Boolean(error)} onPress={add} />
      </Row>
    </Field>
  );
}
