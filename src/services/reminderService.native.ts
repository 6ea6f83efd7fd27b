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

let hasAsked = false;

async function isAllowed(ask: 'once' | 'again'): Promise<boolean> {
  // Android shows its question only once there is a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t('profile.notifications'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // Android 13 calls the status denied even before the first question.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || (hasAsked && ask === 'once')) return granted;
  hasAsked = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

function post(
  { title, body, opens }: Message,
  trigger: Notifications.NotificationTriggerInput,
  identifier?: string,
): Promise<string> {
  return Notifications.scheduleNotificationAsync({ identifier, content: { title, body, data: opens }, trigger });
}

export const reminders: Reminders | null = {
  requestPermission: () => isAllowed('again'),
  schedule: (messages) =>
    enqueue(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      if (messages.length === 0 || !(await isAllowed('once'))) return;
      // A time may pass while the rider reads the question.
      for (const message of messages.filter(({ at }) => at > Date.now()))
        await post(message, { type: Notifications.SchedulableTriggerInputTypes.DATE, date: message.at, channelId });
    }),
  withdraw: () =>
    enqueue(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),
  show(message) {
    // A fixed name, so that it replaces the one shown before a restart.
    const identifier = message.opens.screen;
    enqueue(async () => (await isAllowed('once')) && post(message, { channelId }, identifier));
    return () => enqueue(() => Notifications.dismissNotificationAsync(identifier));
  },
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

riderId.subscribe(() => riderId.get() === null && reminders?.withdraw());
