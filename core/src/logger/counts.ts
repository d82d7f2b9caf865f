/** Running totals, which each layer of the link adds to. */
export const zeroCounts = () => ({
  connections: 0,
  drops: 0,
  bytes: 0,
  frames: 0,
  /** Lines that were no message: torn, garbled, too long, or the text console's. */
  unreadableLines: 0,
  /** Frames left out because no channel list was known to fit them. */
  unmatchedFrames: 0,
  /** Over Wi-Fi, the times that the logger's clock showed one or more frames missing. */
  skips: 0,
  timeouts: 0,
});

export type LinkCounts = ReturnType<typeof zeroCounts>;
