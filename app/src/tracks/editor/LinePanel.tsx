import { UserError } from '@rtd/core/base/errors';
import { nudged, turnedRound, type LineKey, type TrackKind } from '@rtd/core/tracks/draft';
import { roundedPlace, type LatLon } from '@rtd/core/tracks/geo';
import type { Line } from '@rtd/core/tracks/track';
import Locate from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useCockpit } from '../../state/contexts';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { PositionSheet } from './PositionSheet';

const NUDGE_M = 5;

const HELP = {
  startFinish: 'Tap the map where the clock starts.',
  finish: 'Tap the map where the clock stops.',
  split: 'Tap the map where a sector ends. With no splits you get three equal sectors.',
  gate: 'Tap the map where a sector ends. The finish counts only after every split.',
  pitEntry: 'Tap the map in the pit lane, just after it leaves the circuit.',
  pitExit: 'Tap the map in the pit lane, just before it joins the circuit.',
};

interface LinePanelProps {
  lineKey: LineKey;
  kind: TrackKind;
  line?: Line;
  road: readonly LatLon[];
  offersHere: boolean;
  onChange(line?: Line): void;
}

export function LinePanel({ lineKey, kind, line, road, offersHere, onChange }: LinePanelProps) {
  const { timing, feed, locate } = useCockpit();
  const [isTyping, setTyping] = useState(false);

  async function placeHere() {
    const place = feed.state.get().gps === 'none' ? await locate?.() : timing.place();
    if (!place) throw new UserError('There is no position. Wait for a GPS fix, or allow this app to use location.');
    onChange(roundedPlace(place));
  }

  const topic = typeof lineKey !== 'number' ? lineKey : kind === 'course' ? 'gate' : 'split';
  const isNeeded = lineKey === 'startFinish' || lineKey === 'finish';
  return (
    <Panel>
      <Text tone="muted">{HELP[topic]}</Text>
      {line && (
        <Text kind="strong" aria-live="polite">
          {line.lat.toFixed(6)}, {line.lon.toFixed(6)} ·{' '}
          {line.headingDeg === undefined ? 'heading as driven' : `heading ${Math.round(line.headingDeg)}°`}
        </Text>
      )}
      <Row wrap>
        {line?.headingDeg !== undefined && (
          <>
            <Button fill repeats label="Earlier" onPress={() => onChange(nudged(line, -NUDGE_M, road))} />
            <Button fill repeats label="Later" onPress={() => onChange(nudged(line, NUDGE_M, road))} />
            <Button fill label="Turn round" onPress={() => onChange(turnedRound(line))} />
          </>
        )}
        {offersHere && <Button fill label="Current position" icon={Locate} onPress={placeHere} />}
        <Button fill label="Type a position" onPress={() => setTyping(true)} />
        {line && !isNeeded && <Button fill kind="danger" label="Remove" onPress={() => onChange()} />}
      </Row>
      {isTyping && <PositionSheet line={line} onChange={onChange} onClose={() => setTyping(false)} />}
    </Panel>
  );
}
