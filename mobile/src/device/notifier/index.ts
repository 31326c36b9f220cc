import { DOSE_ANSWERS, linkSchema, withAnswer, type DeviceAlert } from '@porchlight/domain/alerts/alert';
import type { Booking } from '@porchlight/domain/alerts/reminder';
import * as BackgroundTask from 'expo-background-task';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import { readJson } from '../../offline/stored';
import type { Notifier, NotifyPermission } from './port';

const BACKGROUND_TASK = 'porchlight-sync';
const EVERY_MINUTES = 15;
const DOSE_BUTTONS = 'dose';
const ANDROID_12 = 31;

/** Android lets a person choose a sound for each. */
const CHANNELS = { medication: 'Medication', reminders: 'Reminders', notices: 'Notices and messages' };

let preparing: Promise<unknown> | undefined;

/** Before asking too, since Android puts its question only once the app has a channel. */
function prepare(): Promise<unknown> {
  return (preparing ??= Promise.all([
    Notifications.setNotificationCategoryAsync(
      DOSE_BUTTONS,
      // A button that left the app closed would reach no listener.
      DOSE_ANSWERS.map(({ answer, label }) => ({
        identifier: answer,
        buttonTitle: label,
        options: { opensAppToForeground: true },
      })),
    ),
    ...(Platform.OS === 'android' ? Object.entries(CHANNELS) : []).map(([id, name]) =>
      Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.HIGH }),
    ),
  ]));
}

async function handOver(alert: DeviceAlert, trigger: Notifications.NotificationTriggerInput): Promise<void> {
  await prepare();
  const { key, kind, title, body } = alert;
  // As text, which comes back from both systems exactly as it went in.
  const content = { title, body, sound: true, data: { alert: JSON.stringify(alert) } };
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: kind === 'dose' ? { ...content, categoryIdentifier: DOSE_BUTTONS } : content,
    trigger,
  });
}

const carried = z.looseObject({ link: linkSchema });

function alertIn({ content }: Notifications.NotificationRequest): z.output<typeof carried> | undefined {
  return readJson(carried, String(content.data?.alert));
}

async function permission(): Promise<NotifyPermission> {
  // Android's status is "denied" before it has asked, and when the permission is held but notifications are off.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return status === 'granted' ? 'granted' : canAskAgain && !granted ? 'askable' : 'refused';
}

function openAlarmSettings(): Promise<unknown> {
  const data = `package:${Constants.expoConfig?.android?.package}`;
  return startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data });
}

export const notifier: Notifier = {
  // Android throws past 500 alarms.
  cap: Platform.OS === 'ios' ? 64 : 200,
  permission,
  askPermission: () => prepare().then(() => Notifications.requestPermissionsAsync()),

  async booked() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => ({ ...alertIn(request), key: request.identifier }) as Booking);
  },
  book: (booking) =>
    handOver(booking, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: booking.at,
      channelId: booking.kind === 'dose' ? 'medication' : 'reminders',
    }),
  unbook: (key) => Notifications.cancelScheduledNotificationAsync(key),
  async show(alert) {
    if ((await permission()) !== 'granted') return;
    await handOver(alert, { channelId: alert.kind === 'dose' ? 'medication' : 'notices' });
  },
  dismiss: (key) => Notifications.dismissNotificationAsync(key),
  clear: () =>
    Promise.all([Notifications.cancelAllScheduledNotificationsAsync(), Notifications.dismissAllNotificationsAsync()]),

  watchTaps(onTap) {
    // Without this, nothing is shown while the app is in front.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
    });
    function hear({ notification: { request }, actionIdentifier }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const link = alertIn(request)?.link;
      const isAnswer = DOSE_ANSWERS.some(({ answer }) => answer === actionIdentifier);
      if (link) onTap({ key: request.identifier, link: isAnswer ? withAnswer(link, actionIdentifier) : link });
    }
    const first = Notifications.getLastNotificationResponse();
    if (first) hear(first);
    const listening = Notifications.addNotificationResponseReceivedListener(hear);
    return () => listening.remove();
  },

  openSettings: () => Linking.openSettings(),
  openAlarmSettings: Platform.OS === 'android' && Platform.Version >= ANDROID_12 ? openAlarmSettings : undefined,

  runInBackground(work) {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    defineTask(BACKGROUND_TASK, () =>
      work().then(
        () => Success,
        () => Failed,
      ),
    );
    BackgroundTask.registerTaskAsync(BACKGROUND_TASK, { minimumInterval: EVERY_MINUTES }).catch(console.error);
  },
};
