export const streamingStandIns = () => ({});
