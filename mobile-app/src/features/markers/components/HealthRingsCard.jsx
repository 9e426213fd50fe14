import { useNavigation } from '@react-navigation/native';
import { MARKER_CATEGORIES } from '@seedleaf/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, IconButton, navigateToTab, Row, Text } from '../../../shared/components';
import { spacing, useIsWideScreen } from '../../../shared/theme';
import { useResults } from '../queries';
import { HealthRing } from './HealthRing';

// Fits the longest category name, so that with large text every row wraps alike.
const LABEL_WIDTH = 96;

export function HealthRingsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cellStyle = {
    minWidth: useIsWideScreen() ? '20%' : '40%',
    flexBasis: LABEL_WIDTH * useWindowDimensions().fontScale,
    flexGrow: 1,
  };
  const { data } = useResults();
  if (!data?.results.length) return null;
  return (
    <Card
      title={t('markers.rings.title')}
      icon={HeartPulse}
      headerRight={
        <IconButton
          isPlain
          icon={ChevronRight}
          color="textMuted"
          label={t('markers.rings.viewMarkers')}
          onPress={() => navigateToTab(navigation, 'Markers')}
          style={styles.link}
        />
      }
    >
      <Row gap="md" align="flex-start" isWrapping>
        {MARKER_CATEGORIES.map((category) => (
          <View key={category} style={cellStyle}>
            <HealthRing category={category} ring={data.rings[category]} size={84} />
          </View>
        ))}
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        {t('markers.rings.caption')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { margin: -spacing.ms },
});
