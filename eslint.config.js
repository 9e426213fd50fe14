import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// In dependency order: each may import only the public file of those before it.
const BACKEND_MODULES = [
  'auth',
  'account',
  'cycle',
  'markers',
  'reports',
  'protocol',
  'insights',
  'questions',
  'partner',
  'review',
  'planner',
  'export',
];
const APP_FEATURES = [
  'markers',
  'reports',
  'planner',
  'cycle',
  'protocol',
  'insights',
  'questions',
  'partner',
  'review',
  'export',
  'auth',
  'account',
  'home',
];

const APP_FILES = ['mobile-app/**/*.{js,jsx}', 'dev/index.js', 'dev/browser/**/*.{js,jsx}'];
const TEST_FILES = ['**/*.test.{js,jsx}', '**/testing/**'];

function createLayerZones(directory, names, publicFileName) {
  return names.map((name, index) => ({
    target: `${directory}/${name}`,
    from: directory,
    except: [
      `./${name}`,
      ...names.slice(0, index).map((earlier) => `./${earlier}/${publicFileName}`),
    ],
    message: `Import only ${publicFileName} of an earlier entry in eslint.config.js.`,
  }));
}

const IMPORT_ZONES = [
  { target: './domain', from: ['./extraction', './backend', './mobile-app', './dev'] },
  { target: './extraction', from: ['./backend', './mobile-app', './dev'] },
  { target: './backend', from: ['./mobile-app', './dev', './backend/testing'] },
  { target: './mobile-app', from: ['./extraction', './backend', './dev', './mobile-app/testing'] },
  { target: './backend/src/infrastructure', from: './backend/src/modules' },
  {
    target: './mobile-app/src/shared',
    from: ['./mobile-app/src/features', './mobile-app/src/navigation'],
  },
  {
    target: ['./mobile-app/src/shared', './mobile-app/src/features', './mobile-app/src/navigation'],
    from: './mobile-app/src/device',
    message: 'Reach the device through useServices().',
  },
  ...createLayerZones('./backend/src/modules', BACKEND_MODULES, 'service.js'),
  ...createLayerZones('./mobile-app/src/features', APP_FEATURES, 'index.js'),
];

const BARREL_IMPORTS = ['date-fns', 'lucide-react-native'].map((name) => ({
  name,
  message: 'Import a subpath. Metro would bundle the whole package.',
}));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/']),
  {
    files: ['**/*.{js,jsx,cjs,mjs}'],
    extends: [js.configs.recommended],
    linterOptions: { reportUnusedDisableDirectives: 'error' },
  },
  {
    ignores: APP_FILES,
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
  },
  { files: APP_FILES, extends: [expoConfig] },
  {
    files: TEST_FILES.map((pattern) => `mobile-app/${pattern}`),
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  // Callbacks of page.evaluate run in the browser.
  { files: ['e2e/**', 'benchmarks/**'], languageOptions: { globals: globals.browser } },
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/ignore': ['node_modules', '\\.json$'],
      'import/extensions': ['.js', '.jsx'],
      'import/resolver': {
        typescript: true,
        node: { extensions: ['.js', '.jsx'], preserveSymlinks: false },
      },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/export': 'error',
      'import/named': 'error',
      'import/namespace': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-unresolved': 'error',
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['domain/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\.|zod$|date-fns/)', message: 'domain imports only zod and date-fns.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the current date as a parameter.',
        },
      ],
    },
  },
  {
    files: ['mobile-app/src/**'],
    ignores: ['mobile-app/src/shared/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
]);
