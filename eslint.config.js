const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const typeScriptFiles = ['**/*.ts', '**/*.tsx'];
const testFiles = ['**/*.test.ts', '**/*.test.tsx', 'tests/**'];

/** Each directory of src/ may import only itself and the directories listed for it. */
const layerDependencies = {
  domain: [],
  // The date picker adapter draws the app's own buttons around the system's calendar.
  services: ['components', 'theme', 'domain'],
  storage: ['services', 'domain'],
  report: ['storage', 'services', 'domain'],
  store: ['report', 'storage', 'services', 'domain'],
};

const restrictedPaths = [
  ...Object.entries(layerDependencies).map(([layer, dependencies]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...dependencies].map((directory) => `./${directory}`),
    message: 'Imports point one way: screens, store, report, storage, services, domain.',
  })),
  {
    target: ['./src/components', './src/hooks', './src/theme'],
    from: './src/screens',
    message: 'Shared code must not depend on a screen.',
  },
  {
    target: ['./src/*.tsx', './src/!(services)/**'],
    from: './src/services/expo',
    message: 'Only index.tsx imports the Expo adapters. Use the injected Services.',
  },
  {
    target: ['./src', './index.tsx'],
    from: ['./benchmarks', './dev', './tests'],
    message: 'Development code must stay out of the phone bundle.',
  },
];

const nodeImports = { regex: '^node:', message: 'Hermes has no Node modules.' };
const networkImports = { regex: '^expo/fetch$', message: 'The app has no network code.' };
const deviceImports = {
  regex:
    '^(expo$|expo-(?!(font|image)$)|@react-native-(async-storage|community)/|react-native-webview)',
  message: 'Only src/services/expo imports a device API. Use the injected Services.',
};
const reactNativeDeviceImports = {
  regex: '^react-native$',
  importNames: ['Linking', 'NativeModules', 'PermissionsAndroid', 'Share', 'Vibration'],
  message: deviceImports.message,
};
const frameworkImports = {
  regex: '^(@?react|@?expo|zustand)',
  message: 'src/domain is pure TypeScript: no React, Expo or I/O.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [nodeImports, ...patterns] }] };
}

function restrictGlobals(message, names) {
  return names.map((name) => ({ name, message }));
}

module.exports = defineConfig(
  globalIgnores(['.expo', 'android', 'build', 'coverage', 'ios', 'test-results']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      eqeqeq: 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-warning-comments': 'error',
    },
  },
  {
    files: typeScriptFiles,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // React Navigation types its routes through an empty interface in a global namespace.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Assets, and the PDF and tar libraries, which are evaluated on first use, not at launch.
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['/assemblePdf$', '/tarStreams$', '\\.(jpg|png|ttf)$'] },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // `async` without `await` is how a synchronous library call rejects instead of throwing.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // TypeScript checks these, and each rule would parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: testFiles,
    rules: {
      ...restrictImports(networkImports, deviceImports, reactNativeDeviceImports),
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: restrictedPaths }],
      'no-restricted-globals': [
        'error',
        ...restrictGlobals(networkImports.message, [
          'EventSource',
          'WebSocket',
          'XMLHttpRequest',
          'fetch',
        ]),
        ...restrictGlobals('Hermes does not have this Node or browser global.', [
          'Buffer',
          'crypto',
          'document',
          'indexedDB',
          'localStorage',
          'location',
          'navigator',
          'process',
          'sessionStorage',
          'window',
        ]),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({
          property,
          message: 'Copy the array and use the mutating method, which Hermes has.',
        })),
        ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
        ),
      ],
      // Actions and services are closures, so destructuring them is safe while `this` is unused.
      '@typescript-eslint/unbound-method': 'off',
      'no-restricted-syntax': [
        'error',
        { selector: 'ThisExpression', message: 'Use a closure: callers destructure methods.' },
        {
          selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
          message: 'src/ targets phones. The preview passes its own Services.',
        },
        {
          selector:
            'ObjectExpression:has(Property[key.name="flexWrap"]) Property[key.name="flexGrow"] ~ Property[key.name="flexShrink"][value.value>0]',
          message:
            'Omit flexShrink in a wrapping row: Yoga sets flexBasis to 0 for an only flexible child that grows and shrinks, so the row never wraps on a phone.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: testFiles,
    rules: restrictImports(frameworkImports),
  },
  {
    files: ['index.tsx', 'src/services/expo/**'],
    ignores: testFiles,
    rules: restrictImports(networkImports),
  },
  {
    // Tests are not type-checked, so only the rules about promises use their types.
    files: testFiles.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
);
