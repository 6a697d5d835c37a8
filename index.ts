import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createSuggestionClient } from './server/client';
import { App } from './src/App';
import type { AppServices } from './src/services/appServices';
import { deviceAudio } from './src/services/device/audio';
import { commonServices } from './src/services/device/commonServices';
import { deviceFiles } from './src/services/device/files';
import { observeMuted } from './src/services/device/volume';

const services: AppServices = {
  ...commonServices,
  audio: deviceAudio,
  files: deviceFiles,
  observeMuted,
  suggestions: createSuggestionClient(process.env.EXPO_PUBLIC_SUGGEST_URL),
};

registerRootComponent(() => createElement(App, { services }));
