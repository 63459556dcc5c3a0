import { withClassRig } from '../../../../test/support/classRig';
import { overText, secondsOverAt } from '../../../core/class/finishBy';

const FOUR = { A: 60, B: 60, C: 60, D: 60 };
const BREAKS = { betweenMode: 'break', breakSec: 10 };
const MINUTE_MS = 60_000;

const check = (name, job) => test(name, () => withClassRig({ platform: 'android' }, job));
const stopsAfter = (titles) =>
  Object.fromEntries([...titles].map((title) => [title, { transition: 'stop' }]));
const leftOut = (rig) => rig.snapshot().order.flatMap(({ title, skipped }) => (skipped ? title : []));

async function cueWithout(rig, indexes, fields) {
  const { id } = await rig.addPlaylist(FOUR, fields);
  await rig.liveClass.cue(id);
  for (const index of indexes) await rig.liveClass.send({ type: 'leave-out', index });
  return id;
}

/** What the room hears: "-" is a break and "|" a stop. */
async function teach(rig) {
  while (rig.snapshot().state !== 'ended') {
    await rig.liveClass.send({ type: 'play' });
    await rig.wait(5 * MINUTE_MS);
  }
  return rig.device.sounds
    .map(({ path }) => (path in FOUR ? path : /silent/.test(path) ? '|' : '-'))
    .join('');
}

describe('a stop after a track that is left out', () => {
  test.each([
    ['replaces the break before it', 'B', [1], 'A|C-D'],
    ['outlasts several tracks', 'B', [1, 2], 'A|D'],
    ['is never doubled', 'ABC', [1, 2], 'A|D'],
    ['does not come before the first track', 'A', [0], 'B-C-D'],
    ['does not come after the last', 'C', [2, 3], 'A-B'],
  ])('%s', (_, stops, indexes, heard) =>
    withClassRig({}, async (rig) => {
      await cueWithout(rig, indexes, { ...BREAKS, entries: stopsAfter(stops) });
      expect(await teach(rig)).toBe(heard);
    }),
  );

  check('replaces a break that is already counting down', async (rig) => {
    await rig.startClass(FOUR, { ...BREAKS, entries: stopsAfter('B') });
    await rig.wait(63_000);
    await rig.liveClass.send({ type: 'leave-out', index: 1 });
    await rig.wait(MINUTE_MS);
    expect([rig.snapshot().state, rig.tracksHeard(), rig.device.beeps()]).toEqual(['stopped', ['A'], []]);
  });

  check('goes back to its place with its track', async (rig) => {
    await rig.startClass(FOUR, { entries: stopsAfter('B') });
    await rig.liveClass.send({ type: 'leave-out', index: 1 });
    await rig.liveClass.send({ type: 'put-back', index: 1 });
    expect(await teach(rig)).toBe('AB|CD');
  });
});

describe('before the class', () => {
  check(
    'any track but the last one left can go, and track 1 starts the class once it is back',
    async (rig) => {
      await cueWithout(rig, [0, 1, 2, 3]);
      expect(leftOut(rig)).toEqual(['A', 'B', 'C']);
      await rig.liveClass.send({ type: 'put-back', index: 0 });
      expect(await teach(rig)).toBe('AD');
    },
  );

  const detours = {
    'opening the class again': () => {},
    'opening another class': async (rig) => rig.liveClass.cue((await rig.addPlaylist({ Other: 5 })).id),
    'a kill': (rig) => rig.wait(0).then(() => rig.kill(59 * MINUTE_MS)),
  };
  for (const [name, detour] of Object.entries(detours)) {
    check(`tracks stay out after ${name}, until the class is taught`, async (rig) => {
      const id = await cueWithout(rig, [0, 2]);
      await detour(rig);
      await rig.liveClass.cue(id);
      expect(await teach(rig)).toBe('BD');
      await rig.liveClass.cue(id);
      expect(leftOut(rig)).toEqual([]);
    });
  }

  check('a track stays out after an edit that moves it, unless no other is left', async (rig) => {
    const id = await cueWithout(rig, [1]);
    const playlist = rig.db.tables.getState().playlists.get(id);
    async function keepEntries(from, to) {
      const entries = playlist.entries.slice(from, to);
      await rig.db.write((batch) => batch.author('playlistBases', { ...playlist, entries }));
      await rig.wait(0);
      return rig.snapshot().order.map(({ skipped }) => skipped);
    }
    expect(await keepEntries(1, 3)).toEqual(['left-out', null]);
    expect(await keepEntries(1, 2)).toEqual([null]);
  });

  check('a track is back after an hour', async (rig) => {
    await cueWithout(rig, [0]);
    await rig.wait(60 * MINUTE_MS);
    expect(await teach(rig)).toBe('ABCD');
  });
});

check('"Finish by" follows pauses and tracks left out, and cuts nothing', async (rig) => {
  const margin = () => overText(secondsOverAt(rig.snapshot(), rig.clock.now));
  await rig.startClass(FOUR, BREAKS);
  await rig.liveClass.send({ type: 'finish-by', at: rig.startedAt + 4 * MINUTE_MS });
  await rig.wait(20_000);
  expect(margin()).toBe('0:30 over');
  await rig.liveClass.send({ type: 'leave-out', index: 2 });
  expect(margin()).toBe('0:40 under');
  await rig.liveClass.send({ type: 'pause' });
  await rig.wait(40_000);
  expect(margin()).toBe('On time');
  await rig.wait(5 * MINUTE_MS);
  expect(await teach(rig)).toBe('AA-B-D');
});
