import type { Release } from '../../types/release';
import { createDeckSlots, type DeckNeeds } from './decks';
import { createStudy, type StudyNeeds } from './study';

export function createLearningService(needs: DeckNeeds & StudyNeeds) {
  const deckSlot = createDeckSlots(needs);
  return { deckSlot, study: (release: Release) => createStudy(needs, deckSlot, release) };
}
