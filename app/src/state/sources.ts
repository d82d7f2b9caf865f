import { knownLoggersPreference, searchLinkPreference } from '@rtd/core/logger/devices';
import { shallowEqual } from 'react-redux';
import { useLive, type LiveState } from './live';
import { defineShared } from './shared';

/** The user has said that there is a logger, and has yet to pick it. */
export const isAddingLogger = defineShared('isAddingLogger', false);

/** A car is taken to have one until it is told otherwise, so only a logger that this device was asked to find counts. */
export const hasLogger = (state: LiveState) =>
  state.sources.some(({ kind }) => kind === 'logger') &&
  (isAddingLogger.get(state) ||
    state.connection.phase !== 'disconnected' ||
    state.preferences.get(searchLinkPreference) !== null ||
    state.preferences.get(knownLoggersPreference).length > 0);

export const sourcesIn = (state: LiveState) =>
  state.sources.filter(({ kind }) => kind !== 'logger' || hasLogger(state));

export const hasNoSource = (state: LiveState) => sourcesIn(state).length === 0;

export const useSourceKinds = () => useLive((state) => sourcesIn(state).map(({ kind }) => kind), shallowEqual);
