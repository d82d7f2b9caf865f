import { CORNERS, type Corner } from '@rtd/core/channels/wheels';
import { onChannel, thermalOn } from '@rtd/core/dash/bindings';
import { MOST_ZONES } from '@rtd/core/dash/screens';
import { zonesOf } from '@rtd/core/dash/thermal';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { ChannelSelect, useChannels } from '../../../../channels/ChannelSelect';
import { useUnits } from '../../../../state/preferences';
import { Button } from '../../../../ui/Button';
import { Segmented } from '../../../../ui/Segmented';
import { Row, Stack } from '../../../../ui/stacks';
import { Toggle } from '../../../../ui/Toggle';
import type { OptionsProps } from '../kind';

const HALF_ROW = { flexGrow: 1, flexBasis: '40%' } as const;

export function ThermalOptions({ gauge, onChange }: OptionsProps) {
  const channels = useChannels();
  const choice = useUnits();
  const [corner, setCorner] = useState<Corner>('FL');
  const wheel = gauge.corners[corner] ?? { zones: [], pressure: null };

  function changeWheel(fields: Partial<typeof wheel>) {
    const corners = { ...gauge.corners, [corner]: { ...wheel, ...fields } };
    // The first zone picked sets the units and range of the colours.
    const isFirst = zonesOf(gauge.corners).length === 0;
    const first = channels.find(({ name }) => name === zonesOf(corners)[0]);
    onChange({ corners, ...(first && (isFirst ? onChannel(first, choice) : { channel: first.name })) });
  }

  const setZone = (index: number, name?: string) =>
    changeWheel({ zones: compact([...wheel.zones.slice(0, index), name, ...wheel.zones.slice(index + 1)]) });

  return (
    <>
      <Row wrap>
        {(['tyres', 'brakes'] as const).map((subject) => {
          const found = thermalOn(subject, channels, choice);
          return (
            <Button
              key={subject}
              label={`Find ${subject} by name`}
              disabled={!found}
              onPress={() => onChange(found!)}
              fill
            />
          );
        })}
      </Row>
      <Segmented
        label="Or pick by hand"
        options={CORNERS.map((value) => ({ value, label: value }))}
        value={corner}
        onChange={setCorner}
      />
      <Row wrap align="flex-start">
        {[...wheel.zones, null].slice(0, MOST_ZONES).map((name, index) => (
          <Stack key={index} style={HALF_ROW}>
            <ChannelSelect
              label={`${corner} zone ${index + 1}`}
              none="None"
              value={name}
              onChange={(channel) => setZone(index, channel?.name)}
            />
          </Stack>
        ))}
        <Stack style={HALF_ROW}>
          <ChannelSelect
            label={`${corner} pressure`}
            none="None"
            value={wheel.pressure}
            onChange={(channel) => changeWheel({ pressure: channel?.name ?? null })}
          />
        </Stack>
      </Row>
      <Toggle
        label="Flip zones"
        help="For a sensor whose zone 1 is the outer edge."
        value={gauge.isFlipped}
        onChange={(isFlipped) => onChange({ isFlipped })}
      />
      <Toggle label="Show scale" value={gauge.showScale} onChange={(showScale) => onChange({ showScale })} />
    </>
  );
}
