import Droplet from 'lucide-react-native/icons/droplet';
import FileUp from 'lucide-react-native/icons/file-up';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FadeIn, Sheet, Stack, useDisclosure } from '../shared/components';
import { useUser } from '../shared/session';
import { DestinationRow } from './DestinationRow';
import { TabBarItem } from './TabBarItem';

const DESTINATIONS = [
  { name: 'UploadReport', icon: FileUp, tone: 'primary' },
  { name: 'ManualEntry', icon: PencilLine, tone: 'success' },
  { name: 'Cycle', params: { openLog: true }, isTab: true, icon: Droplet, tone: 'rose' },
  { name: 'ComposeQuestion', icon: Stethoscope, tone: 'info' },
];

export const QuickAddMenu = memo(function QuickAddMenu() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const hasOwnCycle = useUser().sexAtBirth === 'female';
  const destinations = DESTINATIONS.filter(({ name }) => name !== 'Cycle' || hasOwnCycle);
  return (
    <>
      <TabBarItem icon={Plus} label={t('common.add')} onPress={sheet.open} />
      <Sheet
        isMenu
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('navigation.quickAddTitle')}
      >
        <Stack gap="sm">
          {destinations.map((destination, index) => (
            <FadeIn key={destination.name} index={index}>
              <DestinationRow {...destination} onNavigate={sheet.close} />
            </FadeIn>
          ))}
        </Stack>
      </Sheet>
    </>
  );
});
