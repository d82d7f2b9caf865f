export const analysisServices = () => ({});
