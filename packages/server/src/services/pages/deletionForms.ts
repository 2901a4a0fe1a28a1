// Handles the deletion page's two forms. Each resolves to the page's next state.

import { emailSchema, type Language } from '@vaivem/shared';
import { deleteAccountWithCode } from '../account/deletion';
import { sendEmailCode } from '../auth/emailCodes';
import type { ServerContext } from '../context';
import { InvalidInputError, RateLimitError, UnavailableError } from '../errors';
import type { DeletionError, DeletionState } from './deletionPage';

/** Rethrows an error that the page has no message for. */
function toDeletionError(error: unknown): DeletionError {
  if (error instanceof InvalidInputError) return 'invalidCode';
  if (error instanceof RateLimitError) return 'rateLimited';
  if (error instanceof UnavailableError) return 'mailUnavailable';
  throw error;
}

/** Sends a code to any address, so the reply does not reveal an account. */
export async function submitEmailForm(
  context: ServerContext,
  form: { email: string; language: Language },
  ipAddress: string
): Promise<DeletionState> {
  const { data: email } = emailSchema.safeParse(form.email);
  if (!email) {
    return { step: 'email', email: form.email, error: 'invalidEmail' };
  }

  try {
    await sendEmailCode(
      context,
      { email, purpose: 'delete_account', language: form.language },
      ipAddress
    );
    return { step: 'code', email };
  } catch (error) {
    return { step: 'email', email, error: toDeletionError(error) };
  }
}

export async function submitCodeForm(
  context: ServerContext,
  form: { email: string; code: string },
  ipAddress: string
): Promise<DeletionState> {
  try {
    const wasDeleted = await deleteAccountWithCode(context, form, ipAddress);
    return { step: wasDeleted ? 'deleted' : 'noAccount' };
  } catch (error) {
    return { step: 'code', email: form.email, error: toDeletionError(error) };
  }
}
