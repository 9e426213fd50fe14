import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Menu from 'lucide-react-native/icons/menu';
import Settings from 'lucide-react-native/icons/settings';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { IconButton, Section, Sheet, Stack, useDisclosure } from '../shared/components';
import { DestinationRow } from './DestinationRow';

const DESTINATIONS_BY_SECTION = {
  health: [
    { name: 'Reports', icon: FileText, tone: 'primary' },
    { name: 'Insights', icon: Lightbulb, tone: 'warning' },
    { name: 'Partner', icon: Heart, tone: 'rose' },
  ],
  care: [
    { name: 'Questions', icon: Stethoscope, tone: 'info' },
    { name: 'TestPlan', icon: CalendarCheck, tone: 'success' },
    { name: 'VisitSummary', icon: ClipboardList, tone: 'primary' },
  ],
  account: [{ name: 'Settings', icon: Settings, tone: 'neutral' }],
};

export function HubMenu() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon={Menu} label={t('navigation.menu')} onPress={sheet.open} />
      <Sheet isMenu isVisible={sheet.isVisible} onClose={sheet.close} title={t('navigation.menu')}>
        <Stack gap="sm">
          {Object.entries(DESTINATIONS_BY_SECTION).map(([section, destinations]) => (
            <Section key={section} title={t(`navigation.sections.${section}`)}>
              {destinations.map((destination) => (
                <DestinationRow key={destination.name} {...destination} onNavigate={sheet.close} />
              ))}
            </Section>
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
