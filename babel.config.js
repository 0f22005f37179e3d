module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Jest's CommonJS runtime cannot evaluate music-metadata's import() calls.
    test: { plugins: ['dynamic-import-node'] },
  },
};
