export const liveServices = () => ({});
