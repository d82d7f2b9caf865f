import { dayOf } from '@rtd/core/analysis/sessionList';
import { asColdPressures, suggestColdKpa } from '@rtd/core/setupSheet/pressures';
import { fillSheet, nextSheetPreference } from '@rtd/core/setupSheet/sheet';
import { isEqual } from 'es-toolkit';
import { useParams } from '../navigation/routes';
import { InCar, useCar } from '../season/InCar';
import { usePreference } from '../state/preferences';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { Suggestion } from './PressuresPanel';
import { SheetForm } from './SheetForm';
import { useEnterOnNextSheet, useLatestSheets } from './useSheets';

export function NextSheetScreen() {
  const car = useCar(useParams<'NextSetupSheet'>()?.carId);
  return (
    <Screen title="Setup sheet" subtitle={`Next outing · ${car.name}`}>
      <InCar carId={car.id}>
        <NextSheet carId={car.id} />
      </InCar>
    </Screen>
  );
}

function NextSheet({ carId }: { carId: string }) {
  const [said] = usePreference(nextSheetPreference);
  const onEnter = useEnterOnNextSheet();
  return (
    <Loaded query={useLatestSheets(carId)} what="the setup sheet">
      {({ latest, utcMs }) => {
        const { sheet } = fillSheet(latest?.standing ?? new Map(), utcMs, said);
        const ofEach = latest?.sheets.map((measured) => suggestColdKpa(measured, sheet)) ?? [];
        const index = ofEach.findLastIndex((each) => Object.keys(each).length > 0);
        const cold = asColdPressures(ofEach[index] ?? {});
        const isTaken = cold.every((each) => said.some((other) => isEqual(each, other)));
        const suggestion = (
          <Suggestion
            suggested={ofEach[index] ?? {}}
            basis={latest ? `outing ${index + 1} of ${dayOf(latest.session)}` : ''}
          >
            {!isTaken && <Button kind="filled" label="Use these" onPress={() => onEnter(cold)} />}
          </Suggestion>
        );
        return <SheetForm {...{ carId, sheet, suggestion, onEnter }} hasBeenOut={false} />;
      }}
    </Loaded>
  );
}
