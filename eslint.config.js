import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const TOOLING_WORKSPACES = ['dev', 'dev-app', 'test', 'bench'];

/** Forbids `files` to import `workspaces`, by package name or by relative path. */
function forbidImports(files, workspaces, ignores = []) {
  const names = workspaces.join('|');
  return {
    files: [files],
    ignores,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^@medunitsa/(${names})(/|$)|^(\\.\\./)+(${names})/`,
              message: `${files} must not import from: ${workspaces.join(', ')}.`,
            },
          ],
        },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', '**/expo-env.d.ts']),
  {
    files: ['app/**/*.{js,ts,tsx}', 'dev/app/**/*.{js,ts,tsx}'],
    extends: [expoConfig],
    // tsc checks imports; these rules repeat it by parsing every dependency.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  forbidImports('domain/**/*.ts', ['app', 'server', ...TOOLING_WORKSPACES]),
  forbidImports('domain/**/*.test.ts', ['app', 'server']),
  forbidImports('app/**/*.{ts,tsx}', ['server']),
  forbidImports('app/**/*.{ts,tsx}', ['server', ...TOOLING_WORKSPACES], TEST_FILES),
  forbidImports('server/**/*.{ts,tsx}', ['app']),
  forbidImports('server/**/*.{ts,tsx}', ['app', ...TOOLING_WORKSPACES], TEST_FILES),
);
