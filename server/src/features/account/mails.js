import { MINUTE } from '../../db/values.js';

const timeLeft = ({ expires_at }) => {
  const minutes = Math.round((Date.parse(expires_at) - Date.now()) / MINUTE);
  return minutes > 1 ? `${minutes} minutes` : 'about a minute';
};

const codeMail = (subject, purpose, reassurance) => (trx, mail) => ({
  to: mail.to,
  subject,
  paragraphs: [
    `Enter this code in the app to ${purpose}:`,
    mail.code,
    `It works once, for ${timeLeft(mail)}.`,
    `If you did not ask for it, ignore this mail. ${reassurance}`,
  ],
});

/** The writer of each kind of mail about an account, as the mailer takes them. */
export const ACCOUNT_MAILS = {
  reset_code: codeMail(
    'Your Squash Match Record code',
    'choose a new password',
    'Your password is unchanged.',
  ),

  address_code: codeMail(
    'Confirm your e-mail for Squash Match Record',
    'confirm this address',
    'Nothing will change.',
  ),

  // It does not name the new address, since this one may have passed to someone else.
  address_changed: (trx, { to }, { contact }) => ({
    to,
    subject: 'Your Squash Match Record e-mail was changed',
    paragraphs: [
      'Your Squash Match Record account now signs in with another address.',
      'If you made this change, there is nothing more to do.',
      'If not, someone knows your password. Tell whoever runs your server.',
      contact,
    ],
  }),
};
