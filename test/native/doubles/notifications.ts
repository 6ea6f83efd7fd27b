import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { askRider, readPermission } from './permission';
import { events, phone } from './world';

const isAndroid = Platform.OS === 'android';

// As NotificationPermissionsModule.kt answers on Android 13: never undetermined.
async function getPermissionsAsync() {
  const answer = readPermission(phone.reminders.permission);
  return isAndroid && !answer.granted ? { ...answer, status: 'denied' } : answer;
}

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id) => phone.reminders.channels.add(id),
  getPermissionsAsync,
  requestPermissionsAsync() {
    if (!isAndroid || phone.reminders.channels.size > 0) askRider(phone.reminders.permission);
    return getPermissionsAsync();
  },
  async scheduleNotificationAsync({ identifier: id = randomUUID(), content, trigger }) {
    await notifications.dismissNotificationAsync(id);
    phone.reminders[trigger?.type === 'date' ? 'waiting' : 'shown'].push({ id, ...content, ...trigger });
    return id;
  },
  cancelAllScheduledNotificationsAsync: async () => void (phone.reminders.waiting = []),
  dismissAllNotificationsAsync: async () => void (phone.reminders.shown = []),
  async dismissNotificationAsync(id) {
    phone.reminders.shown = phone.reminders.shown.filter((reminder) => reminder.id !== id);
  },
  getLastNotificationResponse: () => phone.reminders.lastTap,
  clearLastNotificationResponse: () => void (phone.reminders.lastTap = null),
  addNotificationResponseReceivedListener: (listener) => ({ remove: events.reminderTap.add(listener) }),
};

export function tapReminder(content) {
  phone.reminders.lastTap = { notification: { request: { content } } };
  events.reminderTap.emit(phone.reminders.lastTap);
}
