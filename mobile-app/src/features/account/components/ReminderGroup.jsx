import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  Sheet,
  SwitchRow,
  TimeField,
  useDisclosure,
  useToast,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useProfileSetting } from '../queries';
import { useReminderPermission } from '../useReminderPermission';

const DEFAULT_REMINDER_TIME = '08:00';

export function ReminderGroup() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { openSettings } = useServices();
  const toast = useToast();
  const sheet = useDisclosure();
  const [reminderTime, setReminderTime] = useProfileSetting('reminderTime');
  const [draftTime, setDraftTime] = useState(reminderTime ?? DEFAULT_REMINDER_TIME);
  const isEnabled = reminderTime !== null;
  const { isDenied, requestPermission } = useReminderPermission(isEnabled);

  async function saveDraftTime() {
    await requestPermission();
    setReminderTime(draftTime, {
      onSuccess() {
        sheet.close();
        toast.showSuccess(t('account.reminder.saved', { time: formatTime(draftTime) }));
      },
    });
  }

  function openSheet() {
    setDraftTime(reminderTime);
    sheet.open();
  }

  return (
    <>
      <ListGroup title={t('account.reminder.section')}>
        <SwitchRow
          icon={Bell}
          tone="warning"
          title={t('account.reminder.title')}
          subtitle={t('account.reminder.hint')}
          value={isEnabled}
          onChange={isEnabled ? () => setReminderTime(null) : saveDraftTime}
        />
        {isEnabled && (
          <ListRow
            icon={Clock}
            tone="warning"
            title={t('account.reminder.time')}
            value={formatTime(reminderTime)}
            onPress={openSheet}
          />
        )}
      </ListGroup>
      {isDenied && (
        <Notice
          tone="warning"
          icon={BellOff}
          message={t('account.reminder.denied')}
          action={{ label: t('common.openSettings'), onPress: () => openSettings() }}
        />
      )}
      <Sheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('account.reminder.title')}
        footer={<Button title={t('common.save')} onPress={saveDraftTime} />}
      >
        <TimeField
          label={t('account.reminder.time')}
          value={draftTime}
          onChange={(time) => setDraftTime(time || draftTime)}
        />
      </Sheet>
    </>
  );
}
