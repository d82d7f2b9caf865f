import { GRID } from '@rtd/core/panels/layout';
import { arrangedPreference, presetPreference, READY_MADE, type Preset } from '@rtd/core/wall/viewer/boards';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { StyleSheet } from 'react-native';
import { ArrangeBar } from '../../panels/ArrangeBar';
import { Panels } from '../../panels/Panels';
import { RaceClocks } from '../../race/board/RaceClocks';
import { usePreference } from '../../state/preferences';
import { ConfirmButton } from '../../ui/ConfirmButton';
import { Segmented, type Option } from '../../ui/Segmented';
import { Row, Stack } from '../../ui/stacks';
import { space } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { AlarmStrip } from './Alarms';
import { CarHead } from './CarHead';
import { WALL_PANELS } from './catalogue';
import type { Team } from './context';
import { RacePart } from './Race';
import type { Page } from './usePlace';

const PRESETS: Option<Preset>[] = [
  { value: 'crewChief', label: 'Crew chief' },
  { value: 'engineer', label: 'Engineer' },
  { value: 'phone', label: 'Phone' },
];

interface BoardProps {
  team: Team;
  /** One, or two side by side. */
  cars: readonly WatchedCar[];
  maximised?: { car: WatchedCar; id: string };
  isArranging: boolean;
  onArranged(): void;
  open(page: Page, carId?: string): void;
}

/** The live page: the panels that this viewer has chosen. */
export function Board({ team, cars, maximised, isArranging, onArranged, open }: BoardProps) {
  const { size, isShort } = useWindowClass();
  const [chosen, choose] = usePreference(presetPreference);
  const name = cars.length > 1 ? 'pair' : (chosen ?? (size === 'compact' || isShort ? 'phone' : 'crewChief'));
  const [arranged, setArranged] = usePreference(arrangedPreference(name));
  const panels = { catalogue: WALL_PANELS, layout: arranged ?? READY_MADE[name], onChange: setArranged };
  const otherThan = (car: WatchedCar) => cars.find((other) => other !== car);
  const listsAlarms =
    size === 'wide' && !maximised && panels.layout.some(({ kind, row }) => kind === 'messages' && row < GRID.rows / 2);

  return (
    <Stack fill style={styles.board}>
      {isArranging && !maximised && (
        <ArrangeBar {...panels} onDone={onArranged}>
          {name !== 'pair' && <Segmented label="Board" hideLabel options={PRESETS} value={name} onChange={choose} />}
          {arranged && (
            <ConfirmButton
              label="Reset"
              title="Reset this board?"
              detail="It goes back to its ready-made panels. Your other boards stay as they are."
              action="Reset the board"
              onConfirm={() => setArranged(null)}
            />
          )}
        </ArrangeBar>
      )}
      {size === 'compact' && !isArranging && <RacePart as={RaceClocks} car={cars[0]} style={styles.clocks} />}
      <Row align="stretch" gap="l" fill>
        {(maximised ? [maximised.car] : cars).map((car) => (
          <Stack key={car.id} role="group" aria-label={`Car ${car.number}`} fill>
            {otherThan(car) && (
              <CarHead
                car={car}
                other={otherThan(car)!}
                onOverlay={() => open({ name: 'review', againstCarId: otherThan(car)!.id }, car.id)}
              />
            )}
            {!listsAlarms && <AlarmStrip car={car} style={null} />}
            <Panels
              {...panels}
              subject={{
                team,
                car,
                open: (page) =>
                  open(page.name === 'review' ? { againstCarId: otherThan(car)?.id, ...page } : page, car.id),
              }}
              isArranging={isArranging}
              maximisedId={maximised?.id}
              onMaximise={(id) => open(id ? { name: 'panel', id } : { name: 'board' }, car.id)}
              onPhone="stacked"
            />
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  board: { paddingHorizontal: space.m, paddingBottom: space.s },
  clocks: { justifyContent: 'center' },
});
