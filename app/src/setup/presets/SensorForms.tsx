import { formatNumber } from '@rtd/core/channels/numbers';
import { valueAt, withValue, type Path } from '@rtd/core/setup/json';
import {
  pressureInput,
  pressureSensorSchema,
  thermistorInput,
  thermistorSchema,
} from '@rtd/core/setup/presets/sensors';
import { useState } from 'react';
import { useUnits } from '../../state/preferences';
import { Notice } from '../../ui/Notice';
import { Segmented } from '../../ui/Segmented';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { NumberField } from '../../ui/TextField';
import { numberIn } from '../form/control';
import { TableChart } from '../form/TableChart';
import { SensorSheet } from './SensorSheet';

const PRESSURE_UNITS = pressureSensorSchema.shape.units.options.map((value) => ({ value, label: value }));
const HOTTEST = 999;
const DEGREES = ['C', 'F'].map((value) => ({ value, label: `°${value}` }));

export function PressureSensor({ onClose }: { onClose(): void }) {
  const [units, setUnits] = useState(useUnits().pressure);
  const [fullScale, setFullScale] = useState<number | null>(null);
  const { data, error } = pressureSensorSchema.safeParse({ fullScale, units });
  return (
    <SensorSheet
      title="Pressure sensor"
      subtitle="0.5 V at no pressure, 4.5 V at full scale."
      usualName="OilPress"
      sensor={data && pressureInput(data)}
      hasFacts={fullScale !== null}
      onClose={onClose}
    >
      <Segmented label="Units" options={PRESSURE_UNITS} value={units} onChange={setUnits} />
      <NumberField
        label="Full scale"
        unit={units}
        help="From the sensor's label or data sheet."
        error={fullScale === null ? undefined : error?.issues[0].message}
        value={fullScale}
        onChange={setFullScale}
      />
    </SensorSheet>
  );
}

export function Thermistor({ onClose }: { onClose(): void }) {
  const blank = { temperature: null, ohms: null };
  const [facts, setFacts] = useState({
    units: useUnits().temperature.slice(1),
    pullUpOhms: null,
    points: [blank, blank, blank],
  });
  const { data, error } = thermistorSchema.safeParse(facts);
  const fitted = data && thermistorInput(data);
  const issueAt = (path: Path) => error?.issues.find((issue) => issue.path.join() === path.join())?.message;
  const misfit = issueAt([]);

  function fact(label: string, unit: string, path: Path) {
    const value = numberIn(valueAt(facts, path));
    return (
      <NumberField
        {...{ label, unit, value }}
        {...(unit === 'ohms' ? { isWhole: true } : { largest: HOTTEST })}
        fill
        error={value === null ? undefined : issueAt(path)}
        onChange={(typed) => setFacts(withValue(facts, path, typed))}
      />
    );
  }

  return (
    <SensorSheet
      title="Thermistor"
      subtitle="Three points from its data sheet, spanning the range you need."
      usualName="OilTemp"
      sensor={fitted?.input}
      hasFacts={[facts.pullUpOhms, ...facts.points.flatMap(Object.values)].some((typed) => typed !== null)}
      onClose={onClose}
    >
      <Row gap="m" align="flex-start">
        {fact('Pull-up to 5 V', 'ohms', ['pullUpOhms'])}
        <Segmented
          label="Units"
          options={DEGREES}
          value={facts.units}
          onChange={(units) => setFacts({ ...facts, units })}
        />
      </Row>
      {['Cold', 'Warm', 'Hot'].map((name, index) => (
        <Row key={name} gap="m" align="flex-start">
          {fact(`${name} point`, `°${facts.units}`, ['points', index, 'temperature'])}
          {fact(`${name} resistance`, 'ohms', ['points', index, 'ohms'])}
        </Row>
      ))}
      {misfit && <Notice tone="bad" title="Check the points." detail={misfit} />}
      {fitted && (
        <>
          <TableChart table={fitted.input.map} />
          <Text kind="small">
            Five points follow the curve to within {formatNumber(fitted.worstError, 1)} °{facts.units}. The reading
            stops at {fitted.input.max} °{facts.units}, however hot it gets.
          </Text>
        </>
      )}
    </SensorSheet>
  );
}
