import * as BackgroundTask from 'expo-background-task';
import * as ExpoNotifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import type { Notifications } from '../notifications';
import type { Unsubscribe } from '../system';

const BACKGROUND_TASK_NAME = 'traccia-background-refresh';
/** The shortest interval that Android's WorkManager accepts. iOS treats it as a hint. */
const BACKGROUND_INTERVAL_MINUTES = 15;
const CHANNEL_ID = 'default';

/** Android 13 shows no permission prompt until a channel exists. A no-op on iOS. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Traccia',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

function subscribeToTaps(listener: (url: string) => void): Unsubscribe {
  function reportTap(response: ExpoNotifications.NotificationResponse): void {
    // The library retains the last response, which the next subscriber would report again.
    ExpoNotifications.clearLastNotificationResponse();
    const url = response.notification.request.content.data?.url;
    if (typeof url === 'string') {
      listener(url);
    }
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) {
    reportTap(launchResponse);
  }
  return () => subscription.remove();
}

function setBackgroundHandler(handler: () => Promise<void>): void {
  TaskManager.defineTask(BACKGROUND_TASK_NAME, async () => {
    try {
      await handler();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
  BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
    minimumInterval: BACKGROUND_INTERVAL_MINUTES,
  }).catch((error: unknown) => console.warn(`Failed to register ${BACKGROUND_TASK_NAME}`, error));
}

/**
 * Local notifications only: requesting a push token throws without a push vendor.
 * Call `setBackgroundHandler` while the entry module loads, because the system unregisters a
 * task that a background launch defines later.
 */
export function createNativeNotifications(): Notifications {
  // Without a handler, a notification raised in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestAccess() {
      await createChannel();
      const permission = await ExpoNotifications.getPermissionsAsync();
      if (permission.granted || !permission.canAskAgain) {
        return permission.granted;
      }
      return (await ExpoNotifications.requestPermissionsAsync()).granted;
    },
    async hasAccess() {
      return (await ExpoNotifications.getPermissionsAsync()).granted;
    },
    async show({ id, title, body, url }) {
      await createChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { url } },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    subscribeToTaps,
    setBackgroundHandler,
  };
}
