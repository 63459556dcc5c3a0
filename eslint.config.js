const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each layer may import itself and those named beside it.
const BASE = ['types', 'utils'];
const LAYERS = {
  types: [],
  theme: [],
  utils: ['types'],
  core: BASE,
  ports: [...BASE, 'core'],
  database: [...BASE, 'core', 'ports'],
  adapters: [...BASE, 'core', 'ports', 'theme'],
  services: [...BASE, 'core', 'ports', 'database'],
  components: [...BASE, 'core', 'theme'],
  hooks: [...BASE, 'core', 'theme', 'services', 'components', 'navigation'],
  screens: [...BASE, 'core', 'theme', 'hooks', 'components', 'navigation'],
  navigation: [...BASE, 'core', 'theme', 'hooks', 'components', 'screens'],
};

const onlyFrom = (target, allowed) => ({ target, from: './src', except: allowed.map((name) => `./${name}`) });

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => onlyFrom(`./src/${layer}`, [layer, ...allowed])),
  onlyFrom('./server', ['types', 'core/share']),
  {
    target: ['./src', './server', './web', './native', './index.ts', './App.tsx'],
    from: ['./dev', './test', './bench'],
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'test-results', 'dev/.data'] },
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    // tsc checks these, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement:not([openingElement.name.name=/^Te?xt$/]) > JSXExpressionContainer > Literal[raw=/^'/]",
          message: 'A phone cannot draw text outside a text component.',
        },
      ],
    },
  },
  { ignores: ['**/__tests__/**'], rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } } },
]);
