import { setInCar, SOURCE_CATALOGUE, type SourceKind } from '@rtd/core/sources/kinds';
import { useCockpit } from '../state/contexts';
import { useLiveStore } from '../state/live';
import { isAddingLogger, useSourceKinds } from '../state/sources';
import { Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { SOURCE_WORDS } from './words';

/** Says what is in the car. */
export function SourceSwitches({ except = [] }: { except?: SourceKind[] }) {
  const { sources, preferences } = useCockpit();
  const store = useLiveStore();
  const inCar = useSourceKinds();

  function set(kind: SourceKind, isIn: boolean) {
    if (kind === 'logger') store.dispatch(isAddingLogger.set(isIn));
    // Its first source takes the place of the logger that a car is assumed to have.
    const isFirst = kind !== 'logger' && inCar.length === 0;
    return Promise.all([isFirst && setInCar(preferences, 'logger', false), setInCar(preferences, kind, isIn)]);
  }

  return (
    <Stack gap={0}>
      {inCar.length > 0 && ![...inCar, ...except].some((kind) => SOURCE_CATALOGUE[kind].givesPosition) && (
        <Text tone="warn">A dongle gives no position. For lap times, turn on one of these too.</Text>
      )}
      {sources.all
        .filter(({ id }) => !except.includes(id))
        .map(({ id }) => (
          <Toggle
            key={id}
            label={SOURCE_WORDS[id].title}
            help={SOURCE_WORDS[id].detail}
            value={inCar.includes(id)}
            onChange={(isIn) => set(id, isIn)}
          />
        ))}
    </Stack>
  );
}
