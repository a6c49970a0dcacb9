import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Each layer of the app may import only from those after it.
const APP_LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'lib'];
const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: `mobile/src/${layer}`,
  from: APP_LAYERS.slice(0, index + 1).map(above => `mobile/src/${above}`),
}));

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'data', 'test-results']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      'no-empty-pattern': 'error',
      // The type checker does these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: ['mobile/src/**'], languageOptions: { globals: globals.node } },
  {
    files: ['{contract,server,mobile}/src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['mobile/src', 'contract'], from: 'server' },
            { target: ['server', 'contract'], from: 'mobile' },
          ],
        },
      ],
    },
  },
]);
