import { profileChangesSchema } from '@seedleaf/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Checkbox, Field, Icon, Row, Text } from '../../../shared/components';

const POINT_ICONS = { educational: BookOpen, notMedicalCare: Stethoscope, neverSold: ShieldCheck };

export const disclaimerConsentShape = {
  disclaimerAccepted: profileChangesSchema.shape.disclaimerAccepted.unwrap(),
};

export function DisclaimerPoints({ variant = 'small' }) {
  const { t } = useTranslation();
  return Object.entries(POINT_ICONS).map(([name, icon]) => (
    <Row key={name} gap="ms" align="flex-start">
      <Icon icon={icon} color="primary" />
      <Text variant={variant} isFlexible>
        {t(`auth.disclaimer.${name}`)}
      </Text>
    </Row>
  ));
}

export function DisclaimerConsent({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'disclaimerAccepted' });
  const label = t('auth.disclaimer.accept');
  return (
    <Field label={t('auth.disclaimer.title')} error={fieldState.error?.message}>
      <Card isTinted padding="md">
        <DisclaimerPoints />
      </Card>
      <Checkbox label={label} isChecked={field.value} onChange={field.onChange}>
        <Text variant="bodyStrong">{label}</Text>
      </Checkbox>
    </Field>
  );
}
