import { storeRecord } from '../../../../test/support/records';
import { releaseDevice, tone } from '../../../../test/support/releases';
import { withUserWork } from '../../../core/release/userWork';

const MOVES = ['Walk', 'Squat', 'Curl'];
const HEADINGS = {
  titles: (move, number) => `${number}. Song of ${move}`,
  'one title for all': (_, number) => `${number}. Part - Medley`,
  'only numbers': (_, number) => `Track ${number}`,
};
const MUSIC = { 'PUMP 9/01.wav': tone(4), 'PUMP 9/02.wav': tone(10), 'PUMP 9/03.wav': tone(16) };

const notes = (heading, moves) => ({
  'PUMP 9/notes.txt': moves
    .map((move, index) => `${heading(move, index + 1)}\n0:00 Set up\n0:01 ${move}\n0:02 ${move} faster`)
    .join('\n\n'),
});

/** Every track has a note, a learned line and a playlist edit that name its move. */
async function withWork(heading) {
  const device = await releaseDevice();
  const [{ id: releaseId, tracks }] = await device.add({ ...MUSIC, ...notes(heading, MOVES) });
  await device.db.write((batch) =>
    tracks.forEach(({ id, lines }, index) => {
      storeRecord(batch, 'notes', { id, releaseId, text: MOVES[index] });
      storeRecord(batch, 'notes', { id: lines[0].id, releaseId, text: MOVES[index] });
      storeRecord(batch, 'learned', { id: lines[1].id, releaseId, learned: true });
    }),
  );
  const [whole] = device.all('playlists');
  const entries = whole.entries.map((entry, index) => ({ ...entry, note: MOVES[index] }));
  await device.playlists.save({ ...whole, entries }, whole);
  return { ...device, releaseId };
}

function expectWorkToFollow({ all, db }, moves) {
  const [[{ tracks }], [{ entries }]] = [all('releases'), all('playlists')];
  const found = tracks.map((track, index) => {
    const { userNote, lines } = withUserWork(track, db.tables.getState());
    return [lines[1].text, userNote, lines[0].userNote, lines[1].learned, entries[index].note];
  });
  expect(found).toEqual(
    moves.map((move) => (MOVES.includes(move) ? [move, move, move, true, move] : [move, '', '', false, ''])),
  );
}

describe.each([
  ['two tracks swap numbers', ['Walk', 'Curl', 'Squat']],
  ['a track is put in', ['Walk', 'Lunge', 'Squat', 'Curl']],
])('the user’s work follows when %s', (_, moves) => {
  test.each(Object.entries(HEADINGS))('under headings with %s', async (_, heading) => {
    const device = await withWork(heading);
    for (let times = 0; times < 2; times++) {
      await device.add(notes(heading, moves));
      expectWorkToFollow(device, moves);
    }
  });

  test('after the release was deleted', async () => {
    const device = await withWork(HEADINGS.titles);
    await device.releases.remove(device.releaseId, { withMusic: true });
    const music = MOVES.map((move, index) => [`PUMP 9/Song of ${move}.wav`, Object.values(MUSIC)[index]]);
    await device.add({ ...Object.fromEntries(music), ...notes(HEADINGS.titles, moves) });
    expectWorkToFollow(device, moves);
  });
});
