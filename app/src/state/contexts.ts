import type { DeviceCockpit } from '@rtd/core/cockpit/startOnDevice';
import { use } from 'react';
import type { Services } from '../platform/ports/services';
import { carriedContext } from './carried';

export const ServicesContext = carriedContext<Services | null>(null);
/** Null on the pit wall. */
export const CockpitContext = carriedContext<DeviceCockpit | null>(null);

export const useServices = () => use(ServicesContext)!;
export const useCockpit = () => use(CockpitContext)!;
