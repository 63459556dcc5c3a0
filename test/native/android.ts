import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { autolinking, localModules, nativeFiles, prebuild, read } from './project';

const PERMISSIONS_FOR = {
  'playing while locked': [
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'MODIFY_AUDIO_SETTINGS',
    'WAKE_LOCK',
  ],
  'the heads-up': ['VIBRATE'],
  'scanning a QR code': ['CAMERA'],
  'sending to a nearby device': ['ACCESS_WIFI_STATE', 'CHANGE_WIFI_MULTICAST_STATE'],
  'links and cloud services': ['ACCESS_NETWORK_STATE', 'INTERNET'],
};

const nameOf = (element) => element.$['android:name'];

test('the Android project', async (t) => {
  const folder = prebuild('android');
  const projects = autolinking('resolve', 'android').modules.flatMap((each) => each.projects ?? []);
  const libraries = Object.values(autolinking('react-native-config', 'android').dependencies).map(
    (each) => each.platforms.android,
  );
  // Gradle merges these, with those of the libraries that it downloads itself.
  const manifests = await Promise.all(
    [{ sourceDir: join(folder, 'app') }, ...projects, ...libraries]
      .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(async (path) => (await XML.readXMLAsync({ path })).manifest),
  );
  const declared = (tag) => manifests.flatMap((manifest) => manifest.application?.[0][tag] ?? []);

  await t.test('asks only for the permissions that it uses', () => {
    const all = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
    const blocked = all.filter((each) => each.$['tools:node'] === 'remove').map(nameOf);
    const asked = new Set(all.map(nameOf).filter((name) => !blocked.includes(name)));
    assert.deepEqual(
      [...asked].map((name) => name.replace('android.permission.', '')).sort(),
      Object.values(PERMISSIONS_FOR).flat().sort(),
    );
    assert.ok(blocked.includes('android.permission.RECORD_AUDIO'));
  });

  await t.test('has one foreground service, which nothing outside the app can start', () => {
    const services = declared('service').filter((each) => each.$['android:foregroundServiceType']);
    assert.deepEqual(JSON.parse(JSON.stringify(services)), [
      {
        $: {
          'android:name': 'app.eightahead.classsession.ClassSessionService',
          'android:exported': 'false',
          'android:foregroundServiceType': 'mediaPlayback',
        },
      },
    ]);
  });

  await t.test('has the widget, and opens its links', () => {
    assert.ok(declared('receiver').map(nameOf).includes('.widget.Favourites'));
    assert.ok(existsSync(join(folder, 'app/src/main/java/app/eightahead/widget/Favourites.java')));
    assert.ok(AndroidConfig.Scheme.hasScheme('eightahead', { manifest: manifests[0] }));
  });

  await t.test('forgets the old link that Android hands to an app it brings back', () => {
    const activity = read(folder, 'app/src/main/java/app/eightahead/MainActivity.kt');
    assert.match(activity, /intent\.setData\(null\)[^]*super\.onCreate\(/);
  });

  await t.test('backs up and transfers the database, and nothing else', async () => {
    const rulesIn = async (attribute) => {
      const name = manifests[0].application[0].$[`android:${attribute}`].replace('@', '');
      const rules = await XML.readXMLAsync({ path: join(folder, `app/src/main/res/${name}.xml`) });
      return JSON.parse(JSON.stringify(rules));
    };
    const records = { include: [{ $: { domain: 'file', path: 'SQLite' } }] };
    assert.deepEqual(await rulesIn('fullBackupContent'), { 'full-backup-content': records });
    assert.deepEqual(await rulesIn('dataExtractionRules'), {
      'data-extraction-rules': { 'cloud-backup': [records], 'device-transfer': [records] },
    });
    const sqlite = read('node_modules/expo-sqlite/android/src/main/java/expo/modules/sqlite/SQLiteModule.kt');
    assert.match(sqlite, /filesDir.*"SQLite"/);
  });

  await t.test('needs no camera, and gives its scanner no way to report usage', () => {
    const optional = manifests[0]['uses-feature'].filter((each) => each.$['android:required'] === 'false');
    assert.deepEqual(optional.map(nameOf), ['android.hardware.camera', 'android.hardware.camera.autofocus']);
    const uploaders = declared('service').find((each) => nameOf(each).endsWith('.TransportBackendDiscovery'));
    assert.equal(uploaders.$['tools:node'], 'remove');
  });

  await t.test('gives Gradle room for a release build', () => {
    assert.match(read(folder, 'gradle.properties'), /^org\.gradle\.jvmargs=.*MaxMetaspaceSize=2g$/m);
  });

  await t.test('links every local module, and each class that is named is defined', () => {
    const linked = projects.flatMap(({ modules }) => modules.map((each) => each.classifier));
    for (const name of ['expo.modules.audio.AudioModule', ...localModules('android')]) {
      assert.ok(linked.includes(name), `${name} is not linked`);
    }
    const named = [...linked, ...declared('service').map(nameOf)].filter((name) =>
      name.startsWith('app.eightahead.'),
    );
    const kotlin = nativeFiles(/\.kt$/).map((path) => read(path));
    for (const [name, owner, type] of named.map((each) => /(.*)\.(\w+)/.exec(each))) {
      assert.ok(
        kotlin.some((text) => text.includes(`package ${owner}\n`) && text.includes(`\nclass ${type} `)),
        `${name} is not defined`,
      );
    }
  });

  await t.test("leaves out expo-widgets, whose WorkManager classes clash with the Android widget's", () => {
    assert.ok(!projects.some(({ name }) => name === 'expo-widgets'));
  });

  await t.test('builds the class session with the media3 of expo-audio', () => {
    const versionIn = (path) => /androidxMedia3Version = "(.+)"/.exec(read(path, 'android/build.gradle'))[1];
    assert.equal(versionIn('native/class-session'), versionIn('node_modules/expo-audio'));
  });
});
