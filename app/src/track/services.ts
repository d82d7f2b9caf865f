export const trackServices = () => ({});
