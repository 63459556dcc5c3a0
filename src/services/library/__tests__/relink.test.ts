import { taggedWav } from '../../../../dev/library/taggedWav';
import { incomingFile } from '../../../../test/fakes/memoryFiles';
import { songBytes, startApp } from '../../../../test/support/devices';
import { aPlaylist } from '../../../../test/support/records';
import { ownCuesOf } from '../../../core/cues/lines';
import { songOf } from '../../../core/library/match';
import { lastTaughtAt } from '../../../core/playlist/taught';

const whole = songBytes('Climb', 60);
const goodCopy = incomingFile('Climb (1).wav', whole);
const cutShort = incomingFile('Climb.wav', whole.subarray(0, whole.length / 2));
const trim = { startMs: 5000, endMs: null };
const intervals = { workSec: 5, restSec: 5, rounds: 2, startMs: 6000 };
const TAUGHT_AT = '2027-01-04T18:00:00.000Z';

const importOn = async ({ library }, file) => (await library.addFile(file, { source: 'local' })).track;

/** A song with everything that a user can give it. */
async function withWorkOn(file) {
  const app = await startApp();
  const track = await importOn(app, file);
  // Archived, so that no trim is still being cut when a test ends.
  await app.playlists.save(aPlaylist('Ride', [track], { archived: true }));
  await app.editEntry(app.named('Ride'), 0, { trim, tempoPercent: 5, intervals });
  await app.library.correctBpm(track, 124);
  await app.cues.save(track, { opened: '', text: '0:10 Stand' });
  await app.db.write((batch) => {
    const playlistId = app.named('Ride').id;
    batch.author('taughtClasses', { id: playlistId, playlistId, startedAt: TAUGHT_AT, trackIds: [track.id] });
    batch.derive('taughtSongs', { id: track.id, ...songOf(track) });
  });
  return { app, track };
}

function expectWorkOn(app, { id }, title = 'Climb') {
  expect(app.entriesOf('Ride')).toMatchObject([
    { trackId: id, title, durationMs: 60_000, missing: null, trim, tempoPercent: 5, intervals, bpm: 124 },
  ]);
  expect(ownCuesOf(id, app.tables())).toMatchObject([{ words: 'Stand' }]);
  expect(lastTaughtAt(id, app.tables())).toBe(Date.parse(TAUGHT_AT));
}

describe('a song that was cut short and then relinked', () => {
  test.each(['Climb', 'The hill'])(
    'is found as “%s” on a new phone that has only the good copy',
    async (title) => {
      const { app, track } = await withWorkOn(cutShort);
      await app.library.correctNames(track, { ...track, title });
      await app.library.relink(track.id, goodCopy);
      expectWorkOn(app, track, title);

      const fresh = await startApp();
      await fresh.backup.restore(await app.saveBackup());
      expectWorkOn(fresh, await importOn(fresh, goodCopy), title);
    },
  );

  test('is found after it is deleted and imported again', async () => {
    const { app, track } = await withWorkOn(cutShort);
    await app.library.relink(track.id, goodCopy);
    await app.library.removeTracks([track.id]);
    expectWorkOn(app, await importOn(app, goodCopy));
  });

  test('keeps the good copy when a folder with both files is imported', async () => {
    const { app, track } = await withWorkOn(cutShort);
    await app.library.relink(track.id, goodCopy);
    for (const file of [goodCopy, cutShort]) await importOn(app, file);
    expect(app.all('tracks')).toMatchObject([{ cutShort: undefined }]);
    expectWorkOn(app, track);
  });
});

test('a damaged track is not relinked to the file that it has, and loses its findings with a good one', async () => {
  const { app, track } = await withWorkOn(goodCopy);
  await app.db.write((batch) => batch.keep('tracks', { ...track, damaged: true, loudness: -20 }));
  expect((await app.library.relink(track.id, goodCopy)).message).toMatch(/has already/);
  const { track: mended } = await app.library.relink(
    track.id,
    incomingFile('a', songBytes('Climb', 60, 'CD')),
  );
  await importOn(app, goodCopy);
  expect(app.all('tracks')).toMatchObject([
    { fileUri: mended.fileUri, damaged: undefined, loudness: undefined },
  ]);
});

test('an untagged song that the user has named is found in a copy with those tags', async () => {
  const untagged = taggedWav(new Float32Array(60 * 8000), 8000, {});
  const { app, track } = await withWorkOn(incomingFile('Track 01.wav', untagged));
  await app.library.correctNames(track, { title: 'Climb', artist: 'DJ A' });
  await app.library.removeTracks([track.id]);
  expectWorkOn(app, await importOn(app, goodCopy));
});
