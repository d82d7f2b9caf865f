import { countOf, formatClock, formatLapTime } from '@rtd/core/channels/numbers';
import { fieldOf } from '@rtd/core/official/field';
import { MOST_RIVALS, type Choice } from '@rtd/core/official/meeting';
import type { Passing } from '@rtd/core/official/run';
import { compact } from 'es-toolkit';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { areInferred, gapText, stopsText } from '../../../official/wording';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { Row, Stack } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import { useWall, type CarPanelProps } from '../context';
import { useIsCrew, useOfficial } from './useOfficial';

const LAPS_LISTED = 6;
const LAP_NOTES: Record<Passing['kind'], string> = {
  green: '',
  slowed: 'not known to be all green',
  stop: 'with a stop',
  unknown: '',
};

export function EntrantSheet({ car, reg, onClose }: CarPanelProps & { reg: string; onClose(): void }) {
  const { official } = useWall();
  const { run, ours, rivals } = useOfficial(car);
  const isCrew = useIsCrew();
  const row = run && fieldOf(run).find(({ entrant }) => entrant.reg === reg);
  if (!row) return null;

  const { entrant, position, classPosition, className, gap, stops } = row;
  const choose = (role: Choice['role']) => () => official.choose(car, role, entrant).then(onClose);
  const figures = {
    Overall: `P${position}`,
    'In class': `P${classPosition}`,
    Laps: `${entrant.standing?.laps ?? 0}`,
    'To the leader': gapText(gap),
    Best: formatLapTime(entrant.best?.timeMs ?? NaN),
  };
  const footer = isCrew && entrant !== ours && (
    <>
      <Button label="This is our car" onPress={choose('ours')} />
      {rivals.includes(entrant) ? (
        <Button label="Unpin" icon={PinOff} onPress={choose('other')} />
      ) : (
        <Button
          kind="filled"
          label={rivals.length < MOST_RIVALS ? 'Pin as a rival' : `Pin in place of #${rivals[0].number}`}
          icon={Pin}
          onPress={choose('rival')}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={`Car ${entrant.number}`}
      subtitle={compact([entrant.name, className]).join(' · ')}
      footer={footer}
      onClose={onClose}
    >
      <Row wrap gap="l">
        {Object.entries(figures).map(([label, text]) => (
          <Stack key={label} gap={0}>
            <Text kind="label">{label}</Text>
            <Text kind="heading">{text}</Text>
          </Stack>
        ))}
      </Row>
      <Stack gap={0}>
        <Text kind="label">{entrant.passings.length > 0 ? 'Last laps' : 'No laps yet'}</Text>
        {entrant.passings
          .slice(-LAPS_LISTED)
          .reverse()
          .map(({ atMs, laps, lapMs = NaN, kind }) => (
            <Text key={atMs}>{compact([`Lap ${laps ?? '?'}`, formatLapTime(lapMs), LAP_NOTES[kind]]).join(' · ')}</Text>
          ))}
      </Stack>
      <Stack gap={0}>
        <Text kind="label">{stopsText(stops)}</Text>
        {stops.map(({ endMs, lap, lostMs, stint }) => (
          <Text key={endMs}>
            {compact([
              `Lap ${lap ?? '?'}`,
              `lost ${formatClock(lostMs)}`,
              stint && `after ${countOf(stint.laps, 'lap')} in ${formatClock(stint.timeMs)}`,
            ]).join(' · ')}
          </Text>
        ))}
        {areInferred(stops) && (
          <Text kind="small">
            The feed does not say who is in the pits. A slow lap is taken for a stop, and may have been a spin.
          </Text>
        )}
      </Stack>
    </Sheet>
  );
}
