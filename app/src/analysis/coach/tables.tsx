import type { Corner } from '@rtd/core/analysis/debrief/corners';
import type { SessionLap } from '@rtd/core/analysis/stretch';
import type { Coaching } from '@rtd/core/coach/coaching';
import { MEASURES } from '@rtd/core/coach/table';
import { useState } from 'react';
import { useCoachRoutes } from '../../coach/routes';
import { Panel } from '../../ui/Panel';
import { Segmented } from '../../ui/Segmented';
import { Text } from '../../ui/Text';
import { useSlotTones } from '../chart/slots';
import { PassTable } from './PassTable';

const OPTIONS = MEASURES.map((value) => ({ value, label: value.label }));

export function LapsByCorners({ coaching }: { coaching: Coaching }) {
  const { openCorner } = useCoachRoutes();
  const [measure, setMeasure] = useState(MEASURES[0]);
  return (
    <Panel title="Laps by corners" gap="xs">
      <Segmented label="Figure" hideLabel options={OPTIONS} value={measure} onChange={setMeasure} />
      <Text kind="small">{measure.note}. Tap a heading to sort, or a figure to open it.</Text>
      <PassTable
        coaching={coaching}
        columns={coaching.study.corners.map((corner) => ({
          corner,
          measure,
          heading: corner.mark,
          label: corner.name,
        }))}
        onPress={(lap, corner) => openCorner(coaching.practice, corner, lap)}
      />
    </Panel>
  );
}

interface PassesProps {
  coaching: Coaching;
  corner: Corner;
  drawn: SessionLap[];
  onPress(lap: SessionLap): unknown;
}

export function PassesOfCorner({ coaching, corner, drawn, onPress }: PassesProps) {
  const tones = useSlotTones();
  return (
    <Panel title="Every pass" gap="xs">
      <Text kind="small">Brake points are before the apex, and throttle points after it. Tap a lap to draw it.</Text>
      <PassTable
        coaching={coaching}
        columns={MEASURES.map((measure) => ({ corner, measure, heading: measure.shortLabel, label: measure.label }))}
        toneOf={(lap) => tones[drawn.indexOf(lap)]}
        onPress={onPress}
      />
    </Panel>
  );
}
