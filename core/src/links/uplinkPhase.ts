/** `buffering`: switched on, but what is happening now is not getting through. */
export type StreamPhase = 'off' | 'buffering' | 'live';
