const { withPlugins } = require('expo/config-plugins');

// These commands make no Xcode project, but the plugin would warn of a missing Apple team on every run.
const BUNDLING_COMMANDS = ['start', 'export', 'export:embed'];

module.exports = (config) =>
  BUNDLING_COMMANDS.includes(process.argv[2])
    ? config
    : withPlugins(config, [['@bacons/apple-targets', { root: './native' }]]);
