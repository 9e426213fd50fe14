import { useNavigation } from '@react-navigation/native';
import { getMarker } from '@seedleaf/domain';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, Row, Stack, Text, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { TREND_STYLES } from '../../markers';
import { useInsights } from '../queries';
import { FOCUS_STYLE } from './InsightCard';

const MAX_NAME_COUNT = 3;
const LIST_STYLES = {
  improved: TREND_STYLES.improved,
  changed: TREND_STYLES.changed,
  focus: FOCUS_STYLE,
};

export function LatestInsightCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth, formatList } = useFormatters();
  const { maskText, maskLabel } = usePrivacyMask();
  const insight = useInsights().data?.insights[0];
  if (!insight) return null;

  function formatNames(markerCodes) {
    const names = markerCodes.map((code) => getMarker(code).name);
    if (names.length <= MAX_NAME_COUNT) return formatList(names);
    const shownNames = names.slice(0, MAX_NAME_COUNT - 1);
    const hiddenCount = names.length - shownNames.length;
    return formatList([...shownNames, t('insights.latest.more', { hiddenCount })]);
  }

  const lines = Object.entries(LIST_STYLES)
    .filter(([listName]) => insight[listName].length > 0)
    .map(([listName, listStyle]) => ({
      ...listStyle,
      label: t(`insights.latest.${listName}`),
      names: formatNames(insight[listName]),
    }));
  const count = insight.newResultCount;
  const emptyText = count === 0 ? t('insights.noNewData') : t('insights.firstResults', { count });
  const spokenText = lines.map(({ label, names }) => `${label}: ${maskLabel(names)}`).join('. ');
  const title = t('insights.latest.title', { month: formatMonth(insight.month) });
  return (
    <Card
      title={title}
      icon={Lightbulb}
      label={`${title}. ${spokenText || emptyText}`}
      onPress={() => navigation.navigate('Insights')}
    >
      {lines.length === 0 && (
        <Text variant="small" color="textSecondary">
          {emptyText}
        </Text>
      )}
      {lines.map(({ icon, tone, label, names }) => (
        <Row key={label} gap="ms">
          <IconTile icon={icon} tone={tone} size={32} isRound />
          <Stack gap="none" isFlexible>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="label">{maskText(names)}</Text>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
