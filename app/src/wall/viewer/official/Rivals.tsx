import { formatDelta, formatLapTime, formatNumber } from '@rtd/core/channels/numbers';
import { fieldOf, rivalryOf, type Rivalry } from '@rtd/core/official/field';
import { outlooksOf } from '@rtd/core/official/outlook';
import type { Run } from '@rtd/core/official/run';
import { compact } from 'es-toolkit';
import { Fragment, useState } from 'react';
import { entrantTitle, gapText, stopsText } from '../../../official/wording';
import { Divider, Row, Stack } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import { space, type Tone } from '../../../ui/tokens';
import { Touch } from '../../../ui/Touch';
import type { CarPanelProps } from '../context';
import { EntrantSheet } from './EntrantSheet';
import { useIsCrew, useOfficial } from './useOfficial';

/** Traffic moves a gap by more than this. */
const STEADY_WITHIN_MS = 150;

/** The pinned rivals or, with none, the cars on either side of us in class. */
export function Rivals({ car, run }: CarPanelProps & { run: Run }) {
  const { ours, rivals } = useOfficial(car);
  const isCrew = useIsCrew();
  const [openReg, setOpenReg] = useState<string>();
  const [rows, outlooks] = [fieldOf(run), outlooksOf(run)];
  const own = rows.find(({ entrant }) => entrant === ours);
  const shown = rows.filter(({ entrant, classPosition }) =>
    rivals.length > 0
      ? rivals.includes(entrant)
      : own && entrant.classId === ours?.classId && Math.abs(classPosition - own.classPosition) === 1,
  );
  return (
    <Stack gap={0}>
      {own && (
        <Row wrap>
          <Text kind="value" tone="accent">{`P${own.classPosition}`}</Text>
          <Text tone="muted" fill>{`in ${own.className ?? 'class'} · P${own.position} overall`}</Text>
        </Row>
      )}
      {shown.map(({ entrant }) => (
        <Fragment key={entrant.reg}>
          <Divider />
          <Rival
            title={entrantTitle(entrant)}
            {...rivalryOf(run, outlooks, entrant, ours)}
            onPress={() => setOpenReg(entrant.reg)}
          />
        </Fragment>
      ))}
      {rivals.length === 0 && (
        <Text kind="small">
          {isCrew ? 'Choose a car in the standings to pin it here.' : 'The crew has pinned no rivals.'}
        </Text>
      )}
      {openReg !== undefined && <EntrantSheet car={car} reg={openReg} onClose={() => setOpenReg(undefined)} />}
    </Stack>
  );
}

function trendOf({ trendMs, isAhead }: Rivalry): { words: string; tone: Tone } | undefined {
  if (trendMs === undefined) return undefined;
  if (Math.abs(trendMs) < STEADY_WITHIN_MS) return { words: 'Gap steady', tone: 'muted' };
  const words = `Gap ${trendMs < 0 ? 'closing' : 'growing'} ${formatNumber(Math.abs(trendMs) / 1000, 1)} s a lap`;
  return { words, tone: trendMs < 0 === isAhead ? 'good' : 'bad' };
}

function dueText({ due, isLate }: Rivalry) {
  if (isLate) return 'late at the line, so perhaps in the pits';
  if (!due) return undefined;
  const minutes = Math.round(due.inMs / 60_000);
  const when =
    minutes > 0 ? `due to stop in about ${minutes} min` : minutes < -2 ? `${-minutes} min past due` : 'due to stop now';
  return `${when}, by ${due.by === 'class' ? 'its class’s stints' : 'its last stint'}`;
}

function Rival({ title, onPress, ...rivalry }: Rivalry & { title: string; onPress(): void }) {
  const { gap, isAhead, paceMs, slowerByMs, stops } = rivalry;
  const trend = trendOf(rivalry);
  return (
    <Touch onPress={onPress} style={{ paddingVertical: space.xs }}>
      <Row>
        <Text kind="strong" numberOfLines={1} fill>
          {title}
        </Text>
        {gap && <Text kind="heading">{`${gapText(gap)} ${isAhead ? 'ahead' : 'behind'}`}</Text>}
      </Row>
      <Row wrap gap={0} justify="space-between" style={{ columnGap: space.s }}>
        <Text kind="small" tone="text">
          {paceMs ? `Pace ${formatLapTime(paceMs, 1)}` : 'No green lap yet'}
          {slowerByMs !== undefined && ` (${formatDelta(slowerByMs, 1)} on ours)`}
        </Text>
        {trend && (
          <Text kind="small" tone={trend.tone}>
            {trend.words}
          </Text>
        )}
      </Row>
      <Text kind="small">{compact([stopsText(stops), dueText(rivalry)]).join(' · ')}</Text>
    </Touch>
  );
}
