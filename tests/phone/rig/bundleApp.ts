import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { transformAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';

export type Build = 'release' | 'development';

/** startPhone.ts supplies these. */
const FROM_THE_PHONE = [
  'react-native',
  'expo-asset',
  'expo-file-system',
  'expo-sharing',
  'react-native-device-info',
  '#phone/pack',
];

export const appFile = (kind: Build) => resolve(`.cache/phone/app.${kind}.cjs`);

/** Sends each file that holds a worklet through the app's own Babel config, called as Metro calls it. */
const worklets = (kind: Build): Plugin => ({
  name: 'worklets',
  setup(bundler) {
    bundler.onResolve({ filter: /^react-native-audio-api$/ }, () => ({
      path: resolve('tests/phone/rig/libraryEntry.ts'),
    }));
    bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      if (!source.includes("'worklet'")) return;
      const isDev = kind === 'development';
      const caller = {
        name: 'metro',
        bundler: 'metro',
        platform: 'ios',
        engine: 'hermes',
        supportsStaticESM: true,
      };
      const envName = isDev ? 'development' : 'production';
      const { code } = await transformAsync(source, {
        filename: path,
        envName,
        caller: { ...caller, isDev },
      });
      return { contents: code, loader: 'js' };
    });
  },
});

/** The phone's sound code with both libraries' JavaScript, resolved as for a phone. */
export const bundleApp = (kind: Build) =>
  build({
    entryPoints: ['tests/phone/rig/appEntry.ts'],
    outfile: appFile(kind),
    bundle: true,
    format: 'cjs',
    platform: 'neutral',
    mainFields: ['react-native', 'module', 'main'],
    conditions: ['react-native'],
    resolveExtensions: ['.native.ts', '.ts', '.tsx', '.js', '.json'],
    define: { __DEV__: String(kind === 'development') },
    external: FROM_THE_PHONE,
    plugins: [worklets(kind)],
    logLevel: 'error',
  });
