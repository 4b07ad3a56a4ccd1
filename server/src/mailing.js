import { ACCOUNT_MAILS } from './features/account/mails.js';
import { writeReminder } from './features/reminders/mail.js';
import { startReminding } from './features/reminders/schedule.js';
import { startMailer } from './mail/mailer.js';

/** The mailer, knowing every kind of mail, with reminders being queued until its `close()`. */
export const startMailing = services => {
  const mailer = startMailer(services, { ...ACCOUNT_MAILS, reminder: writeReminder });
  const stopReminding = startReminding(services);
  return { ...mailer, close: () => Promise.all([stopReminding(), mailer.close()]) };
};
