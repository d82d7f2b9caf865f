import { setScaleIn } from '@rtd/core/analysis/chart/strips';
import type { Channel } from '@rtd/core/channels/channel';
import { displayOf } from '@rtd/core/channels/display';
import { labelOf } from '@rtd/core/channels/labels';
import { MOST_IN_STRIP, plansFor, withShared, type StripOptions } from '@rtd/core/workbook/traceOptions';
import { round, without } from 'es-toolkit';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { z } from 'zod';
import { useUnits } from '../../state/preferences';
import { Button, IconButton } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { ChoiceSheet } from '../../ui/Select';
import { Row } from '../../ui/stacks';
import { NumberField } from '../../ui/TextField';
import { useSavingForm } from '../../ui/useSettingsForm';
import { channelOption } from '../chart/ChannelChoice';
import { useScene } from '../chart/scene';

const end = z.number('Type a number, or leave it blank.').nullable();
const endsSchema = z
  .object({ from: end, to: end })
  .refine(({ from, to }) => from === null || to === null || from < to, 'The top must be above the bottom.');

interface StripFieldsProps {
  strips: StripOptions[];
  onChange(strips: StripOptions[]): unknown;
}

/** Each strip's channels, place and scale. */
export function StripFields({ strips, onChange }: StripFieldsProps) {
  const plans = plansFor(strips, useScene().channels);
  return strips.map((strip, index) => (
    <OneStrip key={`${index} ${strip.channels[0]}`} {...{ strips, index, onChange }} found={plans[index].channels} />
  ));
}

function OneStrip({ strips, index, found, onChange }: StripFieldsProps & { index: number; found: Channel[] }) {
  const { channels } = useScene();
  const choice = useUnits();
  const [isAdding, setAdding] = useState(false);
  const strip = strips[index];
  const name = labelOf(strip.channels[0]);
  const display = found[0] && displayOf(found[0], choice);
  const alike = without(channels, ...found).filter(
    (each) => displayOf(each, choice).exactUnits === display?.exactUnits,
  );
  const replaceWith = (next: StripOptions) =>
    onChange(strips.map((each, at) => (at === index ? next : each)).filter((each) => each.channels.length > 0));

  const units = display?.exactUnits ?? strip.scale?.units ?? '';
  const { from, to } = setScaleIn(strip, units);
  const shown = (value?: number) => (value === undefined ? null : round(value, 6));
  const field = useSavingForm(endsSchema, { from: shown(from), to: shown(to) }, async (ends) =>
    replaceWith({ ...strip, scale: { ...ends, units } }),
  );
  const scale = { placeholder: 'Auto', unit: display?.units, fill: true };
  return (
    <Panel raised role="group" aria-label={`Strip of ${name}`}>
      <Row align="flex-start" gap={0}>
        <Row wrap fill>
          {strip.channels.map((each) => (
            <Button
              key={each}
              icon={X}
              label={labelOf(each)}
              aria-label={`Remove ${labelOf(each)}`}
              onPress={() => replaceWith({ ...strip, channels: without(strip.channels, each) })}
            />
          ))}
        </Row>
        <IconButton
          label={`Share a scale with ${name}`}
          icon={Plus}
          tone="text"
          disabled={alike.length === 0 || strip.channels.length >= MOST_IN_STRIP}
          onPress={() => setAdding(true)}
        />
        <IconButton
          label={`Move ${name} up`}
          icon={ArrowUp}
          tone="text"
          disabled={index === 0}
          onPress={() =>
            onChange([...strips.slice(0, index - 1), strip, strips[index - 1], ...strips.slice(index + 1)])
          }
        />
      </Row>
      <Row align="flex-start">
        <NumberField label="Bottom" {...scale} {...field('from')} />
        <NumberField label="Top" {...scale} {...field('to')} />
      </Row>
      {isAdding && (
        <ChoiceSheet<Channel | undefined>
          label={`Share a scale with ${name}`}
          options={alike.map((channel) => channelOption(channel, choice))}
          value={undefined}
          onChange={(channel) => onChange(withShared(strips, index, channel!.name))}
          onClose={() => setAdding(false)}
        />
      )}
    </Panel>
  );
}
