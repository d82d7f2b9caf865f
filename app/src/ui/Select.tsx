import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { ChoiceProps } from './Segmented';
import { Sheet } from './Sheet';
import { Row, Stack } from './stacks';
import { Text } from './Text';
import { TextField, useControlStyles } from './TextField';
import { Touch } from './Touch';

const SEARCH_FROM = 12;

/** One of many choices, picked from a sheet. */
export function Select<T>(props: ChoiceProps<T> & { placeholder?: string; fill?: boolean }) {
  const { options, value, placeholder = 'Choose' } = props;
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <SelectBox {...props} shown={chosen?.label ?? placeholder} isBlank={!chosen} onPress={() => setOpen(true)} />
      {isOpen && <ChoiceSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

interface SelectBoxProps extends FieldProps {
  shown: string;
  isBlank?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** The closed face of a choice, for one that has a sheet of its own. */
export function SelectBox({ shown, isBlank, disabled, onPress, ...field }: SelectBoxProps) {
  return (
    <Field {...field}>
      <Touch aria-label={`${field.label}: ${shown}`} disabled={disabled} onPress={onPress}>
        <Row style={useControlStyles().box}>
          <Text kind="strong" tone={isBlank ? 'muted' : 'text'} numberOfLines={1} fill>
            {shown}
          </Text>
          <Icon glyph={ChevronDown} tone="muted" />
        </Row>
      </Touch>
    </Field>
  );
}

export function ChoiceSheet<T>({ label, options, value, onChange, onClose }: ChoiceProps<T> & { onClose(): void }) {
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const found = options.filter((option) => `${option.label} ${option.detail ?? ''}`.toLowerCase().includes(wanted));
  return (
    <Sheet title={label} onClose={onClose}>
      {options.length >= SEARCH_FROM && (
        <TextField label="Search" hideLabel placeholder="Search" icon={Search} value={search} onChange={setSearch} />
      )}
      <Stack role="radiogroup" aria-label={label} gap={0}>
        {found.map((option, index) => (
          <ListRow
            key={index}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            detail={option.detail}
            trailing={option.value === value && <Icon glyph={Check} tone="accent" />}
            onPress={() => {
              onClose();
              return onChange(option.value);
            }}
          />
        ))}
      </Stack>
      {found.length === 0 && <Text tone="muted">Nothing matches.</Text>}
    </Sheet>
  );
}
