import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Top to bottom. A layer imports only from the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'drawing',
  'theme',
  'domain',
  'utils',
];

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  'react-native-fast-tflite',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-permissions',
  'react-native-share',
];

const NO_PARENT_IMPORTS = {
  group: ['../*'],
  message: 'Use the @/ alias. Application code cannot import dev/ or test/.',
};
const NO_DEVICE_IMPORTS = {
  group: ['**/device/*', ...NATIVE_LIBRARIES],
  message: 'Use the injected Services. Only index.js imports device adapters.',
};
const NO_FRAMEWORK_IMPORTS = {
  regex: 'react|redux',
  message: 'This layer is pure TypeScript.',
};

const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
  'TextDecoder',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'structuredClone',
  'window',
];
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Uint8Array', property: 'fromBase64' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
];
const HERMES_MESSAGE = 'Hermes does not provide it.';

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const restrictLayer = (layer, index) =>
  restrictImports(
    [`src/${layer}/**`],
    [
      NO_PARENT_IMPORTS,
      NO_DEVICE_IMPORTS,
      ...listHigherLayers(layer),
      ...(index >= LAYERS.indexOf('domain') ? [NO_FRAMEWORK_IMPORTS] : []),
    ],
  );

const listHigherLayers = layer =>
  LAYERS.slice(0, LAYERS.indexOf(layer)).map(higherLayer => ({
    group: [`@/${higherLayer}/*`],
    message: `${layer}/ cannot import from ${higherLayer}/.`,
  }));

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', '.*/']),
  js.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^react$', '^react-native$', '^@?\\w'],
            ['^@/'],
            ['^\\.'],
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: { ...globals.node, ...globals.jest },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  {
    files: ['App.tsx', '{src,dev,scripts}/**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map(restriction => ({
          ...restriction,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  LAYERS.map(restrictLayer),
  restrictImports(
    ['src/services/device/**'],
    [NO_PARENT_IMPORTS, ...listHigherLayers('services')],
  ),
);
