// Which folder may import which. docs/architecture.md gives the reasons.

/** Each may import only those before it. */
export const pureServices = [
  'audio/time',
  'audio/dsp',
  'audio/stretch',
  'audio/flac',
  'audio/engine',
  'pack',
  'remix',
  'contract',
];

/** A feature may import only those in the rows above its own. */
const featureRows = [
  ['runtime'],
  ['settings', 'catalogue', 'accounts'],
  ['remix'],
  ['transport'],
  ['arrangement', 'effects', 'recordings'],
  ['motion', 'sharing', 'contest'],
];

export const platformPackages = [
  'expo-*',
  '!expo-font',
  '!expo-status-bar',
  'axios',
  'idb',
  'react-native-audio-api',
  'react-native-device-info',
  'react-native-keychain',
  '@react-native-async-storage/*',
];

const service = (name) => `services/${name}`;
const feature = (name) => `features/${name}`;

/** Lets `folder` import itself and `allowed` from src, and nothing else there. */
const srcZone = (folder, allowed) => ({
  target: `./src/${folder}`,
  from: './src',
  except: [folder, ...allowed],
});
const nodeZone = (target) => ({ target, from: './src', except: ['config', ...pureServices.map(service)] });

export const importZones = [
  srcZone('config', []),
  srcZone('components', ['config']),
  srcZone('services', ['config']),
  srcZone('pages', ['features', 'components', 'config']),
  srcZone('navigation', ['pages', 'components', 'config']),
  ...pureServices.map((name, index) =>
    srcZone(service(name), ['config', ...pureServices.slice(0, index).map(service)]),
  ),
  ...featureRows.flatMap((row, index) =>
    row.map((name) =>
      srcZone(feature(name), [
        'services',
        'components',
        'config',
        ...featureRows.slice(0, index).flat().map(feature),
      ]),
    ),
  ),
  ...['./server', './packs', './cli'].map(nodeZone),
  { target: './src', from: ['./server', './packs', './cli', './scripts'] },
  { target: './server', from: ['./packs', './cli'] },
  { target: './packs', from: ['./server', './cli'] },
];
