import { NO_VALUE } from '@rtd/core/channels/numbers';
import type { FuelOutlook } from '@rtd/core/race/raceStatus';
import { compact } from 'es-toolkit';
import { Figure, FigurePanel } from '../../instruments/Figure';
import { useUnits } from '../../state/preferences';
import { Text } from '../../ui/Text';
import { formatFuel, formatRange, fuelQuestionOn, NOT_ENOUGH_DATA } from '../terms/wording';
import type { RaceTileProps } from './tile';

const FEW_LAPS = 3;

export function FuelTile({ status, style }: RaceTileProps) {
  const units = useUnits();
  const { litres, isMeasured, perLapL, lapsLeft, minutesLeft, question } = status.fuel;
  if (question) return <QuestionTile {...{ question, style }} />;

  const facts = compact([
    minutesLeft && `${formatRange(minutesLeft.low, minutesLeft.high)} min`,
    perLapL && `${formatFuel(perLapL, units, 2)} a lap`,
  ]);
  return (
    <FigurePanel
      title="Fuel range"
      note={litres === null ? '' : `${isMeasured ? '' : 'about '}${formatFuel(litres, units)}`}
      footer={<Text kind="small">{facts.join(' · ') || NOT_ENOUGH_DATA}</Text>}
      style={style}
    >
      {lapsLeft ? (
        <Figure
          text={formatRange(lapsLeft.low, lapsLeft.high)}
          after="laps"
          tone={lapsLeft.low <= FEW_LAPS ? 'warn' : 'text'}
        />
      ) : (
        <Figure text={NO_VALUE} />
      )}
    </FigurePanel>
  );
}

type QuestionTileProps = Pick<RaceTileProps, 'style'> & { question: NonNullable<FuelOutlook['question']> };

function QuestionTile({ question, style }: QuestionTileProps) {
  const footer = (
    <Text kind="small" tone="warn">
      {fuelQuestionOn(question)}
    </Text>
  );
  return (
    <FigurePanel title="Fuel range" footer={footer} style={style}>
      {question.leastLaps === null ? (
        <Figure text={NO_VALUE} />
      ) : (
        <Figure before="At least" text={`${question.leastLaps}`} after="laps" tone="warn" />
      )}
    </FigurePanel>
  );
}
