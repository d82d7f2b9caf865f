import { watched } from '../base/watched.ts';

export function createSetup(_needs: object) {
  return { state: watched({}), stop() {} };
}
