import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useToasts } from '../state/toasts';
import { useOnTap } from './taps';

export interface TypingProps<T> {
  /** Called for each keystroke, unless there is an `onType`. */
  onChange(value: T): void;
  /** Takes the keystrokes in a form that has no Save button, so that `onChange` waits until the typing ends. */
  onType?(value: T): void;
}

/**
 * Typing ends when `end` is called, any control is tapped, the field goes, or the app is left.
 * A field that goes while it is refused says so.
 */
export function useTyping({ label, error, onChange, onType }: TypingProps<string> & { label: string; error?: string }) {
  const { toast } = useToasts();
  const unsaved = useRef<string>(undefined);
  const wasTyped = useRef(false);

  function type(text: string) {
    if (!onType) return onChange(text);
    unsaved.current = text;
    wasTyped.current = true;
    onType(text);
  }

  function end() {
    const text = unsaved.current;
    unsaved.current = undefined;
    if (text !== undefined) onChange(text);
  }

  const onAppLeft = useEffectEvent(end);
  const onGone = useEffectEvent(() => {
    end();
    if (wasTyped.current && error) toast(`${label} was not changed. ${error}`, { tone: 'bad' });
  });
  // On a phone, a tap on a button leaves the field in focus.
  useOnTap(end);
  useEffect(() => {
    const leaving = AppState.addEventListener('change', (state) => state !== 'active' && onAppLeft());
    return () => {
      leaving.remove();
      onGone();
    };
  }, []);
  return { type, end };
}
