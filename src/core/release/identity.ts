import type { ReleaseName } from '../../types/release';
import { derivedId } from '../../utils/ids';
import { searchKey } from '../../utils/text';

export const RELEASES_FOLDER = 'releases';

/** Files on their way into a release. It is emptied when an import ends, and at start-up. */
export const STAGING_FOLDER = 'staging';

export const releaseFolder = (releaseId: string): string => `${RELEASES_FOLDER}/${releaseId}`;

/** Equal for names that differ only in case, accents, spaces or punctuation. */
export const compactKey = (text: string): string =>
  searchKey(text.replace(/[™®©]/g, '')).replace(/[^\p{L}\p{N}]/gu, '');

export const releaseTitle = ({ program, number }: ReleaseName): string => `${program} ${number}`.trim();

export const releaseIdOf = ({ program, number }: ReleaseName): string =>
  derivedId('release', compactKey(program) + compactKey(number).replace(/^0+(?=\d)/, ''));

export const classPlaylistId = (releaseId: string): string => derivedId(releaseId, 'class');
