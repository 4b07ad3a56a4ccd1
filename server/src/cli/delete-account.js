import * as fields from '../../../rules/fields.js';
import { findAccountByEmail } from '../features/account/accounts.js';
import { deleteAccount } from '../features/account/deletion.js';
import { createEraser } from '../features/account/erasures.js';
import { OperatorError, reasonOf } from '../utils/operator-error.js';
import { withDatabase } from './with-database.js';

const reportLeftovers = (event, error) => {
  throw new OperatorError(
    `The account is deleted, but the server has yet to erase its last traces: ${reasonOf(error)}`,
  );
};

export const run = address =>
  withDatabase('The account was not deleted', async ({ db, settings }) => {
    const email = fields.email.cast(address);
    const account = await findAccountByEmail(db, email);
    if (!account) throw new OperatorError(`No account has the address ${email}.`);
    await deleteAccount(
      { db, eraser: createEraser(db, settings), log: reportLeftovers },
      account.id,
    );
    console.log(`Deleted the account of ${email}.`);
  });
