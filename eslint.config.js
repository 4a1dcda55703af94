const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const SHIPPED = ['index.ts', 'app', 'components', 'constants', 'hooks', 'src'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const importZones = [
  { target: SHIPPED, from: ['dev', 'test', 'bench'] },
  { target: ['components', 'constants', 'hooks'], from: ['app', 'src'] },
  { target: 'src', from: 'app' },
  { target: ['src/config', 'src/infrastructure', 'src/domains'], from: 'src/features' },
  { target: ['src/config', 'src/infrastructure'], from: 'src/domains' },
  ...readdirSync('src/features').map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [`./${feature}`],
  })),
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['index.ts', '{app,components,constants,hooks,src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks Intl.Segmenter.' },
      ],
    },
  },
  {
    files: ['{app,components,src/domains,src/features}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['StyleSheet'],
              message: 'Styles belong in a .styles.ts file, made with makeStyles.',
            },
          ],
          patterns: [{ regex: '\\.adapter$', message: 'An entry point hands adapters in.' }],
        },
      ],
    },
  },
]);
