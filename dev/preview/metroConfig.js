const { mergeConfig } = require('@react-native/metro-config');
const projectConfig = require('../../metro.config');

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(projectConfig, {
  watchFolders: [projectConfig.projectRoot],
  // Metro's terminal reporter needs Promise.withResolvers, which Node 20 lacks.
  reporter: { update() {} },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/asset-registry' },
});
