import { countOf } from '@rtd/core/channels/numbers';
import type { JsonObject } from '@rtd/core/setup/json';
import { mappedAs } from '@rtd/core/setup/presets/presets';
import { entryListOf, type Section } from '@rtd/core/setup/section';
import { sortBy, xor } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import Search from 'lucide-react-native/icons/search';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useCockpit } from '../../state/contexts';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useWindowClass } from '../../ui/useWindowClass';
import { useOpenSetup } from '../opened/useOpenSetup';
import { useOpenPart } from '../parts/PartBrowser';

interface PickListProps {
  section: Section;
  title: string;
  subtitle: string;
  /** One without an entry cannot be picked, and its detail says why. */
  offers: { title: string; detail: string; entry?: JsonObject }[];
  onClose(): void;
  children?: ReactNode;
}

/** Picks several entries for one of the logger's lists. */
export function PickList({ section, offers, children, ...sheet }: PickListProps) {
  const { toast } = useToasts();
  const { setup } = useCockpit();
  const { draft, logger } = useOpenSetup();
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<number[]>([]);
  const open = useOpenPart();
  const isWide = useWindowClass().size === 'wide';
  const { key, noun, capacity } = section.list!;
  const list = draft[section.key];
  const count = entryListOf(section, list).length;
  const rows = useMemo(() => {
    const nameFor = mappedAs(entryListOf(section, list));
    return offers.map((offer, index) => {
      const name = offer.entry && nameFor(offer.entry);
      return name === undefined
        ? { ...offer, index }
        : { ...offer, index, entry: undefined, detail: `Already in the list, as ${name}.` };
    });
  }, [section, list, offers]);
  const room = capacity(logger.capabilities) - count - picked.length;
  const wanted = search.trim().toLowerCase();
  const found = rows.filter(({ title, detail }) => `${title} ${detail}`.toLowerCase().includes(wanted));
  const unpicked = found.flatMap(({ entry, index }) => (entry && !picked.includes(index) ? index : []));

  function add() {
    const added = offers.flatMap(({ entry }, index) => (entry && picked.includes(index) ? [entry] : []));
    setup.addEntries(section, added);
    sheet.onClose();
    toast(`${countOf(added.length, noun)} added at the end of the list, ready to write.`);
    if (isWide) open({ section, partPath: [key, count] });
  }

  return (
    <Sheet
      {...sheet}
      scroll={false}
      footer={
        <>
          <Text kind="small" tone={room < 0 ? 'bad' : 'muted'} fill>
            {room < 0 ? `${-room} too many` : `Room for ${room} more`}
          </Text>
          <Button
            kind="plain"
            label={unpicked.length ? 'All' : 'None'}
            onPress={() => setPicked(unpicked.length ? [...picked, ...unpicked] : [])}
          />
          <Button
            kind="filled"
            label={`Add ${countOf(picked.length, noun)}`}
            disabled={picked.length === 0 || room < 0}
            onPress={add}
          />
        </>
      }
    >
      <FlatList
        data={sortBy(found, [({ entry }) => !entry])}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ index }) => String(index)}
        ListHeaderComponent={
          <Stack>
            {children}
            <TextField
              label="Search"
              hideLabel
              placeholder="Search"
              icon={Search}
              value={search}
              onChange={setSearch}
            />
            {found.length === 0 && <Text tone="muted">Nothing matches.</Text>}
          </Stack>
        }
        renderItem={({ item: { entry, index, title, detail } }) =>
          entry ? (
            <ListRow
              {...{ title, detail }}
              role="checkbox"
              trailing={false}
              aria-checked={picked.includes(index)}
              icon={picked.includes(index) ? SquareCheck : Square}
              onPress={() => setPicked(xor(picked, [index]))}
            />
          ) : (
            <ListRow {...{ title, detail }} icon={Ban} tone="muted" />
          )
        }
      />
    </Sheet>
  );
}
