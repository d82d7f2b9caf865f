import { fuelUnitOf, UNIT_SYSTEMS, unitsPreference } from '@rtd/core/channels/display';
import { usePreference } from '../state/preferences';
import { Panel } from '../ui/Panel';
import { Segmented } from '../ui/Segmented';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';

const SYSTEMS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;
const PRESSURES = (['bar', 'kPa', 'psi'] as const).map((value) => ({ value, label: value }));
const TEMPERATURES = (['°C', '°F'] as const).map((value) => ({ value, label: value }));
const FUELS = [
  { value: 'L', label: 'Litres' },
  { value: 'gal', label: 'US gallons' },
] as const;

export function UnitsPanel() {
  const [units, setUnits] = usePreference(unitsPreference);
  return (
    <Panel>
      <Segmented
        label="Units"
        options={SYSTEMS}
        value={units.system}
        onChange={(system) => setUnits(UNIT_SYSTEMS[system])}
      />
      <Row wrap gap="l">
        <Segmented
          label="Pressure"
          options={PRESSURES}
          value={units.pressure}
          onChange={(pressure) => setUnits({ ...units, pressure })}
        />
        <Segmented
          label="Temperature"
          options={TEMPERATURES}
          value={units.temperature}
          onChange={(temperature) => setUnits({ ...units, temperature })}
        />
        <Segmented
          label="Fuel"
          options={FUELS}
          value={fuelUnitOf(units)}
          onChange={(fuel) => setUnits({ ...units, fuel })}
        />
      </Row>
      <Text kind="small">
        Only what you see changes. Recordings keep their own units, and limits keep their meaning.
      </Text>
    </Panel>
  );
}
