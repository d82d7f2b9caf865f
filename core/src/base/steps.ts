/** Work that can be put down at each `yield`. A step takes a phone a few milliseconds at most. */
export type Steps<Result = void> = Generator<void, Result, void>;

/** For work that is known to be short, or that holds up no dash. Otherwise, see `inSteps`. */
export function atOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Steps<Result>,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) results.push(yield* work(item));
  return results;
}
