import { device, setAppState, tapNotification } from '../device';

const ALERT = { id: 'alert-1', title: 'New result', body: 'Please confirm', matchId: 'match-1' };
const SUMMARY = { id: 'summary', title: '3 new alerts', body: 'Open your Inbox' };

let service;
let listener;

beforeEach(() => {
  jest.resetModules();
  service = require('../../src/services/notifications');
  service.catchBackgroundTaps();
  listener = jest.fn();
});

test('shows nothing, and does not prompt, before the player has been asked', async () => {
  await service.showNotification(ALERT);

  expect(device.notifications.size).toBe(0);
  expect(device.prompts).toEqual([]);
});

test('shows nothing after a refusal', async () => {
  device.answers.notifications = 'denied';
  await service.askToNotify();
  await service.showNotification(ALERT);

  expect(device.notifications.size).toBe(0);
});

describe('with permission', () => {
  beforeEach(async () => {
    await service.askToNotify();
    await service.showNotification(ALERT);
  });

  test('shows an alert until notifications are cleared', async () => {
    expect(device.notifications.get(ALERT.id)).toMatchObject({
      title: ALERT.title,
      body: ALERT.body,
    });

    await service.clearNotifications();
    expect(device.notifications.size).toBe(0);
  });

  test.each(['active', 'background'])('reports a tap while the app is %s', state => {
    service.onNotificationTap(listener);
    setAppState(state);
    tapNotification(ALERT.id);

    expect(listener.mock.calls).toEqual([[{ matchId: 'match-1' }]]);
  });

  test('reports a tap on each summary, with no match', async () => {
    service.onNotificationTap(listener);
    for (const time of [1000, 2000]) {
      const clock = jest.spyOn(Date, 'now').mockReturnValue(time);
      await service.showNotification(SUMMARY);
      clock.mockRestore();
      tapNotification(SUMMARY.id);
    }

    expect(listener.mock.calls).toEqual([[{ matchId: undefined }], [{ matchId: undefined }]]);
  });

  test('reports the tap that launched the app', async () => {
    device.launchNotification = device.notifications.get(ALERT.id);
    service.onNotificationTap(listener);
    await new Promise(setImmediate);

    expect(listener.mock.calls).toEqual([[{ matchId: 'match-1' }]]);
  });

  test('reports a launching tap once, though it also came as an earlier event', async () => {
    device.launchNotification = device.notifications.get(ALERT.id);
    setAppState('background');
    tapNotification(ALERT.id);

    service.onNotificationTap(listener);
    await new Promise(setImmediate);

    expect(listener.mock.calls).toEqual([[{ matchId: 'match-1' }]]);
  });

  test('does not hand a waiting tap to the next player after a clear', async () => {
    setAppState('background');
    tapNotification(ALERT.id);
    await service.clearNotifications();
    service.onNotificationTap(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('stops reporting once unsubscribed', () => {
    service.onNotificationTap(listener)();
    tapNotification(ALERT.id);

    expect(listener).not.toHaveBeenCalled();
  });
});
