import { fileURLToPath } from 'node:url';
import { defineConfig, type TestUserConfig } from 'vitest/config';

// Long limits: they only catch a hang. Speed is the benchmarks' business.
const suite = (name: string, test: TestUserConfig) => ({
  extends: true as const,
  test: { name, testTimeout: 300_000, hookTimeout: 600_000, expect: { poll: { timeout: 60_000 } }, ...test },
});

/** These replace modules, weigh the heap or need real password hashes, and so each has a process of its own. */
const APART = [
  'cli/docs.test.ts',
  'server/{safeDefaults,upgrade,accounts/mail}.test.ts',
  'src/services/core/engine/hosting.test.ts',
];

export default defineConfig({
  cacheDir: '.cache/vitest',
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    // By default one core is left idle, which on two cores is half of them.
    maxWorkers: '100%',
    projects: [
      suite('unit', {
        include: ['{src,server,cli,scripts}/**/*.test.ts'],
        exclude: APART,
        setupFiles: ['server/testing/cheapHashes.ts'],
        // Node runs these itself, in shared processes. Vite's runner makes each imported constant a call, which doubles
        // the time of a sample loop.
        isolate: false,
        execArgv: ['--import', 'tsx', '--max-semi-space-size=64'],
        experimental: { viteModuleRunner: false, nodeLoader: false },
      }),
      suite('unit-apart', { include: APART }),
      suite('packs', { include: ['{packs,tests/packs}/**/*.test.ts'] }),
      ...['phone', 'scale'].map((name) => suite(name, { include: [`tests/${name}/**/*.test.ts`] })),
    ],
  },
});
