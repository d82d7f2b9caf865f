import { SOURCE_CATALOGUE } from '@rtd/core/sources/kinds';
import type { Doing } from '@rtd/core/thisPhone/phoneState';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { isDashInView } from '../navigation/routes';
import { useLive, type LiveState } from '../state/live';
import { defineShared } from '../state/shared';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { space } from '../ui/tokens';
import { useWindowClass } from '../ui/useWindowClass';
import { isConnectionSheetOpen } from './ConnectionSheet';
import { PhoneAction } from './PhoneAction';
import { partsOf } from './words';

const seenAdvice = defineShared<Doing | null>('seenPhoneAdvice', null);

const isStandingBy = (doing: Doing) => doing === 'away' || doing === 'resting';

/** A spare that stands by is no news. One that could not cover is, but not in the middle of a lap. */
function isWorthSaying(state: LiveState) {
  const { phoneGps, sources, feed } = state;
  if (phoneGps.doing === seenAdvice.get(state) || !isDashInView(state) || isConnectionSheetOpen.get(state))
    return false;
  const isSpare = sources.some(({ kind }) => kind !== 'phone' && SOURCE_CATALOGUE[kind].givesPosition);
  return !isSpare || !(isStandingBy(phoneGps.doing) || phoneGps.doing === 'tooRough' || feed.isMoving);
}

/** Why the dash has nothing from the phone's GPS, and what to do about it. */
export function PhoneBanner() {
  const { doing, advice } = useLive((state) => state.phoneGps);
  const dispatch = useDispatch();
  const { isShort } = useWindowClass();
  if (!useLive(isWorthSaying) || !advice) return null;
  const { title, detail } = partsOf(advice);
  return (
    <View style={{ paddingHorizontal: space.m, paddingBottom: space.s }}>
      <Notice tone={isStandingBy(doing) ? 'accent' : 'warn'} title={title} detail={isShort ? undefined : detail}>
        <PhoneAction />
        <Button label="OK" onPress={() => dispatch(seenAdvice.set(doing))} />
      </Notice>
    </View>
  );
}
