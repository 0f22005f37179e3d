// Each of these libraries is used on one platform, so the other does not link it.
module.exports = {
  dependencies: {
    '@react-native-camera-roll/camera-roll': { platforms: { android: null } },
    'react-native-image-picker': { platforms: { android: null } },
    'react-native-system-navigation-bar': { platforms: { ios: null } },
  },
};
