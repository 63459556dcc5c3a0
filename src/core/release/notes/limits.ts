import { LIMITS } from '../../../types/limits';

export const NOTES_LIMITS = {
  pdfBytes: 100 * 1024 ** 2,
  textBytes: 1024 ** 2,
  tracks: LIMITS.playlistEntries,
  linesInATrack: 1000,
  cellsOnAPage: 2000,
  formats: 8,
  remarks: 12,
};
