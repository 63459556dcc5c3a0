const GB = 1024 ** 3;
const HOUR_MS = 3_600_000;

export const LIMITS = {
  audioBytes: 2 * GB,
  audioMs: 4 * HOUR_MS,
  filesPerImport: 2000,
  playlistEntries: 200,
  playlistNameLength: 60,
  tagLength: 300,
  noteLength: 2000,
  cues: 500,
  cuesLength: 50_000,
  breakSec: { min: 1, max: 120 },
  tempoPercent: 15,
  bpm: { min: 40, max: 240 },
  workSec: { min: 1, max: 3600 },
  restSec: { min: 0, max: 3600 },
  rounds: { min: 1, max: 99 },
  headsUpSec: { min: 5, max: 120 },
  releaseBytes: 20 * GB,
  releaseFiles: 500,
  videoMs: 3 * HOUR_MS,
  notesPages: 200,
  bundleBytes: 256 * 1024,
} as const;
