import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { SEEK_STEP_MS } from '../../core/class/commands';
import { useServices } from '../../hooks/useServices';
import type { ClassCommand } from '../../types/class';

const VOLUME_STEP = 0.05;

const commandsAt = (volume: number): Record<string, ClassCommand | undefined> => ({
  ' ': { type: 'toggle' },
  n: { type: 'next' },
  p: { type: 'previous' },
  arrowright: { type: 'seek-by', deltaMs: SEEK_STEP_MS },
  arrowleft: { type: 'seek-by', deltaMs: -SEEK_STEP_MS },
  arrowup: { type: 'volume', volume: volume + VOLUME_STEP },
  arrowdown: { type: 'volume', volume: volume - VOLUME_STEP },
});

export function useTransportKeys() {
  const { liveClass } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      function onKeyDown(event: KeyboardEvent) {
        const command = commandsAt(liveClass.store.getState()?.volume ?? 1)[event.key.toLowerCase()];
        const isSliderKey = event.key.startsWith('Arrow') && document.activeElement?.role === 'slider';
        const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
        if (!command || isSliderKey || isShortcut || document.querySelector('[aria-modal]')) return;
        if (command.type === 'volume' && !liveClass.canSetVolume) return;
        // Otherwise Space would also press whichever button was clicked last, such as Next.
        event.preventDefault();
        event.stopPropagation();
        if (!event.repeat || command.type === 'volume') void liveClass.send(command);
      }
      addEventListener('keydown', onKeyDown, true);
      return () => removeEventListener('keydown', onKeyDown, true);
    }, [liveClass]),
  );
}
