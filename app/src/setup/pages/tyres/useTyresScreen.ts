import { readyMadeScreens } from '@rtd/core/dash/readyMade';
import { screensPreference } from '@rtd/core/dash/screens';
import { pressuresOf } from '@rtd/core/dash/thermal';
import { sentChannelsOf } from '@rtd/core/setup/channelList';
import { uniqBy } from 'es-toolkit';
import { useCockpit } from '../../../state/contexts';
import { usePreference, useUnits } from '../../../state/preferences';

export function useTyresScreen() {
  const { setup, readings } = useCockpit();
  const [screens] = usePreference(screensPreference);
  const choice = useUnits();
  const isOnDash = screens.some(
    ({ title, gauges }) =>
      gauges.some(({ corners }) => pressuresOf(corners).length > 0) ||
      (title === 'Tyres' && gauges.every(({ type }) => type !== 'thermal')),
  );

  /** With the channels that are yet to be written too. */
  function make() {
    const channels = [...readings.measured.get(), ...sentChannelsOf(setup.state.get().opened!.draft)];
    return readyMadeScreens(
      'tyres',
      uniqBy(channels, ({ name }) => name),
      choice,
    );
  }
  return { isOnDash, make };
}
