import { useIsFocused } from '@react-navigation/native';
import { bottomBarPreference, pagePreference, screensPreference } from '@rtd/core/dash/screens';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import { CarInstruments } from '../instruments/CarInstruments';
import { ZoomContext } from '../instruments/Tile';
import { useDriveLock } from '../navigation/driveLock';
import { PitBar } from '../race/PitBar';
import { useLive } from '../state/live';
import { usePreference } from '../state/preferences';
import { KeepAwake } from '../ui/KeepAwake';
import { BottomBar } from './BottomBar';
import { EditMode } from './editor/EditMode';
import { openGaugeEdit } from './editor/useGaugeDraft';
import { useFitted } from './gauges/useFitted';
import { Pages } from './screens/Pages';
import { Welcome } from './Welcome';

const PHONE_WIDTH = 480;

export function DashboardScreen() {
  const { width, height } = useWindowDimensions();
  const [hasBottomBar] = usePreference(bottomBarPreference);
  // An undo must not bring one car's screens to another.
  const carId = useLive(({ carChoice }) => carChoice.car.id);
  if (!useIsFocused()) return null;
  return (
    <ZoomContext value={clamp(Math.min(width, height) / PHONE_WIDTH, 1, 1.5)}>
      <CarInstruments>
        <KeepAwake />
        <Dash key={carId} />
        <PitBar>{hasBottomBar && <BottomBar />}</PitBar>
      </CarInstruments>
    </ZoomContext>
  );
}

function Dash() {
  const [screens] = usePreference(screensPreference);
  const [page, setPage] = usePreference(pagePreference);
  const dispatch = useDispatch();
  const { isLocked } = useDriveLock();
  const [isEditing, setEditing] = useState(false);
  const edit = useLive(openGaugeEdit.get);
  const screen = screens.find(({ id }) => id === ((isEditing && edit?.screenId) || page)) ?? screens.at(0);
  const gauges = useFitted(screen?.gauges);
  if (isEditing && (isLocked || !screen)) setEditing(false);

  function startEditing() {
    if (edit?.changes) void setPage(edit.screenId);
    else dispatch(openGaugeEdit.set(null));
    setEditing(true);
  }

  if (!screen) return <Welcome />;
  if (isEditing) return <EditMode screen={screen} onDone={() => setEditing(false)} />;
  return (
    <Pages
      screens={screens}
      screen={{ ...screen, gauges }}
      hasUnsavedEdit={Boolean(edit?.changes)}
      onEdit={isLocked ? undefined : startEditing}
    />
  );
}
