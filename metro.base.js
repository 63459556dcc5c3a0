const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('wasm');
  // Without this, phones would get the Node build of a library that has none for them, such as jschardet.
  config.resolver.unstable_conditionNames = ['browser'];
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
