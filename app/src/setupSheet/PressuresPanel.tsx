import type { UnitChoice } from '@rtd/core/channels/display';
import { CORNER_NAMES, CORNERS, type Corner } from '@rtd/core/channels/wheels';
import {
  formatTyre,
  pressureField,
  PRESSURES,
  TYRE_GAUGES,
  tyreUnitsPreference,
  type Pressure,
} from '@rtd/core/setupSheet/fields';
import { pressureDials } from '@rtd/core/setupSheet/keypad';
import { againstTarget } from '@rtd/core/setupSheet/pressures';
import { numberIn, type SetupSheet } from '@rtd/core/setupSheet/sheet';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { CarPlan } from '../dash/gauges/kinds/thermal/CarPlan';
import { usePreference } from '../state/preferences';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { SegmentBar } from '../ui/SegmentBar';
import { Segmented } from '../ui/Segmented';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { themedStyles } from '../ui/theme';
import { RADIUS, space, touch } from '../ui/tokens';
import { Touch } from '../ui/Touch';
import { useWindowClass } from '../ui/useWindowClass';
import type { Keying } from './KeypadSheet';
import { sourceOf, toneOf, useSheetUnits } from './lines';

const UNITS = (Object.keys(TYRE_GAUGES) as UnitChoice['pressure'][]).map((value) => ({ value, label: value }));

interface PressuresProps {
  sheet: SetupSheet;
  /** An outing that has yet to begin has no hot ones. */
  pressures: Pressure[];
  onKey(keying: Keying): void;
}

const keyingOf = (pressure: Pressure, units: UnitChoice, wheel?: Corner): Keying => ({
  title: pressure === 'target' ? PRESSURES.target : `${PRESSURES[pressure]} pressures`,
  dials: pressureDials(pressure, units),
  first: wheel && pressureField(pressure, wheel),
});

export function PressuresPanel(props: PressuresProps) {
  const units = useSheetUnits();
  const [, setTyreUnits] = usePreference(tyreUnitsPreference);
  const isCompact = useWindowClass().size === 'compact';
  const isSensed = CORNERS.some((wheel) => props.sheet[pressureField('hot', wheel)]?.source === 'sensor');
  const side = (wheels: Corner[]) => (
    <Stack fill>
      {wheels.map((wheel) => (
        <Wheel key={wheel} wheel={wheel} {...props} />
      ))}
    </Stack>
  );
  return (
    <Panel title="Tyre pressures" aside={isSensed && <Text kind="small">From the tyre sensors</Text>}>
      <Row gap={isCompact ? 'xs' : 'l'}>
        {side(['FL', 'RL'])}
        <CarPlan width={isCompact ? 40 : 88} />
        {side(['FR', 'RR'])}
      </Row>
      <Row wrap justify="space-between">
        <Button label={PRESSURES.target} onPress={() => props.onKey(keyingOf('target', units))} />
        <Segmented label="Tyre gauge" hideLabel options={UNITS} value={units.pressure} onChange={setTyreUnits} />
      </Row>
    </Panel>
  );
}

function Wheel({ wheel, sheet, pressures, onKey }: PressuresProps & { wheel: Corner }) {
  const styles = useStyles();
  const units = useSheetUnits();
  const targetKpa = numberIn(sheet, pressureField('target', wheel));
  const outcome = againstTarget(sheet, wheel);
  const tone = !outcome ? 'muted' : outcome.side === 'on' ? 'good' : 'warn';
  const target = formatTyre(targetKpa, units);
  return (
    <Stack gap={0} style={styles.wheel}>
      {pressures.map((pressure) => {
        const field = pressureField(pressure, wheel);
        const shown = formatTyre(numberIn(sheet, field), units);
        return (
          <Touch
            key={pressure}
            aria-label={compact([
              `${CORNER_NAMES[wheel]} ${pressure}: ${shown} ${units.pressure}`,
              sourceOf(sheet[field]),
            ]).join(', ')}
            onPress={() => onKey(keyingOf(pressure, units, wheel))}
            style={styles.reading}
          >
            <Text kind="label">{PRESSURES[pressure]}</Text>
            <Text kind="value" tone={toneOf(sheet[field])}>
              {shown}
            </Text>
          </Touch>
        );
      })}
      {outcome && <SegmentBar fraction={outcome.fraction} tone={tone} height={8} />}
      <Text kind="small" tone={tone} align="right">
        {targetKpa === undefined
          ? 'No target'
          : !outcome
            ? `Target ${target}`
            : outcome.side === 'on'
              ? `On ${target}`
              : `${formatTyre(outcome.byKpa, units)} ${outcome.side} ${target}`}
      </Text>
    </Stack>
  );
}

interface SuggestionProps {
  suggested: Partial<Record<Corner, number>>;
  basis: string;
  /** The button that takes them. */
  children?: ReactNode;
}

export function Suggestion({ suggested, basis, children }: SuggestionProps) {
  const units = useSheetUnits();
  const title = 'Cold pressures for the target';
  if (Object.keys(suggested).length === 0) {
    return (
      <Panel title={title}>
        <Text kind="small">They are worked out from a hot target, and an outing’s cold and hot pressures.</Text>
      </Panel>
    );
  }
  return (
    <Panel role="group" aria-label={title} title={title}>
      <Row>
        {CORNERS.map((wheel) => (
          <Stack key={wheel} gap={0} align="center" fill>
            <Text kind="label">{wheel}</Text>
            <Text kind="value">{formatTyre(suggested[wheel], units)}</Text>
          </Stack>
        ))}
      </Row>
      <Text kind="small">From the rise in {basis}. Set them with the tyres as cool as they were then.</Text>
      {children}
    </Panel>
  );
}

const useStyles = themedStyles((theme) => ({
  wheel: { paddingHorizontal: space.s, paddingBottom: space.xs, borderRadius: RADIUS, backgroundColor: theme.bg },
  reading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: touch.finger },
}));
