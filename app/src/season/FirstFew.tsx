import { countOf } from '@rtd/core/channels/numbers';
import { useState, type ReactNode } from 'react';
import { Button } from '../ui/Button';

const FEW = 8;

/** The start of a list that grows over the years, with the rest a tap away. */
export function FirstFew<T>({
  items,
  noun,
  children,
}: {
  items: readonly T[];
  noun: string;
  children(item: T, index: number): ReactNode;
}) {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <>
      {(showsAll ? items : items.slice(0, FEW)).map(children)}
      {!showsAll && items.length > FEW && (
        <Button kind="plain" label={`All ${countOf(items.length, noun)}`} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
