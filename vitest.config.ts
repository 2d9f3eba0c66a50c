import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Long limits: they only catch a hang. Speed is the benchmarks' business.
const suite = (name: string, include: string[]) => ({
  extends: true as const,
  test: { name, include, testTimeout: 300_000, hookTimeout: 600_000, expect: { poll: { timeout: 60_000 } } },
});

export default defineConfig({
  cacheDir: '.cache/vitest',
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    projects: [
      suite('unit', ['{src,server,packs,cli,scripts}/**/*.test.ts']),
      ...['packs', 'phone', 'scale'].map((name) => suite(name, [`tests/${name}/**/*.test.ts`])),
    ],
  },
});
