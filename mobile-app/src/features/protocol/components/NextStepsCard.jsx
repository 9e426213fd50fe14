import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Collapsible, Notice, Stack, StatusChip, usePrivacyMask } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { MarkerLinks } from './MarkerLinks';
import { Rationale } from './Rationale';
import { RowCard } from './RowCard';

const URGENCY_TONES = { prompt: 'warning', urgent: 'error' };

export const isTimeSensitive = ({ urgency }) => urgency in URGENCY_TONES;

/** Renders nothing for a routine or absent `urgency`. */
export function UrgencyChip({ urgency }) {
  const { t } = useTranslation();
  if (!isTimeSensitive({ urgency })) return null;
  return <StatusChip tone={URGENCY_TONES[urgency]} label={t(`protocol.urgencies.${urgency}`)} />;
}

export const NextStepsCard = memo(function NextStepsCard({ nextSteps, hasMarkerLinks }) {
  const { t } = useTranslation();
  const { isMasked } = usePrivacyMask();
  const title = t('protocol.nextSteps');
  // A step's title alone can reveal a result or a pregnancy.
  if (isMasked && nextSteps.length > 0) {
    return (
      <Notice tone="neutral" icon={Stethoscope} title={title} message={t('protocol.hidden')} />
    );
  }
  return (
    <RowCard title={title} icon={Stethoscope} tone="rose">
      {nextSteps.map((step) => (
        <Stack
          key={step.key}
          gap="none"
          style={[styles.step, isTimeSensitive(step) && styles.urgentStep]}
        >
          <UrgencyChip urgency={step.urgency} />
          <Collapsible isPlain title={step.title} isInitiallyExpanded={isTimeSensitive(step)}>
            <Stack gap="sm" style={styles.rationale}>
              <Rationale item={step} />
              {hasMarkerLinks && <MarkerLinks markerCodes={step.linkedMarkerCodes} />}
            </Stack>
          </Collapsible>
        </Stack>
      ))}
    </RowCard>
  );
});

const styles = StyleSheet.create({
  step: { paddingLeft: spacing.md, paddingRight: spacing.ms, paddingVertical: spacing.sm },
  urgentStep: { paddingTop: spacing.ms },
  rationale: { paddingBottom: spacing.sm },
});
