// Only native modules are replaced, each by a working fake on `phone`. The app above them is the real one.
import { readFileSync } from 'node:fs';
import { fileSystemOn } from '../fakes/Disk';
import * as smallPack from './fakes/smallPack';
import { SoundSystem } from './fakes/SoundSystem';
import { workletsOn } from './fakes/worklets';
import { phone } from './phone';

const withDefault = (api: object) => ({ __esModule: true, default: api });

// In place of what `npm run build:phone` makes. With no bytecode, the workers take the source.
jest.doMock('#phone/pack', () => smallPack, { virtual: true });
jest.doMock(
  '#phone/workerScript',
  () => ({ bytecode: new ArrayBuffer(0), source: readFileSync(process.env.WORKER_SCRIPT!, 'utf8') }),
  { virtual: true },
);

jest.doMock('react-native-audio-api', () => SoundSystem.library(() => phone.sound));
jest.doMock('react-native-worklets', () =>
  workletsOn(phone.runtimes, jest.requireActual('react-native-worklets/lib/module/mock')),
);
jest.doMock('expo-file-system', () => fileSystemOn(phone.disk));
jest.doMock('expo-asset', () => ({
  Asset: class {
    static fromModule = (file: number) => ({
      downloadAsync: async () => ({ localUri: `file:///assets/${file}` }),
    });
  },
}));
jest.doMock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.doMock('expo-font', () => ({ useFonts: () => [true, null] }));

jest.doMock('@react-native-async-storage/async-storage', () =>
  withDefault({
    getAllKeys: async () => [...phone.storage.keys()],
    getItem: async (key: string) => phone.storage.get(key) ?? null,
    multiGet: async (keys: string[]) => keys.map((key) => [key, phone.storage.get(key) ?? null]),
    async setItem(key: string, value: string) {
      if (phone.storageFails) throw new Error('database or disk is full');
      phone.storage.set(key, value);
    },
    removeItem: async (key: string) => void phone.storage.delete(key),
  }),
);

jest.doMock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  async setGenericPassword(username: string, password: string, { service }) {
    phone.keychain.set(service, { username, password });
    return { service };
  },
  getGenericPassword: async ({ service }) => phone.keychain.get(service) ?? false,
  resetGenericPassword: async ({ service }) => phone.keychain.delete(service),
}));

jest.doMock('expo-sensors', () => ({
  DeviceMotion: {
    isAvailableAsync: async () => phone.hasMotionSensor,
    setUpdateInterval() {},
    addListener: (listener) => phone.events.add('motion', listener),
  },
}));

jest.doMock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => void phone.awakeTags.add(tag),
  deactivateKeepAwake: async (tag: string) => void phone.awakeTags.delete(tag),
}));

jest.doMock('expo-haptics', () => {
  const tap = async (kind = 'selection') => void phone.haptics.push(kind);
  return {
    ...jest.requireActual('expo-haptics'),
    selectionAsync: tap,
    impactAsync: tap,
    performAndroidHapticsAsync: tap,
  };
});

jest.doMock('expo-sharing', () => ({
  isAvailableAsync: async () => true,
  shareAsync: async (uri: string) => void phone.sharedUris.push(uri),
}));

jest.doMock('react-native-device-info', () => ({
  getUsedMemory: async () => phone.memory.usedBytes,
  isHeadphonesConnected: async () => phone.headphonesIn,
  getTotalMemory: async () => phone.memory.totalBytes,
}));

jest.doMock('react-native/Libraries/AppState/AppState', () =>
  withDefault({
    get currentState() {
      return phone.appState;
    },
    addEventListener: (name: string, listener) => phone.events.add(name, listener),
  }),
);

jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// There is no web view here. tests/phone runs the real page in Chromium.
jest.doMock('@/services/export/phone/EncoderPage', () =>
  withDefault(jest.requireActual('./fakes/EncoderPage').EncoderPage),
);

// The preset's View has only the older ways to measure. Nothing is laid out here, so a view has no place.
jest.requireActual('react-native').View.prototype.getBoundingClientRect = () => ({
  left: 0,
  top: 0,
  right: 0,
  bottom: 0,
});

jest.doMock('expo-video', () => ({
  useVideoPlayer: () => ({ play() {}, pause() {} }),
  VideoView: () => null,
}));
