export const connectionServices = () => ({ transports: {} });
