import { LIMITS } from '../../types/limits';
import type { Found, SampledFile } from '../../core/release/draft/types';
import { kindOf } from '../../core/release/fileNames';
import { readPdfNotes } from '../../core/release/notes/pdf';
import { readTextNotes } from '../../core/release/notes/text';
import { NOTES_LIMITS } from '../../core/release/screening';
import { UserError } from '../../utils/errors';
import { openMedia } from '../../utils/media';
import { isOutsideFailure, unreadable } from '../library/failures';
import type { Needs } from './needs';

const MISSING_SECONDS = 5;

type Readers = Pick<Needs, 'files' | 'library' | 'readPdf'>;

async function bytesOf({ files }: Readers, file: SampledFile, limit: number): Promise<Uint8Array> {
  const source = await files.open(file).catch(unreadable);
  try {
    if (source.size > limit)
      throw new UserError(`It is larger than ${limit / 1024 ** 2} MB, too large for notes.`);
    return await source.read(0, source.size).catch(unreadable);
  } finally {
    source.close();
  }
}

/** Null for a file that holds only sound. */
async function videoLengthMs({ files }: Readers, file: SampledFile): Promise<number | null> {
  const input = await openMedia(await files.open(file).catch(unreadable));
  try {
    if (!(await input.getPrimaryVideoTrack())) return null;
    const seconds = await input.computeDuration();
    // A download that broke off still states its full length.
    const stated = (await input.getDurationFromMetadata()) ?? seconds;
    if (stated - seconds > MISSING_SECONDS) throw new Error('The video is cut short.');
    return Math.round(seconds * 1000);
  } catch (error) {
    if (isOutsideFailure(error)) throw error;
    throw new UserError('The video is damaged or incomplete. Download it again.', { cause: error });
  } finally {
    input.dispose();
  }
}

/** What a file holds. Throws a UserError that says why, if it is of no use. */
export async function readFile(readers: Readers, file: SampledFile): Promise<Found> {
  const kind = kindOf(file.name);
  if (kind === 'pdf') {
    const pdf = await readers.readPdf(await bytesOf(readers, file, NOTES_LIMITS.pdfBytes));
    return { kind: 'notes', file, notes: readPdfNotes(pdf) };
  }
  if (kind === 'text') {
    const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
    const text = legacyHookDecode(await bytesOf(readers, file, NOTES_LIMITS.textBytes));
    return { kind: 'notes', file, notes: readTextNotes(text) };
  }
  if (kind === 'other') throw new UserError('It is not music, a video, a PDF, plain text or a ZIP archive.');

  const durationMs = kind === 'video' ? await videoLengthMs(readers, file) : null;
  if (durationMs !== null) {
    if (durationMs > LIMITS.videoMs)
      throw new UserError(`The video is longer than ${LIMITS.videoMs / 3_600_000} hours.`);
    return { kind: 'video', file, durationMs };
  }
  const inspection = await readers.library.inspect(file);
  if (inspection.kind === 'refused') throw new UserError(inspection.message);
  return { ...inspection, file };
}
