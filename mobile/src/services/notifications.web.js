const shown = new Map();
let tapListener = null;

export const onNotificationTap = listener => {
  tapListener = listener;
  return () => {
    tapListener = null;
  };
};

// Safari on iPhone has no Notification outside an installed web app.
export const askToNotify = async () => {
  await window.Notification?.requestPermission().catch(() => {});
};

export const showNotification = async ({ id, title, body, matchId }) => {
  if (window.Notification?.permission !== 'granted') return;

  try {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapListener?.({ matchId });
    };
    shown.set(id, notification);
  } catch {
    // Chrome on Android grants the permission but lets only a service worker use it.
  }
};

export const clearNotifications = async () => {
  shown.forEach(notification => notification.close());
  shown.clear();
};
