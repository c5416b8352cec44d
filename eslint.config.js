const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only those after it.
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/state', 'src/db', 'src/services', 'src/domain'];

const zones = [
    ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
    { target: 'src/domain', from: 'src', except: ['./domain'] },
    { target: ['src/i18n', 'src/styles', 'src/report'], from: LAYERS.slice(0, 5) },
    { target: 'platform', from: 'src', except: ['./services', './domain'] },
    { target: ['app', 'src'], from: 'platform' },
    { target: ['index.ts', 'app', 'src', 'platform'], from: ['dev', 'test', 'bench'] },
];

module.exports = defineConfig([
    { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'screenshots/', 'expo-env.d.ts'] },
    expo,
    {
        rules: {
            'import/order': [
                'error',
                {
                    alphabetize: { order: 'asc', caseInsensitive: true },
                    'newlines-between': 'always',
                    groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
                },
            ],
            'sort-imports': ['error', { ignoreCase: true, ignoreDeclarationSort: true }],
            // The type checker covers these, many times faster.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['index.ts', '{app,src,platform,dev}/**/*.{ts,tsx}'],
        ignores: ['**/__tests__/**'],
        rules: {
            'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
            'no-restricted-globals': ['error', '__DEV__'],
        },
    },
    {
        files: ['src/domain/**'],
        rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }] },
    },
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
