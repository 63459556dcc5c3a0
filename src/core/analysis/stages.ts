import type { PreparationStage } from '../../types/preparation';

export const STAGE_LABELS: Record<PreparationStage, string> = {
  opening: 'Opening the files',
  splitting: 'Splitting the music into tracks',
  beat: 'Finding the beat',
  decoding: 'Decoding the sound',
  placing: 'Finding the tracks in the video',
  counter: 'Reading the on-screen counter',
};
