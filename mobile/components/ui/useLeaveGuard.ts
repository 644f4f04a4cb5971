import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { askToDiscard } from './confirm';

/**
 * Asks before a screen with unsaved changes is left. Call the function that it returns after a save,
 * just before navigating, to leave without the question.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);

  return useCallback(() => {
    released.current = true;
  }, []);
}
