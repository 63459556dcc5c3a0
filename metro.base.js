const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('wasm');
  // jschardet has a build for Node and one for browsers, and names neither for phones, which lack Node's zlib.
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
      name === 'jschardet' ? { ...context, unstable_conditionNames: ['browser'] } : context,
      name,
      platform,
    );
  // Build settings are inlined into cached modules, so a cache made with other settings must not be used.
  const buildSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion = JSON.stringify(buildSettings.sort());

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    // The same as in a browser, so that both lay out alike.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
