import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Card,
  IconTile,
  Intro,
  ProgressBar,
  Row,
  Text,
  useAnnouncement,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useTheme } from '../../../shared/theme';

const STEP_ICONS = { uploading: CloudUpload, reading: ScanText, ready: ListChecks };
const STEPS = Object.keys(STEP_ICONS);

function StepRow({ step, currentStep, children }) {
  const { t } = useTranslation();
  const isCurrent = step === currentStep;
  const isDone = STEPS.indexOf(step) < STEPS.indexOf(currentStep);
  const tileProps = isDone
    ? { icon: Check, tone: 'success' }
    : { icon: STEP_ICONS[step], tone: isCurrent ? 'primary' : 'neutral' };
  return (
    <Row gap="ms">
      <IconTile {...tileProps} size={36} isRound />
      <Text
        variant={isCurrent ? 'bodyStrong' : 'body'}
        color={isCurrent ? 'text' : 'textSecondary'}
        isFlexible
      >
        {t(`reports.steps.${step}.label`)}
      </Text>
      {isDone && (
        <Text variant="small" color="textSecondary">
          {t('common.done')}
        </Text>
      )}
      {isCurrent && children}
    </Row>
  );
}

/** `step` is uploading, with its `percent`; reading; or ready, with its `rowCount`. */
export function ProgressSteps({ step, percent = 0, rowCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const title = t(`reports.steps.${step}.title`, { count: rowCount });
  useAnnouncement(title);

  return (
    <>
      <Intro
        icon={STEP_ICONS[step]}
        tone={step === 'ready' ? 'success' : 'primary'}
        title={title}
        message={t(`reports.steps.${step}.message`)}
      />
      <Card>
        <StepRow step="uploading" currentStep={step}>
          <Text variant="label" color="primary" isTabular>
            {formatPercent(percent)}
          </Text>
        </StepRow>
        {step === 'uploading' && (
          <ProgressBar percent={percent} label={t('reports.steps.uploading.label')} />
        )}
        <StepRow step="reading" currentStep={step}>
          <ActivityIndicator aria-hidden color={colors.primary} />
        </StepRow>
        <StepRow step="ready" currentStep={step} />
      </Card>
    </>
  );
}
