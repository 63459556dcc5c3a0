import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { usePrompts } from './usePrompts';

/**
 * Asks before a screen with unsaved changes is left. While `stepBack` is given, Back calls it instead.
 * Returns the function that lifts the guard after a save.
 */
export function useLeaveGuard(unsaved: boolean, stepBack?: () => void): () => void {
  const navigation = useNavigation();
  const prompts = usePrompts();
  const lifted = useRef(false);

  usePreventRemove(unsaved || !!stepBack, async ({ data }) => {
    if (stepBack) return stepBack();
    const agreed =
      lifted.current ||
      (await prompts.confirm({
        title: 'Discard your changes?',
        message: 'They have not been saved.',
        cancelLabel: 'Keep editing',
        action: { label: 'Discard', danger: true },
      }));
    if (agreed) navigation.dispatch(data.action);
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
