import { useNavigation } from '@react-navigation/native';
import { CYCLE_VISIT_KINDS } from '@seedleaf/domain';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Divider,
  Icon,
  IconButton,
  navigateToTab,
  Notice,
  Row,
  Stack,
  Text,
  usePrivacyMask,
} from '../../../shared/components';
import { radii, spacing, useTheme } from '../../../shared/theme';
import { useSelectionMutation } from '../queries';
import { useVisitFormat } from '../useVisitFormat';
import { VisitHeading } from './VisitHeading';

function PreparationList({ preparations }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack gap="sm" style={[styles.preparations, { backgroundColor: colors.fill }]}>
      {preparations.length > 0 && <Text variant="label">{t('planner.howToPrepare')}</Text>}
      {(preparations.length > 0 ? preparations : ['none']).map((code) => (
        <Row key={code} align="flex-start">
          <Icon icon={Check} size={18} color="success" />
          <Text variant="small" color="textSecondary" isFlexible>
            {t(`planner.preparations.${code}`)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

function ReasonRow({ group, isDismissible }) {
  const { t } = useTranslation();
  const names = useVisitFormat().formatNames(group.markerCodes);
  const dismissMutation = useSelectionMutation('dismiss', t('planner.dismissedToast'));
  return (
    <Row gap="none" align="flex-start">
      <Stack gap="none" isFlexible>
        <Text variant="bodyStrong">{names}</Text>
        <Text variant="small" color="textSecondary">
          {group.reason}
        </Text>
      </Stack>
      {isDismissible && (
        <IconButton
          isPlain
          icon={X}
          color="textSecondary"
          label={t('planner.dismissLabel', { names })}
          isDisabled={dismissMutation.isPending}
          onPress={() => dismissMutation.mutate(group)}
          style={styles.dismissButton}
        />
      )}
    </Row>
  );
}

function VisitDetails({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNames, listReasons } = useVisitFormat();
  const isOwn = item.owner === 'self';
  const referredCodes = item.tests
    .filter((test) => test.needsDoctorFirst)
    .map((test) => test.markerCode);
  return (
    <>
      {isOwn && CYCLE_VISIT_KINDS.includes(item.kind) && (
        <Text variant="caption" color="textSecondary">
          {item.collectionWindowStart
            ? t('planner.window.estimated')
            : t('planner.window.undatedOwn')}
        </Text>
      )}
      {isOwn && !item.collectionWindowStart && (
        <Button
          isCompact
          variant="secondary"
          icon={Droplet}
          title={t('cycle.logPeriod')}
          onPress={() => navigateToTab(navigation, 'Cycle', { openLog: true })}
        />
      )}
      <Divider />
      {listReasons(item).map((group) => (
        <ReasonRow key={group.reason} group={group} isDismissible={isOwn} />
      ))}
      {referredCodes.length > 0 && (
        <Notice
          tone="warning"
          message={t('planner.doctorFirst', { names: formatNames(referredCodes) })}
        />
      )}
      <PreparationList preparations={item.preparations} />
    </>
  );
}

export function VisitCard({ item }) {
  const { t } = useTranslation();
  const { formatWindow } = useVisitFormat();
  const { isMasked } = usePrivacyMask();
  return (
    <Card>
      <VisitHeading
        kind={item.kind}
        title={formatWindow(item)}
        subtitle={t(`planner.kinds.${item.kind}`)}
      />
      {!isMasked && <VisitDetails item={item} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  preparations: { padding: spacing.ms, borderRadius: radii.md },
  dismissButton: { marginTop: -spacing.sm, marginRight: -spacing.ms },
});
