import Flag from 'lucide-react-native/icons/flag';
import Fuel from 'lucide-react-native/icons/fuel';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import { useState } from 'react';
import { useRouter } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/stacks';
import { useDesk, useRace } from '../terms/desk';
import { FuelSheet } from './FuelSheet';
import { RaceClockSheet } from './RaceClockSheet';

export function RaceActions() {
  const { openTab } = useRouter();
  const { crew, role } = useDesk();
  const [isStopped, hasClock] = [useRace(({ stop }) => stop !== null), useRace(({ race }) => race !== null)];
  const [sheet, setSheet] = useState<'clock' | 'fuel'>();
  const close = () => setSheet(undefined);
  const look = { fill: true, glove: role === 'car' };
  function start() {
    const started = crew.startStop();
    if (role === 'car') openTab('Dashboard');
    return started;
  }
  return (
    <Row wrap>
      <Button
        {...look}
        icon={TimerReset}
        label={isStopped ? 'End stop' : 'Start a stop'}
        onPress={isStopped ? crew.endStop : start}
      />
      <Button {...look} icon={Fuel} label="Set fuel" onPress={() => setSheet('fuel')} />
      <Button
        {...look}
        icon={Flag}
        label={hasClock ? 'Race clock' : 'Start the race clock'}
        onPress={() => setSheet('clock')}
      />
      {sheet === 'clock' && <RaceClockSheet onClose={close} />}
      {sheet === 'fuel' && <FuelSheet onClose={close} />}
    </Row>
  );
}
