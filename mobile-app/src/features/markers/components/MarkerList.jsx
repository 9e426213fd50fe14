import {
  getMarker,
  getMarkerHistory,
  isMarkerForSex,
  listMarkersForSex,
  MARKER_CATEGORIES,
} from '@seedleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Collapsible, ListGroup, Text, usePrivacyMask } from '../../../shared/components';
import { useUser } from '../../../shared/session';
import { Sparkline } from '../chart/Sparkline';
import { MarkerNameRow } from './MarkerNameRow';
import { ResultRow } from './ResultRow';
import { StatusFilter } from './StatusFilter';

function CollapsedGroup({ title, footer, children }) {
  if (children.length === 0) return null;
  return (
    <Collapsible isPlain title={`${title} (${children.length})`}>
      <ListGroup footer={footer}>{children}</ListGroup>
    </Collapsible>
  );
}

function CategoryGroups({ latestResults, results }) {
  const { t } = useTranslation();
  return MARKER_CATEGORIES.map((category) => {
    const rows = latestResults.filter(
      ({ markerCode }) => getMarker(markerCode).category === category,
    );
    if (rows.length === 0) return null;
    return (
      <ListGroup key={category} title={t(`markers.categories.${category}`)}>
        {rows.map((result) => (
          <ResultRow
            key={result.id}
            result={result}
            graphic={
              result.status && <Sparkline results={getMarkerHistory(results, result.markerCode)} />
            }
            notes={[!result.status && t('markers.scoringFlags.unknown_unit')]}
          />
        ))}
      </ListGroup>
    );
  });
}

/**
 * `results` are newest first. A latest result with an unknown unit is listed, to be corrected,
 * above the latest scored one, which the rings count.
 */
export function MarkerList({ results, onEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sexAtBirth } = useUser();
  const { isMasked } = usePrivacyMask();
  const [selectedStatus, setSelectedStatus] = useState(null);
  const statusFilter = isMasked ? null : selectedStatus;

  const markers = listMarkersForSex(sexAtBirth);
  const findLatest = ({ code }) => results.find(({ markerCode }) => markerCode === code);
  const latestResults = markers
    .flatMap((marker) => [
      ...new Set([findLatest(marker), getMarkerHistory(results, marker.code)[0]]),
    ])
    .filter(Boolean);
  const visibleResults = latestResults.filter(
    ({ status }) => !statusFilter || status === statusFilter,
  );
  const untestedMarkers = markers.filter((marker) => !findLatest(marker));
  const otherResults = results.filter(({ markerCode }) => !isMarkerForSex(markerCode, sexAtBirth));

  return (
    <>
      {!isMasked && (
        <StatusFilter
          results={latestResults}
          selectedStatus={statusFilter}
          onChange={setSelectedStatus}
        />
      )}
      <CategoryGroups latestResults={visibleResults} results={results} />
      {statusFilter !== null && visibleResults.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('markers.list.noMatch')}
        </Text>
      )}
      <CollapsedGroup title={t('markers.list.other')} footer={t('markers.list.otherFooter')}>
        {otherResults.map((result) => (
          <ResultRow
            key={result.id}
            result={result}
            hasStatus={false}
            onPress={() => onEdit(result)}
          />
        ))}
      </CollapsedGroup>
      <CollapsedGroup title={t('markers.list.untested')} footer={t('markers.list.untestedFooter')}>
        {untestedMarkers.map((marker) => (
          <MarkerNameRow
            key={marker.code}
            marker={marker}
            onPress={() => navigation.navigate('MarkerDetail', { markerCode: marker.code })}
          />
        ))}
      </CollapsedGroup>
    </>
  );
}
