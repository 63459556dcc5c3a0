export type PreparationStage = 'opening' | 'splitting' | 'beat' | 'decoding' | 'placing' | 'counter';

export interface PreparationProgress {
  stage: PreparationStage;
  /** Of the whole job, from 0 to 1. */
  fraction: number;
  /** Null until enough has been done to tell. */
  secondsLeft: number | null;
  waitingForClass: boolean;
}
