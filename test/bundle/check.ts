// Runs both production bundles with only the built-ins of Hermes, which lacks much that Node and browsers have.
import assert from 'node:assert/strict';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { runNode, scratchFolder } from '../native/project';
import { fixtureBytes, TONE_FILES } from '../support/audioFixtures';
import { startPhone } from './phone';

/** iOS plays neither Vorbis nor Opus. */
const PLAYABLE = { android: TONE_FILES.length, ios: TONE_FILES.length - 2 };

function bundleFor(platform) {
  const bundle = join(scratchFolder(), `${platform}.js`);
  const options = ['--entry-file', 'index.ts', '--dev', 'false', '--minify', 'false'];
  runNode('expo/bin/cli', ['export:embed', ...options, '--platform', platform, '--bundle-output', bundle], {
    env: { EXPO_PUBLIC_SHARE_URL: 'https://share.invalid' },
  });
  return bundle;
}

for (const [platform, count] of Object.entries(PLAYABLE)) {
  test(`the ${platform} bundle starts, imports music and plays a class while locked`, async () => {
    const { press, change, see, clock, device, ...phone } = await startPhone(platform, bundleFor(platform));
    // The services catch many errors, which then show only as reports.
    await press('Settings');
    await change('Send diagnostics', { value: true });
    await press('Back');

    for (const name of TONE_FILES) phone.putInPicker(name, fixtureBytes(name));
    await press('Import music');
    await see(`${count} tracks imported`);

    const [{ values }] = phone.database.sqlite.exec("SELECT value FROM records WHERE collection = 'tracks'");
    for (const { fileUri, durationMs } of values.map(([json]) => JSON.parse(json))) {
      device.music.set(`${phone.fileSystem.Paths.document.uri}/${fileUri}`, { durationMs });
    }

    assert.deepEqual(
      [...phone.fileSystem.device.outOfBackup].map((folder) => basename(folder)),
      ['drafts'],
    );

    await press('Back', 'New playlist');
    await change('Name', { text: 'Tue Pump' });
    await press('Add tracks', 'Select all', 'Add', 'Break', 'Save', 'Tue Pump', 'Play');
    await see('Class ends');
    assert.equal(device.card.playing, true);
    clock.timersStopped = true;
    await clock.advance(300_000);

    const heard = device.sounds.filter(({ path }) => device.music.has(path));
    assert.deepEqual([heard.length, device.beeps().length], [count, 3 * (count - 1)]);
    assert.ok(phone.vibrations.length > 0);
    assert.deepEqual([device.card, phone.complaints], [null, []]);
  });
}
