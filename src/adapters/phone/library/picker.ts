import type * as DocumentPicker from 'expo-document-picker';
import type { Directory as Folder } from 'expo-file-system';
import type { FilePicker } from '../../../ports/library';
import type { IncomingFile } from '../../../types/files';
import { messageOf } from '../../../utils/errors';
import { newId } from '../../../utils/ids';
import { discardLeftovers, type FileSystem } from './drafts';

/** iCloud can list a file that it has not downloaded as ".<name>.icloud". */
const PLACEHOLDER = /^(file:.*\/)\.([^/]+)\.icloud$/;

/** On Android the last part of the address is a document id, such as "primary:Music/Run.mp3". */
function nameIn(uri: string): string {
  const last = decodeURIComponent(uri.replace(/\/$/, '').replace(/.*\//, ''));
  return uri.startsWith('content:') ? last.replace(/^[^/:]*:/, '').replace(/.*\//, '') : last;
}

export function createPhonePicker(
  { Directory, File, Paths, native }: FileSystem,
  getDocumentAsync: typeof DocumentPicker.getDocumentAsync,
  platform: string,
): FilePicker {
  const kept = new Directory(Paths.cache, 'picked');
  discardLeftovers(kept);

  /** iOS hands over copies in an inbox, which it empties after about a minute. */
  async function outOfInbox(uri: string): Promise<string> {
    const folder = new Directory(kept, newId());
    folder.create({ intermediates: true });
    const file = new File(uri);
    await file.move(folder);
    return file.uri;
  }

  function filesUnder(directory: Folder, folder: string): IncomingFile[] {
    const names = directory.info().files ?? [];
    return directory.list().flatMap((entry, index) => {
      const uri = entry.uri.replace(PLACEHOLDER, '$1$2');
      // A cloud app's ids hold no name. Its names come in the order of its files.
      const guess = nameIn(uri);
      const name = uri.startsWith('file:') || names.includes(guess) ? guess : (names[index] ?? guess);
      return entry instanceof Directory
        ? filesUnder(entry, `${folder}/${name}`)
        : { name, folder, size: native.sizeInCloud?.(uri) ?? entry.size, content: uri };
    });
  }

  return {
    async pickFiles(kind) {
      const { assets } = await getDocumentAsync({
        type: kind === 'audio' ? ['audio/*', 'application/ogg'] : '*/*',
        multiple: true,
        // The picker's own copy shows no progress, cannot be cancelled and doubles the space needed.
        copyToCacheDirectory: false,
      });
      return Promise.all(
        (assets ?? []).map(async ({ name, size = 0, uri }) => {
          return { name, folder: '', size, content: platform === 'ios' ? await outOfInbox(uri) : uri };
        }),
      );
    },

    async pickFolder() {
      try {
        const picked = await Directory.pickDirectoryAsync();
        return filesUnder(picked, nameIn(picked.uri));
      } catch (error) {
        if (/cancel/i.test(messageOf(error))) return [];
        throw error;
      }
    },
  };
}
