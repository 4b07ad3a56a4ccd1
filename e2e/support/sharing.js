/** For `prepare`: stands in for the phone's share sheet. */
export const withShareSheet = context =>
  context.addInitScript(() => {
    window.shared = [];
    navigator.share = async ({ text }) => window.shared.push(text);
  });

/** Taps a control that shares, and returns the message. */
export const share = async (phone, control = 'Share') => {
  await phone.tap(control);
  return (await phone.page.waitForFunction(() => window.shared.pop())).jsonValue();
};

/** The link in a message, as the `path` at which to open a phone. */
export const pathIn = message => message.split('/app/')[1];
