// Which folder may import which. docs/developers/architecture.md gives the reasons.

/** Each may import only those before it. */
const coreFolders = ['time', 'dsp', 'stretch', 'flac', 'engine', 'pack', 'remix', 'performance', 'contract'];

/** A feature may import only those in the rows above its own. */
const featureRows = [
  ['runtime'],
  ['settings', 'catalogue', 'accounts'],
  ['remix', 'uploads'],
  ['transport'],
  ['arrangement', 'effects', 'recordings'],
  ['export'],
  ['pads', 'motion', 'links'],
  ['sharing', 'contest', 'backup'],
  ['studio'],
];

export const platformPackages = [
  'expo-*',
  '!expo-font',
  '!expo-status-bar',
  '!expo-video',
  'axios',
  'idb',
  'react-native-audio-api',
  'react-native-device-info',
  'react-native-keychain',
  '@react-native-async-storage/*',
];

const core = (name) => `services/core/${name}`;
const feature = (name) => `features/${name}`;

/** Lets `folder` import itself and `allowed` from src, and nothing else there. */
const srcZone = (folder, allowed) => ({
  target: `./src/${folder}`,
  from: './src',
  except: [folder, ...allowed],
});
const nodeZone = (target) => ({ target, from: './src', except: ['config', 'services/core'] });

export const importZones = [
  srcZone('config', []),
  srcZone('components', ['config']),
  srcZone('services', ['config']),
  srcZone('pages', ['features', 'components', 'config']),
  srcZone('navigation', ['pages', 'components', 'config']),
  ...coreFolders.map((name, index) =>
    srcZone(core(name), ['config', ...coreFolders.slice(0, index).map(core)]),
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
