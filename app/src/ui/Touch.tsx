import { use, useRef, useState } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type HostInstance,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useToasts } from '../state/toasts';
import { SheetsContext } from './layers';
import { DOUBLE_TAP, useTakeTap } from './taps';

const LOOKS_BUSY_AFTER_MS = 300;

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** If it throws or rejects, the user is told. A button takes no other press until its promise has settled. */
  onPress?(): unknown;
  /** A stepper: every tap counts, however quick. */
  repeats?: boolean;
  /** For a driver. */
  glove?: boolean;
}

/** The base of everything that can be tapped. A double tap counts once. */
export function Touch({ role = 'button', style, onPress, disabled, repeats, glove, ...props }: TouchProps) {
  const { toastFailure } = useToasts();
  const takeTap = useTakeTap();
  const sheets = use(SheetsContext);
  const isWorking = useRef(false);
  const [isSlow, setSlow] = useState(false);

  async function workAlone() {
    if (isWorking.current) return;
    isWorking.current = true;
    const timer = setTimeout(() => setSlow(true), LOOKS_BUSY_AFTER_MS);
    try {
      await onPress?.();
    } finally {
      clearTimeout(timer);
      isWorking.current = false;
      setSlow(false);
    }
  }

  async function press(event: GestureResponderEvent) {
    if (!takeTap(event, repeats ? undefined : DOUBLE_TAP[glove ? 'glove' : 'finger'])) return;
    sheets?.notePress(event.currentTarget as HostInstance);
    await (role === 'button' && !repeats ? workAlone() : onPress?.());
  }

  return (
    <Pressable
      role={role}
      {...props}
      disabled={disabled || isSlow}
      onPress={(event) => void press(event).catch(toastFailure)}
      style={({ pressed }) => [style, { opacity: disabled || isSlow ? 0.45 : pressed ? 0.65 : 1 }]}
    />
  );
}
