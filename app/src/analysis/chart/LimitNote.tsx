import { isSameName } from '@rtd/core/channels/channel';
import type { Limit } from '@rtd/core/math/limit';
import Funnel from 'lucide-react-native/icons/funnel';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

/** Says that only some moments count, and why there are none where that is so. */
export function LimitNote({ limit: { formula, inputUnits }, problem }: { limit: Limit; problem?: string }) {
  const tone = problem ? 'warn' : 'accent';
  const readIn = inputUnits.flatMap(({ name, units }) =>
    units && !isSameName(units, name) ? ` · ${name} in ${units}` : [],
  );
  return (
    <Row gap="xs" style={{ paddingVertical: space.xs }}>
      <Icon glyph={Funnel} tone={tone} size={14} />
      <Text kind="small" tone={tone} numberOfLines={3} fill>
        {problem && `${problem} `}Only while {formula}
        {readIn}
      </Text>
    </Row>
  );
}
