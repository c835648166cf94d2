import { startActivityAsync } from 'expo-intent-launcher';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativePushService } from './createNativePushService';
import { createNotificationContent } from './notificationFormat';
import type { LocalNudge } from './PushService';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.porchlight' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const Notifications = jest.mocked(ExpoNotifications);
const isAndroid = Platform.OS === 'android';
const NOW = new Date('2027-03-09T15:00:00.000Z');
const GRANTED = { status: 'granted', granted: true, canAskAgain: true } as never;

const nudge: LocalNudge = {
  id: 'task-1-attempt-1',
  fireAt: '2027-03-09T16:00:00.000Z',
  title: 'Trip form',
  body: 'Good moment for the trip form?',
  category: 'done_or_snooze',
  data: { targetId: 'task-1' },
};

function createResponse(actionIdentifier: string, date = 1) {
  const request = { identifier: nudge.id, content: createNotificationContent(nudge) };
  return { actionIdentifier, notification: { date, request } } as never;
}

function emitResponse(actionIdentifier: string, date?: number) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall!;
  listener(createResponse(actionIdentifier, date));
}

function getLastScheduledRequest() {
  return Notifications.scheduleNotificationAsync.mock.lastCall![0];
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.dismissNotificationAsync.mockResolvedValue();
});

afterEach(() => jest.useRealTimers());

describe('permission', () => {
  it('is read without a prompt', async () => {
    expect(await createNativePushService().getPermissionStatus()).toBe('granted');
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is requested after the channel exists on Android', async () => {
    let channelCountAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
      return GRANTED;
    });
    expect(await createNativePushService().register()).toBe('granted');
    expect(channelCountAtPrompt).toBe(isAndroid ? 1 : 0);
  });

  it('is denied on Android when the user has blocked the channel', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    } as never);
    const status = await createNativePushService().getPermissionStatus();
    expect(status).toBe(isAndroid ? 'denied' : 'granted');
  });
});

describe('exact alarms', () => {
  it.each([
    [30, false],
    [31, isAndroid],
  ])('at version %i, hasExactAlarmSetting is %s', (version, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version as never);
    expect(createNativePushService().hasExactAlarmSetting).toBe(expected);
  });

  it("opens this app's setting on Android only", async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34 as never);
    await createNativePushService().openExactAlarmSettings();
    expect(jest.mocked(startActivityAsync).mock.calls).toEqual(
      isAndroid
        ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:app.porchlight' }]]
        : [],
    );
  });
});

describe('scheduling', () => {
  it('uses the id, the text, the category and a date trigger on the channel', async () => {
    await createNativePushService().schedule(nudge);
    expect(getLastScheduledRequest()).toMatchObject({
      identifier: nudge.id,
      content: { title: nudge.title, body: nudge.body, categoryIdentifier: 'done_or_snooze' },
      trigger: { type: 'date', date: Date.parse(nudge.fireAt), channelId: 'nudges' },
    });
  });

  it('registers buttons that open the app, without a call to register', async () => {
    await createNativePushService().schedule(nudge);
    const options = { opensAppToForeground: true };
    expect(Object.fromEntries(Notifications.setNotificationCategoryAsync.mock.calls)).toEqual({
      done_or_snooze: [
        { identifier: 'done', buttonTitle: 'Done', options },
        { identifier: 'snooze', buttonTitle: 'Snooze', options },
      ],
      drive: [{ identifier: 'drive', buttonTitle: "I'll drive", options }],
    });
  });

  it('omits the category for a nudge without buttons', async () => {
    await createNativePushService().schedule({ ...nudge, category: 'none' });
    expect(getLastScheduledRequest().content).not.toHaveProperty('categoryIdentifier');
  });

  it('only cancels when fireAt is not in the future', async () => {
    await createNativePushService().schedule({ ...nudge, fireAt: NOW.toISOString() });
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(nudge.id);
  });

  it('delays a trigger that iOS would truncate into the past', async () => {
    await createNativePushService().schedule({ ...nudge, fireAt: '2027-03-09T15:00:00.400Z' });
    expect(getLastScheduledRequest().trigger).toMatchObject({ date: NOW.getTime() + 2000 });
  });

  it('lists a nudge as it was scheduled and skips other notifications', async () => {
    const service = createNativePushService();
    await service.schedule(nudge);
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { ...getLastScheduledRequest(), trigger: { type: 'timeInterval', seconds: 3600 } },
      { identifier: 'other', content: { data: null } },
    ] as never);
    expect(await service.listScheduled()).toEqual([nudge]);
  });

  it('presents immediately on the channel', async () => {
    await createNativePushService().present(nudge);
    expect(getLastScheduledRequest().trigger).toEqual({ channelId: 'nudges' });
  });

  it('displays nudges while the app is in the foreground', async () => {
    createNativePushService();
    const [handler] = Notifications.setNotificationHandler.mock.lastCall!;
    expect(await handler?.handleNotification({} as never)).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  it('cancels the pending and the delivered notification', async () => {
    await createNativePushService().cancel(nudge.id);
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(nudge.id);
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(nudge.id);
  });

  it('clears pending notifications, delivered ones and the unread response', async () => {
    await createNativePushService().clearAll();
    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('responses', () => {
  const listener = jest.fn();

  it.each([
    ['expo.modules.notifications.actions.DEFAULT', 'open'],
    ['done', 'done'],
    ['snooze', 'snooze'],
    ['drive', 'drive'],
  ])('reports %s as %s', (actionIdentifier, action) => {
    createNativePushService().subscribeToResponses(listener);
    emitResponse(actionIdentifier);
    expect(listener.mock.calls).toEqual([[{ action, nudge }]]);
  });

  it('ignores a dismissal', () => {
    createNativePushService().subscribeToResponses(listener);
    emitResponse('com.apple.UNNotificationDismissActionIdentifier');
    expect(listener).not.toHaveBeenCalled();
  });

  it('reports and clears the response that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse('done'));
    createNativePushService().subscribeToResponses(listener);
    expect(listener.mock.calls).toEqual([[{ action: 'done', nudge }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports the launch response once when it also arrives as an event', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse('done'));
    createNativePushService().subscribeToResponses(listener);
    emitResponse('done');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a response to a later delivery with the same id', () => {
    createNativePushService().subscribeToResponses(listener);
    emitResponse('snooze', 1);
    emitResponse('snooze', 2);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('dismisses the notification after a button press', () => {
    createNativePushService().subscribeToResponses(listener);
    emitResponse('done');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(nudge.id);
  });

  it('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    createNativePushService().subscribeToResponses(listener)();
    expect(remove).toHaveBeenCalled();
  });
});
