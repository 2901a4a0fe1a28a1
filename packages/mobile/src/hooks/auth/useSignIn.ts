// Signs in by e-mailed code or with Google.

import { MINUTE_MS } from '@vaivem/shared';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import { useLanguage } from '../../i18n/useLanguage';
import { ApiError } from '../../services/apiErrors';
import {
  postCode,
  postCodeRequest,
  postGoogleIdToken,
  readIdTokenEmail,
} from '../../services/auth';
import { useErrorMessage } from '../common/useErrorMessage';

/** An address that must be confirmed with the code sent to it. */
interface CodeChallenge {
  email: string;
  googleIdToken?: string;
}

interface SignInActions {
  sendCode(email: string): Promise<void>;
  signInWithCode(challenge: CodeChallenge, code: string): Promise<void>;
  /** Resolves to null after signing in, and when the chooser is dismissed. */
  signInWithGoogle(): Promise<CodeChallenge | null>;
}

class GoogleChooserError extends Error {}

const GOOGLE_ERROR_CODES = [
  'invalid_google_token',
  'google_sign_in_disabled',
  'google_unavailable',
];

function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : '';
}

export function useSignIn(): SignInActions {
  const { capabilities, publicApi, sessionManager } = useApp();
  const language = useLanguage();
  const device = { deviceName: capabilities.device.getName(), language };

  function sendCode(email: string): Promise<void> {
    return postCodeRequest(publicApi, { email, language });
  }

  async function signInWithCode(
    challenge: CodeChallenge,
    code: string
  ): Promise<void> {
    await sessionManager.signIn(
      await postCode(publicApi, { ...challenge, ...device, code })
    );
  }

  async function signInWithGoogle(): Promise<CodeChallenge | null> {
    const idToken = await capabilities.googleSignIn
      ?.requestIdToken()
      .catch((error: unknown) => {
        capabilities.crashReporter.captureError(error);
        throw new GoogleChooserError('The Google account chooser failed.');
      });
    if (!idToken) return null;

    try {
      await sessionManager.signIn(
        await postGoogleIdToken(publicApi, { ...device, idToken })
      );
      return null;
    } catch (error) {
      if (getErrorCode(error) !== 'email_confirmation_required') throw error;
      const email = readIdTokenEmail(idToken);
      await sendCode(email);
      return { email, googleIdToken: idToken };
    }
  }

  return { sendCode, signInWithCode, signInWithGoogle };
}

/** The returned function gives null for no error. */
export function useSignInErrorMessage(): (error: unknown) => string | null {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();

  return error => {
    if (!error) return null;
    const code = getErrorCode(error);
    if (code === 'invalid_code') return t('errors.invalidCode');
    if (code === 'mail_unavailable') return t('errors.mailUnavailable');
    if (
      error instanceof GoogleChooserError ||
      GOOGLE_ERROR_CODES.includes(code)
    ) {
      return t('errors.google');
    }
    if (
      error instanceof ApiError &&
      error.status === 429 &&
      error.retryAfterMs
    ) {
      const minutes = Math.ceil(error.retryAfterMs / MINUTE_MS);
      return t('errors.rateLimited', { minutes });
    }
    return getErrorMessage(error);
  };
}
