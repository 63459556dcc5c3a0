import path from 'node:path';
import { button, chooseFiles, expect, goTo } from './app';

/** What it holds is in dev/release/demoNotes.ts. */
export const DEMO_RELEASE = path.resolve('dev/release/demo/TEMPO 8');

export const DEMO_FILES = {
  video: path.join(DEMO_RELEASE, 'TEMPO8.mp4'),
  notes: path.join(DEMO_RELEASE, 'TEMPO8ChoreographyNotes.pdf'),
  music: ['01 First Light', '02 Heavy Weather', '03 Cafe Neon', '04 Last Mile'].map((name) =>
    path.join(DEMO_RELEASE, 'Music', `${name}.m4a`),
  ),
};

/** From any screen to the review of a folder, or of a list of files. */
export async function chooseRelease(page, folderOrFiles = DEMO_RELEASE) {
  await goTo(page, 'Learn');
  await button(page, 'Import release').click();
  await chooseFiles(page, Array.isArray(folderOrFiles) ? 'Choose files' : 'Choose folder', folderOrFiles);
}

export async function prepareRelease(page) {
  await button(page, 'Prepare').click({ timeout: 60_000 });
  await expect(page.getByRole('heading', { name: 'Learn', exact: true })).toBeVisible({ timeout: 90_000 });
}

/** Imports and prepares a release, the demo unless told otherwise, and ends on Learn. */
export async function importRelease(page, folderOrFiles) {
  await chooseRelease(page, folderOrFiles);
  await prepareRelease(page);
}
