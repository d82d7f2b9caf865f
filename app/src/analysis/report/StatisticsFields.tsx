import { STATISTIC_NAMES, STATISTICS } from '@rtd/core/analysis/statistics';
import type { Channel } from '@rtd/core/channels/channel';
import { channelLabel } from '@rtd/core/channels/labels';
import { statisticsFor, type ReportPlan } from '@rtd/core/report/columns';
import { xor } from 'es-toolkit';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { Icon } from '../../ui/Icon';
import { Select } from '../../ui/Select';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { touch } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';

interface StatisticsFieldsProps {
  channels: readonly Channel[];
  plan: ReportPlan;
  onPlan(plan: ReportPlan): unknown;
}

/** Which statistics a report gives of each of its channels. */
export function StatisticsFields({ channels, plan, onPlan }: StatisticsFieldsProps) {
  const [name, setName] = useState<string>();
  const channel = channels.find((each) => each.name === name) ?? channels.at(0);
  if (!channel) return null;
  const chosen = statisticsFor(channel, plan);
  return (
    <>
      <Select
        label="Statistics of"
        options={channels.map((each) => ({ value: each.name, label: channelLabel(each) }))}
        value={channel.name}
        onChange={setName}
      />
      <Row wrap gap={0}>
        {STATISTIC_NAMES.map((statistic) => {
          const isChosen = chosen.includes(statistic);
          const statistics = { ...plan.statistics, [channel.name]: xor(chosen, [statistic]) };
          return (
            <Touch
              key={statistic}
              role="checkbox"
              aria-checked={isChosen}
              disabled={isChosen && chosen.length === 1}
              style={{ width: '50%', minHeight: touch.least, justifyContent: 'center' }}
              onPress={() => onPlan({ ...plan, statistics })}
            >
              <Row>
                <Icon glyph={isChosen ? SquareCheck : Square} tone={isChosen ? 'accent' : 'outline'} size={24} />
                <Text fill>{STATISTICS[statistic].title}</Text>
              </Row>
            </Touch>
          );
        })}
      </Row>
    </>
  );
}
