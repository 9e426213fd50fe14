import { useContext, useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_CONTENT_WIDTH,
  MAX_WIDE_CONTENT_WIDTH,
  spacing,
  useIsCompactLayout,
  useTheme,
} from '../../theme';
import { OfflineNotice } from '../feedback/OfflineNotice';
import { ScreenFrameContext } from './ScreenFrameContext';
import { ScreenHeader } from './ScreenHeader';
import { ScreenContentStyleContext, ScreenScrollView } from './ScreenScrollView';

/** The frame of every screen. `header` replaces the default header, and null removes it. */
export function Screen({
  title,
  subtitle,
  headerRight,
  header = <ScreenHeader title={title} subtitle={subtitle} right={headerRight} />,
  footer,
  onRefresh,
  isScrollable = true,
  isWide,
  scrollRef,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { tabBarInset } = useContext(ScreenFrameContext);
  const paddingHorizontal = useIsCompactLayout() ? spacing.md : spacing.card;
  const maxWidth = isWide ? MAX_WIDE_CONTENT_WIDTH : MAX_CONTENT_WIDTH;
  const bottomInset = tabBarInset ?? insets.bottom;
  const paddingBottom = spacing.lg + (footer ? 0 : bottomInset);

  const columnStyle = useMemo(
    () => ({ width: '100%', alignSelf: 'center', maxWidth, paddingHorizontal }),
    [maxWidth, paddingHorizontal],
  );
  const contentStyle = useMemo(
    () => ({ ...columnStyle, flexGrow: 1, paddingTop: spacing.sm, paddingBottom }),
    [columnStyle, paddingBottom],
  );
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // Android draws edge to edge and no longer resizes the window, so it needs padding as iOS does.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.fill, safeAreaStyle, { backgroundColor: colors.background }]}
    >
      {header && <View style={[columnStyle, styles.header]}>{header}</View>}
      <OfflineNotice />
      <ScreenContentStyleContext value={contentStyle}>
        {isScrollable ? (
          <ScreenScrollView ref={scrollRef} onRefresh={onRefresh}>
            {children}
          </ScreenScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </ScreenContentStyleContext>
      {Boolean(footer) && (
        <View
          style={[
            styles.footer,
            { borderColor: colors.border, paddingBottom: bottomInset + spacing.ms },
          ]}
        >
          <View style={[columnStyle, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingTop: spacing.ms, paddingBottom: spacing.sm },
  footer: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: spacing.ms },
  footerContent: { gap: spacing.sm },
});
