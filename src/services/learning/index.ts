import type { Release } from '../../types/release';
import { createDeckSlots, type DeckContext } from './decks';
import { createStudy, type StudyContext } from './study';

export function createLearningService(context: DeckContext & StudyContext) {
  const deckSlot = createDeckSlots(context);
  return { deckSlot, study: (release: Release) => createStudy(context, deckSlot, release) };
}
