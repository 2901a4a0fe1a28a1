// The language in which the app is shown.

import type { Language } from '@vaivem/shared';
import { useTranslation } from 'react-i18next';
import { getLanguageForTag } from './createI18n';

export function useLanguage(): Language {
  return getLanguageForTag(useTranslation().i18n.language);
}
