/** Gives a function that ends the work in hand, and starts the next once that has let go of its link. */
export function createOneTask(onFault: (error: unknown) => void) {
  let task = { controller: new AbortController(), done: Promise.resolve() };
  return function instead(work: (signal: AbortSignal) => Promise<void>) {
    task.controller.abort();
    const controller = new AbortController();
    task = { controller, done: task.done.then(() => work(controller.signal)).catch(onFault) };
    return task.done;
  };
}
