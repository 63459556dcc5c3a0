import { runSteps } from '../../steps';
import { choosePlaces } from '../arrange';
import { likelyStarts, placeUnheard } from '../leftovers';

const VIDEO_MS = 900_000;
const heard = (atSec, seconds, strength = 20) => ({
  rate: 1,
  strength,
  heard: { fromMs: atSec * 1000, toMs: (atSec + seconds) * 1000 },
  spans: [{ fromMs: 0, toMs: seconds * 1000, videoStartMs: atSec * 1000 }],
});
const track = (seconds, ...hearings) => ({ durationMs: seconds * 1000, hearings });
const run = (direction, from, to, zero) => ({
  direction,
  fromMs: from * 1000,
  toMs: to * 1000,
  zeroMs: zero * 1000,
});
const up = (from, to, zero = from) => run(1, from, to, zero);
const startsOf = (places) => places.map((place) => place && place.spans[0].videoStartMs / 1000);
const counted = (tracks, runs, silences = []) =>
  runSteps(placeUnheard(tracks, choosePlaces(tracks), { runs, silences, durationMs: VIDEO_MS }));
const byCounter = (...clues) => startsOf(counted(...clues));

describe('choosing among hearings', () => {
  it('gives a song and its express edit each their own playing', () => {
    const full = track(240, heard(10, 240), heard(600, 150));
    const express = track(150, heard(10, 150, 24), heard(600, 150));
    expect(startsOf(choosePlaces([full, express]))).toEqual([10, 600]);
  });

  it('does not place the one of the two that the video leaves out', () => {
    expect(startsOf(choosePlaces([track(240, heard(10, 240)), track(150, heard(10, 150))]))).toEqual([
      10,
      null,
    ]);
    expect(startsOf(choosePlaces([track(240, heard(10, 150)), track(150, heard(10, 150))]))).toEqual([
      null,
      10,
    ]);
  });

  it('does not lay an opening that it could not hear over the track before', () => {
    const late = { ...heard(90, 100), heard: { fromMs: 115_000, toMs: 190_000 } };
    const [, place] = choosePlaces([track(100, heard(10, 100)), track(100, late)]);
    expect(place.spans).toEqual([{ fromMs: 20_000, toMs: 100_000, videoStartMs: 90_000 }]);
  });

  it('does not take a faint likeness for a track where the others are clear', () => {
    const tracks = [track(99, heard(0, 99, 35)), track(99, heard(200, 99, 5)), track(99, heard(400, 99, 30))];
    expect(startsOf(choosePlaces(tracks))).toEqual([0, null, 400]);
  });
});

describe('placing by the counter', () => {
  const tracks = [track(100), track(130), track(80), track(160)];

  it('passes over an absent track, and reckons back for one joined late', () => {
    expect(byCounter(tracks, [up(10, 110), up(120, 250), up(260, 400, 240)])).toEqual([10, 120, null, 240]);
  });

  it.each([
    ['up', 0],
    ['down', -1],
  ])('reads time left that is rounded %s', (_, early) => {
    const runs = [
      [10, 110],
      [120, 250],
      [260, 400],
    ].map(([from, to]) => run(-1, from, to, to + early));
    expect(byCounter(tracks, runs)).toEqual([10, 120, null, 240]);
  });

  it('goes by order where the counter runs on between tracks', () => {
    expect(byCounter(tracks, [up(400, 512), up(512, 650), up(650, 735), up(735, 900)])).toEqual([
      400, 512, 650, 735,
    ]);
  });

  it('follows a counter that jumps ahead where the video’s edit is shorter', () => {
    const [place] = counted(tracks, [up(10, 40), up(40, 90, -10)]);
    expect(place.spans).toEqual([
      { fromMs: 0, toMs: 30_000, videoStartMs: 10_000 },
      { fromMs: 50_000, toMs: 100_000, videoStartMs: -10_000 },
    ]);
  });

  it('finds a track that is played out of order by its length', () => {
    expect(byCounter(tracks, [up(10, 110), up(120, 200), up(210, 370), up(380, 510)])).toEqual([
      10, 380, 120, 210,
    ]);
  });

  it('places neither of two tracks that fit equally', () => {
    expect(byCounter([track(100), track(130), track(130.5)], [up(10, 110), up(120, 250)])).toEqual([
      10,
      null,
      null,
    ]);
  });

  it('places nothing in the video of another release', () => {
    expect(byCounter(tracks, [up(0, 90), up(100, 215), up(220, 290), up(300, 445)])).toEqual([
      null,
      null,
      null,
      null,
    ]);
  });

  it('does not give a track a run in which another song clearly plays, only one that is muted', () => {
    const others = [track(100, heard(10, 100)), track(130), track(80, heard(300, 80))];
    expect(byCounter(others, [up(120, 250)])[1]).toBeNull();
    expect(byCounter(others, [up(120, 250)], [up(110, 300)])[1]).toBe(120);
  });
});

describe('the likely spot', () => {
  const tracks = [track(100, heard(10, 100)), track(130), track(80), track(160, heard(400, 160)), track(60)];

  it('follows the tracks before it', () => {
    expect(likelyStarts(tracks, choosePlaces(tracks), [], VIDEO_MS)).toEqual([
      null,
      110_000,
      240_000,
      null,
      560_000,
    ]);
  });

  it('is where an unclaimed counter starts', () => {
    expect(likelyStarts(tracks, choosePlaces(tracks), [up(125, 200)], VIDEO_MS)[1]).toBe(125_000);
  });
});
