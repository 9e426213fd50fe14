import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Microscope from 'lucide-react-native/icons/microscope';
import { useTranslation } from 'react-i18next';
import { IconTile, PrivateText, Row, Stack, usePrivacyMask } from '../../../shared/components';
import { useVisitFormat } from '../useVisitFormat';

const KIND_STYLES = {
  any_day: { icon: FlaskConical, tone: 'primary' },
  early_cycle: { icon: CalendarClock, tone: 'rose' },
  mid_luteal: { icon: CalendarClock, tone: 'rose' },
  semen: { icon: Microscope, tone: 'info' },
};

export function VisitHeading({ item }) {
  const { t } = useTranslation();
  const { formatWindow } = useVisitFormat();
  const { isMasked } = usePrivacyMask();
  return (
    <Row gap="ms">
      <IconTile {...KIND_STYLES[isMasked ? 'any_day' : item.kind]} />
      <Stack gap="none" isFlexible>
        <PrivateText variant="h3">{formatWindow(item)}</PrivateText>
        <PrivateText variant="small" color="textSecondary">
          {t(`planner.kinds.${item.kind}`)}
        </PrivateText>
      </Stack>
    </Row>
  );
}
