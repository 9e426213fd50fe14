import { useNavigation } from '@react-navigation/native';
import { getMarker } from '@seedleaf/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, Row, Text, usePrivacyMask } from '../../../shared/components';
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

  function listLines(mask) {
    const lines = Object.entries(LIST_STYLES)
      .filter(([listName]) => insight[listName].length > 0)
      .map(([listName, listStyle]) => ({
        ...listStyle,
        text: t(`insights.latest.${listName}`, { names: mask(formatNames(insight[listName])) }),
      }));
    const count = insight.newResultCount;
    const text = count === 0 ? t('insights.noNewData') : t('insights.firstResults', { count });
    return lines.length > 0 ? lines : [{ icon: CalendarDays, tone: 'neutral', text }];
  }

  const title = t('insights.latest.title', { month: formatMonth(insight.month) });
  return (
    <Card
      title={title}
      icon={Lightbulb}
      label={[title, ...listLines(maskLabel).map(({ text }) => text)].join('. ')}
      onPress={() => navigation.navigate('Insights')}
    >
      {listLines(maskText).map(({ icon, tone, text }) => (
        <Row key={text}>
          <IconTile icon={icon} tone={tone} size={28} isRound />
          <Text variant="small" color="textSecondary" isFlexible>
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
