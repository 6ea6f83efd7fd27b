import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { Message, Reminders } from '../types/reminders';
import { riderId } from './sessionService';

const channelId = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// One queue, so that a slow scheduling cannot land after the withdrawal that follows it.
let queue: Promise<unknown> = Promise.resolve();
function enqueue(work: () => Promise<unknown>): void {
  queue = queue.then(work).catch((error: unknown) => console.warn('Reminders failed', error));
}

async function requestPermission(): Promise<boolean> {
  // Android shows its question only once there is a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t('profile.notifications'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted, status } = await Notifications.getPermissionsAsync();
  return status === 'undetermined' ? (await Notifications.requestPermissionsAsync()).granted : granted;
}

function post({ title, body, opens }: Message, trigger: Notifications.NotificationTriggerInput): Promise<string> {
  return Notifications.scheduleNotificationAsync({ content: { title, body, data: opens }, trigger });
}

export const reminders: Reminders | null = {
  requestPermission,
  schedule: (messages) =>
    enqueue(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      if (messages.length === 0 || !(await requestPermission())) return;
      for (const message of messages)
        await post(message, { type: Notifications.SchedulableTriggerInputTypes.DATE, date: message.at, channelId });
    }),
  show: (message) => enqueue(async () => (await requestPermission()) && post(message, { channelId })),
  onOpened(open) {
    function follow(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      open(response.notification.request.content.data as Message['opens']);
    }
    // The tap that started the app came before any listener.
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};

riderId.subscribe(() => riderId.get() === null && reminders?.schedule([]));
