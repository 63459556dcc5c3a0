import {
  asSound,
  excerpt,
  joined,
  quiet,
  randomFrom,
  song,
  stretched,
  withVoice,
} from '../../../../../test/support/madeUpSound';
import { runSteps } from '../../steps';
import { hearTrack, sharpen } from '../hear';
import { trackRecording, videoRecording } from '../peaks';
import { findMusicOnly } from '../streams';

const recordings = (track, video) => [
  runSteps(trackRecording(asSound(track))),
  runSteps(videoRecording(asSound(video))),
];
const hear = (track, video) => runSteps(hearTrack(...recordings(track, video)));
const span = (fromSec, toSec, videoStartMs) => ({
  fromMs: expect.closeTo(fromSec * 1000, -3.5),
  toMs: expect.closeTo(toSec * 1000, -3.5),
  videoStartMs: expect.closeTo(videoStartMs, -1),
});

function inRoom(samples) {
  const random = randomFrom(1);
  return samples.map((sample, at) => (sample + 0.6 * (samples[at - 184] ?? 0) + 2 * (random() - 0.5)) / 2);
}

const [first, second] = [song(1, 40), song(2, 70)];

describe('hearing a track in a video', () => {
  it('finds it under a louder voice', () => {
    const video = withVoice(joined(first, quiet(7.321), second, quiet(3)));
    expect(hear(second, video)).toMatchObject([{ rate: 1, spans: [span(0, 70, 47_321)] }]);
  });

  it('gives where 0:00 would be for a track that the video joins late, even before the video begins', () => {
    expect(hear(second, withVoice(joined(excerpt(second, 20), first)))).toMatchObject([
      { spans: [span(20, 70, -20_000)] },
    ]);
  });

  it('follows an edit that leaves out the middle', () => {
    const video = withVoice(joined(quiet(5), excerpt(second, 0, 25), excerpt(second, 40), first));
    expect(hear(second, video)).toMatchObject([{ spans: [span(0, 25, 5000), span(40, 70, -10_000)] }]);
  });

  it('is not drawn off by a repeat that an edit brings close to the true line', () => {
    const chorus = song(6, 15);
    const track = joined(
      excerpt(first, 0, 30),
      chorus,
      chorus,
      chorus,
      chorus,
      chorus,
      chorus,
      chorus,
      chorus,
      song(7, 15),
    );
    const [{ spans }] = hear(track, joined(quiet(5), excerpt(track, 0, 30), excerpt(track, 44.96)));
    expect(spans[0]).toMatchObject({ fromMs: 0, videoStartMs: 5000 });
  });

  it('counts a faint opening and a long silent break as played', () => {
    const faint = song(5, 20).map((sample) => sample / 300);
    const track = joined(faint, second, quiet(48), first);
    expect(hear(track, withVoice(joined(quiet(5), track)))).toMatchObject([{ spans: [span(0, 178, 5000)] }]);
  });

  describe.each([
    ['silent', (samples) => samples],
    ['silent and its music is quiet', (samples) => samples.map((sample) => sample / 8)],
    ['given to the coach', withVoice],
    ['made in a noisy, echoing room', (samples) => inRoom(withVoice(samples))],
  ])('where the video is %s', (_, mixed) => {
    it('does not claim a thin opening or ending', () => {
      const chord = quiet(20).map((_, at) => 0.1 * (Math.sin(at / 21) + Math.sin(at / 14) / 2));
      const video = mixed(joined(quiet(30), second, quiet(30)));
      expect(hear(joined(chord, second, chord), video)).toMatchObject([{ spans: [span(20, 90, 10_000)] }]);
    });

    it('does not claim a short opening', () => {
      const video = mixed(joined(quiet(30), excerpt(second, 6)));
      expect(hear(second, video)).toMatchObject([{ spans: [span(6, 70, 24_000)] }]);
    });
  });

  it.each([1.001, 0.999, 1.0004])('measures a rate of %f', (rate) => {
    expect(hear(second, withVoice(stretched(joined(first, second), rate)))).toMatchObject([
      { rate: expect.closeTo(rate, 4), spans: [span(0, 70, 40_000 * rate)] },
    ]);
  });

  it('is not whole bars out in a song that repeats exactly', () => {
    const looped = song(3, 50, 16);
    expect(hear(looped, withVoice(joined(first, looped, quiet(9))))).toMatchObject([
      { spans: [span(0, 50, 40_000)] },
    ]);
  });

  it.each([
    ['is absent', second, withVoice(joined(first, song(4, 60)))],
    ['gives only a snatch to the titles', second, joined(excerpt(second, 10, 22), first)],
    ['is silent', quiet(20), first],
    ['is empty', quiet(0), first],
    ['meets a silent video', first, quiet(60)],
    ['meets an empty video', first, quiet(0)],
  ])('finds nothing of a track that %s', (_, track, video) => {
    expect(hear(track, video)).toEqual([]);
  });
});

describe('sharpening what the counter gives', () => {
  const counted = { rate: 1, spans: [{ fromMs: 0, toMs: 70_000, videoStartMs: 5230 }] };

  it('needs only a little of the music', () => {
    const video = joined(quiet(5), excerpt(second, 0, 15), quiet(60));
    expect(runSteps(sharpen(...recordings(second, video), counted)).spans).toEqual([span(0, 70, 5000)]);
  });

  it('leaves the place alone when other music plays there', () => {
    expect(runSteps(sharpen(...recordings(second, song(4, 80)), counted))).toBe(counted);
  });
});

describe('the music-only stream', () => {
  const coached = withVoice(first);
  it.each([
    ['second', [coached, first], 1],
    ['first and quieter', [first.map((sample) => sample / 4), coached], 0],
    ['a little late', [coached, joined(quiet(0.023), excerpt(first, 0, 39.977))], 1],
    ['absent, with the same mix twice', [coached, coached.slice()], null],
    ['absent, with two languages', [coached, withVoice(first, 2)], null],
    ['absent, with the voice by itself', [coached, withVoice(quiet(40))], null],
    ['absent, with a silent stream', [coached, quiet(40)], null],
  ])('is told when it is %s', (_, streams, expected) => {
    expect(runSteps(findMusicOnly(streams.map(asSound)))).toBe(expected);
  });
});
