// The passenger-facing text for a failed request.

import { useTranslation } from 'react-i18next';
import {
  ApiError,
  isPermanentError,
  NetworkError,
} from '../../services/apiErrors';

export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return error => {
    if (error instanceof NetworkError) return t('errors.network');
    if (error instanceof ApiError && error.status === 429) {
      return t('errors.rateLimited');
    }
    return isPermanentError(error) ? error.message : t('errors.unexpected');
  };
}
