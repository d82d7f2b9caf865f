import type { DeviceCockpit } from '@rtd/core/cockpit/startOnDevice';
import { createContext, use } from 'react';
import type { Services } from '../platform/ports/services';

export const ServicesContext = createContext<Services | null>(null);
/** Null on the pit wall. */
export const CockpitContext = createContext<DeviceCockpit | null>(null);

export const useServices = () => use(ServicesContext)!;
export const useCockpit = () => use(CockpitContext)!;
