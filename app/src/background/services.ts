export const backgroundServices = () => ({});
