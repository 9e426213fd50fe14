import { addMonths, getMonth } from '@seedleaf/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import {
  DisclaimerBanner,
  FadeIn,
  IconButton,
  QueryState,
  Screen,
  Text,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useToday } from '../../../shared/session';
import { UploadPrompt } from '../../markers';
import { InsightCard } from '../components/InsightCard';
import { useInsights } from '../queries';

export function InsightsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useInsights();
  const date = formatDate(addMonths(`${getMonth(useToday())}-01`, 1), 'long');

  function renderInsights({ insights }) {
    const expandedInsight = insights.find(({ newResultCount }) => newResultCount > 0);
    return (
      <>
        {insights.map((insight, index) => (
          <FadeIn key={insight.id} index={index}>
            <InsightCard insight={insight} isInitiallyExpanded={insight === expandedInsight} />
          </FadeIn>
        ))}
        <Text variant="small" color="textSecondary" align="center">
          {t('insights.next', { date })}
        </Text>
      </>
    );
  }

  return (
    <Screen
      title={t('insights.title')}
      onRefresh={query.refetch}
      headerRight={
        <IconButton
          icon={ArrowLeftRight}
          label={t('insights.compare.title')}
          onPress={() => navigation.navigate('CompareReports')}
        />
      }
    >
      <DisclaimerBanner />
      <QueryState
        query={query}
        isEmpty={({ insights }) => insights.length === 0}
        empty={
          <UploadPrompt
            icon={Lightbulb}
            title={t('insights.empty.title')}
            message={t('insights.empty.message', { date })}
          />
        }
      >
        {renderInsights}
      </QueryState>
    </Screen>
  );
}
