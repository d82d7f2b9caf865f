import { countOf, formatClock } from '@rtd/core/channels/numbers';
import type { RaceReport } from '@rtd/core/race/report';
import { stationaryAccuracy, withSign } from '@rtd/core/race/stops/accuracy';
import { lengthMs } from '@rtd/core/race/stops/stop';
import { sumBy } from 'es-toolkit';
import { Figure, FigurePanel } from '../../instruments/Figure';
import { useUnits } from '../../state/preferences';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { formatFuel } from '../terms/wording';

export function Totals({ report }: { report: RaceReport }) {
  const { stints, stops, pitMs, pitAccuracy, stationaryMs, fuelAddedL } = report;
  const pitTime = (ms: number, accuracy = pitAccuracy) => withSign(accuracy, formatClock(ms));
  const laps = sumBy(stints, (stint) => stint.laps);
  const totals = [
    [
      'Time in the car',
      formatClock(sumBy(stints, (stint) => lengthMs(stint))),
      `${countOf(laps, 'lap')} in ${countOf(stints.length, 'stint')}`,
    ],
    ['Stops', `${stops.length}`, stops.length > 0 ? `${pitTime(pitMs / stops.length)} on average` : 'None confirmed'],
    ['Time in the pits', pitTime(pitMs), `${pitTime(stationaryMs, stationaryAccuracy(pitAccuracy))} stationary`],
    [
      'Fuel added',
      formatFuel(fuelAddedL, useUnits()),
      fuelAddedL >= 0 ? 'As entered at stops' : 'Open a stop to enter it',
    ],
  ];
  return (
    <Row wrap align="stretch">
      {totals.map(([title, text, note]) => (
        <FigurePanel
          key={title}
          title={title}
          footer={<Text kind="small">{note}</Text>}
          style={{ flexGrow: 1, flexBasis: 140, minHeight: 0 }}
        >
          <Figure text={text} size={32} />
        </FigurePanel>
      ))}
    </Row>
  );
}
