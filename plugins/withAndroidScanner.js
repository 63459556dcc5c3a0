const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// ML Kit hands its usage reports to Google's data transport, which finds its uploader through this entry alone.
// Without it, the transport logs a warning and drops them.
const UPLOADER_LIST = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

// Google Play takes the camera permission to mean that a device must have these.
const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    declare(application, 'service', UPLOADER_LIST, { 'tools:node': 'remove' });
    for (const name of CAMERA_FEATURES)
      declare(manifest, 'uses-feature', name, { 'android:required': 'false' });
    return mod;
  });

function declare(parent, tag, name, attributes) {
  const others = (parent[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
  parent[tag] = [...others, { $: { 'android:name': name, ...attributes } }];
}
