/** A phone has no page to reload or leave. */
export const askBeforeUnload = () => () => {};
