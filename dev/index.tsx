import '@expo/metro-runtime';
import './browser/preview.css';
import './browser/previewGlobals';

import { registerRootComponent } from 'expo';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { AppRoot } from '@/AppRoot';

import {
  createBrowserStore,
  LOCAL_STORE_PREFIX,
  SECURE_STORE_PREFIX,
} from './browser/browserStore';
import { HtmlDateTimeInput } from './browser/HtmlDateTimeInput';
import { openFilePicker } from './browser/openFilePicker';
import { createFakeServices } from './fakes/createFakeServices';
import { Emitter } from './fakes/emitter';
import { FakeDevice } from './fakes/fakeDevice';

const device = new FakeDevice({ isConnected: navigator.onLine, ...window.saffInitialDeviceState });
window.saffDevice = device;
window.addEventListener('online', () => device.setState({ isConnected: true }));
window.addEventListener('offline', () => device.setState({ isConnected: false }));

const displayChanges = new Emitter();

const services = createFakeServices(device, {
  api: {
    baseUrl:
      window.saffApiBaseUrl ?? process.env.EXPO_PUBLIC_API_BASE_URL ?? 'http://127.0.0.1:8000',
  },
  createUuid: () => crypto.randomUUID(),
  secureStore: createBrowserStore(SECURE_STORE_PREFIX),
  localStore: createBrowserStore(LOCAL_STORE_PREFIX),
  DateTimeInput: HtmlDateTimeInput,
  openFilePicker,
  onDisplayChange: () => {
    const { colorScheme, layoutDirection } = device.records;
    const { documentElement } = document;
    documentElement.style.colorScheme = colorScheme === 'system' ? 'light dark' : colorScheme;
    // Modals are attached to the body, outside the view that Preview renders.
    documentElement.dir = layoutDirection;
    displayChanges.emit();
  },
});

// One element for every render, because a re-render of ExpoRoot resets the navigation state.
const appElement = <AppRoot services={services} />;

const Preview = () => {
  const dir = useSyncExternalStore(displayChanges.subscribe, () => device.records.layoutDirection);
  // `dir` is a react-native-web prop that React Native's types omit.
  return (
    <View style={{ flex: 1 }} {...{ dir }}>
      {appElement}
    </View>
  );
};

registerRootComponent(Preview);
