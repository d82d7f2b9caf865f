import { watched } from '../base/watched.ts';

export function createLiveAlarms(_needs: object) {
  return { state: watched({}), stop() {} };
}
