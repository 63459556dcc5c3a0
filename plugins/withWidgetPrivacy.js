const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const MANIFEST = 'PrivacyInfo.xcprivacy';

// The widget extension reads the app group too, so it carries the app's privacy manifest.
// List this before expo-widgets, which makes the target: later plugins act first.
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const [target] = IOSConfig.Target.findNativeTargetByName(project, 'ExpoWidgetsTarget');
    const [fileRef] = Object.entries(project.pbxFileReferenceSection()).find(([, { path }]) =>
      path?.includes(MANIFEST),
    );
    const file = { uuid: project.generateUuid(), fileRef, target, basename: MANIFEST, group: 'Resources' };
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', target);
    project.addToPbxBuildFileSection(file);
    project.addToPbxResourcesBuildPhase(file);
    return mod;
  });
