import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { convertPermissionResponse } from '@/services/convertPermissionResponse';
import type { PermissionStatus } from '@/services/permissions';

import {
  BUTTONS_BY_CATEGORY,
  createNotificationContent,
  parseNudge,
  parseNudgeResponse,
} from './notificationFormat';
import type { NudgeResponse, PushService } from './PushService';

const CHANNEL_ID = 'nudges';
const ANDROID_12_API_LEVEL = 31;
/** iOS truncates a trigger to whole seconds and requires the remaining interval to be positive. */
const MIN_TRIGGER_DELAY_MS = 2000;

async function configureNotifications(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders and rides',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  for (const [category, buttons] of Object.entries(BUTTONS_BY_CATEGORY)) {
    // The listeners of a terminated app run only if the action opens it.
    await Notifications.setNotificationCategoryAsync(
      category,
      buttons.map((button) => ({ ...button, options: { opensAppToForeground: true } })),
    );
  }
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  if (await isChannelBlocked()) return 'denied';
  return convertPermissionResponse(await Notifications.getPermissionsAsync());
}

export function createNativePushService(): PushService {
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  const handledResponseKeys = new Set<string>();
  let isConfigured = false;

  async function ensureConfigured(): Promise<void> {
    if (isConfigured) return;
    await configureNotifications();
    isConfigured = true;
  }

  function handleResponse(
    response: Notifications.NotificationResponse,
    listener: (response: NudgeResponse) => void,
  ): void {
    Notifications.clearLastNotificationResponse();
    const { request, date } = response.notification;
    const responseKey = `${request.identifier} ${date} ${response.actionIdentifier}`;
    const nudgeResponse = parseNudgeResponse(response);
    if (!nudgeResponse || handledResponseKeys.has(responseKey)) return;
    handledResponseKeys.add(responseKey);
    // Android keeps a notification displayed after one of its buttons is pressed.
    Notifications.dismissNotificationAsync(request.identifier).catch((error: unknown) =>
      console.warn('dismissNotificationAsync failed.', error),
    );
    listener(nudgeResponse);
  }

  // Without a handler, a notification that fires in the foreground is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasExactAlarmSetting,
    getPermissionStatus,

    async register() {
      // Android 13 shows the prompt only after a channel exists.
      await ensureConfigured();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermissionStatus();
    },

    async openExactAlarmSettings() {
      if (!hasExactAlarmSetting) return;
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
    },

    async schedule(nudge) {
      await ensureConfigured();
      const fireTime = Date.parse(nudge.fireAt);
      if (fireTime <= Date.now()) {
        await Notifications.cancelScheduledNotificationAsync(nudge.id);
        return;
      }
      await Notifications.scheduleNotificationAsync({
        identifier: nudge.id,
        content: createNotificationContent(nudge),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Math.max(fireTime, Date.now() + MIN_TRIGGER_DELAY_MS),
          channelId: CHANNEL_ID,
        },
      });
    },

    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseNudge(request) ?? []);
    },

    async present(nudge) {
      await ensureConfigured();
      await Notifications.scheduleNotificationAsync({
        identifier: nudge.id,
        content: createNotificationContent(nudge),
        trigger: { channelId: CHANNEL_ID },
      });
    },

    async clearAll() {
      Notifications.clearLastNotificationResponse();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    subscribeToResponses(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        handleResponse(response, listener),
      );
      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) handleResponse(lastResponse, listener);
      return () => subscription.remove();
    },
  };
}
