import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';

/** For what changes with the time alone, such as an age. It draws again only when the result differs. */
export function usePolled<T>(read: () => T, everyMs = 200): T {
  const [value, setValue] = useState(read);
  const poll = useEffectEvent(() => {
    const next = read();
    if (!isEqual(next, value)) setValue(next);
  });
  useEffect(() => {
    const timer = setInterval(() => poll(), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return value;
}
