import { watched } from '../base/watched.ts';

export function createEndurance(_needs: object) {
  return { state: watched({}), stop() {} };
}
