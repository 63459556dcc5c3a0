import { aPlaylist } from '../../support/records';
import { toneFile } from '../../support/tones';
import { button, expect, readRecords, seedRecords } from './app';
import { importMusic } from './library';

/** From the next page load, notes every audio element that starts to sound. Nothing about playback changes. */
export const watchAudio = (page) =>
  page.addInitScript(`
    window.sounded = [];
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('playing', () => {
        if (sounded.some(({ element }) => element === this)) return;
        const sound = { element: this, src: this.src, seconds: Math.round(this.duration), at: performance.now() };
        sounded.push(sound);
        this.addEventListener('ended', () => (sound.endedAt = performance.now()));
      });
      return play.call(this);
    };
  `);

/** The length in seconds of each file that has sounded, in order. Tests give each file its own length. */
export const heard = (page) => page.evaluate(() => sounded.map(({ seconds }) => seconds));

export const sounding = (page) =>
  page.evaluate(() =>
    sounded
      .filter(({ element }) => !element.paused)
      .map(({ element, seconds }) => ({ seconds, position: element.currentTime, volume: element.volume })),
  );

export const expectToHear = (page, seconds) => expect.poll(() => sounding(page)).toMatchObject([{ seconds }]);

export async function expectSilence(page, forMs = 1200) {
  await expect.poll(() => sounding(page)).toEqual([]);
  const before = await heard(page);
  await page.waitForTimeout(forMs);
  expect([await sounding(page), await heard(page)]).toEqual([[], before]);
}

export const classStatus = (page) => page.getByRole('status').filter({ hasText: / · \d+ of \d+/ });
export const timeLeft = (page) => page.getByRole('timer', { name: 'Time left' });
export const countdown = (page) => page.getByRole('timer', { name: 'Seconds until' });
export const headsUp = (page) => page.getByRole('alert', { name: 'Heads-up' });

/** `lengths` maps each title to its seconds. */
export async function importTones(page, lengths, url = '/') {
  await watchAudio(page);
  await page.goto(url);
  await importMusic(
    page,
    Object.entries(lengths).map(([title, seconds], index) => toneFile(title, seconds, 200 + 100 * index)),
  );
}

/** Stores a favourite playlist of imported tracks, and ends on Start. `entries` adds fields by title. */
export async function seedPlaylist(page, name, titles, { entries = {}, ...fields } = {}) {
  const library = await readRecords(page, 'tracks');
  const tracks = titles.map((title) => library.find((track) => track.title === title));
  const playlist = aPlaylist(name, tracks, { favourite: true, ...fields });
  playlist.entries = playlist.entries.map((entry) => ({ ...entry, ...entries[entry.title] }));
  await seedRecords(page, { playlistBases: [playlist] });
  await page.goto(new URL('/', page.url()).href);
  return tracks;
}

export async function openPlayer(page, name) {
  await button(page, name).click();
  await expect(classStatus(page)).toContainText('Ready');
}

/** Ends in the Player with "Tue Pump" cued, and gives its tracks. */
export async function cueClass(page, lengths, fields, url) {
  await importTones(page, lengths, url);
  const tracks = await seedPlaylist(page, 'Tue Pump', Object.keys(lengths), fields);
  await openPlayer(page, 'Tue Pump');
  return tracks;
}
