const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = (projectRoot) =>
  withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [__dirname] },
    {
      input: path.join(__dirname, 'global.css'),
      // The same as in a browser, so that both lay out alike.
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
