import { button, expect, goTo, readRecords, seedRecords, test } from './support/app';
import { cueClass, openPlayer, seedPlaylist, timeLeft } from './support/class';
import { comingMove, currentMove, songFile, untilBeatIsSure, untilCueIn } from './support/cues';
import { importMusic } from './support/library';
import { field } from './support/playlists';
import { expectAccessible, expectToFit } from './support/quality';
import { DEMO_FILES, importRelease } from './support/releases';

async function editEntry(page, title) {
  await button(page, 'Edit playlist').click();
  await button(page, `Edit ${title}`).click();
  return page.getByRole('dialog');
}

async function saveEntry(page) {
  await button(page, 'Done').click();
  await button(page, 'Save').click();
}

test('a release’s lines are counted in, with the user’s work, at every size', async ({ page }) => {
  await page.goto('/');
  await importRelease(page, [DEMO_FILES.notes, ...DEMO_FILES.music]);
  const [release] = await readRecords(page, 'releases');
  const { lines } = release.tracks[1];
  const work = { releaseId: release.id, updatedAt: new Date().toISOString() };
  await seedRecords(page, {
    wordings: [{ ...work, id: lines[1].id, text: 'Wide squat' }],
    notes: [{ ...work, id: lines[2].id, text: 'Knees out' }],
  });
  await goTo(page, 'Playlists');
  await openPlayer(page, 'TEMPO 8');
  await button(page, 'Next').click();
  await expect(currentMove(page)).toContainText(/Set position.*2x/);
  await expect(comingMove(page)).toContainText('Wide squat');

  await button(page, 'Play').click();
  await untilCueIn(page, '4 beats');
  await untilCueIn(page, '1 beat');
  await expect(currentMove(page)).toContainText(/Add.*1 of 4.*Knees out/);
  await button(page, 'Pause').click();
  await expect(comingMove(page)).toContainText(/Add.*2\sof\s4/);

  for (const [width, height] of [
    [320, 568],
    [844, 390],
    [820, 1180],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(comingMove(page)).toBeInViewport({ ratio: 1 });
    await expect.poll(async () => (await timeLeft(page).boundingBox()).height).toBeGreaterThan(64);
    await expectToFit(page, `${width} wide`);
  }
  await expect(page.getByRole('list', { name: 'Later moves' })).toContainText(/3\sof\s4.*Bottom half/);
  await expectAccessible(page);
});

test('an own song takes cues that are typed, tapped and found in its note', async ({ page }) => {
  await page.goto('/');
  await importMusic(page, [songFile('Climb')]);
  await untilBeatIsSure(page);
  await seedPlaylist(page, 'Thu Ride', ['Climb']);
  await seedPlaylist(page, 'Tue Ride', ['Climb'], {
    entries: { Climb: { note: 'Smile\n0:20 Stand and climb' } },
  });
  await openPlayer(page, 'Tue Ride');
  await expect(currentMove(page)).toBeHidden();

  const dialog = await editEntry(page, 'Climb');
  await field(dialog, 'Cues').fill('0:00 Seated flat\n0:75 Sprint');
  await button(dialog, 'Done').click();
  await expect(dialog).toContainText('“0:75 Sprint” does not start with a time');
  await field(dialog, 'Cues').fill('0:00 Seated flat');
  expect(await page.evaluate(() => dispatchEvent(new Event('beforeunload', { cancelable: true })))).toBe(
    false,
  );
  await button(dialog, 'Use as cues').click();
  await dialog.getByRole('slider', { name: 'Place in the song' }).press('ArrowRight');
  await button(dialog, 'Cue here').click();
  await page.keyboard.type('Jumps x8');
  await expect(field(dialog, 'Cues')).toHaveValue('0:00 Seated flat\n0:20 Stand and climb\n0:05.6 Jumps x8');
  await expectAccessible(page);
  await saveEntry(page);

  await goTo(page, 'Playlists');
  await openPlayer(page, 'Thu Ride');
  await expect(currentMove(page)).toContainText('Seated flat');
  await expect(comingMove(page)).toContainText(/Jumps.*8x.*0:06/);
  await button(page, 'Forward 15 seconds').click();
  await button(page, 'Play').click();
  await untilCueIn(page, '8 beats');
  await expect(currentMove(page)).toContainText('Stand and climb');
});

test('intervals count seconds, and come before the song’s cues', async ({ page }) => {
  await cueClass(page, { One: 40 });
  const dialog = await editEntry(page, 'One');
  await field(dialog, 'Cues').fill('0:00 Jog\n0:17 Walk');
  await dialog.getByRole('switch', { name: 'Intervals' }).click();
  await expect(dialog).toContainText('The rounds do not fit the song');
  for (const [name, typed] of Object.entries({ Work: '2', Rest: '2', Rounds: '2', From: '0:16' }))
    await field(dialog, name).fill(typed);
  await expect(dialog).not.toContainText('do not fit');
  await saveEntry(page);

  await expect(comingMove(page)).toContainText(/Work 1 of 2.*0:16/);
  await button(page, 'Forward 15 seconds').click();
  await button(page, 'Play').click();
  await untilCueIn(page, '2 seconds');
  for (const move of ['Work 1 of 2', 'Rest', 'Work 2 of 2', 'Walk'])
    await expect(currentMove(page)).toContainText(move);
});
