const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const typescript = require('typescript-eslint');

const APP = './apps/mobile/src';
const TEST_FILES = ['**/__tests__/**', 'e2e/tests/**'];
const featureNames = readdirSync(`${__dirname}/${APP}/features`);
const sharedLayers = readdirSync(`${__dirname}/${APP}`).filter(
  (name) => !['root', 'features'].includes(name),
);

const importZones = [
  { target: APP, from: ['./dev', './e2e', './content', './apps/mobile/test'] },
  {
    target: `${APP}/!(services)/**`,
    from: `${APP}/services/native/**`,
    message: 'Only the phone entry imports the native services.',
  },
  { target: `${APP}/features`, from: `${APP}/root` },
  {
    target: sharedLayers.map((name) => `${APP}/${name}`),
    from: [`${APP}/root`, `${APP}/features`],
  },
  { target: './packages', from: ['./apps', './content', './dev'] },
  { target: './content', from: ['./apps', './dev'] },
  ...featureNames.map((name) => ({
    target: [
      `${APP}/root`,
      ...featureNames.filter((other) => other !== name).map((other) => `${APP}/features/${other}`),
    ],
    from: `${APP}/features/${name}`,
    except: ['./index.ts'],
    message: 'Use another feature through its index.ts.',
  })),
];

module.exports = defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'backend',
    'content/build',
    'dev/.data',
    'apps/mobile/{android,ios}',
    'apps/mobile/src/api/schema.*',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { import: importPlugin },
    settings: {
      ...importPlugin.flatConfigs.typescript.settings,
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/preview/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: ['apps/mobile/src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colors from the theme.',
        },
        {
          selector: 'Property[key.name=/^(fontSize|borderRadius)$/] > Literal',
          message: 'Take font sizes and radii from the theme.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'The browser preview hands in stand-ins instead.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
