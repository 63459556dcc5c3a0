import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { usePrompts } from './usePrompts';

const DISCARD_CHANGES = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  cancelLabel: 'Keep editing',
  action: { label: 'Discard', danger: true },
};

interface GuardOptions {
  question?: typeof DISCARD_CHANGES;
  stepBack?: () => void;
}

/**
 * Asks before a screen with unsaved changes is left. While `stepBack` is given, Back calls it instead.
 * Returns the function that lifts the guard after a save.
 */
export function useLeaveGuard(
  unsaved: boolean,
  { question = DISCARD_CHANGES, stepBack }: GuardOptions = {},
): () => void {
  const navigation = useNavigation();
  const prompts = usePrompts();
  const lifted = useRef(false);

  usePreventRemove(unsaved || !!stepBack, async ({ data }) => {
    if (stepBack) return stepBack();
    if (lifted.current || (await prompts.confirm(question))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return () => {
    lifted.current = true;
  };
}
