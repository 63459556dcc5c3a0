import { withCompanions } from '../../../../test/support/companionRig';
import { aPlaylist } from '../../../../test/support/records';

const HOUR_OF_TRACKS = Object.fromEntries(Array.from({ length: 15 }, (_, index) => [`Track ${index}`, 226]));

test('an undisturbed hour takes fewer than 100 updates, over all three', () =>
  withCompanions(
    async (rig) => {
      await rig.startClass(HOUR_OF_TRACKS, { betweenMode: 'break', breakSec: 15, favourite: true });
      rig.clock.timersStopped = true;
      await rig.wait(3_595_000);
      expect(rig.activity().title).toBe('Track 14');
      await rig.wait(10_000);
      expect([rig.activity(), rig.watch().current, rig.failures]).toEqual([undefined, null, []]);
      expect(rig.watchVibrations).toHaveLength(15);
      expect(rig.kit.calls + rig.watchMessages.length + rig.widgetUpdates.length).toBeLessThan(100);
    },
    { eventDelayMs: 300, repeatsEvents: true },
  ));

test.each([
  [
    'throw',
    () => {
      throw new Error('Broken');
    },
  ],
  ['never answer', () => new Promise(() => {})],
])('companions that %s do not touch the music', (_, call) =>
  withCompanions(
    async (rig) => {
      await rig.startClass({ One: 10, Two: 10 }, { favourite: true });
      await rig.wait(20_500);
      expect([rig.tracksHeard(), rig.snapshot().state, rig.notices]).toEqual([['One', 'Two'], 'ended', []]);
    },
    {
      ports: {
        liveActivity: { show: call, end: call, onUpdatesResume() {} },
        homeWidget: { show: call },
        watch: { show: call, listen: call },
      },
    },
  ),
);

test('the widget has the first four favourites, and follows changes to them only', () =>
  withCompanions(async (rig) => {
    const save = (...playlists) =>
      rig.db
        .write((batch) => playlists.forEach((each) => batch.author('playlistBases', each)))
        .then(() => rig.wait(0));
    const [a, b, ...rest] = [...'ABCDEF'].map((name) => aPlaylist(name, [], { favourite: true }));
    await save(...rest, b, a);
    await save(aPlaylist('Not a favourite', []));
    await save({ ...a, archived: true });
    await save({ ...b, name: 'Barre' });
    expect(rig.widgetUpdates.map((tiles) => tiles.map(({ name }) => name).join(' '))).toEqual([
      '',
      'A B C D',
      'B C D E',
      'Barre C D E',
    ]);
  }));

test('the widget says when a favourite has lost music', () =>
  withCompanions(async (rig) => {
    await rig.addPlaylist({ One: 60, Two: 60 }, { favourite: true });
    await rig.db.write((batch, { tracks }) =>
      batch.keep('tracks', { ...tracks.get('track-One'), missing: true }),
    );
    await rig.wait(0);
    expect(rig.widgetUpdates.at(-1)).toMatchObject([{ detail: '1 missing · 2 tracks · 1:00' }]);
  }));
