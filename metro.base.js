const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Build settings are inlined into cached modules, so a cache made with other settings must not be used.
const buildSettings = () =>
  JSON.stringify(
    Object.entries(process.env)
      .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
      .sort(),
  );

module.exports = (projectRoot) =>
  withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [__dirname], cacheVersion: buildSettings() },
    {
      input: path.join(__dirname, 'global.css'),
      // The same as in a browser, so that both lay out alike.
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
