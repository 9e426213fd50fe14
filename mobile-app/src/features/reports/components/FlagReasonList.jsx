import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text } from '../../../shared/components';

/** Explains each flag code of `reasons`. A code without its own wording gets a general one. */
export function FlagReasonList({ reasons }) {
  const { t } = useTranslation();
  if (reasons.length === 0) return null;
  return (
    <Stack gap="sm">
      {reasons.map((reason) => (
        <Row key={reason} align="flex-start">
          <Icon icon={TriangleAlert} size={18} color="warning" />
          <Text variant="small" isFlexible>
            {t([`reports.flags.${reason}`, 'reports.flags.low_confidence'])}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
