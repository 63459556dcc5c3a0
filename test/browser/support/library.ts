import { button, chooseFiles, expect, text } from './app';

/** Imports through whichever "Import music" button is in view, and ends in the Library once all is in. */
export async function importMusic(page, files) {
  await chooseFiles(page, 'Import music', files);
  await expect(text(page, /\d (tracks?|files?) (imported|relinked|already in|left out)/).first()).toBeVisible(
    {
      timeout: 60_000,
    },
  );
  await expect(button(page, 'Cancel import')).toBeHidden({ timeout: 60_000 });
}

export async function askToDelete(page, title) {
  await button(page, `Options for ${title}`).click();
  await button(page, 'Delete track').click();
}

/** The paths of everything in the browser's file store but the spare backup, which comes seconds after any edit. */
export const storedFiles = (page) =>
  page.evaluate(async () => {
    const paths = [];
    const folders = [['', await navigator.storage.getDirectory()]];
    for (const [prefix, folder] of folders) {
      // The app may remove a folder while it is being listed.
      for (const [name, entry] of await Array.fromAsync(folder).catch(() => [])) {
        if (entry.kind === 'file') paths.push(prefix + name);
        else folders.push([`${prefix}${name}/`, entry]);
      }
    }
    return paths.filter((path) => path !== 'spares/backup.json').sort();
  });

/** Behind the app's back, replaces a stored file with this text, or removes it when given null. */
export const overwriteStoredFile = (page, path, content) =>
  page.evaluate(
    async ([names, content]) => {
      const name = names.pop();
      let folder = await navigator.storage.getDirectory();
      for (const inner of names) folder = await folder.getDirectoryHandle(inner, { create: true });
      if (content === null) return folder.removeEntry(name);
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await stream.write(content);
      await stream.close();
    },
    [path.split('/'), content],
  );

/** The length that the browser's own player finds in a stored file; null if it cannot play it. */
export const playerLengthMs = (page, path) =>
  page.evaluate(async ([folderName, name]) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(folderName);
    const audio = new Audio(URL.createObjectURL(await (await folder.getFileHandle(name)).getFile()));
    return new Promise((resolve) => {
      audio.oncanplay = () => resolve(audio.duration * 1000);
      audio.onerror = () => resolve(null);
    });
  }, path.split('/'));
