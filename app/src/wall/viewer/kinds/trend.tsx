import { channelLabel, labelOf } from '@rtd/core/channels/labels';
import { vitalsFirst } from '@rtd/core/wall/viewer/vitalsFirst';
import { useState } from 'react';
import { z } from 'zod';
import type { PanelProps } from '../../../panels/kind';
import { useLive } from '../../../state/live';
import { Panel } from '../../../ui/Panel';
import { Segmented } from '../../../ui/Segmented';
import { Select } from '../../../ui/Select';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { Touch } from '../../../ui/Touch';
import { SPANS } from '../spans';
import { TraceTile } from '../TraceTile';
import { stateOf } from '../wallState';
import type { OnShow, WallPanel } from './kind';

const optionsSchema = z.object({
  channel: z.string().nullable().default(null),
  minutes: z.number().positive().max(60).nullable().default(null),
});

type Options = z.infer<typeof optionsSchema>;

export const trend: WallPanel<Options> = {
  title: 'One channel',
  detail: 'Any channel or math channel, with its trend',
  span: { columns: 8, rows: 4 },
  least: { width: 260 },
  fills: true,
  options: optionsSchema,
  titleOf: ({ channel }) => (channel ? labelOf(channel) : 'One channel'),
  View: Trend,
  OptionsSheet,
};

const FILL = { flex: 1 };

function Trend(props: PanelProps<OnShow, Options>) {
  const [{ car }, { channel: name, minutes }] = [props.subject, props.options];
  const channel = useLive(stateOf(car)).channels.find((each) => each.name === name);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touch onPress={() => setOpen(true)} style={FILL}>
        {channel ? (
          <TraceTile car={car} channel={channel} minutes={minutes} isDetailed style={FILL} />
        ) : (
          <Panel title={name ? labelOf(name) : 'One channel'} style={FILL}>
            <Text tone="muted">{name ? `Car ${car.number} is not sending it.` : 'Tap to choose a channel.'}</Text>
          </Panel>
        )}
      </Touch>
      {isOpen && <OptionsSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function OptionsSheet({ subject, options, onOptions, onClose }: PanelProps<OnShow, Options> & { onClose(): void }) {
  const { channels } = useLive(stateOf(subject.car));
  return (
    <Sheet title="One channel" onClose={onClose}>
      <Select
        label="Channel"
        placeholder={options.channel ?? undefined}
        options={vitalsFirst(channels).map((each) => ({
          value: each.name,
          label: channelLabel(each),
          detail: each.name,
        }))}
        value={options.channel}
        onChange={(channel) => onOptions({ ...options, channel })}
      />
      <Segmented
        label="Span"
        options={SPANS}
        value={options.minutes}
        onChange={(minutes) => onOptions({ ...options, minutes })}
      />
    </Sheet>
  );
}
