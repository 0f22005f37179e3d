const REACT_IMPORTS = {
  group: [
    'react',
    'react-native*',
    '@react-native*',
    '@react-navigation/*',
    '!react-native-uuid',
  ],
  message: 'This directory also runs in Node and on a bare Hermes VM.',
};
const INTERFACE_IMPORTS = {
  group: ['**/screens/**', '**/common/**'],
  message: 'Product logic does not depend on the user interface.',
};
const DEVICE_IMPORTS = {
  group: ['**/device/**'],
  message: 'Only index.js imports src/device/. Use the injected services.',
};
const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**', '**/benchmarks/**'],
  message: 'The release must build without the development directories.',
};
const NATIVE_MODULE_IMPORTS = {
  group: [
    '@bam.tech/*',
    '@react-native-camera-roll/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sayem314/*',
    'react-native-blob-util',
    'react-native-create-thumbnail',
    'react-native-file-access',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-mmkv',
    'react-native-modal-datetime-picker',
    'react-native-permissions',
    'react-native-share',
    'react-native-system-navigation-bar',
  ],
  message: 'Native modules are imported only by src/device/.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  globals: { TextDecoder: 'readonly', TextEncoder: 'readonly' },
  ignorePatterns: ['build/', 'coverage/', '!.eslintrc.js', '!.prettierrc.js'],
  rules: {
    // Binary format readers and writers need bit operations.
    'no-bitwise': 'off',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'Buffer',
          'fetch',
          'XMLHttpRequest',
          'WebSocket',
        ],
      },
    },
    restrictImports(['index.js', 'src/device/**'], [DEVELOPMENT_IMPORTS]),
    restrictImports(
      ['src/App.js', 'src/common/**', 'src/screens/**'],
      [DEVICE_IMPORTS, DEVELOPMENT_IMPORTS, NATIVE_MODULE_IMPORTS],
    ),
    restrictImports(
      ['src/{catalogue,export,metadata,runtime,scan,state,storage}/**'],
      [
        REACT_IMPORTS,
        INTERFACE_IMPORTS,
        DEVICE_IMPORTS,
        DEVELOPMENT_IMPORTS,
        NATIVE_MODULE_IMPORTS,
      ],
    ),
    {
      files: [
        '__tests__/**',
        'benchmarks/**',
        'dev/**',
        'e2e/**',
        'test/**',
        '*.config.js',
      ],
      env: { node: true },
    },
    { files: ['dev/**', 'e2e/**', 'benchmarks/**'], env: { browser: true } },
    { files: ['__tests__/**', 'e2e/**', 'test/**'], env: { jest: true } },
  ],
};
