import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';

const CHANNEL = { id: 'results', name: 'Match results', importance: AndroidImportance.DEFAULT };

let tapListener = null;
let waitingTap = null;
const seenTaps = new Set();

const deliverTap = ({ id, data }) => {
  // The tap that launches the app arrives twice: as an event, and as the initial notification.
  const key = `${id} ${data.shownAt}`;
  if (seenTaps.has(key)) return;
  seenTaps.add(key);

  const tap = { matchId: data.matchId };
  if (tapListener) tapListener(tap);
  else waitingTap = tap;
};

const handleEvent = async ({ type, detail }) => {
  if (type === EventType.PRESS) deliverTap(detail.notification);
};

/** Called as the bundle loads, since Android can deliver a tap before any screen exists. */
export const catchBackgroundTaps = () => notifee.onBackgroundEvent(handleEvent);

/** One listener at a time. It also gets the tap that opened the app. */
export const onNotificationTap = listener => {
  tapListener = listener;
  if (waitingTap) listener(waitingTap);
  waitingTap = null;

  notifee.getInitialNotification().then(initial => initial && deliverTap(initial.notification));
  const unsubscribe = notifee.onForegroundEvent(handleEvent);

  return () => {
    tapListener = null;
    unsubscribe();
  };
};

export const askToNotify = async () => {
  // A prompt that fails is as good as a refusal: the Inbox holds every alert anyway.
  await notifee.requestPermission({ alert: true, sound: true, badge: false }).catch(() => {});
};

export const showNotification = async ({ id, title, body, matchId }) => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return;

  await notifee.displayNotification({
    id,
    title,
    body,
    data: { shownAt: String(Date.now()), ...(matchId && { matchId }) },
    android: {
      channelId: await notifee.createChannel(CHANNEL),
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
};

export const clearNotifications = () => {
  waitingTap = null;
  return notifee.cancelAllNotifications();
};
