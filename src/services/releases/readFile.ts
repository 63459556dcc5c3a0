import { LIMITS } from '../../types/limits';
import { latin1 } from '../../core/library/bytes';
import type { Found, FoundVideo, SampledFile } from '../../core/release/draft/types';
import { kindOf } from '../../core/release/files/fileNames';
import { readPdfNotes } from '../../core/release/notes/pdf/readPdf';
import { readTextNotes } from '../../core/release/notes/text/readText';
import { NOTES_LIMITS } from '../../core/release/notes/limits';
import { isCueSheet, readTrackList } from '../../core/release/files/trackLists';
import { decodeText } from '../../utils/encodings';
import { UserError } from '../../utils/errors';
import { openMedia } from '../../utils/media';
import { runInSlices } from '../jobs/pacer';
import { isOutsideFailure, unreadable } from '../library/failures';
import type { Needs } from './needs';

const MISSING_SECONDS = 5;

/** How RTF, DOCX or ODT, DOC and a saved web page begin, whatever the file is called. */
const DOCUMENT = /^(?:\xef\xbb\xbf)?\s*(?:\{\\rtf|PK\x03\x04|\xd0\xcf\x11\xe0|<(?:!doctype|html|\?xml))/i;
const SAVE_AS_TEXT =
  'It is a word processor’s or spreadsheet’s own file, such as Word or RTF. Open it there, and save or export it as plain text (.txt) or as a PDF. Renaming it is not enough.';
const ENCODING_GUESSED =
  'Its encoding had to be guessed. If some letters look wrong, save the file as UTF-8 and add it again.';

type Readers = Pick<Needs, 'files' | 'library' | 'readPdf' | 'canPlayVideo'>;

async function bytesOf({ files }: Readers, file: SampledFile, limit: number): Promise<Uint8Array> {
  const source = await files.open(file).catch(unreadable);
  try {
    if (DOCUMENT.test(latin1(await source.read(0, 32).catch(unreadable)))) throw new UserError(SAVE_AS_TEXT);
    if (source.size > limit)
      throw new UserError(`It is larger than ${limit / 1024 ** 2} MB, too large for notes.`);
    return await source.read(0, source.size).catch(unreadable);
  } finally {
    source.close();
  }
}

/** Null for a file that holds only sound. */
async function readVideo({ files, canPlayVideo }: Readers, file: SampledFile): Promise<FoundVideo | null> {
  const input = await openMedia(await files.open(file).catch(unreadable));
  try {
    const tracks = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
    if (!tracks[0]) return null;
    const seconds = await input.computeDuration();
    // A download that broke off still states its full length.
    const stated = (await input.getDurationFromMetadata()) ?? seconds;
    if (stated - seconds > MISSING_SECONDS) throw new Error('The video is cut short.');
    const codecs = await Promise.all(tracks.flatMap((track) => track?.getCodecParameterString() ?? []));
    const playable = canPlayVideo({
      container: /webm|matroska/.test((await input.getFormat()).mimeType) ? 'webm' : 'mp4',
      codecs: codecs.map((codec) => codec ?? 'unknown'),
    });
    return { kind: 'video', file, durationMs: Math.round(seconds * 1000), playable };
  } catch (error) {
    if (isOutsideFailure(error)) throw error;
    throw new UserError('The video is damaged or incomplete. Download it again.', { cause: error });
  } finally {
    input.dispose();
  }
}

async function readDocument(readers: Readers, file: SampledFile, signal: AbortSignal): Promise<Found> {
  const kind = kindOf(file.name);
  const bytes = await bytesOf(readers, file, kind === 'pdf' ? NOTES_LIMITS.pdfBytes : NOTES_LIMITS.textBytes);
  if (kind === 'pdf' || latin1(bytes.subarray(0, 5)) === '%PDF-') {
    return {
      kind: 'notes',
      file,
      notes: await runInSlices(readPdfNotes(await readers.readPdf(bytes)), signal),
    };
  }
  const { text, isGuessed } = await decodeText(bytes);
  if (text === null) throw new UserError('It is not plain text. Save it as plain text (.txt) or as a PDF.');
  if (kind === 'list' || isCueSheet(text))
    return { kind: 'list', file, tracks: await runInSlices(readTrackList(text), signal) };
  const notes = await runInSlices(readTextNotes(text), signal);
  if (isGuessed) notes.remarks.push(ENCODING_GUESSED);
  return { kind: 'notes', file, notes };
}

/** What a file holds. Throws a UserError that says why, if it is of no use. */
export async function readFile(readers: Readers, file: SampledFile, signal: AbortSignal): Promise<Found> {
  const kind = kindOf(file.name);
  if (kind === 'pdf' || kind === 'text' || kind === 'list') return readDocument(readers, file, signal);
  if (kind === 'document') throw new UserError(SAVE_AS_TEXT);
  if (kind === 'other') throw new UserError('It is not music, a video, a PDF, plain text or a ZIP archive.');

  const video = kind === 'video' ? await readVideo(readers, file) : null;
  if (video && video.durationMs > LIMITS.videoMs)
    throw new UserError(`The video is longer than ${LIMITS.videoMs / 3_600_000} hours.`);
  if (video) return video;
  const inspection = await readers.library.inspect(file);
  if (inspection.kind === 'refused') throw new UserError(inspection.message);
  return { ...inspection, file };
}
