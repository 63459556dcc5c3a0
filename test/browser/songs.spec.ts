import { synthesise } from '../../dev/library/synth';
import { taggedWav } from '../../dev/library/taggedWav';
import { broken, minuteMp3 } from '../support/audioFixtures';
import { toneFile } from '../support/tones';
import { button, chooseFiles, expect, goTo, readPlaylists, readRecords, test, text } from './support/app';
import { importMusic, overwriteStoredFile } from './support/library';
import { createPlaylist, field, fromMenu } from './support/playlists';
import { expectAccessible, expectToFit } from './support/quality';

const file = (name, bytes) => ({ name, mimeType: 'audio/mpeg', buffer: Buffer.from(bytes) });
const song = (title, bpm) =>
  file(
    `${bpm}.wav`,
    taggedWav(synthesise({ bpm, bars: 16, key: 0, seed: 1 }, 8000), 8000, { title, artist: 'DJ A' }),
  );

const listed = (page) =>
  page
    .getByRole('button', { name: /^Preview / })
    .evaluateAll((all) => all.map((cover) => cover.ariaLabel.slice(8)));

/** Where each song that sounds now has got to, in seconds. */
const sounding = (page) =>
  page.evaluate(() =>
    [...window.played].filter((each) => !each.paused && each.currentTime > 0).map((each) => each.currentTime),
  );
const expectSounding = (page, count) => expect.poll(() => sounding(page)).toHaveLength(count);

async function fromOptions(page, title, choice) {
  await button(page, `Options for ${title}`).click();
  await button(page, choice).click();
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.played = new Set();
    HTMLMediaElement.prototype.play = function () {
      window.played.add(this);
      return play.call(this);
    };
  });
  await page.goto('/');
  await goTo(page, 'Library');
});

test('the Library shows, sorts, searches and corrects BPM, and corrects names', async ({ page }) => {
  await importMusic(page, [song('Climb', 140), song('Don’t Stop', 120)]);
  await expect(text(page, /1[24]0 BPM$/)).toHaveCount(2);
  await button(page, 'Sort').click();
  await button(page, 'BPM').click();
  await expect.poll(() => listed(page)).toEqual(['Don’t Stop', 'Climb']);
  await fromOptions(page, 'Climb', 'Halve BPM');
  await expect.poll(() => listed(page)).toEqual(['Climb', 'Don’t Stop']);
  for (const [query, title] of [
    ['60-80', 'Climb'],
    ['dont', 'Don’t Stop'],
    ['climb', 'Climb'],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect.poll(() => listed(page)).toEqual([title]);
  }

  await fromOptions(page, 'Climb', 'Edit title, artist and BPM');
  await field(page, 'Song’s BPM').pressSequentially('1280');
  await expect(button(page, 'Done')).toBeDisabled();
  await expectAccessible(page, 'Edit song');
  await button(page, 'Reset BPM').click();
  await field(page, 'Title').fill('Summit');
  await button(page, 'Done').click();
  await expect.poll(() => listed(page)).toEqual(['Summit']);
  await expect(text(page, /140 BPM$/)).toBeVisible();
});

test('a cover plays its song, until its screen is left, and never during a class', async ({ page }) => {
  await importMusic(page, [toneFile('Run', 60), toneFile('Walk', 60, 300)]);
  await button(page, 'Preview Run').click();
  await expectSounding(page, 1);
  await button(page, 'Preview Walk').click();
  await expectSounding(page, 1);
  await createPlaylist(page, 'Ride', { titles: ['Run'] });
  await expectSounding(page, 0);

  await fromMenu(page, 'Ride', 'Edit');
  await button(page, 'Preview Run').click();
  await expectSounding(page, 1);
  await button(page, 'Add tracks').click();
  await expectSounding(page, 0);
  await button(page, 'Preview Walk').click();
  await expectSounding(page, 1);
  await expect(page.getByRole('checkbox', { name: 'Walk' })).not.toBeChecked();
  await button(page, 'Back').click();
  await expectSounding(page, 0);

  await goTo(page, 'Playlists');
  await button(page, 'Ride').click();
  await button(page, 'Play').click();
  await expectSounding(page, 1);
  await goTo(page, 'Library');
  await button(page, 'Preview Walk').click();
  await expect(text(page, 'A class is running')).toBeVisible();
  await expectSounding(page, 1);
});

test('an entry is trimmed by ear on bars, or by typing, and an impossible trim holds Done', async ({
  page,
}) => {
  await importMusic(page, [song('Climb', 120)]);
  await createPlaylist(page, 'Ride');
  await fromMenu(page, 'Ride', 'Edit');
  await button(page, 'Edit Climb').click();
  await expect(field(page, 'Song’s BPM')).toHaveValue('120');
  const { x, y, width } = await page.getByRole('slider', { name: 'Place in the song' }).boundingBox();
  const xAt = (seconds) => x + 12 + ((width - 24) * seconds) / 32;

  await page.mouse.move(xAt(32), y + 30);
  await page.mouse.down();
  await page.mouse.move(xAt(23.4), y + 30, { steps: 5 });
  await page.mouse.up();
  await expect(field(page, 'End at')).toHaveValue('0:24');
  await page.mouse.click(xAt(8.6), y + 30);
  await button(page, 'Start here').click();
  await expect(field(page, 'Start at')).toHaveValue('0:08');
  await page.mouse.click(xAt(21), y + 30);
  await button(page, 'Listen').click();
  await expect.poll(async () => (await sounding(page))[0]).toBeGreaterThan(21);
  await expect(text(page, '0:08 / 0:32')).toBeVisible({ timeout: 6000 });

  await field(page, 'End at').fill('0:05');
  await button(page, 'Done').click();
  await expect(
    text(page.getByRole('dialog'), 'The end must be at least a second after the start.'),
  ).toBeVisible();
  await expectAccessible(page, 'Edit entry');
  await expectToFit(page, 'Edit entry');
  await field(page, 'End at').fill('0:25');
  await field(page, 'Tempo').fill('+5');
  await button(page, 'Done').click();
  await expect(text(page, '0:08–0:25 · +5 %')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await readPlaylists(page))[0].entries)
    .toMatchObject([{ trim: { startMs: expect.closeTo(8000, -2), endMs: 25_000 }, tempoPercent: 5 }]);
});

test('the class tempo names the songs that it leaves alone, until they are given a tempo', async ({
  page,
}) => {
  await importMusic(page, [song('Climb', 120), song('Slow', 100), toneFile('Drone', 5)]);
  await createPlaylist(page, 'Ride');
  await fromMenu(page, 'Ride', 'Edit');
  await expect(page.getByRole('switch', { name: 'Even loudness' })).toBeChecked();
  await field(page, 'Class tempo').fill('1280');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a BPM from 40 to 240.').first()).toBeVisible();
  await field(page, 'Class tempo').fill('128');
  await expect(text(page, /is left alone$/)).toHaveText(['“Drone” is left alone', '“Slow” is left alone']);
  await button(page, '“Drone” is left alone').click();
  await field(page, 'Song’s BPM').fill('62');
  await button(page, 'Done').click();
  await expect(text(page, /is left alone$/)).toHaveText(['“Slow” is left alone']);
  await expect(text(page, '+3.2 %')).toBeVisible();
  // Rows that grew would push the tempo's own buttons from under the finger.
  const heightOf = async (title) => (await button(page, `Edit ${title}`).boundingBox()).height;
  expect(await heightOf('Climb')).toBe(await heightOf('Slow'));
  await button(page, 'Add format').click();
  await expect(page.getByRole('checkbox', { name: 'Climb' })).toContainText('128 BPM');
});

test('a broken download is named before the class', async ({ page }) => {
  await importMusic(page, [
    file('Zeros.mp3', broken(minuteMp3(), 1 / 3, 1, 'zeros')),
    file('Scratch.mp3', broken(minuteMp3(), 0.48, 0.51, 'zeros')),
    file('Half.mp3', minuteMp3().subarray(0, 480_000)),
  ]);
  await expect(page.getByRole('alert').filter({ hasText: 'Zeros.mp3' })).toContainText(
    /Zeros.mp3The file is damaged.*Half.mp3 ends at 0:30The file was cut short/,
  );
  await expect(text(page, /^damaged$/)).toBeVisible();
  await createPlaylist(page, 'Ride');
  await expect(text(page, '1 damaged')).toBeVisible();
  await button(page, 'Ride').click();
  await expect(text(page, '“Scratch” may cut out.')).toBeVisible();
});

test('two remixes of one song can be told apart on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const titleAt = (bpm) => `I Wanna Dance with Somebody (Who Loves Me) (Workout Remix ${bpm} BPM)`;
  await importMusic(
    page,
    [128, 140].map((bpm) => toneFile(titleAt(bpm), 1, bpm)),
  );
  async function expectWhole() {
    const titles = text(page, /\(Workout Remix 1(28|40) BPM\)$/);
    await expect(titles).toHaveCount(2);
    const isCut = (each) => each.scrollWidth > each.clientWidth || each.scrollHeight > each.clientHeight + 2;
    for (const title of await titles.all()) expect(await title.evaluate(isCut)).toBe(false);
  }
  await expectWhole();
  await createPlaylist(page, 'Ride');
  await fromMenu(page, 'Ride', 'Edit');
  await expectWhole();
});

test('a file that a track was relinked to is imported under its own name', async ({ page }) => {
  await importMusic(page, [toneFile('Run', 1)]);
  await overwriteStoredFile(page, (await readRecords(page, 'tracks'))[0].fileUri, null);
  await goTo(page, 'Library');
  await chooseFiles(page, 'Relink Run', [toneFile('Walk', 2)]);
  await button(page, 'Use this file').click();
  await expect(text(page, 'Track relinked')).toBeVisible();
  await chooseFiles(page, 'Import music', [toneFile('Walk', 2)]);
  await page.getByRole('searchbox').fill('walk');
  await expect.poll(() => listed(page)).toEqual(['Walk']);
});
