import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** A refresh that the user asked for, with the pull gesture that starts it on a phone. */
export function useRefresh(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setRefreshing] = useState(false);

  async function refresh() {
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  }

  const pullControl =
    onRefresh && Platform.OS !== 'web' ? (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        colors={[colors.brand]}
        tintColor={colors.brandText}
      />
    ) : undefined;

  return { isRefreshing, refresh, pullControl };
}
