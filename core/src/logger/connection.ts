import { createListeners, type Subscribe } from '../base/listeners.ts';
import { watched, type Watched } from '../base/watched.ts';
import type { Frame } from './frame.ts';
import type { LinkKind, LoggerTransport } from './transport.ts';

export interface ConnectionPorts {
  transports: Partial<Record<LinkKind, LoggerTransport>>;
}

export interface ConnectionState {
  phase: 'searching' | 'connecting' | 'connected' | 'disconnected';
  /** The logger says that it is logging. */
  isLogging: boolean;
}

export interface Connection {
  state: Watched<ConnectionState>;
  onFrame: Subscribe<Frame>;
  start(): void;
  stop(): Promise<void> | void;
}

export function createConnection(_needs: ConnectionPorts): Connection {
  const state = watched<ConnectionState>({ phase: 'disconnected', isLogging: false });
  return { state, onFrame: createListeners<Frame>().subscribe, start() {}, stop() {} };
}
