import type { Deck, DeckEvent } from '../../ports/learning';
import type { ClassService } from '../class';
import type { CommonNeeds } from '../needs';

export type DeckNeeds = Pick<CommonNeeds, 'openDeck'> & {
  liveClass: Pick<ClassService, 'isRunning' | 'beforeStart'>;
};

/** Holds the deck for one source at a time; null empties it. */
type DeckSlot = (source: string | null) => void;

interface SlotUser {
  addressOf(source: string): Promise<string | number>;
  onDeck(deck: Deck | null): void;
  onEvent(event: DeckEvent): void;
}

/** A video player upsets a class's sound and lock screen even by being released, so none lives during one. */
export function createDeckSlots({ openDeck, liveClass }: DeckNeeds) {
  const filled = new Set<DeckSlot>();
  let released: Promise<unknown> = Promise.resolve();

  liveClass.beforeStart(async () => {
    for (const slot of filled) slot(null);
    await released;
  });

  return ({ addressOf, onDeck, onEvent }: SlotUser): DeckSlot => {
    let held: { source: string; deck?: Deck } | null = null;

    async function open(wanted: NonNullable<typeof held>) {
      const address = await addressOf(wanted.source).catch(() => null);
      if (held !== wanted) return;
      if (liveClass.isRunning()) return slot(null);
      if (address === null) return onEvent('failed');
      onDeck((wanted.deck = openDeck(address, onEvent)));
    }

    const slot: DeckSlot = (source) => {
      if (source === (held?.source ?? null)) return;
      const old = held?.deck;
      held = source === null ? null : { source };
      if (old) {
        onDeck(null);
        released = Promise.allSettled([released, old.release()]).then(() => undefined);
      }
      filled[held ? 'add' : 'delete'](slot);
      if (held) void open(held);
    };
    return slot;
  };
}

export type DeckSlots = ReturnType<typeof createDeckSlots>;
