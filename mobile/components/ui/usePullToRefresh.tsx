import { type ReactElement, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { palette } from '@/constants/palette';

/** A spinner that shows for the person's own pull, and not for refreshes in the background. */
export function usePullToRefresh(refresh?: () => unknown): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh || Platform.OS === 'web') return undefined;

  const pull = async (): Promise<void> => {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pull}
      tintColor={palette.goldInk}
      colors={[palette.goldInk]}
    />
  );
}
