// Films the guides from the production build. Needs ffmpeg: npm run guides
import { withApp } from '../../bench/support/browser';
import { demoTracks } from '../../dev/library/demoTracks';
import { GUIDES } from '../../src/core/guides';
import { PORTS } from '../../test/browser/support/addresses';
import { button, chooseFiles, text } from '../../test/browser/support/app';
import { countdown } from '../../test/browser/support/class';
import { field, radio } from '../../test/browser/support/playlists';
import { DEMO_RELEASE } from '../../test/browser/support/releases';
import { serveFolder } from '../../test/browser/support/serve';
import { currentLine, studySwitch } from '../../test/browser/support/study';
import { film, tap } from './camera';

function scenesOn(page) {
  async function press(...names) {
    for (const name of names) await tap(button(page, name));
  }
  const type = (box, words) => tap(box, () => box.pressSequentially(words, { delay: 90 }));
  const choose = (name, files) => tap(button(page, name), () => chooseFiles(page, name, files));
  const music = demoTracks().map(({ name, bytes }) => ({
    name,
    mimeType: 'audio/wav',
    buffer: Buffer.from(bytes),
  }));

  return {
    import: [() => choose('Import music', music), () => {}, () => type(page.getByRole('searchbox'), 'light')],
    playlist: [
      () => press('Playlists', 'New playlist').then(() => type(field(page, 'Name'), 'Tue Pump')),
      () => press('Add tracks', 'Select all', 'Add'),
      async () => {
        await tap(page.getByRole('button', { name: 'Edit ' }).nth(1));
        await type(field(page, 'Equipment'), 'Heavy bar');
        await press('Done');
      },
      () => tap(radio(page, 'Break')).then(() => press('Shorter', 'Shorter', 'Save')),
      () => press('Tue Pump', 'Play'),
      async () => {
        await page.getByRole('slider').first().press('End');
        await page.getByRole('slider').first().press('ArrowLeft');
        await page.getByRole('slider').first().blur();
        await countdown(page).waitFor();
        await countdown(page).waitFor({ state: 'hidden' });
      },
    ],
    learn: [
      () => press('Learn', 'Import release').then(() => choose('Choose folder', DEMO_RELEASE)),
      async () => {
        await button(page, 'Prepare').waitFor();
        await page.waitForTimeout(2500);
        await press('Prepare', 'Learn TEMPO 8');
      },
      () => press('Play').then(() => tap(text(page, 'Deadlift'))),
      () => tap(studySwitch(page, 'Voice off')),
      () => tap(studySwitch(page, 'Learning mode')).then(() => page.waitForTimeout(4500)),
      () => tap(currentLine(page).getByRole('checkbox')),
    ],
  };
}

async function record() {
  const stop = await serveFolder('dist/test', PORTS.app);
  for (const names of [['import', 'playlist'], ['learn']]) {
    await withApp(
      async (page) => {
        await button(page, 'Not now').click();
        for (const name of names) {
          await page.reload();
          await button(page, 'Library').waitFor();
          await film(page, `assets/guides/${name}.mp4`, GUIDES[name].captions, scenesOn(page)[name]);
        }
      },
      { viewport: { width: 400, height: 800 }, deviceScaleFactor: 1.5 },
    );
  }
  stop();
}

void record();
