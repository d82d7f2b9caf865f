import { formatMeasure } from '@rtd/core/channels/display';
import { formatClock } from '@rtd/core/channels/numbers';
import { MOST_RULE_SETS, pitRulesPreference, ruleSetsPreference, type PitRules } from '@rtd/core/race/rules';
import { isEqual } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import { useCockpit } from '../../state/contexts';
import { usePreference, useUnits } from '../../state/preferences';
import { useToasts } from '../../state/toasts';
import { Button, IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { NameAdder } from './NameAdder';

export function RuleSetsPanel() {
  const { toast, toastFailure } = useToasts();
  const { preferences } = useCockpit();
  const units = useUnits();
  const [rules, setRules] = usePreference(pitRulesPreference);
  const [sets, setSets] = usePreference(ruleSetsPreference);
  const without = (name: string) => sets.filter((set) => set.name !== name);

  const describe = ({ targetStopS, laneLimitKmh }: PitRules) =>
    `${targetStopS ? `${formatClock(1000 * targetStopS)} required` : 'No required time'} · limit ${formatMeasure(laneLimitKmh, 'km/h', 0, units)}`;

  async function change(next: typeof sets, message: string) {
    await preferences.set(ruleSetsPreference, next);
    toast(message, { action: { label: 'Undo', onPress: () => setSets(sets) } });
  }

  return (
    <Panel title="Saved rules">
      {sets.map(({ name, rules: saved }) => (
        <ListRow
          key={name}
          title={name}
          detail={describe(saved)}
          trailing={
            <Row gap={0}>
              {isEqual(saved, rules) ? (
                <Chip label="In use" tone="accent" />
              ) : (
                <Button label="Use" aria-label={`Use ${name}`} onPress={() => setRules({ ...saved })} />
              )}
              <IconButton
                label={`Delete ${name}`}
                icon={Trash}
                onPress={() => change(without(name), `${name} deleted.`)}
              />
            </Row>
          }
        />
      ))}
      <NameAdder
        label="Name for these rules"
        action="Save"
        refuse={(name) =>
          without(name).length >= MOST_RULE_SETS ? `Up to ${MOST_RULE_SETS} can be saved.` : undefined
        }
        onAdd={(name) =>
          change([...without(name), { name, rules: preferences.get(pitRulesPreference) }], `${name} saved.`).catch(
            toastFailure,
          )
        }
      />
      <Text kind="small">No series’ rules are built in. Take the figures from your event’s regulations.</Text>
    </Panel>
  );
}
