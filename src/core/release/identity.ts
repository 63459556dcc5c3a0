import { LIMITS } from '../../types/limits';
import type { ReleaseName } from '../../types/release';
import { derivedId } from '../../utils/ids';
import { searchKey } from '../../utils/text';

export const RELEASES_FOLDER = 'releases';

/** Files on their way into a release. It is emptied when an import ends, and at start-up. */
export const STAGING_FOLDER = 'staging';

/** The program of a release whose files do not name one. */
export const UNNAMED_PROGRAM = 'My release';

export const releaseFolder = (releaseId: string): string => `${RELEASES_FOLDER}/${releaseId}`;

/** Equal for names that differ only in case, accents, spaces or punctuation. */
export const compactKey = (text: string): string =>
  searchKey(text.replace(/[™®©]/g, '')).replace(/[^\p{L}\p{N}]/gu, '');

/** Also equal for a song and its "(Club Mix)". */
export const plainKey = (title: string): string => compactKey(title.replace(/[([][^)\]]*[)\]]/g, ''));

/** Whether the letters of `short` come in `long`, in that order. */
export function abbreviates(short: string, long: string): boolean {
  let found = 0;
  for (const letter of long) if (short.startsWith(letter, found)) found += letter.length;
  return found === short.length;
}

export const releaseTitle = ({ program, number }: ReleaseName): string => `${program} ${number}`.trim();

export function releaseNameProblem(name: ReleaseName): string | null {
  if (compactKey(name.program) === '') return 'Give the program a name.';
  const isTooLong = [...releaseTitle(name)].length > LIMITS.playlistNameLength;
  return isTooLong ? `Program and number can have ${LIMITS.playlistNameLength} characters together.` : null;
}

/** Equal for names that differ only in spelling. It is the release's id unless `idForName` says otherwise. */
export const releaseIdOf = ({ program, number }: ReleaseName): string =>
  derivedId('release', compactKey(program) + compactKey(number).replace(/^0+(?=\d)/, ''));

export const classPlaylistId = (releaseId: string): string => derivedId(releaseId, 'class');

/** The id of a release track's entry in one of the release's playlists. */
export const entryIdOf = (playlistId: string, trackId: string): string => derivedId(playlistId, trackId);
