function isSame(known: readonly unknown[], args: readonly unknown[]) {
  for (let index = 0; index < known.length; index++) if (known[index] !== args[index]) return false;
  return true;
}

/** Works the answer out again only when an argument is not the very one of the last call. */
export function memoizeLast<Args extends unknown[], Answer>(derive: (...args: Args) => Answer) {
  let last: { args: Args; answer: Answer } | undefined;
  return (...args: Args): Answer => {
    if (!last || !isSame(last.args, args)) last = { args, answer: derive(...args) };
    return last.answer;
  };
}
