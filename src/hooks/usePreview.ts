import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import type { Track } from '../types/track';
import { useServices } from './useServices';

/** What a component starts playing stops when the component goes. */
export function usePreview(track: Track | null) {
  const { preview } = useServices();
  const startedId = useRef<string>(undefined);
  useEffect(
    () => () => {
      if (preview.store.getState().trackId === startedId.current) preview.stop();
    },
    [preview],
  );
  return {
    isPlaying: useStore(preview.store, ({ trackId, isPlaying }) => isPlaying && trackId === track?.id),
    play(fromMs?: number, rate?: number) {
      if (!track) return;
      startedId.current = track.id;
      preview.play(track, fromMs, rate);
    },
    pause: preview.pause,
    stop: preview.stop,
  };
}
