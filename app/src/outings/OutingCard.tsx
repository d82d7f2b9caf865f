import { describeAlarm } from '@rtd/core/alarms/wording';
import { readOutingCard, type OutingCard as Card } from '@rtd/core/analysis/outingCard/card';
import { describeVital } from '@rtd/core/analysis/outingCard/unusualVitals';
import { shortDayOf } from '@rtd/core/analysis/sessionList';
import { formatDelta, formatLapTime, formatNumber, NO_VALUE } from '@rtd/core/channels/numbers';
import { rivalLaps } from '@rtd/core/sessions/rivals';
import { consistencyOf } from '@rtd/core/timing/laps/consistency';
import { decimalsOf, formatTimeOf, lapWord, scoredMs } from '@rtd/core/timing/laps/lap';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHidesTimes, useSessionRoutes } from '../sessions/useSession';
import { useUnits } from '../state/preferences';
import { useStored } from '../state/stored';
import { heightOfTable, LapTable } from '../timing/laps/LapTable';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { fonts } from '../ui/tokens';
import { useSize } from '../ui/useSize';
import { useWindowClass } from '../ui/useWindowClass';
import { TryNext } from './TryNext';

const DIGITS = { smallest: 40, largest: 120, onItsSide: 72, widthEm: 0.56 };

export const useOutingCard = (sessionId: string, number: number) =>
  useStored({
    queryKey: ['outingCard', sessionId, number],
    read: (storage) => readOutingCard(storage, sessionId, number),
    follows: ({ to, owner }) => to === 'session' || owner === sessionId,
  });

/** `children` are further notices. */
export function OutingCard({ card, children }: { card: Card; children?: ReactNode }) {
  const units = useUnits();
  const hidesTimes = useHidesTimes(card.session);
  const isAbreast = useWindowClass().size !== 'compact';
  const Columns = isAbreast ? Row : Stack;
  return (
    <Columns align="stretch">
      {hidesTimes ? (
        <Panel fill={isAbreast}>
          <Text tone="muted">Laps are hidden until the session ends.</Text>
        </Panel>
      ) : (
        <BestLap card={card} fill={isAbreast} />
      )}
      <Stack fill={isAbreast}>
        {card.unusual.map((vital) => (
          <Notice key={vital.name} tone="warn" {...describeVital(vital, units)} />
        ))}
        {card.alarms.map((alarm) => (
          <Notice key={alarm.id} tone="warn" {...describeAlarm(alarm, units)} />
        ))}
        {children}
        {!hidesTimes && <TryNext card={card} />}
      </Stack>
    </Columns>
  );
}

export function OutingLaps({ card: { session, laps } }: { card: Card }) {
  const { openLap } = useSessionRoutes();
  if (useHidesTimes(session) || laps.length === 0) return null;
  return (
    <Panel style={[styles.laps, { height: heightOfTable(laps) }]}>
      <LapTable laps={laps} onPress={({ number }) => openLap(session.id, number)} />
    </Panel>
  );
}

function BestLap({ card: { session, laps, best, last, beatenMs }, fill }: { card: Card; fill: boolean }) {
  const [room, onLayout] = useSize();
  const { isShort } = useWindowClass();
  const word = lapWord(laps[0]);
  const decimals = decimalsOf([best], 2);
  const time = best ? formatTimeOf(best, scoredMs(best)) : NO_VALUE;
  const fontSize = clamp(
    Math.floor((room?.width ?? 0) / time.length / DIGITS.widthEm),
    DIGITS.smallest,
    isShort ? DIGITS.onItsSide : DIGITS.largest,
  );
  const gainMs = best && last ? scoredMs(best) - last.timeMs : NaN;
  const pace = best && consistencyOf(rivalLaps(best, laps));
  const lastName =
    last && (last.session.id === session.id ? `outing ${last.number}` : `last outing, ${shortDayOf(last.session)}`);
  return (
    <Panel role="group" aria-label={`Best ${word.toLowerCase()} of the outing`} gap={0} fill={fill} onLayout={onLayout}>
      <Row wrap justify="space-between">
        <Text kind="label">{best ? `Best · ${word} ${best.number}` : `No clean ${word}`}</Text>
        {beatenMs !== undefined && <Chip label="Personal best" tone="best" solid />}
      </Row>
      <Text
        kind="value"
        tone={beatenMs !== undefined ? 'best' : best ? 'text' : 'muted'}
        align="center"
        style={{ fontSize, lineHeight: Math.round(1.25 * fontSize) }}
      >
        {time}
      </Text>
      <Row wrap justify="space-around" align="flex-start">
        {last && (
          <Stack gap={0} align="center">
            <Text kind="value" tone={gainMs < 0 ? 'good' : gainMs > 0 ? 'bad' : 'text'} style={styles.delta}>
              {formatDelta(gainMs, decimals)}
            </Text>
            <Text kind="small">on {lastName}</Text>
          </Stack>
        )}
        {best && beatenMs !== undefined && beatenMs !== last?.timeMs && (
          <Stack gap={0} align="center">
            <Text kind="value" tone="best" style={styles.delta}>
              {formatDelta(scoredMs(best) - beatenMs, decimals)}
            </Text>
            <Text kind="small">on the old best</Text>
          </Stack>
        )}
        {pace && (
          <Stack gap={0} align="center">
            <Text kind="value">±{formatNumber(pace.deviationMs / 1000, decimals)}</Text>
            <Text kind="small">around {formatLapTime(pace.meanMs, 1)}</Text>
          </Stack>
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ laps: { padding: 0 }, delta: { fontFamily: fonts.boldItalic } });
