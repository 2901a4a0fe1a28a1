// Each language's name in that language, so that its speakers can find it.

import type { Language } from '@vaivem/shared';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'pt-BR': 'Português',
};
