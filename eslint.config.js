import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', '**/*.config.ts'];

export default defineConfig(
    globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'apps/mobile/{android,ios}']),
    {
        files: ['apps/mobile/**', 'dev/preview/**'],
        extends: [expoConfig],
        settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    },
    { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        languageOptions: { parserOptions: { projectService: true } },
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-floating-promises': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/no-require-imports': [
                'error',
                { allow: ['\\.(png|jpg|m4a|wasm)$'] },
            ],
            'max-lines': ['error', 200],
        },
    },
    {
        files: ['apps/**', 'packages/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: ['**/dev/**', '@shortroll/dev-server/*', '@shortroll/preview/*'] },
            ],
        },
    },
);
