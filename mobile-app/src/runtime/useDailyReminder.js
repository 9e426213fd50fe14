import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStateChange, useServices } from '../shared/services';
import { useUser } from '../shared/session';

/** Keeps the device's daily notification at the member's `reminderTime`, or cancels it. */
export function useDailyReminder() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const reminderTime = useUser()?.reminderTime;

  const syncReminder = useCallback(() => {
    if (!reminderTime) return reminders.cancel();
    const [hour, minute] = reminderTime.split(':').map(Number);
    return reminders.schedule({
      hour,
      minute,
      title: t('system.reminder.title'),
      body: t('system.reminder.body'),
      channelName: t('system.reminder.channelName'),
    });
  }, [reminders, reminderTime, t]);

  useEffect(() => {
    syncReminder();
  }, [syncReminder]);
  // The member may have granted the permission in the system settings.
  useAppStateChange((state) => state === 'active' && syncReminder());
}
