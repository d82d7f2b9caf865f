import { useLive } from '../state/live';

export const useGarage = () => useLive((state) => state.carChoice);
