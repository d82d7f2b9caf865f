import { defineDeviceSetting } from '@rtd/core/database/preferences';
import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import { useServices } from '../../state/contexts';
import { usePreference } from '../../state/preferences';
import type { TrackOutlineProps } from '../outline/TrackOutline';

export const tilesSchema = z.object({
  address: z
    .string()
    .trim()
    .regex(/^$|^https?:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})\S+$/, 'Start with https:// and include {z}, {x} and {y}.'),
  credit: z.string().trim().max(200),
});

/** There is no default: every tile server has its own terms, and learns where the car is. */
export const tilesPreference = defineDeviceSetting('mapTiles', tilesSchema, { address: '', credit: '' });

export interface TileMapProps extends TrackOutlineProps {
  address: string;
  onFailure(): void;
}

/** iOS and browsers name the app or themselves unasked. */
const asTheMapAsks = () =>
  Platform.select({ android: { headers: { 'User-Agent': Constants.expoConfig?.extra?.userAgent } } });

/** The user's tiles, once their server has answered for one. */
export function useWorkingTiles() {
  const { fetch } = useServices();
  const [tiles] = usePreference(tilesPreference);
  const { data: isWorking } = useQuery({
    queryKey: ['tiles', tiles.address],
    queryFn: async () => (await fetch(tiles.address.replace(/\{[xyz]\}/g, '0'), asTheMapAsks())).ok,
    enabled: tiles.address !== '',
  });
  return isWorking ? tiles : undefined;
}
