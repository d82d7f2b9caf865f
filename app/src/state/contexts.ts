import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import { createContext, use } from 'react';
import type { Services } from '../platform/ports/services';

export const ServicesContext = createContext<Services | null>(null);
/** Null on the pit wall. */
export const CockpitContext = createContext<Cockpit | null>(null);

export const useServices = () => use(ServicesContext)!;
export const useCockpit = () => use(CockpitContext)!;
