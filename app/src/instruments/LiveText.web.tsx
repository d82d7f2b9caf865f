import { useCallback, useRef } from 'react';
import { useDrawn } from './drawing';
import type { LiveTextProps } from './LiveText';

/** Writes to the page itself, which spares React the walk down to each gauge. */
export function LiveText({ read }: LiveTextProps) {
  const letters = useRef<Text>(null);
  const addLetters = useCallback(
    (span: HTMLSpanElement | null) => span?.replaceChildren((letters.current = new Text())),
    [],
  );
  const write = useCallback((text: string) => void (letters.current!.data = text), []);
  useDrawn(read, write, 'digits');
  return <span ref={addLetters} />;
}
