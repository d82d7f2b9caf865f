import type { Feature } from '../navigation/feature';
import { UplinkBadge } from './UplinkBadge';

export const uplinksFeature: Feature = { Badge: UplinkBadge };
