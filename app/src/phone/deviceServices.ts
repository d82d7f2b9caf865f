import { clockOf, type Clock } from '@rtd/core/base/clock';
import { watched } from '@rtd/core/base/watched';
import type { CockpitPorts } from '@rtd/core/cockpit/cockpit';
import { UNKNOWN_HEALTH } from '@rtd/core/phone/health';
import { isEqual, noop } from 'es-toolkit';
import type * as Battery from 'expo-battery';
import type * as Network from 'expo-network';

const HEALTH_EVERY_MS = 15_000;

export interface Heat {
  isHot(): boolean;
}

interface Libraries {
  battery: Pick<typeof Battery, 'getPowerStateAsync' | 'BatteryState'>;
  network: Pick<typeof Network, 'addNetworkStateListener'>;
  heat?: Heat | null;
}

export function deviceServices(
  { battery, network, heat }: Libraries,
  clock: Clock = clockOf(globalThis),
): Pick<CockpitPorts, 'openSocket' | 'phoneHealth' | 'onNetworkChange'> {
  const phoneHealth = watched(UNKNOWN_HEALTH);

  // Asked for, since Android announces a battery's level only when it turns low.
  async function checkHealth() {
    const { batteryLevel, batteryState } = await battery.getPowerStateAsync();
    phoneHealth.patch({
      batteryPct: batteryLevel >= 0 ? Math.round(batteryLevel * 100) : null,
      isCharging: [battery.BatteryState.CHARGING, battery.BatteryState.FULL].includes(batteryState),
      isHot: heat?.isHot() ?? false,
    });
  }

  return {
    phoneHealth: {
      get: phoneHealth.get,
      subscribe(listener) {
        const check = () => void checkHealth().catch(noop);
        const stops = [phoneHealth.subscribe(listener), clock.every(HEALTH_EVERY_MS, check)];
        check();
        return () => stops.forEach((stop) => stop());
      },
    },
    openSocket: (url) => new WebSocket(url),
    onNetworkChange(listener) {
      let known: Network.NetworkState | undefined;
      // Android repeats the state each time the signal's strength moves.
      const subscription = network.addNetworkStateListener((state) => {
        if (!isEqual(state, known)) listener(state.isConnected !== false);
        known = state;
      });
      return () => subscription.remove();
    },
  };
}
