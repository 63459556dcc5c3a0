import { trackFor } from '../../src/core/library/match';
import { byId } from '../../src/utils/ids';
import { newEntry } from '../../src/core/playlist/create';
import { aBundle, fullBundle, TRICKY_NAME } from '../support/bundles';
import { aPlaylist } from '../support/records';
import { postJson } from '../support/shareServer';
import { toneFile, toneFiles } from '../support/tones';
import { APP_URL, SHARE_URL } from './support/addresses';
import { button, expect, goTo, readPlaylists, readRecords, seedRecords, text } from './support/app';
import { importMusic } from './support/library';
import { createPlaylist, field } from './support/playlists';
import { accept, openReceive, openShare, test } from './support/share';

const startHeading = (page) => page.getByRole('heading', { name: 'EightAhead', exact: true });
const song = (title, durationMs) => ({ title, artist: '', durationMs });
const publish = async (bundle) => (await postJson(`${SHARE_URL}/share`, bundle)).json();

async function paste(page, link) {
  await field(page, 'Link').fill(link);
  await button(page, 'Open link').click();
}

test('a link goes from one browser to another, and markup and SQL in its name stay text', async ({
  page,
  colleague,
}) => {
  const bundle = aBundle({ ...fullBundle.playlist, name: TRICKY_NAME });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openShare(page, bundle);
  await button(page, 'Create link').click();
  await button(page, 'Copy link').click();
  await expect(text(page, 'Link copied')).toBeVisible();

  await colleague.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(colleague.getByRole('heading')).toHaveText(TRICKY_NAME);
  await colleague.getByRole('link', { name: 'Open in this browser' }).click();
  await expect(button(colleague, 'Accept')).toBeVisible();
  expect(await accept(colleague, TRICKY_NAME)).toMatchObject(bundle.playlist);
  await button(colleague, 'Back').click();
  await expect(startHeading(colleague)).toBeVisible();
});

test('acceptance 10: offline, Create link explains itself, and a retry works once online', async ({
  page,
}) => {
  await openShare(page, fullBundle);
  await page.context().setOffline(true);
  await button(page, 'Create link').click();
  await expect(text(page, 'Needs internet; use QR or nearby instead.')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect(text(page, `${SHARE_URL}/s/`)).toBeVisible();
});

test('a bad link says why, and neither it nor a declined one stores anything', async ({ page }) => {
  await page.goto('/?open=share/0123456789abcdef0123456789abcdef');
  await expect(text(page, 'Link no longer valid')).toBeVisible();
  await paste(page, 'see you at six');
  await expect(text(page, 'not an EightAhead link')).toBeVisible();
  await paste(page, `Here it is: ${(await publish(fullBundle)).url}.`);
  await button(page, 'Decline').click();
  await expect(button(page, 'Scan QR code')).toBeVisible();
  expect(await readPlaylists(page)).toEqual([]);
});

async function linkedTitles(page) {
  const library = {
    tracks: byId(await readRecords(page, 'tracks')),
    songChoices: byId(await readRecords(page, 'songChoices')),
    songNames: new Map(),
    songBpms: new Map(),
  };
  return (await readPlaylists(page))[0].entries.map((entry) => trackFor(entry, library)?.title.normalize());
}

test('case 18: tracks match, a tie is put to the user, and the rest link up on import', async ({ page }) => {
  const entries = [song('No\u00ebl', 5000), song('Lift', 5001), song('Twin', 3000), song('Later', 3000)];
  await page.goto('/');
  await goTo(page, 'Library');
  await importMusic(page, toneFiles(['Noe\u0308l', 'Lift', 'Twin', 'TWIN'], 3));
  await openReceive(page);
  await paste(page, (await publish(aBundle({ entries }))).url);
  await expect(text(page, '2 of 4 in your library')).toBeVisible();
  await button(page, 'Accept').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /TWIN\.wav/ })
    .click();
  await accept(page, 'Tue Pump');

  expect(await linkedTitles(page)).toEqual(['No\u00ebl', undefined, 'TWIN', undefined]);
  await goTo(page, 'Library');
  await importMusic(page, [toneFile('Later', 3, 500)]);
  await expect.poll(() => linkedTitles(page)).toEqual(['No\u00ebl', undefined, 'TWIN', 'Later']);
});

test('a play link opens the Player above Start, and a reload lands on Start', async ({ page }) => {
  await page.goto('/');
  await goTo(page, 'Library');
  await importMusic(page, toneFiles(['Warm-up'], 3));
  await createPlaylist(page, 'Tue Pump');
  const [{ id }] = await readPlaylists(page);

  for (const leave of [() => button(page, 'Back').click(), () => page.reload()]) {
    await page.goto(`/?open=play/${id}`);
    await expect(button(page, 'Play')).toBeVisible();
    await expect(page).toHaveURL(APP_URL);
    await leave();
    await expect(startHeading(page)).toBeVisible();
  }
});

test('case 18: Playlists asks about a tie that arises after Accept', async ({ page }) => {
  await page.goto('/');
  await goTo(page, 'Library');
  await importMusic(page, toneFiles(['Twin', 'TWIN'], 3));
  await seedRecords(page, {
    playlistBases: [aPlaylist('Tue Pump', [], { entries: [newEntry(song('Twin', 3000))] })],
  });
  await goTo(page, 'Playlists');
  await button(page, 'Choose a match for Twin').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /TWIN\.wav/ })
    .click();
  await expect.poll(() => linkedTitles(page)).toEqual(['TWIN']);
});

test('an uncaught error reaches the server only after opting in, and without its message', async ({
  page,
}) => {
  const fail = (kind) =>
    page.evaluate(
      (name) => dispatchEvent(new ErrorEvent('error', { error: new window[name]('Tue Pump') })),
      kind,
    );
  const firstReport = page.waitForResponse(`${SHARE_URL}/diagnostics`, { timeout: 60_000 });
  await page.goto('/');
  await goTo(page, 'Settings');
  await fail('RangeError');
  const optIn = page.getByRole('switch', { name: 'Send diagnostics' });
  await optIn.click();
  await expect(optIn).toBeChecked();
  await fail('TypeError');
  const response = await firstReport;
  expect(response.status()).toBe(204);
  expect(response.request().postDataJSON()).toMatchObject({ kind: 'TypeError', platform: 'web' });
  expect(response.request().postData()).not.toContain('Tue Pump');
});
