/** Works the answer out again only when an argument is not the very one of the last call. */
export function memoizeLast<Args extends unknown[], Answer>(derive: (...args: Args) => Answer) {
  let last: { args: Args; answer: Answer } | undefined;
  return (...args: Args): Answer => {
    if (!last?.args.every((arg, index) => arg === args[index])) last = { args, answer: derive(...args) };
    return last.answer;
  };
}
