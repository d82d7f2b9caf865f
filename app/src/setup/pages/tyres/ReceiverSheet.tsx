import { airLossRules, isAirLossRule } from '@rtd/core/alarms/liveTyres';
import { rulesPreference } from '@rtd/core/alarms/rule';
import { countOf } from '@rtd/core/channels/numbers';
import { CORNER_NAMES, CORNERS } from '@rtd/core/channels/wheels';
import {
  receiverIn,
  SENSORS,
  TYRE_READINGS,
  USUAL_RECEIVER,
  withCorner,
  withReceiver,
} from '@rtd/core/setup/presets/tyreReceiver';
import { entryListOf } from '@rtd/core/setup/section';
import { busChoices, mappingSection } from '@rtd/core/setup/sections/can';
import { chunk, upperFirst, xor } from 'es-toolkit';
import { useState } from 'react';
import { useCockpit } from '../../../state/contexts';
import { usePreference, useUnits } from '../../../state/preferences';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Segmented } from '../../../ui/Segmented';
import { Select } from '../../../ui/Select';
import { Sheet } from '../../../ui/Sheet';
import { Row, Stack } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import { Toggle } from '../../../ui/Toggle';
import { useOpenSetup } from '../../opened/useOpenSetup';
import { useReview } from '../../review/reviewing';
import { useTyresScreen } from './useTyresScreen';

const CORNER_CHOICES = CORNERS.map((value) => ({ value, label: CORNER_NAMES[value] }));

export function ReceiverSheet({ onClose }: { onClose(): void }) {
  const { openReview } = useReview();
  const { setup, dash } = useCockpit();
  const { draft, logger } = useOpenSetup();
  const [rules] = usePreference(rulesPreference);
  const tyresScreen = useTyresScreen();
  const entries = entryListOf(mappingSection, draft[mappingSection.key]);
  const current = receiverIn(entries);
  const [receiver, setReceiver] = useState(current ?? USUAL_RECEIVER);
  const [addsToDash, setAddsToDash] = useState(!current);
  const wanted = withReceiver(entries, receiver, useUnits());
  const excess = wanted.length - mappingSection.list!.capacity(logger.capabilities);
  const buses = busChoices(logger.capabilities);

  async function apply() {
    setup.setEntries(mappingSection, () => wanted);
    if (addsToDash) await dash.add({ screens: tyresScreen.isOnDash ? [] : tyresScreen.make(), rules: airLossRules() });
    onClose();
    openReview();
  }

  return (
    <Sheet
      title="CAN receiver"
      subtitle="Its bit rate is set on the CAN bus page."
      onClose={onClose}
      pinned={
        excess > 0 && (
          <Notice
            tone="warn"
            title={`${countOf(excess, 'mapping')} too many for this logger.`}
            detail="Leave a reading out, or remove some in CAN mappings."
          />
        )
      }
      footer={<Button kind="filled" label="Review the mappings" fill disabled={excess > 0} onPress={apply} />}
    >
      {buses.length > 1 && (
        <Segmented
          label="Wired to"
          options={buses}
          value={receiver.bus}
          onChange={(bus) => setReceiver({ ...receiver, bus: Number(bus) })}
        />
      )}
      {chunk([...SENSORS.entries()], 2).map((pair) => (
        <Row key={pair[0][0]} gap="m">
          {pair.map(([at, sensor]) => (
            <Select
              key={sensor}
              label={`Sensor ${sensor}`}
              fill
              options={CORNER_CHOICES}
              value={receiver.corners[at]}
              onChange={(corner) => setReceiver(withCorner(receiver, at, corner))}
            />
          ))}
        </Row>
      ))}
      <Text kind="small">Not sure which is where? Write this, let some air out of one tyre, and see which falls.</Text>
      <Stack gap={0}>
        {TYRE_READINGS.map((reading) => (
          <Toggle
            key={reading}
            label={`${upperFirst(reading)} channels`}
            value={receiver.readings.includes(reading)}
            onChange={() => setReceiver({ ...receiver, readings: xor(receiver.readings, [reading]) })}
          />
        ))}
        {!(tyresScreen.isOnDash && rules.some(isAirLossRule)) && (
          <Toggle label="Add the Tyres screen and the air loss alarm" value={addsToDash} onChange={setAddsToDash} />
        )}
      </Stack>
    </Sheet>
  );
}
