import type { PreparationStage } from '../../types/preparation';

export const STAGE_LABELS: Record<PreparationStage, string> = {
  splitting: 'Splitting the music into tracks',
  beat: 'Finding the beat',
  decoding: 'Decoding the video’s sound',
  placing: 'Finding the tracks in the video',
  counter: 'Reading the on-screen counter',
};
