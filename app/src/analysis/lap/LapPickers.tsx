import { MOST_COMPARED } from '@rtd/core/analysis/comparison';
import type { Picks } from '@rtd/core/analysis/picks';
import { nameOf, type SessionLap } from '@rtd/core/analysis/stretch';
import { formatDelta } from '@rtd/core/channels/numbers';
import { decimalsOf, formatTimeOf } from '@rtd/core/timing/laps/lap';
import { compact, upperFirst } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { RADIUS, space, touch } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { useSlotTones } from '../chart/slots';
import { LapPickSheet, SLOT_NAMES, type OtherSessions } from './LapPickSheet';

/** More take two lines each, in one row that scrolls. */
const MOST_IN_FULL = 4;
const FIXED = { leastWidth: 116, perLetter: 9 };

interface LapPickersProps {
  picks: Picks;
  laps: readonly SessionLap[];
  otherSessions?: OtherSessions;
  /** Each takes two lines, so that they share one row. */
  isCompact: boolean;
  onPick(picks: Picks): Promise<void>;
}

/** The key to the laps' colours, and the way to change them. */
export function LapPickers(props: LapPickersProps) {
  const { picks, laps, otherSessions, isCompact } = props;
  const [openSlot, setOpenSlot] = useState<number>();
  const tones = useSlotTones();
  const styles = useStyles();
  const reference = picks.laps[1];

  /** What tells a lap from the chosen one: its driver, or else its session. */
  function originOf({ sessionId, driver }: SessionLap) {
    if (driver && picks.laps.some((other) => other.driver !== driver)) return driver;
    const other = sessionId !== laps[0].sessionId && otherSessions?.options.find(({ value }) => value === sessionId);
    return other && (other.who || other.when);
  }

  const isMany = picks.laps.length > MOST_IN_FULL;
  const row = (
    <Row wrap={!isMany}>
      {picks.laps.length === 0 && (
        <Picker slot={0} isCompact={isCompact} label="Whole session" onPress={() => setOpenSlot(0)}>
          <Text kind="strong">Whole session</Text>
          {isCompact && <Text kind="small">Tap to choose a lap</Text>}
        </Picker>
      )}
      {picks.laps.map((lap, slot) => {
        const gapMs = slot === 1 ? NaN : lap.timeMs - reference?.timeMs;
        const [name, time] = [upperFirst(nameOf(lap)), formatTimeOf(lap, lap.timeMs)];
        const note = originOf(lap) || (slot === 1 && 'Reference');
        const gap = !Number.isNaN(gapMs) && formatDelta(gapMs, decimalsOf([lap, reference], 2));
        return (
          <Picker
            key={slot}
            slot={slot}
            isCompact={isCompact || isMany}
            width={isMany ? Math.max(FIXED.leastWidth, FIXED.perLetter * `${time}${gap || ''}`.length) : undefined}
            label={compact([name, note, time, gap]).join(' ')}
            onPress={() => setOpenSlot(slot)}
          >
            <Text kind="strong" tone={tones[slot]} numberOfLines={1} style={(isCompact || isMany) && styles.ownLine}>
              {name}
              {note && <Text kind="small">{`\u2002${note}`}</Text>}
            </Text>
            <Text kind="strong">{time}</Text>
            {gap && (
              <Text kind="small" tone={gapMs > 0 ? 'bad' : 'good'}>
                {gap}
              </Text>
            )}
          </Picker>
        );
      })}
      {picks.laps.length > 0 && picks.laps.length < MOST_COMPARED && (
        <IconButton
          label="Overlay another lap"
          icon={Plus}
          tone="text"
          style={styles.edged}
          onPress={() => setOpenSlot(picks.laps.length)}
        />
      )}
      {openSlot !== undefined && <LapPickSheet {...props} slot={openSlot} onClose={() => setOpenSlot(undefined)} />}
    </Row>
  );
  return isMany ? (
    <ScrollView horizontal style={styles.many}>
      {row}
    </ScrollView>
  ) : (
    row
  );
}

function Picker({
  slot,
  isCompact,
  width,
  label,
  onPress,
  children,
}: {
  slot: number;
  isCompact: boolean;
  width?: number;
  label: string;
  onPress(): void;
  children: ReactNode;
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const backgroundColor = useTheme()[useSlotTones()[slot]];
  return (
    <Touch
      aria-label={`${SLOT_NAMES[slot]}: ${label}`}
      onPress={onPress}
      style={[
        styles.edged,
        styles.picker,
        isCompact && styles.compact,
        width !== undefined && { flexBasis: 'auto', width: width * fontScale },
      ]}
    >
      {!isCompact && <View style={{ width: 16, height: slot ? 1.5 : 3, backgroundColor }} />}
      {children}
      {!isCompact && <Icon glyph={ChevronDown} tone="muted" size={18} />}
    </Touch>
  );
}

const useStyles = themedStyles((theme) => ({
  edged: { borderWidth: 1, borderColor: theme.line, borderRadius: RADIUS, backgroundColor: theme.surface },
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.s,
    minHeight: touch.finger,
    paddingHorizontal: space.m,
  },
  compact: {
    flexGrow: 1,
    flexBasis: 112,
    paddingHorizontal: space.s,
    columnGap: space.xs,
    flexWrap: 'wrap',
    alignContent: 'center',
  },
  many: { flexGrow: 0, flexShrink: 0 },
  ownLine: { width: '100%', lineHeight: 18 },
}));
