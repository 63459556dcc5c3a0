const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// A release build of this many modules can run out of the template's 512 MB of Metaspace.
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(mod.modResults, 'org.gradle.jvmargs', '-Xmx4g -XX:MaxMetaspaceSize=2g');
    return mod;
  });
