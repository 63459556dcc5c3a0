import type { getDocumentAsync } from 'expo-document-picker';
import type { Directory } from 'expo-file-system';
import type { FilePicker } from '../../../ports/library';
import type { IncomingFile } from '../../../types/files';
import { messageOf } from '../../../utils/errors';

interface Pickers {
  Directory: typeof Directory;
  getDocumentAsync: typeof getDocumentAsync;
}

/** On Android the last part of the address is a document id, such as "primary:Music/Run.mp3". */
function nameIn(uri: string): string {
  const last = decodeURIComponent(uri.replace(/\/$/, '').replace(/.*\//, ''));
  return uri.startsWith('content:') ? last.replace(/^[^/:]*:/, '').replace(/.*\//, '') : last;
}

export function createPhonePicker({ Directory, getDocumentAsync }: Pickers): FilePicker {
  function filesUnder(directory: Directory, folder: string): IncomingFile[] {
    const names = directory.info().files ?? [];
    return directory.list().flatMap((entry, index) => {
      // A cloud app's ids hold no name. Its names come in the order of its files.
      const guess = nameIn(entry.uri);
      const name = entry.uri.startsWith('file:') || names.includes(guess) ? guess : (names[index] ?? guess);
      return entry instanceof Directory
        ? filesUnder(entry, `${folder}/${name}`)
        : { name, folder, size: entry.size, content: entry.uri };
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
      return (assets ?? []).map(({ name, size = 0, uri }) => ({ name, folder: '', size, content: uri }));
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
