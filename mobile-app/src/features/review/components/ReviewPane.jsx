import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Divider,
  Notice,
  PrivacyGate,
  QueryState,
  usePrivacyMask,
  useScreenContentStyle,
} from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { useReviewItem } from '../queries';
import { DraftDecision } from './DraftDecision';
import { DraftDetails } from './DraftDetails';
import { ReadingDecision } from './ReadingDecision';
import { ReadingDetails } from './ReadingDetails';

const COMPONENTS_BY_KIND = {
  protocol: { Details: DraftDetails, Decision: DraftDecision },
  extraction: { Details: ReadingDetails, Decision: ReadingDecision },
};

/** One queue `item` above its pinned decision buttons. `onClose` runs once it has left the queue. */
export function ReviewPane({ item, onClose }) {
  const { t } = useTranslation();
  const { isMasked } = usePrivacyMask();
  const query = useReviewItem(item);
  const { paddingBottom, ...contentStyle } = useScreenContentStyle();
  const { Details, Decision } = COMPONENTS_BY_KIND[item.kind];
  const hasLeftQueue = query.error?.status === 404;
  const closedNotice = hasLeftQueue && (
    <Notice
      tone="warning"
      isAlert
      message={t('review.closed')}
      action={{ label: t('review.backToQueue'), onPress: onClose }}
    />
  );

  if (!query.data) {
    return <View style={contentStyle}>{closedNotice || <QueryState query={query} />}</View>;
  }
  // Details and Decision stay mounted after a conflict, so that text typed in their sheets survives.
  return (
    <View style={styles.pane}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      >
        <PrivacyGate>
          <Details data={query.data} />
        </PrivacyGate>
      </ScrollView>
      <Divider />
      <View style={[contentStyle, styles.footer, { paddingBottom: paddingBottom - spacing.ms }]}>
        {closedNotice}
        <Decision data={query.data} isDisabled={hasLeftQueue || isMasked} onDecided={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.lg },
  footer: { flexGrow: 0, gap: spacing.sm, paddingTop: spacing.ms },
});
