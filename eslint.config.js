import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/{testing,__mocks__}/**', 'e2e/**'];
const EXTENSIONS = ['.ts', '.tsx', '.js'];

/** The app and the server import core and never each other. Only e2e/ and bench/ see both. */
const BOUNDARIES = [
  { target: 'core', from: ['app', 'server', 'scripts', 'e2e', 'bench'] },
  { target: 'server', from: ['app', 'scripts', 'e2e', 'bench'] },
  { target: 'app', from: ['server', 'scripts', 'e2e', 'bench'] },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'app/ios/', 'app/android/', 'data/', 'test-results/']),
  { files: ['app/**/*.{js,cjs,mjs,ts,tsx}'], extends: [expo] },
  { ignores: ['app/**'], plugins: { import: importPlugin } },
  {
    files: ['**/*.{js,cjs,mjs,ts,tsx}'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/extensions': EXTENSIONS,
      'import/ignore': ['node_modules'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { node: { extensions: EXTENSIONS } },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: BOUNDARIES }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    rules: {
      // The compiler checks these, and knows React Native's platform twins.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      // Metro loads pictures and fonts through require.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|ttf|wasm)$'] }],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], ignores: ['app/public/**'], languageOptions: { globals: globals.node } },
  {
    // Jest mocks and the configuration of Babel and Metro are CommonJS.
    files: [...TESTS, 'app/**/*.{js,cjs}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['server/src/**/*.ts', 'scripts/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      // A query that nobody awaits runs outside its transaction.
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
);
