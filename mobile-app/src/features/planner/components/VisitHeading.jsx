import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Microscope from 'lucide-react-native/icons/microscope';
import { IconTile, PrivateText, Row, Stack, usePrivacyMask } from '../../../shared/components';
import { useIsLargeText } from '../../../shared/theme';

const KIND_STYLES = {
  any_day: { icon: FlaskConical, tone: 'primary' },
  early_cycle: { icon: CalendarClock, tone: 'rose' },
  mid_luteal: { icon: CalendarClock, tone: 'rose' },
  semen: { icon: Microscope, tone: 'info' },
};

export function VisitHeading({ kind, title, titleVariant = 'h3', subtitle }) {
  const { isMasked } = usePrivacyMask();
  const isLargeText = useIsLargeText();
  return (
    <Row gap="ms">
      {!isLargeText && <IconTile {...KIND_STYLES[isMasked ? 'any_day' : kind]} />}
      <Stack gap="none" isFlexible>
        <PrivateText variant={titleVariant}>{title}</PrivateText>
        <PrivateText variant="small" color="textSecondary">
          {subtitle}
        </PrivateText>
      </Stack>
    </Row>
  );
}
