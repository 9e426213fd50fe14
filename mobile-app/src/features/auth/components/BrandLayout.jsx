import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, FadeIn, Logo, Stack, Text } from '../../../shared/components';
import { radii, spacing, useIsCompactLayout, useTheme, withOpacity } from '../../../shared/theme';

/** The logo on the brand gradient, above a card that holds `children`, if any. */
export function BrandLayout({ isFocused = true, hasSmallLogo, tagline, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const isLogoInline = hasSmallLogo || isCompact;
  return (
    <LinearGradient colors={[colors.primarySolid, colors.primaryDeep]} style={styles.fill}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <Stack gap="ms" style={[styles.brand, isLogoInline && styles.inlineBrand]}>
            <View
              style={[
                styles.logo,
                {
                  padding: isLogoInline ? spacing.sm : spacing.card,
                  backgroundColor: withOpacity(colors.onPrimary, 0.18),
                },
              ]}
            >
              <Logo size={isLogoInline ? 40 : 72} color="onPrimary" />
            </View>
            <View style={isLogoInline ? styles.inlineName : styles.brand}>
              <Text variant="h1" color="onPrimary" isHeading aria-level={1}>
                {t('common.appName')}
              </Text>
              {tagline && (
                <Text variant={isLogoInline ? 'small' : 'body'} color="onPrimary">
                  {tagline}
                </Text>
              )}
            </View>
          </Stack>
          {children && (
            <FadeIn>
              <Card padding={isCompact ? 'md' : 'lg'}>
                <Stack>{children}</Stack>
              </Card>
            </FadeIn>
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: 460,
    padding: spacing.md,
  },
  brand: { alignItems: 'center' },
  inlineBrand: { flexDirection: 'row', justifyContent: 'center' },
  inlineName: { flexShrink: 1 },
  logo: { borderRadius: radii.pill },
});
