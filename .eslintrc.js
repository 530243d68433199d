// Each layer may import only the layers listed for it.
const ALLOWED_IMPORTS = {
  app: ['views', 'components', 'helpers', 'store', 'services', 'i18n'],
  views: ['components', 'helpers', 'store', 'services', 'imaging', 'i18n'],
  components: ['helpers', 'store', 'services', 'imaging', 'i18n'],
  helpers: ['store', 'services', 'imaging', 'i18n'],
  store: ['services', 'i18n'],
  services: [],
  imaging: [],
  i18n: [],
  native: ['services', 'imaging'],
  server: [],
  domain: [],
};
const RESTRICTED_DIRECTORIES = [
  ...Object.keys(ALLOWED_IMPORTS).filter(layer => layer !== 'domain'),
  'dev',
  'test',
];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `./${layer}`,
  from: RESTRICTED_DIRECTORIES.filter(
    directory => directory !== layer && !allowed.includes(directory),
  ).map(directory => `./${directory}`),
}));

const viewZones = require('node:fs')
  .readdirSync(`${__dirname}/views`)
  .map(view => ({
    target: `./views/${view}`,
    from: './views',
    except: [`./${view}`],
    message: 'A view must not import another view.',
  }));

const entryPointZones = [
  {target: './index.js', from: ['./dev', './test']},
  {
    target: ['./dev/!(index.*)', './dev/*/**'],
    from: './native',
    message: 'Only entry points import native/.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'dist/', 'android/', 'ios/'],
  settings: {
    'import/extensions': ['.js', '.ts', '.tsx'],
    'import/ignore': ['node_modules'],
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}},
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [...layerZones, ...viewZones, ...entryPointZones],
      },
    ],
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
    'no-restricted-imports': [
      'error',
      {
        name: 'react-native-ui-lib',
        message: 'Import by subpath: the root adds 0.9 MB of bytecode.',
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react', 'react-*', '@shopify/*', 'expo*']},
        ],
      },
    },
    {
      files: ['app/**', 'views/**', 'components/**'],
      excludedFiles: ['*.test.*'],
      rules: {'react/jsx-no-literals': 'error'},
    },
    {
      files: ['test/**', '*.test.*'],
      env: {jest: true, node: true, es2022: true},
      rules: {'import/no-restricted-paths': 'off'},
    },
  ],
};
