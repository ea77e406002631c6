import { useState } from 'react';

import { useIsOnline } from '../../api';
import { useTheme } from '../../theme';

/** Returns `RefreshControl` props that spin only for a refresh the user pulled for. */
export function useRefreshProps(refresh) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    // An offline refetch is paused, and its promise settles only after reconnecting.
    refreshing: isRefreshing && isOnline,
    onRefresh: handleRefresh,
    tintColor: colors.onSurfaceVariant,
    colors: [colors.accentText],
    progressBackgroundColor: colors.surface,
  };
}
