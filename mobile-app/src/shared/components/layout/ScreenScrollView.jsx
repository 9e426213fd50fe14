import { createContext, useContext, useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { spacing, useTheme } from '../../theme';

export const ScreenContentStyleContext = createContext(null);

/** The `contentContainerStyle` for a list that scrolls a Screen's content. */
export function useScreenContentStyle() {
  return useContext(ScreenContentStyleContext);
}

export function ScreenScrollView({ ref, onRefresh, children }) {
  const { colors } = useTheme();
  const contentStyle = useScreenContentStyle();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[contentStyle, { gap: spacing.md }]}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        )
      }
    >
      {children}
    </ScrollView>
  );
}
