import { aTrack } from '../../../../test/support/records';
import { resyncReportOf } from '../../../core/learning/resync';
import { aRelease, learningDevice, openRelease, trackAt } from '../../../../test/support/learning';

const squats = trackAt('Squats', []);
const [first, second, third] = squats.lines;
const reportOf = (study) => resyncReportOf(study.state().tracks);
const timesOf = (study) => study.state().track.lines.map(({ startMs }) => startMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a mistyped time is listed with its place in the music, and can go back to the printed one', async () => {
  const study = await openRelease(
    aRelease([{ ...squats, lines: [first, { ...second, startMs: 16_200 }, third] }]),
  );
  await study.edit(second.id, { startMs: 61_000 });
  expect(reportOf(study).mismatches).toMatchObject([
    { line: { startMs: 61_000 }, printedMs: 16_000, musicMs: 16_200 },
  ]);
  await study.edit(second.id, { startMs: null });
  expect(timesOf(study)).toEqual([0, 16_200, 32_000]);
  expect(reportOf(study)).toEqual({ mismatches: [], changed: [], unchecked: [], anyChecked: true });
});

test('a line that is printed late can be accepted, and that can be undone', async () => {
  const study = await openRelease(aRelease([{ ...squats, lines: [first, { ...second, resyncMs: 13_000 }] }]));
  await study.accept(reportOf(study).mismatches);
  expect(timesOf(study)).toEqual([0, 13_000]);
  expect(reportOf(study)).toMatchObject({ mismatches: [], changed: [{ printedMs: 16_000 }] });
  await study.edit(second.id, { startMs: null });
  expect(reportOf(study)).toMatchObject({ mismatches: [{ musicMs: 13_000, printedMs: null }], changed: [] });
});

test.each([
  ['there is no music', { trackId: null, onBeat: false }],
  ['no steady beat was found', { onBeat: false }],
  ['where the music begins is a guess', { cutFrom: 'mix', hasRoughStart: true }],
  ['the notes give no counts', { lines: squats.lines.map((line) => ({ ...line, counts: '' })) }],
])('there is no all-clear where %s, and a changed time is still listed', async (reason, fields) => {
  const study = await openRelease(aRelease([{ ...squats, ...fields }]));
  await study.edit(second.id, { startMs: 61_000 });
  expect(reportOf(study)).toMatchObject({
    anyChecked: false,
    unchecked: [{ reason, titles: ['Squats'] }],
    mismatches: [],
    changed: [{ line: { startMs: 61_000 }, printedMs: 16_000 }],
  });
});

test('a track that version 1 prepared was checked if it got a tempo', async () => {
  const device = await learningDevice();
  await device.db.write((batch) => batch.keep('tracks', aTrack('Squats', { bpm: 120 })));
  const study = await device.open(
    aRelease(['Squats', 'Stretch'].map((title) => trackAt(title, [], { onBeat: undefined }))),
  );
  expect(reportOf(study)).toMatchObject({ anyChecked: true, unchecked: [{ titles: ['Stretch'] }] });
});
