import {
  formatValue,
  LONGEST_TEXT,
  MOST_OWN_FIELDS,
  ownField,
  ownFieldsPreference,
  ownNameOf,
  type OwnField,
} from '@rtd/core/setupSheet/fields';
import { ownDial, stepped, storedFrom, textOn } from '@rtd/core/setupSheet/keypad';
import { numberIn, type Said, type SetupSheet } from '@rtd/core/setupSheet/sheet';
import { unionBy } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { usePreference } from '../state/preferences';
import { useToasts } from '../state/toasts';
import { Button, IconButton } from '../ui/Button';
import { DraftSheet } from '../ui/DraftSheet';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Segmented } from '../ui/Segmented';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { themedStyles } from '../ui/theme';
import { touch } from '../ui/tokens';
import { Touch } from '../ui/Touch';
import type { Keying } from './KeypadSheet';
import { sourceOf, toneOf, useSheetUnits } from './lines';

const STEPS = [
  { value: 1, label: 'Whole' },
  { value: 0.1, label: 'Tenths' },
  { value: null, label: 'Words' },
];

interface OwnFieldsProps {
  sheet: SetupSheet;
  onEnter(said: Said[]): Promise<unknown>;
  onKey(keying: Keying): void;
}

export function OwnFieldsPanel(props: OwnFieldsProps) {
  const [listed] = usePreference(ownFieldsPreference);
  const [isEditing, setEditing] = useState(false);
  // A sheet keeps what was written on it, though the car no longer lists that field.
  const written = Object.entries(props.sheet).flatMap(([field, line]): OwnField[] => {
    const name = ownNameOf(field);
    const isShown = name && line && line.value !== null && (line.source === 'entered' || listed.length === 0);
    return isShown ? [{ name, step: typeof line.value === 'number' ? 1 : null }] : [];
  });
  const fields = unionBy(listed, written, ({ name }) => name);
  return (
    <Panel
      title="Your own fields"
      aside={
        <Button
          kind="plain"
          label={listed.length > 0 ? 'Edit fields' : 'Add a field'}
          onPress={() => setEditing(true)}
        />
      }
    >
      {fields.length === 0 && (
        <Text kind="small">Dampers, anti-roll bars, wing, camber or gearing: whatever you change on this car.</Text>
      )}
      {fields.map(({ name, step }) =>
        step === null ? (
          <Words key={name} name={name} {...props} />
        ) : (
          <Stepper key={name} {...{ name, step }} {...props} />
        ),
      )}
      {isEditing && <FieldsSheet onClose={() => setEditing(false)} />}
    </Panel>
  );
}

function Stepper({ name, step, sheet, onEnter, onKey }: OwnFieldsProps & { name: string; step: number }) {
  const styles = useStyles();
  const dial = ownDial(name, step);
  const line = sheet[dial.field];
  const shown = formatValue(dial.field, line?.value, useSheetUnits());
  const move = (steps: number) => () =>
    onEnter([
      { field: dial.field, value: storedFrom(stepped(textOn(dial, numberIn(sheet, dial.field)), steps, dial), dial) },
    ]);
  return (
    <Row gap="xs">
      <Stack gap={0} fill>
        <Text kind="strong">{name}</Text>
        {sourceOf(line) ? <Text kind="small">{sourceOf(line)}</Text> : null}
      </Stack>
      <IconButton label={`${name}: less`} icon={Minus} tone="text" repeats onPress={move(-1)} style={styles.step} />
      <Touch
        aria-label={`${name}: ${shown}`}
        onPress={() => onKey({ title: name, dials: [dial] })}
        style={styles.value}
      >
        <Text kind="value" tone={toneOf(line)}>
          {shown}
        </Text>
      </Touch>
      <IconButton label={`${name}: more`} icon={Plus} tone="text" repeats onPress={move(1)} style={styles.step} />
    </Row>
  );
}

function Words({ name, sheet, onEnter }: OwnFieldsProps & { name: string }) {
  const { toastFailure } = useToasts();
  const [typed, setTyped] = useState<string>();
  const field = ownField(name);
  const save = (text: string) =>
    void onEnter([{ field, value: text.trim() || null }]).then(() => setTyped(undefined), toastFailure);
  return (
    <TextField
      label={name}
      help={sourceOf(sheet[field])}
      maxLength={LONGEST_TEXT}
      value={typed ?? String(sheet[field]?.value ?? '')}
      onType={setTyped}
      onChange={save}
    />
  );
}

function FieldsSheet({ onClose }: { onClose(): void }) {
  const [fields, setFields] = usePreference(ownFieldsPreference);
  const [draft, setDraft] = useState<OwnField>({ name: '', step: 1 });
  const name = draft.name.trim();
  const isTaken = fields.some((field) => field.name === name);
  const error = isTaken
    ? 'There is such a field already.'
    : fields.length >= MOST_OWN_FIELDS
      ? `A car has ${MOST_OWN_FIELDS} fields at most.`
      : undefined;
  return (
    <DraftSheet
      title="Your own fields"
      saveLabel="Add"
      isChanged={name !== ''}
      canSave={name !== '' && !error}
      onSave={() => setFields([...fields, { ...draft, name }])}
      onClose={onClose}
    >
      <TextField
        label="New field"
        placeholder="Rear rebound"
        maxLength={LONGEST_TEXT}
        error={error}
        value={draft.name}
        onChange={(text) => setDraft({ ...draft, name: text })}
      />
      <Segmented label="Holds" options={STEPS} value={draft.step} onChange={(step) => setDraft({ ...draft, step })} />
      {fields.map((field) => (
        <ListRow
          key={field.name}
          title={field.name}
          trailing={
            <IconButton
              label={`Remove ${field.name}`}
              icon={Trash}
              onPress={() => setFields(fields.filter((other) => other !== field))}
            />
          }
        />
      ))}
    </DraftSheet>
  );
}

const useStyles = themedStyles((theme) => ({
  step: { backgroundColor: theme.raised },
  value: { minWidth: touch.glove, minHeight: touch.finger, alignItems: 'center', justifyContent: 'center' },
}));
