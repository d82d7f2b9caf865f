import { asCorrected, sessionAlarms } from '@rtd/core/alarms/alarm';
import { healthChannels } from '@rtd/core/analysis/choices';
import { wholeOf } from '@rtd/core/analysis/stretch';
import { keyOfLimit, limitedTo, problemWith } from '@rtd/core/math/limit';
import { healthReport, type ReportPlan, type RowKind } from '@rtd/core/report/columns';
import type { Session } from '@rtd/core/sessions/session';
import type { Lap } from '@rtd/core/timing/laps/lap';
import ListPlus from 'lucide-react-native/icons/list-plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { LimitField } from '../../math/LimitField';
import { useCockpit } from '../../state/contexts';
import { usePreference } from '../../state/preferences';
import { documentsOf, useStored } from '../../state/stored';
import { Button, IconButton } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { Panel } from '../../ui/Panel';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/stacks';
import { space } from '../../ui/tokens';
import { ChannelsSheet, useChannelChoice } from '../chart/ChannelChoice';
import { LimitNote } from '../chart/LimitNote';
import { useSessionChannels } from '../chart/queries';
import { Report } from '../report/Report';
import { StatisticsFields } from '../report/StatisticsFields';

interface HealthPanelProps {
  session: Session;
  laps: readonly Lap[];
  firstBy?: RowKind;
}

/** The car's own channel report, with the alarms raised. */
export function HealthPanel({ session, laps, firstBy = 'lap' }: HealthPanelProps) {
  const { reader } = useCockpit().math;
  const query = useSessionChannels(reader, session.id);
  const choice = useChannelChoice(healthChannels, query.data ?? []);
  const { channels, chosen } = choice;
  const stored = useStored(documentsOf(sessionAlarms, session.id)).data ?? [];
  const [kept, keep] = usePreference(healthReport);
  // Each session opens on its own laps, whatever was looked at last.
  const [by, setBy] = useState(firstBy);
  const [dialog, setDialog] = useState<'channels' | 'options'>();
  const close = () => setDialog(undefined);
  const [plan, { limit }] = [{ ...kept, by }, kept];
  const onPlan = (next: ReportPlan) => (next.by === by ? keep(next) : setBy(next.by));
  const aside = (
    <Row gap={0}>
      <Button kind="plain" label="Channels" icon={ListPlus} onPress={() => setDialog('channels')} />
      <IconButton label="Options for Car health" icon={SlidersHorizontal} onPress={() => setDialog('options')} />
    </Row>
  );
  return (
    <Panel title="Car health" gap={0} style={{ paddingVertical: space.xs }} aside={aside}>
      {limit && query.data && <LimitNote limit={limit} problem={problemWith(limit, channels)} />}
      <Loaded query={query} what="channels">
        {() => (
          <Report
            {...{ laps, plan, onPlan }}
            title="Car health"
            rowName="Health"
            reader={limit ? limitedTo(limit, reader) : reader}
            readerKey={limit && keyOfLimit(limit, channels)}
            whole={wholeOf(session)}
            channels={chosen}
            alarms={stored.map((alarm) => asCorrected(alarm, channels))}
          />
        )}
      </Loaded>
      {dialog === 'channels' && <ChannelsSheet choice={choice} sessionId={session.id} onClose={close} />}
      {dialog === 'options' && (
        <Sheet title="Car health" footer={<Button kind="filled" label="Done" onPress={close} />} onClose={close}>
          <StatisticsFields channels={chosen} {...{ plan, onPlan }} />
          <LimitField {...{ limit, channels }} onChange={(next) => keep({ ...kept, limit: next })} />
        </Sheet>
      )}
    </Panel>
  );
}
