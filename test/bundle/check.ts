// Runs both production bundles with only the built-ins of Hermes, which lacks much that Node and browsers have.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { runNode, scratchFolder } from '../native/project';
import { fixtureBytes, minuteMp3, TONE_FILES } from '../support/audioFixtures';
import { startPhone } from './phone';

/** iOS plays neither Vorbis nor Opus. */
const PLAYABLE = { android: TONE_FILES.length, ios: TONE_FILES.length - 2 };

/** As old Windows saves text, so that the libraries which detect and decode it have to run. */
const NOTES = Buffer.from('PUMP 108\n\n1. Warm-up - Déjà Vu\n0:00 Set position\n0:16 4x8 Deadlift', 'latin1');

function bundleFor(platform) {
  const bundle = join(scratchFolder(), `${platform}.js`);
  const options = ['--entry-file', 'index.ts', '--dev', 'false', '--minify', 'false'];
  runNode('expo/bin/cli', ['export:embed', ...options, '--platform', platform, '--bundle-output', bundle], {
    env: { EXPO_PUBLIC_SHARE_URL: 'https://share.invalid' },
  });
  return bundle;
}

/** The services catch many errors, which then show only as reports. */
async function sendDiagnostics({ press, change }) {
  await press('Settings');
  await change('Send diagnostics', { value: true });
  await press('Back');
}

for (const [platform, count] of Object.entries(PLAYABLE)) {
  const bundle = bundleFor(platform);

  test(`the ${platform} bundle starts, reads notes, imports and analyses music, and plays a class while locked`, async () => {
    const { press, change, see, clock, device, ...phone } = await startPhone(platform, bundle);
    await sendDiagnostics({ press, change });

    phone.putInPicker([['PUMP 108.txt', NOTES]]);
    await press('Learn', 'Import release', 'Choose files');
    await see('Déjà Vu');
    await press('Back', 'Back');

    phone.putInPicker(TONE_FILES.map((name) => [name, fixtureBytes(name)]));
    await press('Import music');
    await see(`${count} tracks imported`);
    await see('120 BPM');

    const [{ values }] = phone.database.sqlite.exec("SELECT value FROM records WHERE collection = 'tracks'");
    for (const { fileUri, durationMs } of values.map(([json]) => JSON.parse(json))) {
      device.music.set(`${phone.fileSystem.Paths.document.uri}/${fileUri}`, { durationMs });
    }

    const leftOutOfBackup = [...phone.fileSystem.device.outOfBackup].map((folder) => basename(folder));
    assert.ok(leftOutOfBackup.includes('drafts') && !leftOutOfBackup.includes('tracks'));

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

  test(`the ${platform} bundle plays a trimmed song faster, with its cue and intervals`, async () => {
    const { press, change, see, clock, device, ...phone } = await startPhone(platform, bundle);
    await sendDiagnostics({ press, change });
    phone.putInPicker([['Climb.mp3', minuteMp3()]]);
    await press('Import music');
    await see('120 BPM');

    await press('Back', 'New playlist');
    await change('Name', { text: 'Sat Ride' });
    await press('Add tracks', 'Select all', 'Add', 'Edit Climb');
    const typed = { 'Start at': '0:10', 'End at': '0:54', Tempo: '10', Cues: '0:15 Stand up' };
    for (const [label, text] of Object.entries(typed)) await change(label, { text });
    await change('Intervals', { value: true });
    await change('Rounds', { text: '1' });
    await press('Done', 'Save');
    await see('0:40');
    await clock.advance(10_000);

    const documents = phone.fileSystem.Paths.document.uri;
    const [folder] = readdirSync(new URL(`${documents}/cuts`));
    const cut = JSON.parse(readFileSync(new URL(`${documents}/cuts/${folder}/cut.json`), 'utf8'));
    device.music.set(`${documents}/${cut.path}`, { durationMs: cut.durationMs });
    await press('Sat Ride', 'Play');
    await see('Stand up');
    clock.timersStopped = true;
    await clock.advance(60_000);

    const [{ at, until, rate }] = device.sounds;
    assert.deepEqual([Math.round((until - at) / 1000), rate], [40, 1.1]);
    assert.ok(device.intervalBeeps.length > 0);
    assert.deepEqual([device.card, phone.complaints], [null, []]);
  });
}
