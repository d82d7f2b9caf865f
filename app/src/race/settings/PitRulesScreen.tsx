import { pitRulesPreference } from '@rtd/core/race/rules';
import { MeasureField } from '../../channels/MeasureField';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { NumberField } from '../../ui/TextField';
import { Toggle } from '../../ui/Toggle';
import { useSettingsForm } from '../../ui/useSettingsForm';
import { useDesk } from '../terms/desk';
import { SPEED } from '../terms/measures';
import { PitLanePanel } from './PitLanePanel';
import { RuleSetsPanel } from './RuleSetsPanel';

export function PitRulesScreen() {
  const field = useSettingsForm(pitRulesPreference);
  const isInCar = useDesk().role === 'car';
  return (
    <Screen title="Pit timer" narrow>
      <Panel title="Timed stops" gap="m">
        <Row align="flex-start">
          <NumberField label="Required stop time" unit="s" placeholder="None" fill {...field('targetStopS')} />
          <MeasureField label="Pit lane limit" channel={SPEED} {...field('laneLimitKmh')} />
        </Row>
        <Text kind="small">
          Enter your series’ minimum stop here, from pit entry to pit exit. The dash counts down to leaving the box,
          allowing for the drive out at the limit, and flashes once the time is served.
        </Text>
      </Panel>
      <Panel title="What counts as a stop" gap="m">
        <Toggle label="Time stops automatically" help="You can always start one by hand." {...field('enabled')} />
        <Row align="flex-start">
          <MeasureField
            label="Entry speed"
            help="A stop starts below it."
            channel={SPEED}
            {...field('entrySpeedKmh')}
          />
          <MeasureField label="Exit speed" help="It ends above this." channel={SPEED} {...field('exitSpeedKmh')} />
        </Row>
        <NumberField
          label="Ignore slow spells under"
          unit="s"
          help="For flags and traffic. In the pits, a burst of speed before this time does not end the stop. It starts no countdown."
          {...field('minStopS')}
        />
        <NumberField
          label="Driver change"
          unit="s"
          placeholder="Never"
          help="Standing this long in the pits proposes the next driver, and begins a new stint."
          {...field('driverChangeS')}
        />
      </Panel>
      {isInCar && <PitLanePanel />}
      {isInCar && <RuleSetsPanel />}
    </Screen>
  );
}
