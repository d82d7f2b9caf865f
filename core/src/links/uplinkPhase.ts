/** `buffering`: switched on, but what is happening now is not getting through. */
export type UplinkPhase = 'off' | 'buffering' | 'live';
