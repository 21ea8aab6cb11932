import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

/** Product layers from top to bottom. A layer imports only from the layers after it. */
const LAYERS = ['app.tsx', 'navigation', 'screens', 'components', 'hooks', 'lib', 'constants'];
const TEST_FILES = ['**/*.test.ts', 'test/**'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports point down: ${LAYERS.join(', ')}.`,
  })),
  {
    target: [...LAYERS, 'index.ts', 'modules'],
    from: ['dev', 'test', 'scripts'],
    message: 'The product must build without dev/, test/ and scripts/.',
  },
  {
    target: [...LAYERS.filter((layer) => layer !== 'lib'), 'lib/*.ts', 'lib/!(platform)/**'],
    from: ['lib/platform', 'modules'],
    message: 'Only index.ts imports lib/platform; use the Services interfaces.',
  },
  {
    target: 'lib/tracking',
    from: 'lib',
    except: ['./tracking'],
    message: 'lib/tracking imports no other part of lib/.',
  },
];

export default defineConfig([
  { ignores: ['dist', 'ios', '.expo', 'test-results', '*-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // SVG's Rect and Text inherit the deprecation of the transform props of the same names.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['lib/tracking/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'zustand*', 'node:*'] }],
      'no-restricted-globals': [
        'error',
        'Date',
        'performance',
        'setTimeout',
        'setInterval',
        'fetch',
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptConfigs.disableTypeChecked],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
