import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createMutex } from '../shared/offline';

const REMINDER_ID = 'daily-reminder';

// A cancellation must not overtake the scheduling that it follows.
const runExclusive = createMutex();

async function scheduleReminder({ hour, minute, title, body, channelName }) {
  if (!(await reminders.hasPermission())) return;
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(REMINDER_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  // Scheduling under the same identifier replaces the previous reminder.
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title, body },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour,
      minute,
      channelId: REMINDER_ID,
    },
  });
}

/** One daily local notification. No handler is set, so it is not shown while the app is open. */
export const reminders = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
  schedule: (reminder) => runExclusive(() => scheduleReminder(reminder)),
  cancel: () => runExclusive(() => Notifications.cancelScheduledNotificationAsync(REMINDER_ID)),
};
