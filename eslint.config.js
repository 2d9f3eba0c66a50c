import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { importZones, platformPackages } from './scripts/importRules.js';

const tests = ['**/*.test.*', '**/testing/**', 'tests/**', 'bench/**'];
const forbid = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default defineConfig([
  globalIgnores(['dist', 'public', '.cache', '.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/{features,pages,components,navigation,config}/**'],
    ignores: tests,
    rules: forbid(platformPackages, 'Device and network packages belong in src/services.'),
  },
  {
    files: ['**/*.tsx'],
    ignores: ['src/components/overlays/Overlay.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportSpecifier[imported.name='Modal']",
          message: 'Two Modals freeze an iPhone. Use Overlay.',
        },
      ],
    },
  },
  {
    files: ['src/services/**'],
    // Only React can mount the web view in which a phone's exporter runs.
    ignores: [...tests, 'src/services/export/phone/**'],
    rules: forbid(['react'], 'Services know nothing of React.'),
  },
  {
    files: ['src/services/core/**'],
    ignores: tests,
    rules: forbid(
      [...platformPackages, 'react', 'react-native', 'node:*'],
      'The core runs on every platform.',
    ),
  },
  { files: ['**/*.test.tsx', 'tests/jest/**'], languageOptions: { globals: { jest: 'readonly' } } },
]);
