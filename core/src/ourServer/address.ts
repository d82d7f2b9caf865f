import { z } from 'zod';
import { defineDeviceSetting, type Preferences } from '../database/preferences.ts';

export interface ServerPorts {
  fetch(url: string, init?: RequestInit): Promise<Response>;
  /** In a browser, the server that sent the page. A phone has none until the user names one. */
  homeUrl?: string;
}

export const serverAddressPreference = defineDeviceSetting('serverAddress', z.string(), '');

/** Our own server, without a closing slash. */
export function serverUrlOf({ preferences, homeUrl }: { preferences: Preferences; homeUrl?: string }) {
  return (preferences.get(serverAddressPreference) || homeUrl)?.replace(/\/+$/, '');
}
