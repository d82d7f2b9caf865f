import { formatNumber } from '@rtd/core/channels/numbers';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { SegmentBar } from '../../ui/SegmentBar';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';

/** Any more, and a long value leaves its name no room. */
const MOST_ENLARGED = 1.1;

/** As the logger sends it, not in the app's display units: this is where its scaling is checked. */
export function LiveValue({ name, kind = 'heading' }: { name: string; kind?: 'heading' | 'value' }) {
  const { readings } = useCockpit();
  const isFresh = useLive(({ latest }) => latest[name] !== undefined);
  const digits = useLive(({ latest }) => formatNumber(latest[name] ?? NaN, readings.channel(name)?.precision ?? 0));
  return (
    <Row gap="xs" align="baseline">
      <Text kind={kind} tone={isFresh ? 'text' : 'muted'} maxFontSizeMultiplier={MOST_ENLARGED}>
        {digits}
      </Text>
      {isFresh && (
        <Text kind="small" maxFontSizeMultiplier={MOST_ENLARGED}>
          {readings.channel(name)?.units}
        </Text>
      )}
    </Row>
  );
}

export function LiveBar({ name, min, max }: { name: string; min: number; max: number }) {
  const fraction = useLive(({ latest }) => ((latest[name] ?? NaN) - min) / (max - min));
  return max > min && <SegmentBar fraction={fraction} />;
}
