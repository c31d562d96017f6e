import path from 'path';
import {getDefaultConfig, mergeConfig} from '@react-native/metro-config';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

/** The phone's Metro configuration, with react-native-web as the renderer. */
export function createMetroConfig(serverOptions = {}) {
  return mergeConfig(getDefaultConfig(PROJECT_DIRECTORY), {
    resolver: {
      platforms: ['web'],
      resolveRequest,
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: [],
    },
    serializer: {getModulesRunBeforeMainModule: () => []},
    server: serverOptions,
    watchFolders: [PROJECT_DIRECTORY],
    transformer: {
      assetRegistryPath: 'react-native-web/dist/cjs/modules/AssetRegistry',
    },
  });
}
