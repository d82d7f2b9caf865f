import type { LinkKind } from '@rtd/core/links/transport';
import type { Background } from '../platform/ports/background';

const IN_BROWSER = {
  title: 'Keep this tab in view',
  detail: 'A browser may pause a hidden tab, and the recording with it. The phone app carries on with the screen off.',
};

const WIFI_STOPS = {
  title: 'Wi-Fi stops when the app is out of view',
  detail:
    'Recording, alarms and streaming stop with it. Allow Location to keep them going, or keep the dash on screen.',
};

const BATTERY_LIMITED = {
  title: 'Battery saving may stop a recording',
  detail: 'In the app’s settings, open Battery and choose Unrestricted.',
};

export async function warningFor(link: LinkKind | null, background?: Background) {
  if (!background) return IN_BROWSER;
  if (link && !(await background.carries(link))) return WIFI_STOPS;
  return (await background.isBatteryLimited?.()) ? BATTERY_LIMITED : null;
}
