const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers listed after it.
const LAYERS = ['screens', 'components', 'hooks', 'contexts', 'services', 'music', 'utils'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const PLATFORM_MODULES = { regex: '^(react|react-native.*|expo(-.*|/.*)?|@expo.*|@react-.*)$' };

const MUSIC_INTERNALS = {
  regex: '/music/[^/]+/',
  message: "Import from the music folder's index.",
};
const SIBLING_FOLDER_INTERNALS = { ...MUSIC_INTERNALS, regex: '^(\\.\\./)+(?!utils/)\\w+/' };
const OTHER_FOLDER_INTERNALS = { ...MUSIC_INTERNALS, regex: '^(\\.\\./){2,}(?!utils/)\\w+/' };

// Each of these works in the browser preview and under Jest, but not on a phone.
const BROWSER_ONLY_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage'];
const BROWSER_ONLY_SYNTAX = [
  {
    selector:
      'JSXAttribute[name.name="aria-live"], JSXAttribute[name.name="role"][value.value="alert"]',
    message: 'iOS announces neither aria-live nor an alert role. Use LiveRegion.',
  },
  {
    selector:
      'ObjectExpression:has(> Property[key.name=/^border(Top|Bottom|Left|Right)Width$/]):has(> Property[key.name=/Radius$/])',
    message: 'A phone draws a one-sided border flat, whatever its radius. Use react-native-svg.',
  },
  {
    selector: 'Property[key.name=/Radius$/] > Literal[value=/%$/]',
    message: 'Give the radius as a number, or draw an ellipse with react-native-svg.',
  },
  {
    selector:
      'JSXOpeningElement:has(> JSXAttribute[name.name="aria-hidden"][value]):not(:has(> JSXAttribute[name.name="collapsable"]))',
    message:
      'Add collapsable={false}: toggling aria-hidden re-parents the children of a flattened View.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|Segmenter)$/], MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"], MemberExpression[object.callee.property.name="matchAll"][property.name!="next"]',
    message:
      'Hermes may lack toSorted, Intl.Segmenter and iterator helpers. Spread into an array first.',
  },
];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      curly: ['error', 'multi-line'],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['src/**', 'server/**', 'dev/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { patterns: [MUSIC_INTERNALS] }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', ...BROWSER_ONLY_GLOBALS],
      'no-restricted-syntax': ['error', ...BROWSER_ONLY_SYNTAX],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/components/ui', from: './src/music' },
            {
              target: './src/components/notation',
              from: [
                './src/components/editor',
                './src/services/editor',
                './src/contexts/EditorContext.ts',
              ],
            },
            { target: './src', from: ['./dev', './test', './server', './bench'] },
            {
              target: [
                './src/*',
                './src/!(services)/**',
                './src/services/!(device)/**',
                './src/services/*',
              ],
              from: './src/services/device',
              message: 'Only the entry points import device adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/services/**', 'src/utils/**'],
    ignores: ['src/services/device/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [PLATFORM_MODULES, MUSIC_INTERNALS] }],
    },
  },
  {
    files: ['src/music/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [PLATFORM_MODULES, SIBLING_FOLDER_INTERNALS] },
      ],
      'no-restricted-globals': ['error', 'Date', 'performance', 'setTimeout', 'crypto'],
      'no-restricted-properties': ['error', { object: 'Math', property: 'random' }],
    },
  },
  {
    // The text reader's stages import each other's files.
    files: ['src/music/text/*/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [PLATFORM_MODULES, OTHER_FOLDER_INTERNALS] }],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
