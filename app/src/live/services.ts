import type { StreamingPorts } from '@rtd/core/live/streaming';

export const liveServices = (): StreamingPorts => ({ openSocket: (url) => new WebSocket(url) });
