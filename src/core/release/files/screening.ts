import type { ArchiveEntry } from '../../../types/documents';
import { LIMITS } from '../../../types/limits';
import { sumOf } from '../../../utils/numbers';
import { kindOf } from './fileNames';

/** Room for litter beside a release's own files. An archive's list need not be read past this. */
export const MOST_ARCHIVE_ENTRIES = 4 * LIMITS.releaseFiles;

const TOO_MANY_FILES = `It holds more than ${LIMITS.releaseFiles} files, the most that a release can have.`;

const escapes = (path: string) => /^([\\/]|[a-z]:)|(^|[\\/])\.\.([\\/]|$)|\0/i.test(path);

export function sizeProblem(files: readonly { size: number }[]): string | null {
  if (files.length > LIMITS.releaseFiles) return TOO_MANY_FILES;
  return sumOf(files, (file) => file.size) > LIMITS.releaseBytes
    ? `It comes to more than ${LIMITS.releaseBytes / 1024 ** 3} GB, the most that a release can be.`
    : null;
}

/** Why an archive is refused, judged from its list of entries before anything is unpacked. */
export function archiveProblem(entries: readonly ArchiveEntry[]): string | null {
  if (entries.some(({ path }) => escapes(path)))
    return 'It has paths that lead outside the archive, so it is not safe to open.';
  if (entries.some(({ encrypted }) => encrypted))
    return 'It is encrypted. Unpack it with its password, then choose the folder.';
  if (entries.length > MOST_ARCHIVE_ENTRIES) return TOO_MANY_FILES;
  const content = entries.filter(({ path }) => kindOf(path) !== 'litter');
  return content.length === 0 ? 'It holds no music, video or notes.' : sizeProblem(content);
}
