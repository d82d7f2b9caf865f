import { countOf } from '@rtd/core/channels/numbers';
import { describeChanges } from '@rtd/core/setupSheet/changes';
import { formatValue, MEASURES, WEATHERS, type Measure } from '@rtd/core/setupSheet/fields';
import { measureDial } from '@rtd/core/setupSheet/keypad';
import type { Said, SetupSheet, SheetLine } from '@rtd/core/setupSheet/sheet';
import { useState, type ReactNode } from 'react';
import { TyreSetSheet, useTyreSets } from '../season/TyreSets';
import { allSessions, useStored } from '../state/stored';
import { Panel } from '../ui/Panel';
import { Segmented } from '../ui/Segmented';
import { ChoiceSheet } from '../ui/Select';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { themedStyles } from '../ui/theme';
import { RADIUS, space } from '../ui/tokens';
import { Touch } from '../ui/Touch';
import { useWindowClass } from '../ui/useWindowClass';
import { KeypadSheet, type Keying } from './KeypadSheet';
import { sourceOf, toneOf, useSheetUnits } from './lines';
import { OwnFieldsPanel } from './OwnFieldsPanel';
import { PressuresPanel } from './PressuresPanel';

const WEATHER_OPTIONS = WEATHERS.map((value) => ({ value, label: value }));
const NEW_SET = '';
const KEYPAD_TITLES = { fuel: 'Fuel at the start', air: 'Air temperature', track: 'Track temperature' };
const LONGEST_FIGURE = 8;

interface SheetFormProps {
  carId: string;
  sheet: SetupSheet;
  hasBeenOut: boolean;
  suggestion: ReactNode;
  /** Under the weather. */
  remark?: ReactNode;
  onEnter(said: Said[]): Promise<unknown>;
}

export function SheetForm({ carId, sheet, hasBeenOut, suggestion, remark, onEnter }: SheetFormProps) {
  const units = useSheetUnits();
  const isWide = useWindowClass().size === 'wide';
  const [keying, setKeying] = useState<Keying>();
  const [tyres, setTyres] = useState<'choosing' | 'naming'>();
  const changes = describeChanges(sheet, units);
  const Columns = isWide ? Row : Stack;
  const fit = (value: string | null) => onEnter([{ field: 'tyreSet', value }]);
  const measure = (field: Measure) => (
    <Cell
      title={MEASURES[field].title}
      shown={formatValue(field, sheet[field]?.value, units)}
      line={sheet[field]}
      onPress={() => setKeying({ title: KEYPAD_TITLES[field], dials: [measureDial(field, units)] })}
    />
  );
  return (
    <Columns align="stretch">
      <Stack fill={isWide}>
        <PressuresPanel sheet={sheet} pressures={hasBeenOut ? ['cold', 'hot'] : ['cold']} onKey={setKeying} />
        {suggestion}
      </Stack>
      <Stack fill={isWide}>
        <Row align="stretch">
          <Cell
            title="Tyre set"
            shown={formatValue('tyreSet', sheet.tyreSet?.value, units)}
            line={sheet.tyreSet}
            onPress={() => setTyres('choosing')}
          />
          {measure('fuel')}
        </Row>
        <Row align="stretch">
          {measure('air')}
          {measure('track')}
        </Row>
        <Panel>
          <Segmented
            label="Weather"
            options={WEATHER_OPTIONS}
            value={sheet.weather?.value ?? null}
            onChange={(value) => onEnter([{ field: 'weather', value }])}
          />
          {remark}
        </Panel>
        <OwnFieldsPanel sheet={sheet} onEnter={onEnter} onKey={setKeying} />
        {changes.length > 0 && (
          <Panel role="group" aria-label="What changed" title="What changed" gap="xs">
            {changes.map((change) => (
              <Text key={change} kind="strong" tone="accent">
                {change}
              </Text>
            ))}
          </Panel>
        )}
      </Stack>
      {keying && <KeypadSheet {...keying} sheet={sheet} onEnter={onEnter} onClose={() => setKeying(undefined)} />}
      {tyres === 'choosing' && (
        <TyreChoice
          carId={carId}
          fitted={sheet.tyreSet?.value?.toString() ?? null}
          onChoose={(name) => (name === NEW_SET ? setTyres('naming') : fit(name))}
          onClose={() => setTyres(undefined)}
        />
      )}
      {tyres === 'naming' && <TyreSetSheet onSaved={({ name }) => fit(name)} onClose={() => setTyres(undefined)} />}
    </Columns>
  );
}

interface TyreChoiceProps {
  carId: string;
  fitted: string | null;
  onChoose(name: string | null): unknown;
  onClose(): void;
}

function TyreChoice({ carId, fitted, onChoose, onClose }: TyreChoiceProps) {
  const lives = useTyreSets(carId, useStored(allSessions).data ?? []);
  const offered = lives
    .filter(({ set }) => !set.isRetired || set.name === fitted)
    .map(({ set: { name }, heatCycles }) => ({ value: name, label: name, detail: countOf(heatCycles, 'heat cycle') }));
  const options = [...offered, { value: NEW_SET, label: 'A new set' }, { value: null, label: 'Not known' }];
  return (
    <ChoiceSheet<string | null>
      label="Tyre set"
      options={options}
      value={fitted}
      onChange={onChoose}
      onClose={onClose}
    />
  );
}

function Cell({ title, shown, line, onPress }: { title: string; shown: string; line?: SheetLine; onPress(): void }) {
  return (
    <Touch aria-label={`${title}: ${shown}`} onPress={onPress} style={useStyles().cell}>
      <Row wrap justify="space-between" gap={0}>
        <Text kind="label">{title}</Text>
        <Text kind="small">{sourceOf(line)}</Text>
      </Row>
      <Text kind={shown.length > LONGEST_FIGURE ? 'heading' : 'value'} tone={toneOf(line)}>
        {shown}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles((theme) => ({
  cell: {
    flex: 1,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
}));
