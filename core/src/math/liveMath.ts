import { watched } from '../base/watched.ts';

export function createLiveMath(_needs: object) {
  return { state: watched({}), stop() {} };
}
