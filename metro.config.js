/* eslint-env node */
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');
const tsx = require('tsx/cjs/api');

// Only index.js imports `release-config`, so a debug build needs no settings.
function resolveRequest(context, moduleName, platform) {
  if (moduleName !== 'release-config') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const { resolveReleaseConfig } = tsx.require(
    './scripts/release/releaseConfig.ts',
    __filename,
  );
  return {
    type: 'sourceFile',
    filePath: resolveReleaseConfig(process.env.DOBOTORE_RELEASE_CONFIG),
  };
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { resolveRequest },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // The default is 14 on native; the type scale assumes 16.
  inlineRem: 16,
});
