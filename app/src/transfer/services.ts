export const transferServices = () => ({});
