const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

/** The app's layers from the top down. Each may import only those after it. */
const layers = ['app', 'components', 'hooks', 'features', 'services', 'lib', 'domain'];
const aboveDomain = layers.slice(0, -1);
const leaves = ['constants', 'types', 'utils'];

const zones = [
  ...layers.slice(1).map((layer, index) => ({
    target: layer,
    from: layers.slice(0, index + 1),
    message: `Imports run one way: ${layers.join(' → ')}.`,
  })),
  {
    target: ['constants', 'utils'],
    from: aboveDomain,
    message: 'Constants and utilities stand on domain/ alone.',
  },
  {
    target: ['functions', 'domain'],
    from: [...aboveDomain, ...leaves],
    message: 'The server and the app share domain/ alone.',
  },
  {
    target: [...layers, ...leaves, 'index.ts'],
    from: 'functions',
    message: 'The app reaches the server through its callables.',
  },
  {
    target: [...layers, ...leaves, 'functions', 'index.ts'],
    from: ['dev', 'test'],
    message: 'The release holds nothing of dev/ or test/.',
  },
];

const packages = {
  react: { regex: '^react(-dom|-redux)?(/|$)', message: 'This layer draws nothing.' },
  phone: {
    regex: '^(@?expo|@react-navigation|nativewind|@shopify/flash-list)|react-native',
    message: 'This layer also runs in Node: take what needs a phone as an argument.',
  },
  firebase: {
    regex: '^@?firebase(-admin|-functions)?(/|$)',
    message: 'In the app, only services/ and lib/ talk to Firebase.',
  },
  barrels: {
    regex: '^(@expo/vector-icons|date-fns|es-toolkit|lucide-react-native)$',
    allowTypeImports: true,
    message: 'Metro would bundle the whole library: import each part by its own path.',
  },
};
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const notOnPhones = "The tests' engines have this, but a phone may not.";
const membersNotOnPhones = [
  ...['toSorted', 'throwIfAborted', 'isSubsetOf', 'symmetricDifference'].map((property) => ({
    property,
  })),
  ...Object.entries({
    Array: ['fromAsync'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ],
    Map: ['groupBy'],
    Object: ['groupBy'],
    signal: ['reason'],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
].map((member) => ({ ...member, message: notOnPhones }));

const colour = String.raw`/(^|[\s[(:])(#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})\b|(rgb|hsl)a?\(\s*\d)/i`;

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'screens', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|wav|mp3|m4a)$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      // These parse every imported package, to find what the compiler finds anyway.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{app,components,hooks,constants,types,utils}/**'],
    rules: forbid(packages.firebase, packages.barrels),
  },
  { files: ['features/**'], rules: forbid(packages.phone, packages.firebase, packages.barrels) },
  { files: ['{services,lib}/**'], rules: forbid(packages.barrels) },
  {
    files: ['domain/**'],
    rules: forbid(packages.react, packages.phone, packages.firebase, packages.barrels),
  },
  { files: ['functions/**'], rules: forbid(packages.react, packages.phone) },
  {
    files: [`{${[...aboveDomain, ...leaves]}}/**`],
    ignores: ['constants/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${colour}], TemplateElement[value.raw=${colour}]`,
          message: 'Take colours from the tokens.',
        },
      ],
    },
  },
  {
    files: [`{${[...layers, ...leaves]}}/**`],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'localStorage'].map((name) => ({
          name,
          message: notOnPhones,
        })),
      ],
      'no-restricted-properties': ['error', ...membersNotOnPhones],
    },
  },
  // Jest hoists its mocks above the imports, so they load what they need themselves.
  { files: ['test/phone/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
