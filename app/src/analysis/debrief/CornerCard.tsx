import type { CornerLoss } from '@rtd/core/analysis/debrief/debrief';
import { describeFinding } from '@rtd/core/analysis/debrief/reasons';
import { nameOf } from '@rtd/core/analysis/stretch';
import { displayOf } from '@rtd/core/channels/display';
import { formatDelta } from '@rtd/core/channels/numbers';
import { useUnits } from '../../state/preferences';
import { Divider, Row, Stack } from '../../ui/stacks';
import { Text, unbroken } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';

interface CornerCardProps {
  loss: CornerLoss;
  /** Each corner is held against a lap of its own, which is then named. */
  namesLap: boolean;
  isOpen: boolean;
  onPress(): unknown;
}

export function CornerCard({ loss, namesLap, isOpen, onPress }: CornerCardProps) {
  const styles = useStyles();
  const { corner, lostMs, finding, own, other, against } = loss;
  return (
    <Touch onPress={onPress} style={[styles.card, isOpen && styles.open]}>
      <Row gap="xs" align="baseline">
        <Text kind="heading" numberOfLines={1} style={styles.name}>
          {corner.shortName}
        </Text>
        <Text kind="small" fill numberOfLines={1}>
          {namesLap && ` vs ${nameOf(against)}`}
        </Text>
        <Text kind="title" tone="bad">
          {formatDelta(lostMs)}
        </Text>
        <Text kind="small">s</Text>
      </Row>
      <Text kind="strong" style={styles.finding}>
        {unbroken(describeFinding(finding, useUnits()))}
      </Text>
      <Divider />
      <Stack gap={0} style={styles.speeds}>
        <Speeds label="Apex" ownMps={own.apexMps} otherMps={other.apexMps} />
        <Speeds label="Exit" ownMps={own.exitMps} otherMps={other.exitMps} />
      </Stack>
    </Touch>
  );
}

function Speeds({ label, ownMps, otherMps }: { label: string; ownMps: number; otherMps: number }) {
  const styles = useStyles();
  const { format, units } = displayOf({ units: 'm/s', precision: 1 }, useUnits());
  return (
    <Row gap="xs" align="baseline">
      <Text kind="small" numberOfLines={1} fill>
        {label}
      </Text>
      <Text kind="strong" tone="accent">
        {format(ownMps)}
      </Text>
      <Text kind="small">vs</Text>
      <Text kind="strong" align="right" style={styles.other}>
        {format(otherMps)}
      </Text>
      <Text kind="small">{units}</Text>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    maxWidth: 600,
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: theme.surface,
    backgroundColor: theme.surface,
  },
  open: { borderColor: theme.outline },
  name: { fontSize: 19, flexShrink: 1 },
  finding: { flexGrow: 1, lineHeight: 19, marginBottom: 6 },
  speeds: { marginTop: space.xs },
  other: { minWidth: 37 },
}));
