import { act, render, screen } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { notifier as realNotifier } from '../src/device/notifier';
import { Porchlight } from '../src/Porchlight';
import { open, press, sample, startPhone } from './support/phone';
import { standInNotifier } from './support/standInNotifier';

jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const pause = (device) => act(async () => device.clock.advance(1000));

describe('the app', () => {
  it('warns on Home once permission is refused, and books when it is given', async () => {
    const notifier = standInNotifier('askable', 'refused');
    const openSettings = jest.spyOn(notifier, 'openSettings');
    const returns: (() => void)[] = [];
    const { device } = await startPhone({
      notifier,
      watchPresence: ({ onReturn }) => (returns.push(onReturn), jest.fn()),
    });
    await pause(device);
    await press('Open settings');
    expect([openSettings.mock.calls.length, notifier.bookings.size]).toEqual([1, 0]);
    notifier.allowed = 'granted';
    await act(async () => returns.forEach((onReturn) => onReturn()));
    await pause(device);
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
    expect([...notifier.bookings.values()].map(({ title }) => title)).toContain('Optician for Nell');
  });

  it('leads to Alarms & reminders once, books everything again afterwards, and cancels it all on signing out', async () => {
    const notifier = Object.assign(standInNotifier(), { openAlarmSettings: jest.fn(async () => undefined) });
    await pause((await startPhone({ notifier })).device);
    const book = jest.spyOn(notifier, 'book');
    await press('Allow');
    expect(notifier.bookings.size).toBeGreaterThan(0);
    expect(book).toHaveBeenCalledTimes(notifier.bookings.size);
    expect(screen.queryByText(/Get reminders on time/)).toBeNull();
    await open('Households');
    await press('Sign out');
    await press('Sign out');
    await screen.findByLabelText('Email');
    expect(notifier.bookings.size).toBe(0);
  });

  it('opens the record of the notification that started it', async () => {
    const notifier = standInNotifier();
    const { device } = await startPhone({ notifier });
    await pause(device);
    screen.unmount();
    notifier.tap([...notifier.bookings.values()].find(({ title }) => title === 'Optician for Nell')!);
    render(<Porchlight device={device} />);
    expect(await screen.findByDisplayValue('Market Street Eyecare')).toBeTruthy();
  });
});

describe('the phone’s notifier', () => {
  const expo = jest.mocked(Notifications);
  const link = { householdId: null, page: 'Dose', params: { id: sample.profiles[0].id } };
  const dose = { kind: 'dose', key: 'me/dose', at: 1_800_000_000_000, title: 'Iron', body: '1 tablet', link } as const;
  const request = () => realNotifier.book(dose).then(() => expo.scheduleNotificationAsync.mock.lastCall![0] as any);

  it('books a dose by date, with buttons that open the app, and reads it back the same', async () => {
    const booked = await request();
    const [category, buttons] = expo.setNotificationCategoryAsync.mock.lastCall!;
    const options = { opensAppToForeground: true };
    expect(booked).toMatchObject({
      content: { categoryIdentifier: category },
      trigger: { type: 'date', date: dose.at },
    });
    expect(buttons).toMatchObject([
      { buttonTitle: 'Taken', options },
      { buttonTitle: 'Skipped', options },
    ]);
    expo.getAllScheduledNotificationsAsync.mockResolvedValue([booked]);
    expect(await realNotifier.booked()).toEqual([dose]);
  });

  it('passes on the button that started the app once, and later presses as they come', async () => {
    const notification = { date: dose.at, request: await request() };
    const onTap = jest.fn();
    expo.getLastNotificationResponse.mockReturnValue({ notification, actionIdentifier: 'skipped' });
    realNotifier.watchTaps(onTap);
    expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
    const [hear] = expo.addNotificationResponseReceivedListener.mock.lastCall!;
    hear({ notification, actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER });
    expect(onTap.mock.calls.map(([tap]) => tap.link.params)).toEqual([
      { ...link.params, answer: 'skipped' },
      link.params,
    ]);
  });

  it('takes “denied” as a refusal only when asking can’t help', async () => {
    const given = (canAskAgain, granted = false) => {
      expo.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted, canAskAgain } as any);
      return realNotifier.permission();
    };
    expect([await given(true), await given(false), await given(true, true)]).toEqual(['askable', 'refused', 'refused']);
  });

  it('registers the background task, and tells the system how each turn went', async () => {
    realNotifier.runInBackground!(jest.fn().mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error()));
    const [name, turn] = jest.mocked(defineTask).mock.lastCall!;
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
    expect([await turn({} as any), await turn({} as any)]).toEqual([1, 2]);
  });
});
