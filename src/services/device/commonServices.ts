// Adapters over the Expo modules that work on every platform.
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { z } from 'zod';
import type { AppServices, BooleanObserver, Unsubscribe } from '../appServices';
import { HAPTIC_CALLS } from './haptics';

const appConfig = z.object({ version: z.string() }).parse(Constants.expoConfig);

/** For calls whose failure leaves the app fully usable. */
function ignoreRejection(): void {}

function acquireWakeLock(): Unsubscribe {
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag);
  activation.catch(ignoreRejection);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRejection);
}

/** Uses `isConnected`, not `isInternetReachable`, because the server may be on the local network. */
const observeOnline: BooleanObserver = (listener) => {
  const reportState = ({ isConnected }: NetworkState) => listener(isConnected !== false);
  getNetworkStateAsync().then(reportState, ignoreRejection);
  const subscription = addNetworkStateListener(reportState);
  return () => subscription.remove();
};

export const commonServices = {
  appVersion: appConfig.version,
  storage: AsyncStorage,
  createId: randomUUID,
  playHaptic: (effect) => void HAPTIC_CALLS[effect]().catch(ignoreRejection),
  acquireWakeLock,
  observeOnline,
} satisfies Partial<AppServices>;
