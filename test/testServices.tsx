import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import type { FakeDevice } from '@/dev/fakes/fakeDevice';
import type { DateTimeInputProps, KeyValueStore, Services } from '@/types/services';

import { createNetworkError, type InMemoryServer } from './server/inMemoryServer';

const createMemoryStore = (): KeyValueStore => {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async (key) => {
      values.delete(key);
    },
  };
};

/** Set its value with `fireEvent.changeText`. */
const TextDateTimeInput = ({ value, onChange, accessibilityLabel }: DateTimeInputProps) => (
  <TextInput accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />
);

export const createTestServices = (device: FakeDevice, { api }: InMemoryServer): Services =>
  createFakeServices(device, {
    api: {
      baseUrl: api.baseUrl,
      adapter: (config) =>
        device.state.isConnected ? api.adapter(config) : Promise.reject(createNetworkError(config)),
    },
    createUuid: randomUUID,
    secureStore: createMemoryStore(),
    localStore: createMemoryStore(),
    DateTimeInput: TextDateTimeInput,
    openFilePicker: async () => null,
  });
