import { countOf } from '@rtd/core/channels/numbers';
import type { choicesFor, Facet } from '@rtd/core/season/filters';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet } from 'react-native';
import { useFilter } from '../../season/useFilter';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Select } from '../../ui/Select';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface FiltersProps {
  choices: ReturnType<typeof choicesFor>;
  /** How many sessions are left. */
  count: number;
}

function FilterFields({ choices }: Pick<FiltersProps, 'choices'>) {
  const { filter, setFilter } = useFilter();
  return choices.map(({ facet, counts }) => (
    <Select
      key={facet}
      label={facet}
      placeholder={filter[facet]}
      value={filter[facet]}
      options={[
        { value: undefined, label: 'All' },
        ...counts.map(([name, count]) => ({ value: name, label: name, detail: countOf(count, 'session') })),
      ]}
      onChange={(name) => setFilter({ ...filter, [facet]: name })}
    />
  ));
}

export function FilterSheet({ choices, count, onClose }: FiltersProps & { onClose(): void }) {
  return (
    <Sheet
      title="Filter"
      onClose={onClose}
      footer={<Button kind="filled" label={`Show ${countOf(count, 'session')}`} onPress={onClose} />}
    >
      <FilterFields choices={choices} />
    </Sheet>
  );
}

export function FilterPanel({ choices, count }: FiltersProps) {
  return (
    <ScrollView style={styles.side}>
      <Panel
        role="region"
        aria-label="Filter"
        title="Filter"
        gap="m"
        aside={<Text kind="small">{countOf(count, 'session')}</Text>}
      >
        <FilterFields choices={choices} />
      </Panel>
    </ScrollView>
  );
}

/** Each is taken off with a tap. */
export function FiltersInUse() {
  const { filter, setFilter } = useFilter();
  const facets = (Object.keys(filter) as Facet[]).filter((facet) => filter[facet] !== undefined);
  return facets.map((facet) => (
    <Button
      key={facet}
      kind="plain"
      icon={X}
      label={filter[facet]!}
      aria-label={`Stop filtering by ${filter[facet]}`}
      onPress={() => setFilter({ ...filter, [facet]: undefined })}
    />
  ));
}

const styles = StyleSheet.create({
  side: { flexGrow: 0, width: 232 },
});
