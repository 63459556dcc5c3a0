import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { dirname } from 'node:path';
import { test } from 'node:test';
import { autolinking, localModules, nativeFiles, prebuild, read } from './project';

const GROUPS = 'com.apple.security.application-groups';

test('the iOS project', async (t) => {
  const folder = prebuild('ios');
  const list = (path) => plist.parse(read(folder, path));
  const info = list('EightAhead/Info.plist');
  const entitlements = list('EightAhead/EightAhead.entitlements');
  const project = IOSConfig.XcodeUtils.getPbxproj(dirname(folder));
  const [app, widgets, watch] = ['EightAhead', 'ExpoWidgetsTarget', 'EightAheadWatch'].map(
    (targetName) =>
      IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, { targetName }).buildSettings,
  );

  await t.test('plays audio in the background, and does nothing else there', () => {
    assert.deepEqual(info.UIBackgroundModes, ['audio']);
  });

  await t.test('starts from a scene, as apps built with Xcode 27 must', () => {
    const { UISceneConfigurations: scenes } = info.UIApplicationSceneManifest;
    assert.equal(
      scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
      'EXExpoAppSceneDelegate',
    );
    const delegate = read(folder, 'EightAhead/AppDelegate.swift');
    assert.match(delegate, /ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(delegate, /startReactNative/);
  });

  await t.test('declares its use of the app group and of free space, in the app and the extension', () => {
    const manifest = list('EightAhead/PrivacyInfo.xcprivacy');
    const reasons = manifest.NSPrivacyAccessedAPITypes.flatMap(
      (type) => type.NSPrivacyAccessedAPITypeReasons,
    );
    assert.deepEqual([manifest.NSPrivacyTracking, reasons.sort()], [false, ['1C8F.1', 'CA92.1', 'E174.1']]);
    for (const name of ['EightAhead', 'ExpoWidgetsTarget']) {
      const [, { buildPhases }] = IOSConfig.Target.findNativeTargetByName(project, name);
      const { PBXResourcesBuildPhase: phases } = project.hash.project.objects;
      const resources = buildPhases.flatMap(({ value }) => phases[value]?.files ?? []);
      assert.equal(
        resources.filter(({ comment }) => comment.startsWith('PrivacyInfo.xcprivacy')).length,
        1,
        name,
      );
    }
  });

  await t.test('has no CallKit, which Apple does not accept in China', () => {
    for (const path of nativeFiles(/\.(swift|podspec)$/)) assert.doesNotMatch(read(path), /CallKit/, path);
  });

  await t.test('asks only for the camera and the local network', () => {
    const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(asked.sort(), ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
    assert.ok(info.NSBonjourServices.includes('_eightahead._tcp'));
  });

  await t.test('is entitled to iCloud Drive and the app group, and not to push', () => {
    assert.deepEqual(Object.keys(entitlements).sort(), [
      'com.apple.developer.icloud-container-identifiers',
      'com.apple.developer.icloud-services',
      'com.apple.developer.ubiquity-container-identifiers',
      GROUPS,
    ]);
    assert.deepEqual(
      Object.keys(info.NSUbiquitousContainers),
      entitlements['com.apple.developer.ubiquity-container-identifiers'],
    );
  });

  await t.test('shares one app group with the widget extension', () => {
    const group = info.ExpoWidgetsAppGroupIdentifier;
    assert.deepEqual(entitlements[GROUPS], [group]);
    assert.deepEqual(list(widgets.CODE_SIGN_ENTITLEMENTS)[GROUPS], [group]);
    assert.equal(list(widgets.INFOPLIST_FILE).ExpoWidgetsAppGroupIdentifier, group);
  });

  await t.test('has the widget and the live activity, and opens their links', () => {
    assert.match(read(folder, 'ExpoWidgetsTarget/index.swift'), /Favourites\(\)\s+WidgetLiveActivity\(\)/);
    assert.equal(info.NSSupportsLiveActivities, true);
    assert.ok(info.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('eightahead')));
  });

  await t.test('embeds the extension and the watch app, under its own id and version', () => {
    const text = read(folder, 'EightAhead.xcodeproj/project.pbxproj');
    assert.match(text, /ExpoWidgetsTarget\.appex in Embed Foundation Extensions/);
    assert.match(text, /EightAheadWatch\.app in Embed Watch Content/);
    for (const target of [widgets, watch]) {
      assert.ok(target.PRODUCT_BUNDLE_IDENTIFIER.startsWith(`${app.PRODUCT_BUNDLE_IDENTIFIER}.`));
      assert.equal(target.MARKETING_VERSION, info.CFBundleShortVersionString);
    }
  });

  await t.test('pairs the watch app, which can run with its screen off', () => {
    assert.equal(watch.SDKROOT, 'watchos');
    assert.equal(watch.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, app.PRODUCT_BUNDLE_IDENTIFIER);
    assert.deepEqual(list(watch.INFOPLIST_FILE).WKBackgroundModes, ['physical-therapy']);
  });

  await t.test('links every local module, and each is defined', () => {
    const linked = autolinking('resolve', 'apple').modules.flatMap(({ modules }) =>
      modules.map((each) => each.class),
    );
    const swift = nativeFiles(/\.swift$/)
      .map((path) => read(path))
      .join('\n');
    for (const name of ['AudioModule', 'WidgetsModule', 'ClassSessionModule', ...localModules('apple')]) {
      assert.ok(linked.includes(name), `${name} is not linked`);
    }
    for (const name of localModules('apple'))
      assert.match(swift, new RegExp(`public (final )?class ${name}: Module`));
  });
});
