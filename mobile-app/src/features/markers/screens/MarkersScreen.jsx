import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, QueryState, Screen } from '../../../shared/components';
import { CaveatNotice } from '../components/CaveatNotice';
import { MarkerList } from '../components/MarkerList';
import { ReferralNotices } from '../components/ReferralNotices';
import { RetestCard } from '../components/RetestCard';
import { UploadPrompt } from '../components/UploadPrompt';
import { useResultEditor } from '../components/useResultEditor';
import { useResults } from '../queries';

export function MarkersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useResults();
  const { editorSheet, openEditor } = useResultEditor();
  const scrollRef = useRef(null);
  const confirmedReportId = route.params?.confirmedReportId;
  const reportCount = new Set(query.data?.results.map(({ reportId }) => reportId)).size;

  // The tab keeps its scroll position, which could hide a new see-a-doctor notice.
  useEffect(() => {
    if (confirmedReportId) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [confirmedReportId]);

  const compareButton = reportCount > 1 && (
    <IconButton
      icon={ArrowLeftRight}
      label={t('markers.list.compare')}
      onPress={() => navigation.navigate('CompareReports')}
    />
  );
  const emptyState = (
    <UploadPrompt
      icon={FlaskConical}
      title={t('markers.empty.title')}
      message={t('markers.empty.message')}
    />
  );

  return (
    <Screen
      title={t('markers.title')}
      headerRight={compareButton}
      onRefresh={query.refetch}
      scrollRef={scrollRef}
    >
      <QueryState query={query} isEmpty={({ results }) => results.length === 0} empty={emptyState}>
        {({ results }) => (
          <>
            <ReferralNotices isPersistent />
            <CaveatNotice />
            <RetestCard
              results={results}
              reportId={confirmedReportId}
              onDismiss={() => navigation.setParams({ confirmedReportId: undefined })}
            />
            <MarkerList key={confirmedReportId} results={results} onEdit={openEditor} />
          </>
        )}
      </QueryState>
      {editorSheet}
    </Screen>
  );
}
