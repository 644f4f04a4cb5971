import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { navigationRef } from '@/app/navigation/actions';
import { askToDiscard } from './confirm';

/**
 * Closes a sheet whose screen goes out of view but stays mounted, as when a browser's Back changes the tab.
 * React Navigation can't prevent such a move, so with unsaved changes it is undone until the person agrees.
 */
export function useCloseWithScreen(unsaved: boolean, onClose: () => void): void {
  const navigation = useNavigation();
  const [openedAt] = useState(() => navigationRef.current?.getRootState());

  const onBlur = useEffectEvent(() => {
    if (!unsaved) return onClose();
    const wanted = navigationRef.getRootState();
    if (!openedAt || !wanted) return;
    const stopWaiting = navigation.addListener('focus', async () => {
      stopWaiting();
      if (!(await askToDiscard())) return;
      onClose();
      navigationRef.resetRoot(wanted);
    });
    navigationRef.resetRoot(openedAt);
  });

  useEffect(() => navigation.addListener('blur', () => onBlur()), [navigation]);
}
