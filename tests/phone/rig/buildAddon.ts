import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { runIfStale, sourceFiles } from '../../../scripts/build/stale';

const SOURCE_DIR = 'tests/phone/rig/native';
const LIBRARY_DIR = 'node_modules/react-native-audio-api';
const BUILD_DIR = '.cache/phone/addon';
export const ADDON_FILE = resolve(BUILD_DIR, 'rig.node');

const cmake = (...args: string[]) =>
  promisify(execFile)('cmake', args).catch((error) => {
    throw error.code === 'ENOENT' ? new Error('The phone’s tests need CMake and g++.') : error;
  });

/** Compiles the audio library as it is installed, patches included. Takes a minute or two, once. */
export const buildAddon = () =>
  runIfStale({
    name: 'audio rig',
    output: ADDON_FILE,
    inputs: () =>
      sourceFiles([`${SOURCE_DIR}/**`, `${LIBRARY_DIR}/{common,android/src/main}/cpp/audioapi/**`]),
    async run() {
      await cmake(
        ...['-S', SOURCE_DIR, '-B', BUILD_DIR],
        `-DLIBRARY_DIR=${resolve(LIBRARY_DIR)}`,
        `-DREACT_NATIVE_DIR=${resolve('node_modules/react-native')}`,
        `-DNODE_HEADERS_DIR=${resolve(process.execPath, '../../include/node')}`,
      );
      await cmake('--build', BUILD_DIR, '-j2');
    },
  });
