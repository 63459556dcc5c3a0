import { readFileSync } from 'node:fs';
import { toneFiles } from '../../support/tones';
import { button, expect, goTo, text } from './app';
import { countdown, headsUp, openPlayer } from './class';
import { importMusic } from './library';
import { createPlaylist, field, fromMenu } from './playlists';
import { chooseRelease, prepareRelease } from './releases';
import { chooseTrack } from './study';

const TITLES = [
  'A Very Long Way Home Tonight (Extended Festival Remix) [feat. The Whole Choir]',
  'Донауdampfschifffahrtsgesellschaftskapitän',
  'رقصة الصباح الطويلة',
  '夜に駆けるワークアウト・ミックス',
];
const NAME = 'Tuesday evening strength and conditioning 筋トレ 💪 in Studio 2';
const EQUIPMENT = 'Heavy bar, two medium plates, a bench and a mat';

/** Visits every screen as a user would, with long and non-Latin titles, and calls `look` on each. */
export async function tour(page, look) {
  async function press(...names) {
    for (const name of names) await button(page, name).click();
  }
  const seekToEnd = () => page.getByRole('slider').first().press('End');

  await button(page, 'Import music').waitFor();
  await look('empty Start');
  await importMusic(page, toneFiles(TITLES, 18));
  await look('Library');
  await createPlaylist(page, NAME, {
    mode: 'Break',
    breakSec: 120,
    switches: ['Favourite'],
    entries: { [TITLES[1]]: { equipment: EQUIPMENT, note: 'Offer the knee option', transition: 'Stop' } },
  });
  await look('Playlists');
  await fromMenu(page, NAME, 'Edit');
  await look('Editor');
  await press(`Edit ${TITLES[1]}`);
  await look('entry');
  await press('Done', 'Add tracks');
  await look('track picker');
  await press('Back', 'Add format');
  await look('format picker');
  await press('Back', 'Back');
  await fromMenu(page, NAME, 'Share');
  await look('Share');
  await press('Back', 'Receive');
  await look('Receive');
  await field(page, 'Link').fill(readFileSync('test/fixtures/v1/code.txt', 'utf8').trim());
  await press('Open link');
  await button(page, 'Accept').waitFor();
  await look('preview');
  await press('Accept');

  await chooseRelease(page);
  await button(page, 'Prepare').waitFor({ timeout: 60_000 });
  await look('Release import');
  await prepareRelease(page);
  await look('Learn');
  await press('Learn TEMPO 8');
  await look('Study');
  await chooseTrack(page, 'Last Mile');
  await look('start finder');
  await goTo(page, 'Settings');
  await look('Settings');
  await press('Import your music');
  await look('Guide');

  await goTo(page);
  await openPlayer(page, NAME);
  await look('Player');
  await press('Play', 'Pause');
  await expect(headsUp(page)).toBeVisible();
  await look('heads-up');
  await seekToEnd();
  await press('Play');
  await expect(countdown(page)).toBeVisible();
  await look('break');
  await press('Notes');
  await look('Notes');
  await press('Back', 'Go now');
  await seekToEnd();
  await expect(text(page, /^Stop/).first()).toBeVisible();
  await button(page, 'Play').waitFor();
  await look('stop');
  await press('Back');
  await look('Start');
}
