// Follows docs/publishers/publishing.md in a copy of the project, with another pack. No phone SDK is needed.
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cp, mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import plist from '@expo/plist';
import { glob } from 'tinyglobby';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { writePack } from '../../packs/builder/writePack';
import { readPack } from '../../packs/readPack';
import { expectExporterWorks } from './expectExporter';

const COPIED = ['assets', 'cli', 'packs', 'scripts', 'src', '*.{json,ts,tsx,cjs}'];
const BROWSER_ONLY =
  /\.web\.[jt]sx?$|\.worker\.ts$|\/browser\/|node_modules\/(react-dom|react-native-web|idb|comlink|workbox-[\w-]+)\//;

const publisher = {
  appName: 'Label Remix',
  bundleId: 'org.label.remix',
  packDir: 'Their Pack',
  serverUrl: 'https://remix.example.org',
  contactEmail: 'remix@example.org',
  privacyPolicyUrl: 'https://remix.example.org/privacy',
};

let project: string;
const read = (...path: string[]) => readFile(resolve(project, ...path), 'utf8');
const md5 = async (...path: string[]) =>
  createHash('md5')
    .update(await readFile(resolve(project, ...path)))
    .digest('hex');

// The test runner's NODE_ENV would make these test builds.
const env = { ...process.env, NODE_ENV: undefined };
const run = (command: string, args: string[]) =>
  promisify(execFile)(command, args, {
    cwd: project,
    env: { ...env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EAS_BUILD_PROFILE: 'store' },
    maxBuffer: 2 ** 26,
  });
const expo = (...args: string[]) => run(process.execPath, ['node_modules/expo/bin/cli', ...args]);

beforeAll(async () => {
  project = await mkdtemp(join(tmpdir(), 'phone-build-'));
  for (const entry of await glob(COPIED, { onlyFiles: false, expandDirectories: false }))
    await cp(entry, join(project, entry), { recursive: true });
  await symlink(resolve('node_modules'), join(project, 'node_modules'));
  await writeFile(join(project, 'publisher.json'), JSON.stringify(publisher));

  const tone = (radiansPerFrame: number) => [
    new Float32Array(96_000).map((_, frame) => Math.sin(frame * radiansPerFrame) / 4),
  ];
  const loops = [0.01, 0.02].map((pitch, number) => ({
    name: `Tone ${number}`,
    part: 'lead' as const,
    bars: 1 as const,
    sound: tone(pitch),
  }));
  const tracks = [{ title: 'Theirs', bpm: 120, key: 'A minor' as const, loops }];
  await writePack(join(project, publisher.packDir), { artist: 'Another Artist', licence: 'CC0-1.0', tracks });
  await run('npm', ['run', 'eas-build-post-install']);
});

afterAll(() => rm(project, { recursive: true }));

describe('expo export', () => {
  beforeAll(() =>
    expo(
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--source-maps',
      '--max-workers',
      '2',
      '--output-dir',
      'out',
    ),
  );

  test.each(['ios', 'android'])(
    'for %s holds the publisher’s pack, the workers and no browser code',
    async (platform) => {
      const { bundle, assets } = JSON.parse(await read('out/metadata.json')).fileMetadata[platform];
      const [track] = (await readPack(join(project, publisher.packDir))).tracks;
      const exported = await Promise.all(assets.map(({ path }) => md5('out', path)));
      for (const asset of [track.coverAsset, ...track.loops.map((loop) => loop.audioAsset)])
        expect(exported).toContain(await md5(publisher.packDir, asset));
      expect(assets.filter(({ ext }) => ext === 'flac')).toHaveLength(track.loops.length);

      const code = await readFile(join(project, 'out', bundle));
      expect(code.includes('Another Artist')).toBe(true);
      // Only the worklets plugin leaves a function's text in bytecode.
      expect(code.includes('globalThis.receiveLetter=connectWorker(setup)')).toBe(true);
      // Bytes 8 to 11 hold the bytecode's version, and Hermes runs only its own.
      expect((await readFile(join(project, 'dist/phone/workers.hbc'))).subarray(0, 12)).toEqual(
        code.subarray(0, 12),
      );

      const { sources } = JSON.parse(await read('out', `${bundle}.map`));
      expect(sources).toContainEqual(expect.stringContaining('dist/phone/workerScript.js'));
      expect(sources.filter((source: string) => BROWSER_ONLY.test(source))).toEqual([]);
    },
  );

  test('the exporter’s page makes a video, an M4A and a cut behind a stand-in for the bridge', async () => {
    const [page] = await glob('out/www.bundle/*.html', { cwd: project, absolute: true });
    await expectExporterWorks(page);
  });
});

describe('expo prebuild', () => {
  beforeAll(() => expo('prebuild', '--no-install'));

  test('Android ends up with two permissions, neither of which it asks the user for', async () => {
    const manifest = await read('android/app/src/main/AndroidManifest.xml');
    // The build merges in each library's manifest, and takes out what the app's marks for removal.
    const libraries = await glob('node_modules/{*,@*/*}/android/src/main/AndroidManifest*.xml', {
      absolute: true,
    });
    const tags = [manifest, ...(await Promise.all(libraries.map((file) => read(file))))]
      .join()
      .match(/<uses-permission[^>]*>/g)!;
    const nameIn = (tag: string) => tag.match(/android:name="(.*?)"/)![1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);

    expect(new Set(tags.map(nameIn).filter((name) => !removed.includes(name)))).toEqual(
      new Set(['android.permission.INTERNET', 'android.permission.HIGH_SAMPLING_RATE_SENSORS']),
    );
    expect(manifest).not.toContain('<service');
    expect(manifest).toContain('android:screenOrientation="portrait"');
    expect(manifest).toContain('android:scheme="musicremix"');
    expect(await read('android/app/build.gradle')).toContain(publisher.bundleId);
    expect(await read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
    expect(await read('android/gradle.properties')).toMatch(/^disableAudioapiFFmpeg=true$/m);
  });

  test('iOS names only motion, the microphone that Apple asks about, and a development build’s network', async () => {
    const info = plist.parse(await read('ios/LabelRemix/Info.plist'));

    expect(
      Object.keys(info)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(['NSLocalNetworkUsageDescription', 'NSMicrophoneUsageDescription', 'NSMotionUsageDescription']);
    expect(info.UIBackgroundModes).toBeUndefined();
    expect(info.CFBundleDisplayName).toBe(publisher.appName);
    expect(info.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('musicremix');
    expect(await readdir(join(project, 'ios/LabelRemix/Images.xcassets'))).toEqual(
      expect.arrayContaining(['AppIcon.appiconset', 'SplashScreenLogo.imageset']),
    );
  });

  test('git ignores the folders that it makes', async () => {
    expect((await readFile('.gitignore', 'utf8')).split('\n')).toEqual(
      expect.arrayContaining(['/android/', '/ios/']),
    );
  });
});
