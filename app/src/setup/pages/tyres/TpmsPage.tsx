import { airLossRules, isAirLossRule } from '@rtd/core/alarms/liveTyres';
import { rulesPreference } from '@rtd/core/alarms/rule';
import { hex, listed } from '@rtd/core/setup/fields';
import { RECEIVER_ID, receiverIn } from '@rtd/core/setup/presets/tyreReceiver';
import { entryListOf } from '@rtd/core/setup/section';
import { mappingSection } from '@rtd/core/setup/sections/can';
import { tpmsSection } from '@rtd/core/setup/sections/newer';
import { useState } from 'react';
import { useCockpit } from '../../../state/contexts';
import { usePreference } from '../../../state/preferences';
import { useToasts } from '../../../state/toasts';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { ListRow } from '../../../ui/ListRow';
import { Panel } from '../../../ui/Panel';
import { Toggle } from '../../../ui/Toggle';
import { NewerSettings } from '../../form/NewerSettings';
import { PageScroll } from '../../notices/PageScroll';
import { useIsReadOnly, useOpenSetup } from '../../opened/useOpenSetup';
import { ReceiverSheet } from './ReceiverSheet';
import { TyrePressures, usePressureNames } from './TyrePressures';
import { useTyresScreen } from './useTyresScreen';

export function TpmsPage() {
  const { draft } = useOpenSetup();
  return (
    <PageScroll>
      <TyrePressures />
      {mappingSection.key in draft && <CanReceiver />}
      {usePressureNames().some(Boolean) && <OnTheDash />}
      {tpmsSection.key in draft && <NewerSettings section={tpmsSection} unknown="Its sensors and unit codes" />}
    </PageScroll>
  );
}

function CanReceiver() {
  const receiver = receiverIn(entryListOf(mappingSection, useOpenSetup().draft[mappingSection.key]));
  const [isOpen, setOpen] = useState(false);
  return (
    <Panel title="CAN receiver" gap={0}>
      <ListRow
        title={receiver ? `On CAN ${receiver.bus + 1}` : 'Not set up'}
        detail={
          receiver
            ? `Sensors 1 to 4 are at ${listed(receiver.corners)}, and give ${listed(receiver.readings)}.`
            : `For a receiver that sends four sensors at ID ${hex(RECEIVER_ID)}. Any other works through CAN mappings.`
        }
        trailing={
          <Button
            label={receiver ? 'Change' : 'Set up'}
            aria-label={`${receiver ? 'Change' : 'Set up'} the receiver`}
            disabled={useIsReadOnly()}
            onPress={() => setOpen(true)}
          />
        }
      />
      {isOpen && <ReceiverSheet onClose={() => setOpen(false)} />}
    </Panel>
  );
}

function OnTheDash() {
  const { toast } = useToasts();
  const { dash } = useCockpit();
  const [rules, setRules] = usePreference(rulesPreference);
  const { isOnDash, make } = useTyresScreen();

  function addScreen() {
    const screens = make();
    if (screens.length === 0) return toast('No channel is named for a tyre. Add their gauges on the dash itself.');
    return dash.add({ screens, rules: [] });
  }

  const watch = (isOn: boolean) =>
    isOn ? dash.add({ screens: [], rules: airLossRules() }) : setRules(rules.filter((rule) => !isAirLossRule(rule)));
  return (
    <Panel title="On the dash" gap={0}>
      <ListRow
        title="Tyres screen"
        detail="Pressure and heat at each corner."
        trailing={
          isOnDash ? (
            <Chip tone="good" label="Added" />
          ) : (
            <Button label="Add" aria-label="Add the Tyres screen" onPress={addScreen} />
          )
        }
      />
      <Toggle
        label="Alarm for a tyre that is losing air"
        help="While the car runs, it compares each tyre with the others, so cooling raises nothing. Its limits are in Settings, under Alarms."
        value={rules.some(isAirLossRule)}
        onChange={watch}
      />
    </Panel>
  );
}
