import { useIsFocused } from '@react-navigation/native';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useMemo, useState } from 'react';
import type { UserWork } from '../core/release/userWork';
import type { Study } from '../services/learning/study';
import type { Release } from '../types/release';
import { useClassRunning } from './useClass';
import { useServices, useTables } from './useServices';

export type { Study };

function useMayPlay(): boolean {
  const classRunning = useClassRunning();
  return useIsFocused() && !classRunning;
}

export function useStudy({ id, videoUri, musicOnlyStream }: Release): Study {
  const { learning } = useServices();
  const study = useMemo(
    () => learning.study({ id, videoUri, musicOnlyStream }),
    [learning, id, videoUri, musicOnlyStream],
  );
  const mayPlay = useMayPlay();
  useEffect(() => (mayPlay ? study.open() : undefined), [mayPlay, study]);
  // This comes last, so that it still saves the place when leaving pauses the decks.
  useEffect(() => study.watch(), [study]);
  return study;
}

export const useUserWork = (): UserWork => useTables('notes', 'learned', 'wordings', 'corrections');

/** Plays a bundled video. Null while a class runs, or if it cannot play. */
export function useBundledVideo(asset: string | number): VideoPlayer | null {
  const { learning } = useServices();
  const [player, setPlayer] = useState<VideoPlayer | null>(null);
  const mayPlay = useMayPlay();
  useEffect(() => {
    if (!mayPlay) return;
    const slot = learning.deckSlot({
      addressOf: async () => asset,
      onDeck(deck) {
        deck?.setMuted(true);
        deck?.setPlaying(true);
        setPlayer(deck?.player ?? null);
      },
      onEvent: (event) => event === 'failed' && slot(null),
    });
    slot('guide');
    return () => slot(null);
  }, [asset, learning, mayPlay]);
  return player;
}
