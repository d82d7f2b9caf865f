import { watched } from '../base/watched.ts';

export type TimingPorts = object;

export function createLiveTiming(_needs: object) {
  return { state: watched({}), stop() {} };
}
