import { carWithId } from '@rtd/core/garage/cars';
import { loggerCarsPreference, unplacedLoggerPreference } from '@rtd/core/garage/loggers';
import { knownLoggersPreference, NO_SERIAL } from '@rtd/core/logger/devices';
import { uniq, uniqBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { useCockpit } from '../state/contexts';
import { usePreference } from '../state/preferences';
import { Panel } from '../ui/Panel';
import { Select } from '../ui/Select';
import { useGarage } from './useGarage';

/** Which car each logger that this device has met is in. */
export function LoggersPanel() {
  const { carChoice } = useCockpit();
  const { cars } = useGarage();
  const [[known], [placed]] = [usePreference(knownLoggersPreference), usePreference(loggerCarsPreference)];
  const [asked] = usePreference(unplacedLoggerPreference);
  const met = known.map(({ fingerprint, model, name, lastConnectedUtcMs }) => ({
    fingerprint,
    model: uniq([model, name]).join(', '),
    help: `Last connected ${DateTime.fromMillis(lastConnectedUtcMs).toFormat('d LLL, HH:mm')}.`,
  }));
  const loggers = uniqBy([...met, ...(asked ? [{ ...asked, help: '' }] : [])], ({ fingerprint }) => fingerprint).filter(
    ({ fingerprint }) => fingerprint !== NO_SERIAL,
  );
  if (loggers.length === 0) return null;
  return (
    <Panel title="Each logger’s car" gap="m">
      {loggers.map(({ fingerprint, model, help }) => (
        <Select
          key={fingerprint}
          label={model}
          help={help}
          placeholder="Choose its car"
          options={cars.map(({ id, name }) => ({ value: id, label: name }))}
          value={carWithId(cars, placed.find((each) => each.fingerprint === fingerprint)?.carId ?? '')?.id ?? ''}
          onChange={(carId) => carChoice.placeLogger(fingerprint, carId)}
        />
      ))}
    </Panel>
  );
}
