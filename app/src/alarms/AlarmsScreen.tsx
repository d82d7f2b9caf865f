import { fitRules, ruleFor, withRule, type Fitted } from '@rtd/core/alarms/fitting';
import { rulesPreference, type Rule } from '@rtd/core/alarms/rule';
import { suggestRules } from '@rtd/core/alarms/suggestions';
import { describeRule } from '@rtd/core/alarms/wording';
import type { Channel } from '@rtd/core/channels/channel';
import { absenceOf, channelLabel } from '@rtd/core/channels/labels';
import { unheardChannel } from '@rtd/core/dash/gauge';
import { useState, type ReactNode } from 'react';
import { ChannelSelect, useChannels } from '../channels/ChannelSelect';
import { useCockpit } from '../state/contexts';
import { usePreference, useUnits } from '../state/preferences';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { RuleEditor } from './RuleEditor';

export function AlarmsScreen() {
  const { alarms, readings, preferences } = useCockpit();
  const [rules] = usePreference(rulesPreference);
  const channels = useChannels();
  const choice = useUnits();
  const [edited, setEdited] = useState<Channel>();
  const isHeard = readings.measured.get().length > 0;
  const own = fitRules(rules, channels);
  const suggested = fitRules(suggestRules(channels, rules, choice), channels);
  const including = (rule: Rule) => withRule(preferences.get(rulesPreference), rule, channels);
  const save = (rule: Rule) => preferences.set(rulesPreference, including(rule));
  const accept = (rule: Rule) => preferences.suggest(rulesPreference, including(rule));

  function row(fitted: Fitted, action: (rule: Rule, channel: Channel, title: string) => ReactNode) {
    const { rule, channel: heard } = fitted;
    const channel = heard ?? { ...unheardChannel(rule.channel, rule.units), precision: 1 };
    const title = channelLabel(channel);
    const isGone = isHeard && !heard;
    return (
      <Row key={channel.name}>
        <ListRow
          title={isGone ? `${title} ${absenceOf(channel.name, channels)}` : title}
          tone={isGone ? 'warn' : undefined}
          detail={describeRule(rule, channel, choice)}
          onPress={own.includes(fitted) ? () => setEdited(channel) : undefined}
          style={{ flex: 1 }}
        />
        {action(rule, channel, title)}
      </Row>
    );
  }

  return (
    <Screen title="Alarms" subtitle="A rule watches its channel on every screen, with or without a gauge." narrow>
      <Panel title="Rules">
        {rules.length === 0 && <Text tone="muted">Nothing is being watched yet.</Text>}
        {own.map((fitted) =>
          row(fitted, (rule, channel, title) => (
            <Button label="Try" aria-label={`Try ${title}`} onPress={() => alarms.tryOut(rule, channel)} />
          )),
        )}
        <ChannelSelect label="Add a rule for" value={null} onChange={setEdited} />
        {!isHeard && <Text kind="small">The car’s channels and suggested rules appear once it sends data.</Text>}
      </Panel>
      {suggested.length > 0 && (
        <Panel title="Suggested for this car">
          {suggested.map((fitted) =>
            row(fitted, (rule, _channel, title) => (
              <Button label="Add" aria-label={`Add ${title}`} onPress={() => accept(rule)} />
            )),
          )}
          <Text kind="small">These are starting points. Your engine builder knows the right limits.</Text>
        </Panel>
      )}
      {edited && (
        <RuleEditor
          channel={edited}
          rule={ruleFor(rules, edited, channels)}
          onSave={save}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Screen>
  );
}
