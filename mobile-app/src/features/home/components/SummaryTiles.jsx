import { getLatestResults } from '@seedleaf/domain';
import Activity from 'lucide-react-native/icons/activity';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { Row, usePrivacyMask } from '../../../shared/components';
import { useCycleSummary } from '../../cycle';
import { useResults } from '../../markers';
import { useTodayProtocol } from '../../protocol';
import { SummaryTile } from './SummaryTile';

function useProtocolTile() {
  const { t } = useTranslation();
  const { data } = useTodayProtocol();
  if (data?.protocolState === 'in_review') {
    return { label: t('home.tiles.plan'), value: t('home.tiles.inReview') };
  }
  if (data?.protocolState !== 'active') return null;
  return {
    label: t('home.tiles.tasks'),
    value: t('home.tiles.fraction', { count: data.doneCount, totalCount: data.taskCount }),
  };
}

function useMarkersTile() {
  const { t } = useTranslation();
  const latestResults = getLatestResults(useResults().data?.results ?? []);
  if (latestResults.length === 0) return null;
  const count = latestResults.filter(({ status }) => status !== 'attention').length;
  return {
    label: t('home.tiles.markers'),
    value: t('home.tiles.fraction', { count, totalCount: latestResults.length }),
  };
}

function useCycleTile() {
  const { t } = useTranslation();
  const { isMasked } = usePrivacyMask();
  const summary = useCycleSummary();
  if (!summary?.cycleDay) return null;
  return {
    label: isMasked ? t('home.tiles.cycle') : summary.headline,
    value: t('home.tiles.cycleDay', { cycleDay: summary.cycleDay }),
  };
}

export function SummaryTiles() {
  const protocolTile = useProtocolTile();
  const markersTile = useMarkersTile();
  const cycleTile = useCycleTile();
  if (!protocolTile && !markersTile && !cycleTile) return null;
  return (
    <Row align="stretch" isWrapping>
      {protocolTile && (
        <SummaryTile tabName="Protocol" icon={ListChecks} tone="primary" {...protocolTile} />
      )}
      {markersTile && (
        <SummaryTile tabName="Markers" icon={Activity} tone="success" isPrivate {...markersTile} />
      )}
      {cycleTile && (
        <SummaryTile tabName="Cycle" icon={CalendarHeart} tone="rose" isPrivate {...cycleTile} />
      )}
    </Row>
  );
}
