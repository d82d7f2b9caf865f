import { planRulesPreference } from '@rtd/core/race/plan/wishes';
import { racePreference } from '@rtd/core/race/rules';
import Flag from 'lucide-react-native/icons/flag';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { MeasureField } from '../../channels/MeasureField';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/stacks';
import { NumberField } from '../../ui/TextField';
import { Toggle } from '../../ui/Toggle';
import { useSettingsForm } from '../../ui/useSettingsForm';
import { useDesk } from '../terms/desk';
import { LITRES, LITRES_A_LAP } from '../terms/measures';
import { DriverOrderPanel } from './DriverOrderPanel';

export function RaceSettingsScreen() {
  const { open } = useDesk();
  const planField = useSettingsForm(planRulesPreference);
  const field = useSettingsForm(racePreference);
  return (
    <Screen title="Drivers and fuel" narrow>
      <DriverOrderPanel />
      <Panel title="Stints">
        <Row align="flex-start">
          <NumberField label="Stint limit" unit="min" placeholder="None" fill {...field('stintLimitMin')} />
          <NumberField
            label="Spoken warning"
            unit="min"
            help="Before the limit. The stint clock turns amber too."
            fill
            {...field('stintWarningMin')}
          />
        </Row>
      </Panel>
      <Panel title="For the plan">
        <Row align="flex-start">
          <NumberField
            label="Planned length"
            unit="min"
            placeholder="None"
            help="Of the race, until its clock starts."
            fill
            {...field('lengthMin')}
          />
          <NumberField
            label="Expected lap"
            unit="s"
            placeholder="None"
            help="It stands until one has been timed."
            fill
            {...planField('lapS')}
          />
        </Row>
        <Row align="flex-start">
          <NumberField label="Least per driver" unit="min" placeholder="None" fill {...planField('leastMin')} />
          <NumberField label="Most per driver" unit="min" placeholder="None" fill {...planField('mostMin')} />
        </Row>
      </Panel>
      <Panel title="Fuel">
        <Row align="flex-start">
          <MeasureField
            label="Tank size"
            help="What the pump can reach. The car is taken to start full."
            channel={LITRES}
            {...field('tankL')}
          />
          <MeasureField
            label="Expected use per lap"
            help="Optional. It stands until use has been measured."
            channel={LITRES_A_LAP}
            {...field('plannedPerLapL')}
          />
        </Row>
        <Toggle
          label="Use the car’s fuel sensors"
          help="A FuelLevel or FuelRate channel. Without them, fuel is worked out from the amounts entered at stops."
          {...field('usesFuelSensors')}
        />
      </Panel>
      <Panel gap={0}>
        <ListRow
          icon={ListOrdered}
          title="Plan"
          detail="Stints to the flag, and the fuel to save"
          onPress={() => open('RacePlan')}
        />
        <ListRow
          icon={Flag}
          title="Race"
          detail="Start the race clock, and follow stints, fuel and stops"
          onPress={() => open('Race')}
        />
      </Panel>
    </Screen>
  );
}
