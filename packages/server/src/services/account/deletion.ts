// Deletes an account, from the app or by an e-mailed code on the web page.

import { deleteEmailCodes, redeemEmailCode } from '../auth/emailCodes';
import { endSessions } from '../auth/sessions';
import { runInTransaction, type ServerContext } from '../context';
import { anonymizeIncidents } from '../incidents/accountData';
import { detachInvoices } from '../invoices/accountData';
import { removeUserJobs } from '../jobQueue';
import { findUserByEmail } from './users';

export function deleteAccount(
  context: ServerContext,
  userId: string
): Promise<void> {
  return runInTransaction(context, async transaction => {
    // The lock keeps a parallel request from adding a session or an incident.
    const user = await transaction.db
      .selectFrom('users')
      .select('email')
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user) return;

    await endSessions(transaction, userId);
    await anonymizeIncidents(transaction, userId);
    await detachInvoices(transaction, userId);
    await deleteEmailCodes(transaction, user.email);
    await removeUserJobs(transaction.db, userId);
    // Preferences, stars and read marks cascade.
    await transaction.db.deleteFrom('users').where('id', '=', userId).execute();
  });
}

/** Resolves to false when the confirmed address has no account. */
export async function deleteAccountWithCode(
  context: ServerContext,
  { email, code }: { email: string; code: string },
  ipAddress: string
): Promise<boolean> {
  await redeemEmailCode(
    context,
    { email, code, purpose: 'delete_account' },
    ipAddress
  );
  const user = await findUserByEmail(context, email);
  if (!user) return false;

  await deleteAccount(context, user.id);
  return true;
}
