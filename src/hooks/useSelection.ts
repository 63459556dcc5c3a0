import { useCallback, useState } from 'react';
import { counted } from '../utils/text';

/** The ticked ids in the order of ticking, each with its number from 1. */
export type Ticked = ReadonlyMap<string, number>;

const NONE: Ticked = new Map();

export function useSelection() {
  const [ticked, setTicked] = useState(NONE);
  return {
    ticked,
    /** Ticks those of `ids` that are not ticked yet, or clears them all if there are none. */
    toggle: useCallback((ids: readonly string[]) => {
      setTicked((before) => {
        const after = new Set([...before.keys(), ...ids]);
        if (after.size === before.size) for (const id of ids) after.delete(id);
        return new Map([...after].map((id, index) => [id, index + 1]));
      });
    }, []),
    clear: useCallback(() => setTicked(NONE), []),
  };
}

export type ListSelection = ReturnType<typeof useSelection>;

export const dropSelectionQuestion = ({ size }: Ticked) => ({
  title: 'Discard your selection?',
  message: `You have ticked ${counted(size, 'track')}.`,
  cancelLabel: 'Keep selecting',
  action: { label: 'Discard', danger: true },
});
