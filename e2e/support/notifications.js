/** Stands in for the device's notifications, and for the player's `answer` when it asks. */
export const withNotifications = answer => context =>
  context.addInitScript(permission => {
    window.Notification = class {
      static permission = 'default';
      static asked = 0;
      static shown = [];

      static async requestPermission() {
        this.asked += 1;
        return (this.permission = permission);
      }

      constructor(title, { body }) {
        Notification.shown.push(Object.assign(this, { title, body }));
      }

      close() {
        Notification.shown = Notification.shown.filter(other => other !== this);
      }
    };
  }, answer);

export const notificationsOn = ({ page }) =>
  page.evaluate(() => Notification.shown.map(({ title, body }) => `${title}: ${body}`));

export const timesAsked = ({ page }) => page.evaluate(() => Notification.asked);

export const tapNotification = ({ page }) =>
  page.evaluate(() => Notification.shown.at(-1).onclick());
