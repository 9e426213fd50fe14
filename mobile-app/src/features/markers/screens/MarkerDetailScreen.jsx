import { getMarker, getMarkerHistory } from '@seedleaf/domain';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Button, DisclaimerBanner, Notice, QueryState, Screen } from '../../../shared/components';
import { TrendCard } from '../chart/TrendCard';
import { CaveatNotice } from '../components/CaveatNotice';
import { ExplanationCard } from '../components/ExplanationCard';
import { LatestResultCard } from '../components/LatestResultCard';
import { ResultHistory } from '../components/ResultHistory';
import { ResultNotices } from '../components/ResultNotices';
import { useResultEditor } from '../components/useResultEditor';
import { useResults } from '../queries';

export function MarkerDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useResults();
  const { editorSheet, openEditor } = useResultEditor();
  const { markerCode } = route.params;
  const marker = getMarker(markerCode);
  const isOfMarker = (result) => result.markerCode === markerCode;

  const untestedContent = (
    <>
      <Notice
        tone="primary"
        icon={FlaskConical}
        title={t('markers.list.untested')}
        message={t('markers.detail.untested')}
        action={{
          label: t('markers.empty.upload'),
          onPress: () => navigation.navigate('UploadReport'),
        }}
      />
      <ExplanationCard marker={marker} />
    </>
  );

  function renderResults({ results }) {
    const markerResults = results.filter(isOfMarker);
    const scoredResults = getMarkerHistory(results, markerCode);
    const [latestScored] = scoredResults;
    return (
      <>
        <LatestResultCard result={markerResults[0]} results={results} />
        <ResultNotices
          result={markerResults[0]}
          referral={latestScored?.referral}
          results={results}
          onEdit={openEditor}
        />
        <CaveatNotice />
        {latestScored && <TrendCard results={scoredResults} />}
        <ExplanationCard marker={marker} result={latestScored} />
        {latestScored && (
          <Button
            variant="outline"
            icon={MessageCircle}
            title={t('markers.detail.askDoctor')}
            onPress={() => navigation.navigate('ComposeQuestion', { markerCode })}
          />
        )}
        <ResultHistory results={markerResults} onEdit={openEditor} />
      </>
    );
  }

  return (
    <Screen
      title={marker.name}
      subtitle={marker.fullName === marker.name ? undefined : marker.fullName}
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        isEmpty={({ results }) => !results.some(isOfMarker)}
        empty={untestedContent}
      >
        {renderResults}
      </QueryState>
      <DisclaimerBanner />
      {editorSheet}
    </Screen>
  );
}
