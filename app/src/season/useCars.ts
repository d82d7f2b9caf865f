import { useLive } from '../state/live';

export const useCars = () => useLive(({ carChoice }) => carChoice);
