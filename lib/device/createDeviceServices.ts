import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import type { Services } from '@/types/services';

import { readBuildSettings } from './buildSettings';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { DateTimeInput } from './DateTimeInput';
import { createDisplayService } from './display';
import { files } from './files';
import { location } from './location';
import { createNetworkMonitor } from './network';
import { notifications } from './notifications';
import { createPushGateway } from './pushGateway';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { createSqliteStore } from './sqliteStore';
import { deleteTemporaryFiles } from './temporaryFiles';

/** Call once, at launch: it installs the global error and notification handlers. */
export const createDeviceServices = (): Services => {
  const crashReporter = createCrashReporter();
  const { apiBaseUrl, appVersion } = readBuildSettings();
  const localStore = createSqliteStore();

  try {
    deleteTemporaryFiles();
  } catch (error) {
    crashReporter.recordError(error as Error);
  }

  return {
    api: { baseUrl: apiBaseUrl },
    appVersion,
    getDeviceTime: () => Date.now(),
    createUuid: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
    secureStore,
    localStore,
    network: createNetworkMonitor(),
    location,
    camera,
    pushGateway: createPushGateway(),
    notifications,
    DateTimeInput,
    files,
    sharing,
    display: createDisplayService(localStore, crashReporter),
    crashReporter,
  };
};
