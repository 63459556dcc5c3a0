import { createDeckSlots, type DeckNeeds } from './decks';
import type { StudiedRelease } from './runner';
import { createStudy, type StudyNeeds } from './study';

export function createLearningService(needs: DeckNeeds & StudyNeeds) {
  const deckSlot = createDeckSlots(needs);
  return { deckSlot, study: (release: StudiedRelease) => createStudy(needs, deckSlot, release) };
}
