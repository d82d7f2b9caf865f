import { watched } from '../base/watched.ts';

export type StreamingPorts = object;

export function createStreaming(_needs: object) {
  return { state: watched({}), stop() {} };
}
