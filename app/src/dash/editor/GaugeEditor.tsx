import type { Rule } from '@rtd/core/alarms/rule';
import { onChannel } from '@rtd/core/dash/bindings';
import { LONGEST_TITLE, type Gauge } from '@rtd/core/dash/screens';
import { useWindowDimensions } from 'react-native';
import { RuleFields } from '../../alarms/RuleFields';
import { ChannelSelect, useChannels } from '../../channels/ChannelSelect';
import { CorrectButton } from '../../channels/CorrectButton';
import { MeasureField } from '../../channels/MeasureField';
import { useUnits } from '../../state/preferences';
import { DraftSheet } from '../../ui/DraftSheet';
import { Segmented } from '../../ui/Segmented';
import { Select } from '../../ui/Select';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Toggle } from '../../ui/Toggle';
import { GAUGE_KINDS } from '../gauges/catalogue';
import { gaugeName } from '../gauges/GaugeView';
import { GaugePreview } from './GaugePreview';
import { useGaugeDraft, type GaugeEdit } from './useGaugeDraft';

const TYPES = [...GAUGE_KINDS].map(([value, { title }]) => ({ value, label: title }));
const SPANS = [1, 2, 3, 4].map((value) => ({ value, label: String(value) }));
const ROWS = [{ value: 0, label: 'Strip' }, ...SPANS];
const COLUMN = { flexGrow: 1, flexShrink: 1, flexBasis: 300 };

interface GaugeEditorProps {
  edit: GaugeEdit;
  /** The rest of its screen. */
  others: readonly Gauge[];
  isNew: boolean;
  onSave(gauge: Gauge, changedRules: Rule[]): unknown;
  onClose(): void;
}

export function GaugeEditor({ edit, others, isNew, onSave, onClose }: GaugeEditorProps) {
  const channels = useChannels();
  const choice = useUnits();
  const { width, height } = useWindowDimensions();
  // Only a tall phone has room for the preview, the keyboard and the form at once.
  const pinsPreview = height > 2 * width;
  const draft = useGaugeDraft(edit, others);
  const { gauge, channel, problems, changeGauge } = draft;
  const { fields = [], Options, rangeHelp, canBeStrip } = GAUGE_KINDS.get(gauge.type) ?? {};

  function changeType(type: string) {
    const plain = { label: '', secondChannel: null, redline: null, corners: {}, rows: gauge.rows || 1 };
    const keepsLabel = fields.includes('channel') && { label: gauge.label };
    changeGauge({ type, ...plain, ...keepsLabel, ...GAUGE_KINDS.get(type)?.start?.(channels, choice) });
  }

  const measure = (label: string, field: 'min' | 'max' | 'redline') => (
    <MeasureField
      {...{ label, channel }}
      value={gauge[field]}
      error={problems[field]}
      onChange={(value) => changeGauge({ [field]: value })}
    />
  );

  const preview = <GaugePreview {...draft.lastSound} />;
  return (
    <DraftSheet
      title={isNew ? 'New gauge' : 'Edit gauge'}
      wide
      pinned={pinsPreview && preview}
      isChanged={draft.isChanged}
      canSave={Object.keys(problems).length === 0}
      onSave={() => onSave(gauge, draft.changedRules)}
      onClose={onClose}
    >
      <Row wrap gap="l" align="flex-start">
        <Stack gap="m" style={COLUMN}>
          {!pinsPreview && preview}
          <Row align="flex-start">
            <Select
              label="Type"
              options={TYPES}
              value={gauge.type}
              onChange={(type) => type !== gauge.type && changeType(type)}
              fill
            />
            {fields.includes('channel') && (
              <Stack fill>
                <ChannelSelect
                  label="Channel"
                  value={gauge.channel}
                  onChange={(picked) =>
                    picked && picked.name !== gauge.channel && changeGauge(onChannel(picked, choice))
                  }
                />
              </Stack>
            )}
          </Row>
          {fields.includes('channel') && <CorrectButton name={channel.name} />}
          <Segmented
            label="Span"
            options={SPANS}
            value={gauge.span}
            onChange={(span) => changeGauge({ span })}
            error={problems.size}
          />
          <Segmented
            label="Rows"
            options={canBeStrip ? ROWS : SPANS}
            value={gauge.rows}
            onChange={(rows) => changeGauge({ rows })}
          />
        </Stack>
        <Stack gap="m" style={COLUMN}>
          {fields.includes('range') && (
            <Row align="flex-start">
              {measure('Minimum', 'min')}
              {measure('Maximum', 'max')}
              {fields.includes('redline') && measure('Redline', 'redline')}
            </Row>
          )}
          {rangeHelp && <Text kind="small">{rangeHelp}</Text>}
          {fields.includes('limits') && (
            <RuleFields
              key={channel.name}
              channel={channel}
              rule={draft.rule}
              problems={problems}
              onChange={draft.changeRule}
            />
          )}
          {Options && <Options gauge={gauge} onChange={changeGauge} />}
          {fields.includes('rounding') && (
            <Toggle
              label="Whole numbers"
              value={gauge.isRounded}
              onChange={(isRounded) => changeGauge({ isRounded })}
            />
          )}
          <TextField
            label="Label"
            placeholder={gaugeName({ ...gauge, label: '' })}
            maxLength={LONGEST_TITLE}
            value={gauge.label}
            onChange={(label) => changeGauge({ label })}
          />
        </Stack>
      </Row>
    </DraftSheet>
  );
}
