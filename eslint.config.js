import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];
const WORKSPACES = ['core', 'client', 'importers', 'mobile', 'web', 'functions', 'dev'];

/** Limits the source in `directory` to importing `allowedWorkspaces`, and none of `forbiddenPackages`. */
function restrictImports(directory, allowedWorkspaces, forbiddenPackages = []) {
  const forbiddenWorkspaces = WORKSPACES.filter(
    (name) => name !== directory && !allowedWorkspaces.includes(name),
  );
  const group = [
    ...forbiddenWorkspaces.map((name) => `@shelfroute/${name}`),
    '**/../dev/**',
    ...forbiddenPackages,
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: [...TEST_FILES, '**/*.config.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group, message: `${directory}/ must not depend on this module.` }] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.dev-data',
    'test-results',
    'playwright-report',
    'screenshots',
  ]),
  eslint.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  { files: ['{mobile,web,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {
      globals: {
        module: 'writable',
        require: 'readonly',
        process: 'readonly',
        __dirname: 'readonly',
        jest: 'readonly',
      },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  restrictImports('core', [], ['react*', 'firebase*', 'node:*']),
  restrictImports('client', ['core'], ['react*', 'node:*']),
  restrictImports('importers', ['core'], ['react*', 'firebase*']),
  restrictImports('mobile', ['core', 'client'], ['node:*']),
  restrictImports('web', ['core', 'client', 'importers'], ['node:*']),
  restrictImports('functions', ['core', 'importers']),
);
