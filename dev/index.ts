import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createSuggestionClient } from '../server/client';
import { DEFAULT_PORT } from '../server/defaults';
import { App } from '../src/App';
import type { AppServices } from '../src/services/appServices';
import { deviceAudio } from '../src/services/device/audio';
import { commonServices } from '../src/services/device/commonServices';
import { deviceFiles } from '../src/services/device/files';
import { browserAudio } from './browser/audio';
import { addDevanagariFallback } from './browser/fallbackFont';
import { browserFiles } from './browser/files';
import { enforceScrollLock } from './browser/scrollLock';
import { noOpCrashSink } from './noOpCrashSink';

const isBrowser = Platform.OS === 'web';
if (isBrowser) {
  enforceScrollLock();
  addDevanagariFallback();
}

// The suggestion server runs on the computer that serves the bundle. expo-dev-client sets hostUri.
const serverHostname = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const serverUrl = serverHostname && `http://${serverHostname}:${DEFAULT_PORT}`;

const services: AppServices = {
  ...commonServices,
  audio: isBrowser ? browserAudio : deviceAudio,
  files: isBrowser ? browserFiles : deviceFiles,
  // Neither a browser nor Expo Go can read the volume.
  observeMuted: () => () => {},
  suggestions: createSuggestionClient(process.env.EXPO_PUBLIC_SUGGEST_URL ?? serverUrl),
  crashSink: noOpCrashSink,
};

registerRootComponent(() => createElement(App, { services }));
