import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, navigateToTab, Pressable, Text, usePrivacyMask } from '../../../shared/components';
import { radii, spacing, useTheme } from '../../../shared/theme';

const MIN_TILE_WIDTH = 84;

export const SummaryTile = memo(function SummaryTile({
  tabName,
  icon,
  tone,
  value,
  label,
  isPrivate,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { maskText, maskLabel } = usePrivacyMask();
  return (
    <Pressable
      label={t('home.tiles.label', { label, value: isPrivate ? maskLabel(value) : value })}
      onPress={() => navigateToTab(navigation, tabName)}
      style={[
        styles.tile,
        { flexBasis: MIN_TILE_WIDTH * fontScale, backgroundColor: colors.tints[tone] },
      ]}
    >
      <Icon icon={icon} color={tone} />
      <Text variant="h3" color={tone} align="center" isTabular>
        {isPrivate ? maskText(value) : value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
});
